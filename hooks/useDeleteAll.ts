import { t } from '@/i18n';
import { eraseRecords } from '@/lib/backup/erase';
import { sweepCache } from '@/lib/device/cache';
import { cancelReminders } from '@/lib/device/reminders';
import { toast } from '@/stores/feedback';
import { stopCalming } from '@/stores/player';
import { signOut } from '@/stores/session';
import { resetSettings } from '@/stores/settings';
import { abandonWalk } from '@/stores/walk';
import { useDelete } from './useDelete';

/** Asks, stops whatever is running, and leaves a fresh install. */
export const useDeleteAll = () =>
  useDelete(
    {
      title: t('backup.erase.question'),
      message: t('backup.erase.warning'),
      confirmLabel: t('backup.erase.confirm'),
    },
    async () => {
      stopCalming();
      await Promise.all([abandonWalk(), cancelReminders(), signOut()]);
      await eraseRecords();
      sweepCache();
      await resetSettings();
      toast(t('backup.erase.done'));
    },
  );
