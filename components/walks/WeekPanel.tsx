import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { StyleSheet, View } from 'react-native';
import { colors, space, tones } from '@/constants/theme';
import { useDistanceUnit } from '@/hooks/useWalks';
import { t } from '@/i18n';
import { distanceFigure, formatDistance, formatDuration } from '@/lib/walks/format';
import type { Week } from '@/lib/walks/records';
import { useToday } from '@/stores/today';
import { Column, Row } from '../ui/Layout';
import { Panel, PanelHeading } from '../ui/Panel';
import { Text } from '../ui/Text';

const TALLEST_BAR = 48;

export function WeekPanel({ week }: { week: Week }) {
  const unit = useDistanceUnit();
  const today = useToday();
  const longestM = Math.max(1, ...week.days.map(({ distanceM }) => distanceM));
  const spoken = week.days.map(
    ({ day, distanceM }) => `${format(parseISO(day), 'EEEE')} ${formatDistance(distanceM, unit)}`,
  );
  return (
    <Panel>
      <Column gap="xs">
        <PanelHeading label={t('walks.week.heading')} />
        <Row wrap spread align="baseline" style={styles.totals}>
          <Text variant="bigFigure">
            {distanceFigure(week.distanceM, unit)}
            <Text variant="supporting"> {t(`walks.units.${unit}`)}</Text>
          </Text>
          <Text variant="figure">
            {t('walks.week.count', { count: week.walks, time: formatDuration(week.movingS) })}
          </Text>
        </Row>
      </Column>
      <Row accessible role="img" aria-label={t('walks.week.chart', { days: spoken.join(', ') })} gap="none">
        {week.days.map(({ day, distanceM }) => (
          <Column key={day} grow gap="xs" style={styles.day}>
            <View style={styles.track}>
              <View
                style={[
                  styles.bar,
                  day === today && styles.today,
                  { height: (TALLEST_BAR * distanceM) / longestM },
                ]}
              />
            </View>
            <Text variant="caption" maxFontSizeMultiplier={1.2} style={day === today && styles.todayName}>
              {format(parseISO(day), 'EEE')}
            </Text>
          </Column>
        ))}
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  totals: { rowGap: 0 },
  day: { alignItems: 'center' },
  track: { height: TALLEST_BAR, justifyContent: 'flex-end' },
  bar: { width: space.lg, minHeight: 2, borderRadius: 6, backgroundColor: tones.teal.outline },
  today: { backgroundColor: tones.teal.icon },
  todayName: { color: colors.text },
});
