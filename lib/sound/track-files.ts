import type { Track } from './tracks';

export const TRACK_FILES: Record<Track, { audio: number; artwork: number }> = {
  noise: {
    audio: require('@/assets/sounds/noise.m4a'),
    artwork: require('@/assets/sounds/artwork/noise.png'),
  },
  rain: { audio: require('@/assets/sounds/rain.m4a'), artwork: require('@/assets/sounds/artwork/rain.png') },
  surf: { audio: require('@/assets/sounds/surf.m4a'), artwork: require('@/assets/sounds/artwork/surf.png') },
  strings: {
    audio: require('@/assets/sounds/strings.m4a'),
    artwork: require('@/assets/sounds/artwork/strings.png'),
  },
  fan: { audio: require('@/assets/sounds/fan.m4a'), artwork: require('@/assets/sounds/artwork/fan.png') },
  brook: {
    audio: require('@/assets/sounds/brook.m4a'),
    artwork: require('@/assets/sounds/artwork/brook.png'),
  },
  train: {
    audio: require('@/assets/sounds/train.m4a'),
    artwork: require('@/assets/sounds/artwork/train.png'),
  },
  harp: { audio: require('@/assets/sounds/harp.m4a'), artwork: require('@/assets/sounds/artwork/harp.png') },
  piano: {
    audio: require('@/assets/sounds/piano.m4a'),
    artwork: require('@/assets/sounds/artwork/piano.png'),
  },
  heartbeat: {
    audio: require('@/assets/sounds/heartbeat.m4a'),
    artwork: require('@/assets/sounds/artwork/heartbeat.png'),
  },
  lullaby: {
    audio: require('@/assets/sounds/lullaby.m4a'),
    artwork: require('@/assets/sounds/artwork/lullaby.png'),
  },
  breath: {
    audio: require('@/assets/sounds/breath.m4a'),
    artwork: require('@/assets/sounds/artwork/breath.png'),
  },
};
