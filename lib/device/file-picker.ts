import { getDocumentAsync } from 'expo-document-picker';
import { Failure } from '../failure';
import { dropCachedFile } from './cache';
import { readPickedFile } from './json-files';

function unreadable(error: unknown): never {
  throw new Failure('file_unreadable', error);
}

/**
 * Null when the owner closes the picker. It offers files of any type, since mail and cloud apps
 * often mislabel JSON. The temporary copy is erased.
 */
export async function pickTextFile(maxBytes: number): Promise<string | null> {
  const file = (await getDocumentAsync({ base64: false }).catch(unreadable)).assets?.[0];
  if (!file) return null;
  try {
    if ((file.size ?? 0) > maxBytes) throw new Failure('file_too_large');
    // The decoder drops a byte-order mark.
    return new TextDecoder().decode(await readPickedFile(file).catch(unreadable));
  } finally {
    dropCachedFile(file.uri);
  }
}
