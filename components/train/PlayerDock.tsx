import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { colors, radii, space } from '@/constants/theme';
import { useTrack } from '@/hooks/useTrack';
import { t } from '@/i18n';
import { countdown, SLEEP_MINUTES } from '@/lib/sound/sleep-timer';
import type { Track } from '@/lib/sound/tracks';
import { setSleepTimer, stopCalming, usePlayer } from '@/stores/player';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { Segmented } from '../ui/Segmented';
import { Text } from '../ui/Text';
import { Artwork } from './Artwork';
import { Dock } from './Dock';

export function PlayerDock({ track }: { track: Track }) {
  const { state, press } = useTrack(track);
  const playing = state === 'playing';
  const sleepMinutes = usePlayer((player) => player.sleepMinutes);
  const left = usePlayer(({ leftMs }) => (leftMs === null ? null : countdown(leftMs)));
  return (
    <Dock>
      <Row gap="stack">
        <Artwork track={track} />
        <Column grow gap="none">
          <Text variant="strong">{t(`train.calming.tracks.${track}.title`)}</Text>
          <Text variant={left ? 'figure' : 'supporting'} tone={left && playing ? 'teal' : undefined}>
            {left ? t('train.calming.left', { left }) : t('train.calming.noTimer')}
          </Text>
        </Column>
        <Row gap="xs">
          <IconButton
            filled
            icon={playing ? Pause : Play}
            label={t(playing ? 'train.calming.pause' : 'train.calming.play')}
            onPress={press}
            style={styles.play}
          />
          <IconButton icon={X} label={t('train.calming.close')} onPress={stopCalming} style={styles.close} />
        </Row>
      </Row>
      <Segmented
        label={t('train.calming.timer')}
        choices={[
          { value: null, label: t('train.calming.off') },
          ...SLEEP_MINUTES.map((value) => ({ value, label: t('train.calming.minutes', { value }) })),
        ]}
        value={sleepMinutes}
        onChange={setSleepTimer}
      />
    </Dock>
  );
}

const styles = StyleSheet.create({
  play: { borderRadius: radii.round },
  close: { marginRight: -space.sm, backgroundColor: colors.sheet },
});
