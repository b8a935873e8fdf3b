import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { useDistanceUnit } from '@/hooks/useWalks';
import { clockTime } from '@/lib/days';
import { formatDistance, formatDuration } from '@/lib/walks/format';
import type { CompletedWalk } from '@/lib/walks/walk';
import { MoodTag } from '../scans/MoodTag';
import { Column, Row } from '../ui/Layout';
import { PressablePanel } from '../ui/Panel';
import { Text } from '../ui/Text';
import { RouteThumbnail } from './map/RouteThumbnail';

export const WalkRow = memo(function WalkRow({ walk }: { walk: CompletedWalk }) {
  const unit = useDistanceUnit();
  const { endedAt } = walk;
  return (
    <PressablePanel style={styles.panel} onPress={() => router.navigate(`/walk/${walk.id}`)}>
      <RouteThumbnail polyline={walk.routePolyline} />
      <Column grow gap="xs">
        <Row wrap spread style={styles.line}>
          <Text variant="strong">{format(endedAt, isThisYear(endedAt) ? 'EEE d MMM' : 'd MMM yyyy')}</Text>
          <Text variant="figure">{clockTime(endedAt)}</Text>
        </Row>
        <Row wrap spread style={styles.line}>
          <Text variant="supporting">
            {formatDistance(walk.distanceM, unit)} · {formatDuration(walk.movingS)}
          </Text>
          {walk.mood && <MoodTag mood={walk.mood} />}
        </Row>
      </Column>
    </PressablePanel>
  );
});

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center', padding: space.stack, paddingRight: space.md },
  line: { rowGap: space.xs },
});
