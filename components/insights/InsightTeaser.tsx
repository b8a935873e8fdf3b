import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useActiveDog } from '@/hooks/useDogs';
import { useInsights } from '@/hooks/useInsights';
import { t } from '@/i18n';
import { describeWeek } from '@/lib/insights/insight';
import { INSIGHT_MIN_ENTRIES } from '@shared/contracts/insight';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/Layout';
import { PanelHeading, PressablePanel } from '../ui/Panel';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';

/** The latest insight's strongest pattern, or else its summary. */
export function InsightTeaser() {
  const { id, name } = useActiveDog();
  const { readiness, rows } = useInsights(id);
  if (!readiness || !rows) return <Skeleton heights={[104]} />;

  const [latest] = rows;
  const text = latest
    ? (latest.correlations.find(({ topic }) => topic !== 'none')?.text ?? latest.summary)
    : readiness.ready
      ? t('insights.teaser.ready', { name })
      : t('insights.teaser.thin', { name, count: INSIGHT_MIN_ENTRIES - readiness.entries });
  const about = latest && [
    describeWeek(latest),
    latest.source === 'demo' && t('common.sources.demo'),
    readiness.ready && t('insights.teaser.fresh'),
  ];

  return (
    <PressablePanel tone="teal" onPress={() => router.navigate('/log?section=insights')}>
      <Column gap="xs">
        <PanelHeading
          label={t('insights.weekly')}
          tone="teal"
          icon={latest?.source === 'ai' ? Sparkles : Lightbulb}
        >
          <Icon icon={ChevronRight} size={18} />
        </PanelHeading>
        <Text numberOfLines={4}>{text}</Text>
        {about && <Text variant="supporting">{about.filter(Boolean).join(' · ')}</Text>}
      </Column>
    </PressablePanel>
  );
}
