import { Circle, Line } from 'react-native-svg';
import { colors, tones } from '@/constants/theme';
import { across, ChartFrame, type ChartProps, LABEL_HEIGHT, LABELLED_DAYS } from './ChartFrame';

const HEIGHT = 136;
const MARGIN = 32;
/** The scale spans at least this share of the highest value, so that a wobble does not look like a plunge. */
const LEAST_SPAN = 0.08;
const MOST_DOTS = 16;

/** A line through the days that have a value. The others keep their place on the axis, and are never drawn as 0. */
export function LineChart({ label, days }: ChartProps) {
  const known = days.flatMap(({ value }, index) => (value === null ? [] : { value, index }));
  const values = known.map(({ value }) => value);
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const scale = (HEIGHT - 2 * MARGIN) / Math.max(high - low, high * LEAST_SPAN);
  const points = known.map(({ value, index }) => ({
    value,
    index,
    x: across(index, days.length),
    y: HEIGHT / 2 - (value - (low + high) / 2) * scale,
  }));

  const everyDay = days.length <= LABELLED_DAYS;
  const figures = points.flatMap(({ value, index, y }, order) => {
    if (!everyDay && order !== values.lastIndexOf(high) && order !== values.lastIndexOf(low)) return [];
    // Under a dip and over a peak, which keeps it off the line.
    const under = 2 * value < (values[order - 1] ?? value) + (values[order + 1] ?? value);
    return { index, text: String(value), top: under ? y + 6 : y - LABEL_HEIGHT - 4 };
  });

  return (
    <ChartFrame label={label} days={days} height={HEIGHT} figures={figures}>
      <Line x1={0} x2="100%" y1={HEIGHT - 1} y2={HEIGHT - 1} stroke={colors.line} />
      {points.slice(1).map(({ x, y }, before) => (
        <Line
          key={x}
          x1={points[before]?.x}
          y1={points[before]?.y}
          x2={x}
          y2={y}
          stroke={tones.green.icon}
          strokeWidth={2}
          strokeLinecap="round"
        />
      ))}
      {points.slice(points.length > MOST_DOTS ? -1 : 0).map(({ x, y }) => (
        <Circle key={x} cx={x} cy={y} r={5} fill={tones.green.text} stroke={colors.panel} strokeWidth={2} />
      ))}
    </ChartFrame>
  );
}
