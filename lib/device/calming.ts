import { Asset } from 'expo-asset';
import { t } from '@/i18n';
import { TRACK_FILES } from '../sound/track-files';
import type { Track } from '../sound/tracks';
import { holdSpeaker, openPlayer } from './speaker';

interface Listeners {
  /** Called by the native player on a pause, on a resume and twice a second, even while JS timers are frozen. */
  onTick(playing: boolean): void;
  onInterrupt(): void;
  onError(): void;
}

/** Android's lock screen needs a file, and knows a bundled image only by a resource name. */
const artworkFile = (track: Track) =>
  Asset.fromURI(Asset.fromModule(TRACK_FILES[track].artwork).uri)
    .downloadAsync()
    .then(
      ({ localUri }) => localUri ?? undefined,
      () => undefined,
    );

/** A looping player with lock-screen controls, or null when the signal was aborted first. */
export async function openTrack(
  signal: AbortSignal,
  track: Track,
  { onTick, onInterrupt, onError }: Listeners,
) {
  const [artworkUrl] = await Promise.all([artworkFile(track), holdSpeaker(signal, 'calming', onInterrupt)]);
  if (signal.aborted) return null;

  const player = openPlayer(signal, TRACK_FILES[track].audio, ({ error, isBuffering }) => {
    if (error) onError();
    // The status itself can say "not playing" for a moment as the loop turns.
    else if (!isBuffering) onTick(!player.paused);
  });
  player.loop = true;
  player.setActiveForLockScreen(
    true,
    { title: t(`train.calming.tracks.${track}.title`), artist: t('common.appName'), artworkUrl },
    // A loop has no position worth showing.
    { isLiveStream: true },
  );
  return player;
}
