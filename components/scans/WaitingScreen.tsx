import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { tones } from '@/constants/theme';
import { goBack } from '@/hooks/navigation';
import { t } from '@/i18n';
import { useAnnounce } from '../ui/announce';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Panel } from '../ui/Panel';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { TipPanel } from './TipPanel';

interface Props {
  /** Only steps that really occur. */
  steps: string[];
  current: number;
  tip: string;
  /** What is being read. */
  children: ReactNode;
}

export function WaitingScreen({ steps, current, tip, children }: Props) {
  useAnnounce(steps[current]);
  return (
    <Screen
      title={t('scans.analysing')}
      onBack={goBack}
      footer={<Button variant="secondary" label={t('common.cancel')} onPress={goBack} />}
    >
      {children}
      <Panel role="status">
        {steps.map((step, index) => (
          <Row key={step} gap="stack">
            {index === current ? (
              <ActivityIndicator aria-hidden color={tones.teal.text} />
            ) : (
              <Icon icon={index < current ? Check : Circle} tone={index < current ? 'teal' : 'plain'} />
            )}
            <Text grow tone={index === current ? undefined : 'plain'}>
              {step}
            </Text>
          </Row>
        ))}
      </Panel>
      <TipPanel tip={tip} />
    </Screen>
  );
}
