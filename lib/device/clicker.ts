import { holdSpeaker, openPlayer } from './speaker';

/** A player needs time to finish and rewind, so fast presses take turns. */
const PLAYERS = 5;

function openVoice(signal: AbortSignal, onError: () => void) {
  let rewound = true;
  const rewind = () => player.seekTo(0, 0, 0);
  const player = openPlayer(
    signal,
    require('@/assets/sounds/click.wav'),
    ({ error, didJustFinish }) => {
      if (error) return onError();
      if (!didJustFinish || rewound) return;
      rewound = true;
      // Without the pause, Android plays again as soon as it has rewound.
      player.pause();
      rewind().catch(() => (rewound = false));
    },
    // Waking the audio session for each click would make it late.
    { keepAudioSessionActive: true },
  );

  return async () => {
    if (!rewound) await rewind();
    rewound = false;
    if (!signal.aborted) player.play();
  };
}

/** Loads the players, and returns the way to sound one click. */
export function openClicker(signal: AbortSignal, onError: () => void) {
  holdSpeaker(signal, 'click').catch(onError);
  const voices = Array.from({ length: PLAYERS }, () => openVoice(signal, onError));
  let turn = 0;
  return () => void voices[turn++ % PLAYERS]?.().catch(onError);
}
