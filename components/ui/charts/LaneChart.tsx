import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { G, Line } from 'react-native-svg';
import { colors, type Tone, tones } from '@/constants/theme';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { across, ChartFrame, LABELLED_DAYS } from './ChartFrame';

const LANE = 26;

interface Props {
  label: string;
  days: { date: string }[];
  /** Each has a count for every day. */
  lanes: { icon: LucideIcon; tone: Tone; counts: number[] }[];
}

/** A row for each kind, so that none is told by colour alone. A mark grows with its day's count. */
export function LaneChart({ label, days, lanes }: Props) {
  const most = Math.max(3, ...lanes.flatMap(({ counts }) => counts));
  const roomy = days.length <= LABELLED_DAYS;
  return (
    <Row gap="xs" align="flex-start">
      <View>
        {lanes.map(({ icon, tone }) => (
          <View key={tone} style={styles.icon}>
            <Icon icon={icon} tone={tone} size={16} />
          </View>
        ))}
      </View>
      <Column grow>
        <ChartFrame label={label} days={days} height={LANE * lanes.length}>
          {lanes.map(({ tone, counts }, lane) => {
            const y = (lane + 0.5) * LANE;
            return (
              <G key={tone} stroke={tones[tone].icon} strokeLinecap="round">
                <Line x1={0} x2="100%" y1={y} y2={y} stroke={colors.line} />
                {counts.map((count, index) => {
                  if (count === 0) return null;
                  const x = across(index, days.length);
                  const size = 8 + (14 * count) / most;
                  // A round-ended stroke: a disc where there is room, and a tick where there is not.
                  const width = roomy ? size - 0.1 : 5;
                  const reach = (size - width) / 2;
                  return <Line key={x} x1={x} x2={x} y1={y - reach} y2={y + reach} strokeWidth={width} />;
                })}
              </G>
            );
          })}
        </ChartFrame>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ icon: { height: LANE, justifyContent: 'center' } });
