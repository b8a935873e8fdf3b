import { t } from '@/i18n';
import { deleteScan, getScan, scansBefore } from '@/lib/scans/records';
import { confirm, toast } from '@/stores/feedback';
import { goBack } from './navigation';
import { useAction } from './useAction';
import { useRecords } from './useRecords';

export function useSavedScan(id: string) {
  const saved = useRecords(['scan', id], async () => {
    const scan = await getScan(id);
    return scan && { scan, earlier: await scansBefore(scan) };
  });

  const remove = useAction(async () => {
    const question = { title: t('scans.deleteTitle'), message: t('scans.deleteMessage') };
    if (!(await confirm({ ...question, confirmLabel: t('common.delete'), destructive: true }))) return;
    await deleteScan(id);
    toast(t('scans.deleted'));
    goBack();
  });

  return { saved, remove };
}
