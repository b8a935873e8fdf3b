import type { AudioPlayer } from 'expo-audio';
import { create } from 'zustand';
import { t } from '@/i18n';
import { openTrack } from '@/lib/device/calming';
import { sleepVolume } from '@/lib/sound/sleep-timer';
import type { Track } from '@/lib/sound/tracks';
import { toast } from './feedback';

interface Player {
  track: Track | null;
  playing: boolean;
  /** Null when the sleep timer is off. */
  sleepMinutes: number | null;
  /** Counts down only while the track plays. */
  leftMs: number | null;
}

const IDLE: Player = { track: null, playing: false, sleepMinutes: null, leftMs: null };

export const usePlayer = create<Player>(() => IDLE);

let sound: { life: AbortController; player: AudioPlayer | null } | undefined;
let tickedAt = 0;

export const reportSoundFailure = () => toast(t('train.soundFailed'), 'red');

/** Frees the speaker. The track stays in the dock, ready to start again. */
function unload() {
  sound?.life.abort();
  sound = undefined;
  usePlayer.setState({ playing: false });
}

function fail() {
  unload();
  reportSoundFailure();
}

function tick(playing: boolean): void {
  const before = usePlayer.getState();
  // Unlike the date, this clock cannot be set back or forward.
  const now = performance.now();
  const leftMs = before.leftMs === null ? null : before.leftMs - (before.playing ? now - tickedAt : 0);
  tickedAt = now;
  if (leftMs !== null && leftMs <= 0) {
    // A pause leaves the track on the lock screen, ready for another round.
    setSleepTimer(before.sleepMinutes);
    return pauseCalming();
  }
  if (playing && sound?.player) sound.player.volume = sleepVolume(leftMs);
  usePlayer.setState({ playing, leftMs });
}

export function setSleepTimer(sleepMinutes: number | null) {
  tickedAt = performance.now();
  usePlayer.setState({ sleepMinutes, leftMs: sleepMinutes && sleepMinutes * 60_000 });
}

async function load(track: Track) {
  const previous = sound;
  const next: typeof sound = { life: new AbortController(), player: null };
  sound = next;
  // The new claim comes first, so the audio session is not given up between two tracks.
  const opening = openTrack(next.life.signal, track, { onTick: tick, onInterrupt: unload, onError: fail });
  previous?.life.abort();
  try {
    next.player = await opening;
    if (sound === next && usePlayer.getState().playing) playCalming(track);
  } catch {
    if (sound === next) fail();
  }
}

/** Starts a track, or resumes it. A running sleep timer carries over. */
export function playCalming(track: Track) {
  const loaded = sound && usePlayer.getState().track === track;
  usePlayer.setState({ track });
  tick(true);
  if (loaded) sound?.player?.play();
  else void load(track);
}

export function pauseCalming() {
  sound?.player?.pause();
  tick(false);
}

export function stopCalming() {
  unload();
  usePlayer.setState(IDLE);
}
