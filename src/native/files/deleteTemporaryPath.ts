import {unlink} from '@dr.pogodin/react-native-fs';

/** Deletes a file or a directory tree in the cache. It never rejects. */
export async function deleteTemporaryPath(path: string): Promise<void> {
  try {
    await unlink(path);
  } catch {
    // The path is already deleted, or the system will evict it when storage is low.
  }
}
