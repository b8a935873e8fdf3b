import { FREE_PER_DAY, PREMIUM_OFFLINE_DAYS } from '@/constants/limits';
import { goBack } from '@/hooks/navigation';
import { t } from '@/i18n';
import { Panel, PanelHeading } from '../ui/Panel';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';

const TOPICS = ['advice', 'plans', 'payment', 'cancelling', 'ending', 'account', 'use', 'rights'] as const;

export function TermsScreen() {
  return (
    <Screen title={t('premium.terms.title')} onBack={goBack}>
      {TOPICS.map((topic) => {
        const tone = topic === 'advice' ? 'amber' : undefined;
        return (
          <Panel key={topic} tone={tone}>
            <PanelHeading label={t(`premium.terms.${topic}.title`)} tone={tone} />
            <Text>
              {t(`premium.terms.${topic}.message`, { ...FREE_PER_DAY, days: PREMIUM_OFFLINE_DAYS })}
            </Text>
          </Panel>
        );
      })}
    </Screen>
  );
}
