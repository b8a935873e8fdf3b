import Settings from 'lucide-react-native/icons/settings';
import { t } from '@/i18n';
import { openSystemSettings } from '@/lib/device/system-settings';
import { confirm } from '@/stores/feedback';
import { Button } from '../ui/Button';

/** The way back from a refused permission. A page cannot open the browser's settings, so it explains them. */
export function SettingsButton({ askAgain }: { askAgain: () => unknown }) {
  async function explain() {
    const title = t('common.browserSettings.title');
    if (
      await confirm({ title, message: t('common.browserSettings.message'), confirmLabel: t('common.retry') })
    )
      askAgain();
  }
  return (
    <Button
      variant="secondary"
      icon={Settings}
      label={t('common.openSettings')}
      onPress={openSystemSettings ?? explain}
    />
  );
}
