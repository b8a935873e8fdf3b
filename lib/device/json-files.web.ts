import type { DocumentPickerAsset } from 'expo-document-picker';

/** A browser has begun to read a download long before this. */
const KEEP_MS = 60_000;

/** A download takes the place of the share sheet. */
export async function shareJsonFile(
  name: string,
  write: (append: (text: string) => unknown) => Promise<void>,
) {
  const pieces: string[] = [];
  await write((text) => pieces.push(text));
  const href = URL.createObjectURL(new Blob(pieces, { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_MS);
}

export const readPickedFile = async ({ uri }: DocumentPickerAsset) => (await fetch(uri)).arrayBuffer();
