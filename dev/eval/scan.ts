import sharp from 'sharp';
import { SCAN_PHOTO } from '@/constants/limits';
import { bodyReplySchema } from '@shared/contracts/body';
import { errorReplySchema } from '@shared/contracts/errors';
import { type Backend, functionUrl } from '../launcher/supabase';

/** Sends a photo to `analyze-body` at the size and quality that the app uses. */
export async function scanPhoto(backend: Backend, photo: Buffer | string) {
  const { longEdge, quality } = SCAN_PHOTO;
  const jpeg = await sharp(photo)
    .autoOrient()
    .resize(longEdge, longEdge, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: quality * 100 })
    .toBuffer()
    .catch(() => null);
  if (!jpeg) return { error: 'unreadable_file' };

  const startedAt = performance.now();
  const response = await fetch(functionUrl(backend, 'analyze-body'), {
    method: 'POST',
    headers: { apikey: backend.key },
    body: JSON.stringify({ imageBase64: jpeg.toString('base64') }),
  });
  const body: unknown = await response.json().catch(() => null);
  if (!response.ok)
    return { error: errorReplySchema.safeParse(body).data?.error.code ?? `status_${response.status}` };
  return { reply: bodyReplySchema.parse(body), ms: performance.now() - startedAt };
}
