import MapPinned from 'lucide-react-native/icons/map-pinned';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '@/constants/theme';
import { t } from '@/i18n';
import type { Place } from '@/lib/walks/geometry';
import type { Route } from '@/lib/walks/route';
import type { Marker } from '@/lib/walks/walk';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { PlatformMap } from './PlatformMap';
import { pinsOf } from './scene';

interface Props {
  route: Route;
  markers?: Marker[];
  /** Given while the walk is unfinished. */
  live?: { position?: Place };
  /** Sits over the top corner. */
  badge?: ReactNode;
}

/** Takes the spare height of its screen. */
export function WalkMap({ route, markers, live, badge }: Props) {
  const pins = useMemo(() => pinsOf(route, markers ?? [], live), [route, markers, live]);
  return (
    <View style={[styles.frame, live && styles.live]}>
      {pins.length > 0 ? (
        <PlatformMap route={route} pins={pins} />
      ) : (
        <>
          <Icon icon={MapPinned} color={colors.caption} size={28} />
          <Text variant="supporting" centred>
            {t(live ? 'walks.map.waiting' : 'walks.map.none')}
          </Text>
        </>
      )}
      {badge && <View style={styles.badge}>{badge}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 260,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.md,
    overflow: 'hidden',
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.well,
  },
  // It gives way to a notice, so the figures under it stay in view.
  live: { minHeight: 160 },
  badge: {
    position: 'absolute',
    top: space.stack,
    left: space.stack,
    borderRadius: radii.control,
    backgroundColor: colors.page,
  },
});
