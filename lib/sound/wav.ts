const HEADER_BYTES = 44;

/** Samples from -1 to 1, as 16-bit integers. */
export function toPcm(samples: Float32Array): Int16Array {
  const pcm = new Int16Array(samples.length);
  for (let index = 0; index < samples.length; index++) {
    pcm[index] = Math.round(32767 * Math.max(-1, Math.min(1, samples[index] ?? 0)));
  }
  return pcm;
}

/** The parts, one after another, as a mono WAV file. */
export function joinWav(parts: Int16Array[], sampleRate: number): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(parts.reduce((size, part) => size + part.byteLength, HEADER_BYTES));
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
  header.setUint32(40, bytes.length - HEADER_BYTES, true);

  let at = HEADER_BYTES;
  for (const part of parts) {
    new Int16Array(bytes.buffer, at).set(part);
    at += part.byteLength;
  }
  return bytes;
}

export const encodeWav = (samples: Float32Array, sampleRate: number) => joinWav([toPcm(samples)], sampleRate);
