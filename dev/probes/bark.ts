import { measureBark } from '@/lib/bark/measure';
import { readWav } from '../bark/wav-file';

export function probe({ wav }: { wav: string }) {
  const heard = measureBark(readWav(wav));
  return typeof heard === 'string' ? { pitchHz: null, rejected: heard } : heard.measures;
}
