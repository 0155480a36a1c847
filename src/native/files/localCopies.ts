import {CachesDirectoryPath, exists, read, readdir, stat} from '@dr.pogodin/react-native-fs';
import {keepLocalCopy, type DocumentPickerResponse} from '@react-native-documents/picker';
import type {PickedFile} from '@services/FileGateway';
import {deleteTemporaryPath} from './deleteTemporaryPath';
import {parseFileUri} from './fileUris';

// Each keepLocalCopy call creates a new directory in the cache, so copies can share a name.
const COPY_FILE_NAME = 'picked-file';

const ANDROID_EMPTY_FILE_ERROR = 'No data was copied to the destination file';

/** Copies all `documents` to the cache. If one fails, it deletes the new copies and rejects. */
export async function createLocalCopies(
  documents: readonly DocumentPickerResponse[],
): Promise<PickedFile[]> {
  const earlierNames = await readdir(CachesDirectoryPath);
  const copies = documents.map(createLocalCopy);
  try {
    return await Promise.all(copies);
  } catch (error) {
    await Promise.allSettled(copies);
    await deleteNewCopies(earlierNames);
    throw error;
  }
}

async function createLocalCopy(document: DocumentPickerResponse): Promise<PickedFile> {
  const name = document.name ?? '';
  const [copy] = await keepLocalCopy({
    files: [{uri: document.uri, fileName: COPY_FILE_NAME}],
    destination: 'cachesDirectory',
  });

  if (copy.status === 'error') {
    if (copy.copyError === ANDROID_EMPTY_FILE_ERROR) {
      return createEmptyFile(name);
    }
    throw new Error(`Failed to copy ${document.uri}: ${copy.copyError}`);
  }

  const path = parseFileUri(copy.localUri);
  const directory = path.slice(0, path.lastIndexOf('/'));
  const {size} = await stat(path);

  return {
    name,
    byteCount: size,
    async readBase64(byteOffset, byteCount) {
      // Android rejects a read at the end of the file; iOS treats a length of 0 as "to the end".
      const length = Math.min(byteCount, size - byteOffset);
      return length > 0 ? read(path, length, byteOffset, 'base64') : '';
    },
    deleteCopy: () => deleteTemporaryPath(directory),
  };
}

function createEmptyFile(name: string): PickedFile {
  return {
    name,
    byteCount: 0,
    readBase64: () => Promise.resolve(''),
    deleteCopy: () => Promise.resolve(),
  };
}

/** Scans the cache, because a failed keepLocalCopy does not return the path of its partial file. */
async function deleteNewCopies(earlierNames: readonly string[]): Promise<void> {
  for (const name of await readdir(CachesDirectoryPath)) {
    const directory = `${CachesDirectoryPath}/${name}`;
    if (!earlierNames.includes(name) && (await exists(`${directory}/${COPY_FILE_NAME}`))) {
      await deleteTemporaryPath(directory);
    }
  }
}
