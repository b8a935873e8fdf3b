import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Footprints from 'lucide-react-native/icons/footprints';
import Pause from 'lucide-react-native/icons/pause';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, space } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useDistanceUnit, useWalkClock } from '@/hooks/useWalks';
import { t } from '@/i18n';
import { formatDistance, formatStopwatch } from '@/lib/walks/format';
import { movingSeconds } from '@/lib/walks/walk';
import { type LiveWalk, restoreWalk, useLiveWalk } from '@/stores/walk';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { tint } from '../ui/Panel';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function Bar({ walk, distanceM, interrupted }: LiveWalk) {
  const unit = useDistanceUnit();
  const time = formatStopwatch(movingSeconds(walk, useWalkClock(walk)));
  const active = walk.status === 'active';
  const tone = active ? 'teal' : 'amber';
  return (
    <Touchable
      label={null}
      accessibilityHint={t('walks.return')}
      onPress={() => router.navigate('/walk/live')}
      style={[styles.bar, tint(tone)]}
    >
      <Row style={styles.content}>
        <Icon icon={active ? Footprints : Pause} tone={tone} size={18} />
        <Row grow wrap spread gap="none" style={styles.words}>
          <Text variant="strong" tone={tone}>
            {t(`walks.status.${interrupted ? 'interrupted' : active ? 'active' : 'paused'}`)}
          </Text>
          <Text variant={interrupted ? 'supporting' : 'figure'}>
            {interrupted ? t('walks.resumeOrFinish') : `${formatDistance(distanceM, unit)} · ${time}`}
          </Text>
        </Row>
        <Icon icon={ChevronRight} size={18} />
      </Row>
    </Touchable>
  );
}

/** Sits over the tab bar and leads back to the unfinished walk, which it looks for at launch. */
export function WalkBar() {
  const live = useLiveWalk();
  const restore = useEffectEvent(useAction(restoreWalk).run);
  useEffect(() => void restore(), []);
  return live ? <Bar {...live} /> : null;
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', borderTopWidth: 1 },
  content: {
    width: '100%',
    maxWidth: sizes.column,
    minHeight: sizes.touch,
    paddingHorizontal: space.gutter,
    paddingVertical: space.xs,
  },
  words: { columnGap: space.sm },
});
