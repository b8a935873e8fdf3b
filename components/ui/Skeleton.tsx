import { Animated } from 'react-native';
import { colors, radii, space } from '@/constants/theme';
import { t } from '@/i18n';
import { useBreath } from './motion';

/** One breathing block for each height, shaped like the panels on their way. */
export function Skeleton({ heights }: { heights: number[] }) {
  const opacity = useBreath();
  return (
    <Animated.View role="progressbar" aria-label={t('common.loading')} style={{ opacity, gap: space.stack }}>
      {heights.map((height, index) => (
        <Animated.View
          key={index}
          style={{ height, borderRadius: radii.panel, backgroundColor: colors.panel }}
        />
      ))}
    </Animated.View>
  );
}
