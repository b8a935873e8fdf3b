import { t } from '@/i18n';
import { Screen } from '../ui/Screen';

export function ChatScreen() {
  return (
    <Screen inTabs title={t('common.tabs.chat')}>
      {null}
    </Screen>
  );
}
