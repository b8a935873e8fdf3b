import AudioLines from 'lucide-react-native/icons/audio-lines';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useTrack } from '@/hooks/useTrack';
import { t } from '@/i18n';
import type { Track } from '@/lib/sound/tracks';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Artwork } from './Artwork';

const MARKS = {
  ready: { icon: Play, tone: 'violet' },
  playing: { icon: AudioLines, tone: 'teal' },
  locked: { icon: Lock, tone: 'plain' },
} as const;

export function TrackRow({ track }: { track: Track }) {
  const { state, press } = useTrack(track);
  return (
    <Touchable label={null} onPress={press} style={styles.row}>
      <Artwork track={track} />
      <Column grow gap="none">
        <Text variant="strong" tone={state === 'playing' ? 'teal' : undefined}>
          {t(`train.calming.tracks.${track}.title`)}
        </Text>
        <Text variant="supporting">{t(`train.calming.tracks.${track}.detail`)}</Text>
      </Column>
      <View role="img" aria-label={t(`train.calming.states.${state}`)}>
        <Icon {...MARKS[state]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.stack, paddingVertical: 10 },
});
