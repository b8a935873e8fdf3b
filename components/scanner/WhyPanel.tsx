import Check from 'lucide-react-native/icons/check';
import Dog from 'lucide-react-native/icons/dog';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Minus from 'lucide-react-native/icons/minus';
import { t } from '@/i18n';
import { PARTS } from '@shared/body/vocabulary';
import { describeCue, listWords } from '@shared/body/wording';
import type { Findings } from '@shared/contracts/evidence';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Panel, PanelHeading } from '../ui/Panel';
import { Text } from '../ui/Text';

const GROUPS = [
  { role: 'supports', icon: Check, tone: 'teal' },
  { role: 'against', icon: Minus, tone: 'amber' },
  { role: 'anatomy', icon: Dog, tone: 'plain' },
  { role: 'hidden', icon: EyeOff, tone: 'plain' },
] as const;

const WORTH_A_RETAKE = ['ears', 'tail', 'posture', 'eyes', 'mouth'] as const;

export function WhyPanel({ explanation, cues }: { explanation: string; cues: Findings }) {
  const advice = new Set(
    WORTH_A_RETAKE.filter((part) => cues[part].role === 'hidden').map((part) =>
      t(`scanner.why.retake.${part}`),
    ),
  );
  return (
    <Panel>
      <PanelHeading label={t('scanner.why.title')} />
      <Text>{explanation}</Text>
      {GROUPS.map(({ role, icon, tone }) => {
        const names = PARTS.filter((part) => cues[part].role === role).map((part) =>
          role === 'hidden'
            ? t(`scanner.parts.${part}`).toLowerCase()
            : describeCue({ part, value: cues[part].value }).inASentence,
        );
        return (
          names.length > 0 && (
            <Row key={role} gap="stack" align="flex-start">
              <Icon icon={icon} tone={tone} />
              <Column grow gap="none">
                <Text variant="strong" tone={tone}>
                  {t(`scanner.why.roles.${role}`)}
                </Text>
                <Text variant="supporting">
                  {listWords(names).replace(/^./, (first) => first.toUpperCase())}
                </Text>
              </Column>
            </Row>
          )
        );
      })}
      {advice.size > 0 && <Text variant="supporting">{[t('scanner.why.lowered'), ...advice].join(' ')}</Text>}
    </Panel>
  );
}
