import type { LucideIcon } from 'lucide-react-native';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Footprints from 'lucide-react-native/icons/footprints';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { t } from '@/i18n';
import { describeWeek, type Insight } from '@/lib/insights/insight';
import { HEALTH_ICONS } from '../health/icons';
import { SourceTag } from '../scans/SourceTag';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Panel, PanelHeading } from '../ui/Panel';
import { Text } from '../ui/Text';

const TOPIC_ICONS = { ...HEALTH_ICONS, walk: Footprints, none: CircleDashed };

function Points({ label, points }: { label: string; points: { icon: LucideIcon; text: string }[] }) {
  if (points.length === 0) return null;
  return (
    <Column gap="sm">
      <Text variant="capitals">{label}</Text>
      {points.map(({ icon, text }, index) => (
        <Row key={index} gap="stack" align="flex-start">
          <Icon icon={icon} tone="plain" />
          <Text grow>{text}</Text>
        </Row>
      ))}
    </Column>
  );
}

export function InsightCard({ insight }: { insight: Insight }) {
  const { summary, correlations, suggestions, source } = insight;
  return (
    <Panel tone="teal">
      <PanelHeading label={describeWeek(insight)} tone="teal">
        <SourceTag source={source} aiLabel={t('insights.byAi')} />
      </PanelHeading>
      <Column gap="md">
        <Text>{summary}</Text>
        <Column gap="sm">
          <Points
            label={t('insights.patterns')}
            points={correlations.map(({ topic, text }) => ({ icon: TOPIC_ICONS[topic], text }))}
          />
          {correlations.some(({ topic }) => topic !== 'none') && (
            <Text variant="supporting">{t('insights.notCauses')}</Text>
          )}
        </Column>
        <Points
          label={t('insights.suggestions')}
          points={suggestions.map((text) => ({ icon: Lightbulb, text }))}
        />
        <Text variant="caption">{t(source === 'rules' ? 'insights.notAVet' : 'common.disclaimer')}</Text>
      </Column>
    </Panel>
  );
}
