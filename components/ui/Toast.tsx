import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Trophy from 'lucide-react-native/icons/trophy';
import { useEffect, useEffectEvent } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { useAnnounce } from './announce';
import { Icon } from './Icon';
import { useSpring } from './motion';
import { Text } from './Text';

const LOOKS = {
  green: { icon: Check, ms: 3000 },
  amber: { icon: Trophy, ms: 4000 },
  red: { icon: CircleAlert, ms: 7000 },
};

interface Props {
  message: string;
  tone: keyof typeof LOOKS;
  onDone(): void;
}

export function Toast({ message, tone, onDone }: Props) {
  const { icon, ms } = LOOKS[tone];
  const opacity = useSpring(1);
  const done = useEffectEvent(onDone);
  useAnnounce(message);
  useEffect(() => {
    const timer = setTimeout(done, ms);
    return () => clearTimeout(timer);
  }, [ms]);

  return (
    <Animated.View role="alert" style={[styles.toast, { opacity }]}>
      <Icon icon={icon} tone={tone} size={18} />
      <Text style={styles.text}>{message}</Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  text: { fontSize: 14, lineHeight: 20 },
});
