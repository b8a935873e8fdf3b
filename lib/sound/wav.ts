const HEADER_BYTES = 44;

/** Samples from -1 to 1, as a mono 16-bit WAV file. */
export function encodeWav(samples: Float32Array, sampleRate: number): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(HEADER_BYTES + 2 * samples.length);
  const header = new DataView(bytes.buffer);
  const tag = (offset: number, text: string) => bytes.set(new TextEncoder().encode(text), offset);
  tag(0, 'RIFF');
  header.setUint32(4, bytes.length - 8, true);
  tag(8, 'WAVEfmt ');
  header.setUint32(16, 16, true);
  header.setUint16(20, 1, true); // PCM
  header.setUint16(22, 1, true); // channels
  header.setUint32(24, sampleRate, true);
  header.setUint32(28, 2 * sampleRate, true);
  header.setUint16(32, 2, true);
  header.setUint16(34, 16, true);
  tag(36, 'data');
  header.setUint32(40, 2 * samples.length, true);

  const pcm = new Int16Array(bytes.buffer, HEADER_BYTES);
  for (let index = 0; index < samples.length; index++) {
    pcm[index] = Math.round(32767 * Math.max(-1, Math.min(1, samples[index] ?? 0)));
  }
  return bytes;
}
