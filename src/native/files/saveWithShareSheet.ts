import {Share} from 'react-native';
import type {SaveOutcome} from '@services/FileGateway';
import {formatFileUri} from './fileUris';

/** For iOS. The promise stays pending if the user cancels inside the chosen app. */
export async function saveWithShareSheet(path: string): Promise<SaveOutcome> {
  // A `message` would be shared as a second item.
  const {action} = await Share.share({url: formatFileUri(path)});
  return action === Share.sharedAction ? 'saved' : 'cancelled';
}
