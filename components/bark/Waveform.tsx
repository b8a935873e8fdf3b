import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { colors, tones } from '@/constants/theme';

interface Props {
  /** Heights from 0 to 1. */
  bars: number[];
  height?: number;
  /** The share of the bars, from the left, that is lit. */
  lit?: number;
}

const BAR_WIDTH = 3;

export function Waveform({ bars, height = 56, lit = 1 }: Props) {
  return (
    <View aria-hidden>
      <Svg width="100%" height={height}>
        {bars.map((bar, index) => {
          const across = (index + 0.5) / bars.length;
          const reach = Math.max(0.25, (bar * (height - BAR_WIDTH)) / 2);
          return (
            <Line
              key={index}
              x1={`${100 * across}%`}
              x2={`${100 * across}%`}
              y1={height / 2 - reach}
              y2={height / 2 + reach}
              stroke={across <= lit ? tones.teal.icon : colors.fieldEdge}
              strokeWidth={BAR_WIDTH}
              strokeLinecap="round"
            />
          );
        })}
      </Svg>
    </View>
  );
}
