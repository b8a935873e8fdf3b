import sharp from 'sharp';
import { observe, TYPICAL_CUES } from '@shared/body/observation';
import { type CueSet, type Mood, MOODS } from '@shared/body/vocabulary';
import { outsideCases, outsideFile } from '../../outside-data';
import type { ModelRequest } from '../server';

/** Out of 255, the mean difference under which two thumbnails are the same photo. */
const SAME_PHOTO = 6;

export const thumbnail = (image: Buffer | string) =>
  sharp(image).resize(16, 16, { fit: 'fill' }).greyscale().raw().toBuffer();

export const looksAlike = (a: Buffer, b: Buffer) =>
  a.reduce((sum, value, index) => sum + Math.abs(value - (b[index] ?? 0)), 0) / a.length < SAME_PHOTO;

export function photoIn(request: ModelRequest): Buffer {
  const parts = request.messages.flatMap(({ content }) => (typeof content === 'string' ? [] : content));
  return Buffer.from(parts.find((part) => part.image_url)?.image_url?.url.split(',')[1] ?? '', 'base64');
}

export const sampleObservation = (mood: Mood, cues: CueSet = {}) => ({
  ...observe({ hackles: 'flat', ...TYPICAL_CUES[mood], ...cues }),
  impression: { mood, confidence: 75 },
});

const recorded = Promise.all(
  outsideCases<{ id: string; input: unknown }>('body').flatMap(({ id, input }) => {
    const file = outsideFile(`photos/dogs/${id}.jpg`) ?? outsideFile(`photos/not-dog/${id}.jpg`);
    return file ? [thumbnail(file).then((known) => ({ known, input }))] : [];
  }),
);

/** Replays the recorded observation of a photo it knows. Any other photo gets one of four samples. */
export async function answer(request: ModelRequest) {
  const seen = await thumbnail(photoIn(request));
  const mood = MOODS[seen.reduce((sum, value) => sum + value) % MOODS.length] ?? 'happy';
  return (await recorded).find(({ known }) => looksAlike(seen, known))?.input ?? sampleObservation(mood);
}
