import {saveDocuments} from '@react-native-documents/picker';
import type {SaveOutcome} from '@services/FileGateway';
import {formatFileUri} from './fileUris';
import {isCancellation} from './isCancellation';
import {verifySavedDocument} from './verifySavedDocument';

/** For Android. Copies the file at `path` to the location that the user chooses. */
export async function saveWithDialog(
  path: string,
  fileName: string,
  mimeType: string,
): Promise<SaveOutcome> {
  try {
    const [document] = await saveDocuments({
      sourceUris: [formatFileUri(path)],
      fileName,
      mimeType,
      copy: true,
    });
    await verifySavedDocument(document, path);
    return 'saved';
  } catch (error) {
    if (isCancellation(error)) {
      return 'cancelled';
    }
    throw error;
  }
}
