import { goBack } from '@/hooks/navigation';
import { t } from '@/i18n';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

export function PaywallScreen() {
  return (
    <Screen title={t('premium.title')} onBack={goBack}>
      <EmptyState title={t('premium.scansUsed')} message={t('premium.scansReturn')}>
        <Button variant="secondary" label={t('premium.notNow')} onPress={goBack} />
      </EmptyState>
    </Screen>
  );
}
