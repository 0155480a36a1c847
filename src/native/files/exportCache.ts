import {
  appendFile,
  CachesDirectoryPath,
  mkdir,
  readDir,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {encodeUtf8Base64} from '@ledger/utf8';
import {createId} from '../createId';
import {deleteTemporaryPath} from './deleteTemporaryPath';

const EXPORTS_DIRECTORY = `${CachesDirectoryPath}/exports`;

// Exports expire by age because iOS does not report when a share target has finished reading.
const RETENTION_MS = 15 * 60 * 1000;

/** Returns the file's path. Each export has its own directory, since names repeat within a day. */
export async function writeExport(name: string, textParts: readonly string[]): Promise<string> {
  const directory = `${EXPORTS_DIRECTORY}/${createId()}`;
  const path = `${directory}/${name}`;

  await mkdir(directory);
  try {
    await writeFile(path, '', 'base64');
    for (const textPart of textParts) {
      // The library's 'utf8' encoding runs in JavaScript and is much slower.
      await appendFile(path, encodeUtf8Base64(textPart), 'base64');
    }
  } catch (error) {
    await deleteTemporaryPath(directory);
    throw error;
  }
  return path;
}

/** Deletes the exports older than RETENTION_MS. It never rejects. */
export async function deleteExpiredExports(): Promise<void> {
  // readDir rejects until the first export creates the directory.
  const directories = await readDir(EXPORTS_DIRECTORY).catch(() => []);
  for (const {path, mtime} of directories) {
    if (!mtime || Date.now() - mtime.getTime() > RETENTION_MS) {
      await deleteTemporaryPath(path);
    }
  }
}
