import { StyleSheet, useWindowDimensions } from 'react-native';
import { space } from '@/constants/theme';
import { t } from '@/i18n';
import { dayName } from '@/lib/diary/day-name';
import type { Badge } from '@/lib/progress/records';
import { useToday } from '@/stores/today';
import { Column, Row } from '../ui/Layout';
import { Panel, PressablePanel } from '../ui/Panel';
import { ProgressBar } from '../ui/ProgressBar';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Medal } from './Medal';

export function BadgeTile({ badge, onPress }: { badge: Badge; onPress(): void }) {
  // Three to a row, and fewer as the text grows.
  const minWidth = 84 * Math.min(2, useWindowDimensions().fontScale);
  return (
    <PressablePanel
      tone={badge.unlockedAt === null ? undefined : 'amber'}
      onPress={onPress}
      style={[styles.tile, { minWidth }]}
    >
      <Medal badge={badge} size={48} />
      <Text variant="strong" centred style={styles.name}>
        {t(`achievements.list.${badge.id}.name`)}
      </Text>
      <Standing badge={badge} />
    </PressablePanel>
  );
}

export function BadgeSheet({ badge, onClose }: { badge: Badge; onClose(): void }) {
  return (
    <Sheet title={t(`achievements.list.${badge.id}.name`)} onClose={onClose}>
      <Panel>
        <Row gap="md">
          <Medal badge={badge} size={72} />
          <Text grow>{t(`achievements.list.${badge.id}.how`)}</Text>
        </Row>
        <Standing badge={badge} />
      </Panel>
    </Sheet>
  );
}

/** The way still to go, or the day it was unlocked. */
function Standing({ badge: { progress, goal, unlockedAt } }: { badge: Badge }) {
  const today = useToday();
  if (unlockedAt === null)
    return (
      <Column gap="xs" style={styles.standing}>
        <ProgressBar label={t('achievements.locked')} share={progress / goal} />
        <Text variant="figure" centred>
          {t('achievements.progress', { progress, goal })}
        </Text>
      </Column>
    );
  return (
    <Column gap="none" style={styles.standing}>
      <Text variant="caption" tone="amber" centred>
        {t('achievements.unlocked')}
      </Text>
      <Text variant="caption" tone="plain" centred>
        {dayName(unlockedAt, today)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xs,
    paddingVertical: space.stack,
  },
  name: { flexGrow: 1, fontSize: 13, lineHeight: 18 },
  standing: { alignSelf: 'stretch', paddingHorizontal: space.sm },
});
