import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { radii, space, type Tone } from '@/constants/theme';
import { Icon } from './Icon';
import { tint } from './Panel';
import { Text } from './Text';

/** A small tinted label that cannot be touched. */
export function Tag({ label, icon, tone = 'plain' }: { label: string; icon?: LucideIcon; tone?: Tone }) {
  return (
    <View style={[styles.tag, tint(tone)]}>
      {icon && <Icon icon={icon} tone={tone} size={14} />}
      <Text variant="caption" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radii.control,
    borderWidth: 1,
  },
});
