import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { t } from '@/i18n';
import type { HealthType } from '@/lib/health/entry';
import type { WEIGHT_RANGES } from '@/lib/health/overview';
import type { Trend } from '@/lib/health/trends';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Panel, PanelHeading } from '../ui/Panel';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';
import { HEALTH_ICONS } from './icons';
import { StyleSheet } from 'react-native';

interface Props {
  title: string;
  headline?: { value: number; unit: string };
  trend?: Trend;
  children: ReactNode;
}

export function ChartPanel({ title, headline, trend, children }: Props) {
  return (
    <Panel>
      <PanelHeading label={title}>
        {headline && (
          <Text variant="supporting" style={styles.headline}>
            <Text variant="bigFigure">{headline.value}</Text> {headline.unit}
          </Text>
        )}
      </PanelHeading>
      {children}
      {trend && (
        <Row>
          {trend.change !== null && (
            <Icon
              icon={trend.change > 0 ? TrendingUp : trend.change < 0 ? TrendingDown : MoveRight}
              tone="plain"
              size={18}
            />
          )}
          <Text variant="supporting" grow>
            {trend.summary}
          </Text>
        </Row>
      )}
    </Panel>
  );
}

interface EmptyProps {
  type: HealthType;
  range: (typeof WEIGHT_RANGES)[number];
  onAdd(type: HealthType): unknown;
}

export function EmptyChart({ type, range, onAdd }: EmptyProps) {
  return (
    <Column gap="none" style={styles.empty}>
      <Pill
        icon={HEALTH_ICONS[type]}
        text={t('health.charts.empty')}
        label={`${t('health.charts.empty')}: ${t(`health.types.${type}`)}`}
        onPress={() => onAdd(type)}
      />
      <Text variant="supporting" centred>
        {t('health.charts.nothing', { range: t(`health.charts.ranges.last${range}`) })}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ headline: { lineHeight: 30 }, empty: { alignItems: 'center' } });
