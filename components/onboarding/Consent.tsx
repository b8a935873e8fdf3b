import Send from 'lucide-react-native/icons/send';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useAction } from '@/hooks/useAction';
import { t } from '@/i18n';
import { changeSettings } from '@/stores/settings';
import { Button } from '../ui/Button';
import { Panel, PanelHeading } from '../ui/Panel';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';

const POINTS = [
  { topic: 'vet', icon: Stethoscope, tone: 'amber' },
  { topic: 'leaves', icon: Send, tone: 'teal' },
  { topic: 'stays', icon: Smartphone, tone: 'green' },
] as const;

export function Consent({ onBack }: { onBack(): void }) {
  const accept = useAction((aiOn: boolean) => changeSettings({ disclaimerAccepted: true, aiOn }));
  return (
    <Screen
      title={t('onboarding.noticeTitle')}
      onBack={onBack}
      footer={
        <>
          <Button label={t('onboarding.accept')} onPress={() => accept.run(true)} />
          <Button variant="quiet" label={t('onboarding.acceptWithoutAi')} onPress={() => accept.run(false)} />
        </>
      }
    >
      {POINTS.map(({ topic, icon, tone }) => (
        <Panel key={topic}>
          <PanelHeading label={t(`onboarding.${topic}.title`)} icon={icon} tone={tone} />
          <Text>{t(`onboarding.${topic}.message`)}</Text>
        </Panel>
      ))}
    </Screen>
  );
}
