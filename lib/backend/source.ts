import { STAND_IN_MODEL } from '@shared/contracts/result';

/** Who really answered. */
export const SOURCES = ['ai', 'rules', 'demo'] as const;
export type Source = (typeof SOURCES)[number];

export const sourceOf = ({ model }: { model: string | null }): Source =>
  model === null ? 'rules' : model === STAND_IN_MODEL ? 'demo' : 'ai';
