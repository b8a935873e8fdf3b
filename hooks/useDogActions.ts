import { t } from '@/i18n';
import { sweepCache } from '@/lib/device/cache';
import { cancelReminders } from '@/lib/device/reminders';
import type { Dog } from '@/lib/dogs/profile';
import { deleteDog } from '@/lib/dogs/records';
import { toast } from '@/stores/feedback';
import { changeSettings } from '@/stores/settings';
import { abandonWalk } from '@/stores/walk';
import { useAction } from './useAction';
import { useDelete } from './useDelete';
import { useDogs } from './useDogs';

export const useSwitchDog = () => useAction((activeDogId: string) => changeSettings({ activeDogId })).run;

/** Asks, stops whatever depends on the dog, then erases it. */
export function useDeleteDog({ id, name }: Dog, onDeleted: () => void) {
  const isLast = useDogs().length === 1;
  return useDelete({ title: t('dogs.deleteTitle', { name }), message: t('dogs.deleteMessage') }, async () => {
    await abandonWalk(id);
    if (isLast) {
      await changeSettings({ reminderOn: false });
      await cancelReminders();
    }
    await deleteDog(id);
    sweepCache();
    toast(t('dogs.deleted', { name }));
    onDeleted();
  });
}
