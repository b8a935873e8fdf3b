import { Directory, File, Paths } from 'expo-file-system';

/** Where the camera, the pickers, the manipulator, exports and sounds leave files. */
const FOLDERS = ['Camera', 'ImagePicker', 'ImageManipulator', 'DocumentPicker', 'Exports', 'Sounds'];

function erase(find: () => File | Directory) {
  try {
    const entry = find();
    if (entry.exists) entry.delete();
  } catch {
    // Tidying must never fail the work around it. The sweep at the next launch tries again.
  }
}

/** Erases one temporary copy. It never touches a file outside the app's cache. */
export function dropCachedFile(uri: string) {
  if (uri.startsWith(Paths.cache.uri)) erase(() => new File(uri));
}

export function sweepCache() {
  for (const folder of FOLDERS) erase(() => new Directory(Paths.cache, folder));
}
