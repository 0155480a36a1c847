import {pick, types} from '@react-native-documents/picker';
import type {PickedFile} from '@services/FileGateway';
import {isCancellation} from './isCancellation';
import {createLocalCopies} from './localCopies';

export async function pickFiles(): Promise<PickedFile[]> {
  try {
    // Providers report inconsistent types, so a type filter would disable valid files.
    const documents = await pick({type: types.allFiles, allowMultiSelection: true});
    return await createLocalCopies(documents);
  } catch (error) {
    if (isCancellation(error)) {
      return [];
    }
    throw error;
  }
}
