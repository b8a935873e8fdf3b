import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

/** An address that a player can open. Erase it with `dropCachedFile`. */
export async function cacheWav(wav: Uint8Array<ArrayBuffer>): Promise<string> {
  const file = new File(Paths.cache, 'Sounds', `${randomUUID()}.wav`);
  file.create({ intermediates: true });
  await file.write(wav);
  return file.uri;
}
