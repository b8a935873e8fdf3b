import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { radii } from '@/constants/theme';
import { TRACK_FILES } from '@/lib/sound/track-files';
import type { Track } from '@/lib/sound/tracks';

export function Artwork({ track }: { track: Track }) {
  return (
    <View aria-hidden>
      <Image source={TRACK_FILES[track].artwork} accessibilityLabel="" style={styles.artwork} />
    </View>
  );
}

const styles = StyleSheet.create({ artwork: { width: 48, height: 48, borderRadius: radii.iconButton } });
