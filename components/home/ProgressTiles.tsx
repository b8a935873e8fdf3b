import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Flame from 'lucide-react-native/icons/flame';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { space } from '@/constants/theme';
import { useNewestBadge, useStreak } from '@/hooks/useProgress';
import { t } from '@/i18n';
import { Row } from '../ui/Layout';
import { PanelHeading, PressablePanel } from '../ui/Panel';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';

/** Where two of this width do not fit, the tiles stack. */
const TILE_WIDTH = 154;

export function ProgressTiles({ dogId }: { dogId: string }) {
  const streak = useStreak(dogId);
  const badge = useNewestBadge();
  if (!streak || badge === undefined) return <Skeleton heights={[84]} />;
  return (
    <Row wrap gap="stack" align="stretch">
      <Tile icon={Flame} label={t('home.streak.title')} href="/log?section=walks">
        <Row wrap align="baseline">
          <Text variant="bigFigure">{streak.days}</Text>
          <Text variant="supporting">{t('home.streak.days', { count: streak.days })}</Text>
        </Row>
        {!streak.walkedToday && (
          <Text variant="supporting">{t(streak.days ? 'home.streak.keep' : 'home.streak.start')}</Text>
        )}
      </Tile>
      <Tile icon={Trophy} label={t(badge ? 'home.badge.newest' : 'achievements.badges')} href="/achievements">
        <Text style={styles.badge}>
          {badge ? t(`achievements.list.${badge}.name`) : t('home.badge.none')}
        </Text>
        {!badge && <Text variant="supporting">{t('home.badge.see')}</Text>}
      </Tile>
    </Row>
  );
}

function Tile({
  href,
  children,
  ...heading
}: {
  icon: LucideIcon;
  label: string;
  href: string;
  children: ReactNode;
}) {
  const { fontScale } = useWindowDimensions();
  return (
    <PressablePanel
      onPress={() => router.navigate(href)}
      style={[styles.tile, { flexBasis: TILE_WIDTH * fontScale }]}
    >
      <PanelHeading {...heading} />
      {children}
    </PressablePanel>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexShrink: 1, gap: 2, paddingVertical: space.md, paddingRight: space.sm },
  badge: { paddingVertical: space.xs },
});
