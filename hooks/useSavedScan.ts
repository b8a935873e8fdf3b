import { t } from '@/i18n';
import { deleteScan, getScan, scansBefore } from '@/lib/scans/records';
import { toast } from '@/stores/feedback';
import { goBack } from './navigation';
import { useDelete } from './useDelete';
import { useRecords } from './useRecords';

export function useSavedScan(id: string) {
  const saved = useRecords(['scan', id], async () => {
    const scan = await getScan(id);
    return scan && { scan, earlier: await scansBefore(scan) };
  });

  const remove = useDelete({ title: t('scans.deleteTitle'), message: t('scans.deleteMessage') }, async () => {
    await deleteScan(id);
    toast(t('scans.deleted'));
    goBack();
  });

  return { saved, remove };
}
