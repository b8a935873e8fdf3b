import { isFree, type Track } from '@/lib/sound/tracks';
import { pauseCalming, playCalming, usePlayer } from '@/stores/player';
import { openPaywall, usePremium } from './usePremium';

/** When Premium lapses, a track that is playing carries on, and locks once it stops. */
export function useTrack(track: Track) {
  const premium = usePremium();
  const playing = usePlayer((player) => player.playing && player.track === track);
  if (playing) return { state: 'playing', press: pauseCalming } as const;
  if (premium || isFree(track)) return { state: 'ready', press: () => playCalming(track) } as const;
  return { state: 'locked', press: () => openPaywall('tracks') } as const;
}
