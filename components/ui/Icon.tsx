import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { sizes, type Tone, tones } from '@/constants/theme';

interface Props {
  icon: LucideIcon;
  tone?: Tone;
  color?: string;
  size?: number;
}

export function Icon({ icon: Outline, tone = 'violet', color = tones[tone].text, size = 20 }: Props) {
  return (
    <View aria-hidden>
      <Outline color={color} size={size} strokeWidth={sizes.iconStroke} />
    </View>
  );
}
