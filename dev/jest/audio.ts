// Stands in for expo-audio: jest.mock('expo-audio', () => jest.requireActual('@/dev/jest/audio'))
import { useEffect, useMemo, useSyncExternalStore } from 'react';

/** Every player made in this test, oldest first. */
export const players = [];

/** Like a native player, it throws when used after release. */
export const createAudioPlayer = jest.fn((source, options) => {
  const listeners = new Set();
  const method = (effect = () => {}) =>
    jest.fn((...args) => {
      if (player.released) throw new Error('The player was used after its release.');
      return effect(...args);
    });
  const player = {
    source,
    options,
    volume: 1,
    loop: false,
    paused: true,
    released: false,
    currentStatus: { playing: false, currentTime: 0, duration: 0 },
    play: method(() => void (player.paused = false)),
    pause: method(() => void (player.paused = true)),
    seekTo: method(async () => {}),
    release: method(() => void (player.released = true)),
    setActiveForLockScreen: method(),
    addListener(_event, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    /** Sends a status, as the native side would. */
    report(changes = {}) {
      const usual = { playing: !player.paused, isBuffering: false, didJustFinish: false, error: null };
      player.currentStatus = { ...player.currentStatus, ...usual, ...changes };
      listeners.forEach((listener) => listener(player.currentStatus));
    },
  };
  players.push(player);
  return player;
});

export function useAudioPlayer(source) {
  const key = JSON.stringify(source ?? null);
  const player = useMemo(() => createAudioPlayer(JSON.parse(key)), [key]);
  useEffect(() => player.release, [player]);
  return player;
}

export const useAudioPlayerStatus = (player) =>
  useSyncExternalStore(
    (listener) => player.addListener('playbackStatusUpdate', listener).remove,
    () => player.currentStatus,
  );

export const setAudioModeAsync = jest.fn(async () => {});
