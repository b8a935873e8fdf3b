import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Failure } from '../failure';
import { dropCachedFile } from './cache';

export interface RawPhoto {
  uri: string;
  mimeType?: string;
}

export const jpegUri = (base64: string) => `data:image/jpeg;base64,${base64}`;

/** Null when the owner closes the library. The system picker needs no permission. */
export async function pickPhoto(): Promise<RawPhoto | null> {
  const picked = await launchImageLibraryAsync({ mediaTypes: 'images' }).catch((error: unknown) => {
    throw new Failure('photo_unreadable', error);
  });
  return picked.assets?.[0] ?? null;
}

/**
 * An upright JPEG with no EXIF, in base64, never enlarged or cropped. It is scaled while it is
 * decoded, so a huge image never fills memory. The temporary files are erased.
 */
export async function shrinkPhoto(
  photo: RawPhoto,
  { longEdge, quality }: { longEdge: number; quality: number },
): Promise<string> {
  const held: { release(): void }[] = [];
  try {
    const context = ImageManipulator.manipulate(photo.uri, { maxWidth: longEdge, maxHeight: longEdge });
    held.push(context);
    const image = await context.renderAsync();
    held.push(image);
    const { uri, base64 } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: quality,
      base64: true,
    });
    dropCachedFile(uri);
    if (!base64) throw new Error('The manipulator returned no data.');
    return base64;
  } catch (error) {
    throw new Failure(/hei[cf]/.test(photo.mimeType ?? '') ? 'photo_heic' : 'photo_unreadable', error);
  } finally {
    held.forEach((resource) => resource.release());
    dropCachedFile(photo.uri);
  }
}
