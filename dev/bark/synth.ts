import type { Sound } from '@/lib/bark/levels';

const LEAD_MS = 100;
const EDGE_MS = 15;

/** Barks whose measurements are known. `noise` is the share of each that is hiss instead of voice. */
export function synthBarks({
  seconds = 3,
  pitchHz = 420,
  lengthMs = 150,
  gapMs = 200,
  noise = 0.2,
  gain = 0.5,
  sampleRate = 48_000,
} = {}): Sound {
  let seed = 1;
  const hiss = () => (seed = (seed * 16_807) % 2_147_483_647) / 2 ** 30 - 1;
  const samples = Float32Array.from({ length: seconds * sampleRate }, (_, at) => {
    const ms = ((1000 * at) / sampleRate - LEAD_MS) % (lengthMs + gapMs);
    const swell = Math.max(0, Math.min(1, ms / EDGE_MS, (lengthMs - ms) / EDGE_MS));
    const phase = (2 * Math.PI * pitchHz * at) / sampleRate;
    // As in a real bark, the fundamental is not the strongest harmonic.
    const voice = 0.35 * Math.sin(phase) + 0.45 * Math.sin(2 * phase) + 0.2 * Math.sin(3 * phase);
    return gain * (swell * ((1 - noise) * voice + noise * hiss()) + 0.002 * hiss());
  });
  return { samples, sampleRate };
}
