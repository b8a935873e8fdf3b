import type { DocumentPickerAsset } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Failure } from '../failure';
import { dropCachedFile } from './cache';

/** Hands over a file's text piece by piece, so the whole of it is never in memory. */
type Writer = (append: (text: string) => unknown) => Promise<void>;

/**
 * Opens the share sheet. The app that is chosen may read the file after the sheet has closed, so it
 * stays until the next sweep.
 */
export async function shareJsonFile(name: string, write: Writer) {
  const file = new File(Paths.cache, 'Exports', name);
  try {
    file.create({ intermediates: true, overwrite: true });
    await write((text) => file.write(text, { append: true }));
  } catch (error) {
    dropCachedFile(file.uri);
    throw new Failure('storage', error);
  }
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

export const readPickedFile = ({ uri }: DocumentPickerAsset) => new File(uri).arrayBuffer();
