import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { space } from '@/constants/theme';
import { Row } from '../Layout';
import { Text } from '../Text';

/** Up to this many days, each one is labelled. */
export const LABELLED_DAYS = 7;
export const LABEL_HEIGHT = 22;
const LABEL_WIDTH = 56;
/** Seven labels share a row, so they can grow only a little. The summary under a chart grows fully. */
const LABEL_SCALE = 1.15;

export interface ChartProps {
  /** Every value, in words, for a screen reader. */
  label: string;
  /** Consecutive days, as yyyy-MM-dd, ending today. A value is null where nothing was logged. */
  days: { date: string; value: number | null }[];
}

/** How far across the chart the middle of a day is. The ends keep room for a dot and its figure. */
export function across(index: number, count: number) {
  const edge = Math.max(50 / count, 3);
  return `${edge + (index / (count - 1)) * (100 - 2 * edge)}%` as const;
}

interface Props {
  label: string;
  days: { date: string }[];
  height: number;
  /** Figures written on the drawing, each in its day's column. */
  figures?: { index: number; top: number; text: string }[];
  /** SVG shapes. */
  children: ReactNode;
}

/** A drawing over an axis of days. It fills its parent's width without measuring it. */
export function ChartFrame({ label, days, height, figures = [], children }: Props) {
  const everyDay = days.length <= LABELLED_DAYS;
  const last = days.length - 1;
  const ticks = days.filter((_, index) => everyDay || [0, Math.round(last / 2), last].includes(index));
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width="100%" height={height}>
        {children}
      </Svg>
      {figures.map(({ index, top, text }) => (
        <Text
          key={index}
          variant="figure"
          centred
          maxFontSizeMultiplier={LABEL_SCALE}
          style={[styles.figure, { top, left: across(index, days.length) }]}
        >
          {text}
        </Text>
      ))}
      <Row spread gap="none" style={styles.axis}>
        {ticks.map(({ date }) => (
          <Text
            key={date}
            variant="caption"
            tone="plain"
            centred
            grow={everyDay}
            maxFontSizeMultiplier={LABEL_SCALE}
          >
            {format(parseISO(date), everyDay ? 'EEE' : days.length > 180 ? 'MMM yyyy' : 'd MMM')}
          </Text>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { position: 'absolute', width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2, fontSize: 12 },
  axis: { marginTop: space.xs },
});
