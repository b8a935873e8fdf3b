import { useState } from 'react';
import { t } from '@/i18n';
import { writeBackup } from '@/lib/backup/export';
import { type Backup, FILE_MAX_BYTES } from '@/lib/backup/format';
import { importRecords } from '@/lib/backup/import';
import { parseBackup } from '@/lib/backup/parse';
import { type Preview, previewOf } from '@/lib/backup/preview';
import { dayOf } from '@/lib/days';
import { pickTextFile } from '@/lib/device/file-picker';
import { shareJsonFile } from '@/lib/device/json-files';
import { toast } from '@/stores/feedback';
import { changeSettings, useSettings } from '@/stores/settings';
import { useAction } from './useAction';

export const useExport = () =>
  useAction(() =>
    shareJsonFile(`pawlance-${dayOf(Date.now())}.json`, (append) =>
      writeBackup(useSettings.getState(), append),
    ),
  );

export async function applyBackup({ records, settings }: Backup) {
  const changed = await importRecords(records);
  if (changed) await changeSettings(settings);
  toast(t(changed ? 'backup.imported' : 'backup.nothingNew'));
}

/** Choose a file, see what it holds, then apply it. Nothing changes before `apply`. */
export function useImport(onImported?: () => void) {
  const [chosen, setChosen] = useState<{ preview?: Preview; refusal?: unknown }>({});
  const cancel = () => setChosen({});

  const choose = useAction(async () => {
    cancel();
    try {
      const text = await pickTextFile(FILE_MAX_BYTES);
      if (text !== null) setChosen({ preview: await previewOf(parseBackup(text)) });
    } catch (refusal) {
      setChosen({ refusal });
    }
  });
  const apply = useAction(async (backup: Backup) => {
    await applyBackup(backup);
    cancel();
    onImported?.();
  });
  return { ...chosen, choose, apply, cancel };
}
