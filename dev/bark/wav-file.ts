import { readFileSync } from 'node:fs';
import type { Sound } from '@/lib/bark/levels';

/** Reads a mono 16-bit WAV file. */
export function readWav(file: string): Sound {
  const bytes = readFileSync(file);
  const chunks = new Map<string, Buffer>();
  for (let at = 12; at + 8 <= bytes.length;) {
    const size = bytes.readUInt32LE(at + 4);
    chunks.set(bytes.toString('latin1', at, at + 4), bytes.subarray(at + 8, at + 8 + size));
    at += 8 + size + (size % 2);
  }
  const format = chunks.get('fmt ');
  const data = chunks.get('data');
  if (!data || format?.readUInt16LE(2) !== 1 || format.readUInt16LE(14) !== 16)
    throw new Error(`${file} is not a mono 16-bit WAV file.`);
  return {
    samples: Float32Array.from({ length: data.length >> 1 }, (_, at) => data.readInt16LE(2 * at) / 32768),
    sampleRate: format.readUInt32LE(4),
  };
}
