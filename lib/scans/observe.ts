import { bodyReplySchema } from '@shared/contracts/body';
import { callFunction } from '../backend/functions';
import type { Dog } from '../dogs/profile';

/** The dog's name and photo stay on the phone. */
export const observePhoto = (imageBase64: string, { breed, earShape, tailShape }: Dog, signal: AbortSignal) =>
  callFunction('analyze-body', { imageBase64, dog: { breed, earShape, tailShape } }, bodyReplySchema, signal);
