import type { DiaryRow } from '@/lib/diary/records';

export const kindOf = ({ scan, walk }: DiaryRow) => scan?.kind ?? (walk ? 'walk' : 'note');

/** Where an entry is shown in full. */
export const addressOf = ({ type, refId }: DiaryRow) =>
  type === 'note' ? '/log?section=diary' : `/${type}/${refId}`;
