import { BARK_MS } from '@shared/contracts/bark';
import { claimAudio } from '../device/audio-session';
import { openMicrophone } from '../device/microphone';
import type { Sound } from './levels';
import { stopped } from './stopped';

/**
 * Records until `stop` is aborted, and aborts it itself at the longest length. Time is counted in
 * samples, at the rate that the microphone really gives.
 */
export async function captureSound(stop: AbortController, onSound: (piece: Sound) => void): Promise<Sound> {
  let tape: Sound | undefined;
  let length = 0;

  function keep({ samples, sampleRate }: Sound) {
    tape ??= { samples: new Float32Array((sampleRate * BARK_MS.longest) / 1000), sampleRate };
    const piece = samples.subarray(0, tape.samples.length - length);
    tape.samples.set(piece, length);
    length += piece.length;
    onSound({ samples: piece, sampleRate });
    if (length === tape.samples.length) stop.abort();
  }

  const release = await claimAudio('recording');
  try {
    const close = await openMicrophone(keep);
    await stopped(stop.signal);
    close();
  } finally {
    // A session that will not be given back must not cost the recording. The next sound sets it again.
    await release().catch(() => {});
  }
  return {
    samples: tape?.samples.subarray(0, length) ?? new Float32Array(),
    sampleRate: tape?.sampleRate ?? 1,
  };
}
