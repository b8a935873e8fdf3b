import { router } from 'expo-router';
import { goBack } from '@/hooks/navigation';
import { t } from '@/i18n';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

/** For an unknown address, or a link to a record that was deleted. */
export function MissingScreen() {
  return (
    <Screen title={t('common.appName')} onBack={goBack}>
      <EmptyState
        pose={{ posture: 'investigating', ears: 'forward', tail: 'level' }}
        title={t('common.missing.title')}
        message={t('common.missing.message')}
      >
        <Button label={t('common.missing.home')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
