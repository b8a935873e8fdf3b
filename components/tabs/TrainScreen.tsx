import { t } from '@/i18n';
import { Screen } from '../ui/Screen';

export function TrainScreen() {
  return (
    <Screen inTabs title={t('common.tabs.train')}>
      {null}
    </Screen>
  );
}
