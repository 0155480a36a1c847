import {copyFile, hash, stat} from '@dr.pogodin/react-native-fs';
import type {SaveDocumentsResponse} from '@react-native-documents/picker';
import {deleteTemporaryPath} from './deleteTemporaryPath';

type Comparison = 'equal' | 'different' | 'unknown';

const RETRY_DELAY_MS = 2000;

/**
 * Rejects when the saved document differs from the file at `sourcePath`. The picker does not
 * request truncation on Android, so overwriting a longer file can leave trailing bytes.
 */
export async function verifySavedDocument(
  {uri, error}: SaveDocumentsResponse,
  sourcePath: string,
): Promise<void> {
  let comparison = await compareContents(uri, sourcePath);
  if (comparison === 'different') {
    // A provider that commits asynchronously serves the previous contents at first.
    await new Promise<void>(resolve => setTimeout(resolve, RETRY_DELAY_MS));
    comparison = await compareContents(uri, sourcePath);
  }

  if (comparison === 'different') {
    throw new Error(`Saved document ${uri} differs from ${sourcePath}`);
  }
  // The picker also sets `error` when only its metadata query fails, so equal contents override it.
  if (comparison === 'unknown' && error) {
    throw new Error(`Failed to save ${uri}: ${error}`);
  }
}

async function compareContents(uri: string, sourcePath: string): Promise<Comparison> {
  // hash and stat cannot open a document URI. copyFile and hash both stream in native code.
  const readBackPath = `${sourcePath}.read-back`;
  try {
    await copyFile(uri, readBackPath);
    if ((await hash(readBackPath, 'sha256')) === (await hash(sourcePath, 'sha256'))) {
      return 'equal';
    }
    // A cloud provider can serve a new document as empty until its upload completes.
    const {size} = await stat(readBackPath);
    return size === 0 ? 'unknown' : 'different';
  } catch {
    // A write-only provider or a full cache prevents the comparison, not the save.
    return 'unknown';
  } finally {
    await deleteTemporaryPath(readBackPath);
  }
}
