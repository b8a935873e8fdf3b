import { Rect } from 'react-native-svg';
import { tones } from '@/constants/theme';
import { across, ChartFrame, type ChartProps, LABEL_HEIGHT } from './ChartFrame';

const TALLEST = 116;
const STUB = 2;
/** A bar's share of its day's width. */
const BAR = 0.58;

/** A bar for each day, with today's lit. An empty day is a stub marked 0. */
export function BarChart({ label, days }: ChartProps) {
  const values = days.map(({ value }) => value ?? 0);
  const most = Math.max(...values);
  const height = LABEL_HEIGHT + (most > 0 ? TALLEST : STUB);
  const bars = values.map((value, index) => {
    const size = value > 0 ? Math.max(2 * STUB, (value / most) * TALLEST) : STUB;
    return { index, size, top: height - size - LABEL_HEIGHT, text: String(value) };
  });

  return (
    <ChartFrame label={label} days={days} height={height} figures={bars}>
      {bars.map(({ index, size }) => (
        <Rect
          key={index}
          x={across(index - BAR / 2, days.length)}
          y={height - size}
          width={`${(BAR / days.length) * 100}%`}
          height={size}
          rx={Math.min(6, size / 2)}
          fill={tones.green.icon}
          opacity={index === days.length - 1 ? 1 : 0.45}
        />
      ))}
    </ChartFrame>
  );
}
