import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { t } from '@/i18n';
import type { HealthEntry, HealthType } from '@/lib/health/entry';
import { type Draft, detailsOf, draftSchema, fieldsOf } from '@/lib/health/form';
import { deleteHealthEntry, recentEntries, saveHealthEntry } from '@/lib/health/records';
import { XP } from '@/lib/progress/xp';
import { toast } from '@/stores/feedback';
import { useSettings } from '@/stores/settings';
import { useAction } from './useAction';
import { useDelete } from './useDelete';
import { useForm } from './useForm';

export interface OpenEntry {
  id: string;
  dogId: string;
  type: HealthType;
  /** What a new entry's fields start from. */
  offered?: Partial<HealthEntry>;
  edited?: HealthEntry;
  recent: HealthEntry[];
  close(): void;
}

/** Which entry's form is open, and the ways to open one. */
export function useOpenEntry(dogId: string) {
  const [open, setOpen] = useState<OpenEntry | null>(null);
  const close = () => setOpen(null);

  const { run: add } = useAction(async (type: HealthType, name?: string) => {
    const recent = await recentEntries(dogId, type);
    // The next vaccine is seldom the last one again, and saving that would replace its due date.
    const offered = type === 'vaccine' ? { name } : recent[0];
    setOpen({ id: randomUUID(), dogId, type, offered, recent, close });
  });

  const edit = (edited: HealthEntry) => setOpen({ ...edited, edited, recent: [], close });
  return { open, add, edit };
}

export function useEntryForm({ id, dogId, type, offered = {}, edited, close }: OpenEntry) {
  const unit = useSettings((settings) => settings.weightUnit);
  const initial: Draft = { ...fieldsOf(edited ?? offered, unit), ...detailsOf(edited) };
  const form = useForm(draftSchema(type, unit, edited), initial, async (columns) => {
    await saveHealthEntry({ ...columns, id, dogId });
    toast(
      edited ? t('health.updated') : t('health.logged', { type: t(`health.types.${type}`), xp: XP.health }),
    );
    close();
  });

  const remove = useDelete(
    { title: t('health.deleteTitle'), message: t('health.deleteMessage') },
    async () => {
      await deleteHealthEntry(id);
      toast(t('health.deleted'));
      close();
    },
  );

  return { ...form, type, unit, remove, dismiss: () => form.abandon(close) };
}
export type EntryForm = ReturnType<typeof useEntryForm>;
