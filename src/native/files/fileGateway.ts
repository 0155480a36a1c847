import {Platform} from 'react-native';
import type {FileGateway, OutputFile, PreparedFile} from '@services/FileGateway';
import {deleteExpiredExports, writeExport} from './exportCache';
import {pickFiles} from './pickFiles';
import {saveWithDialog} from './saveWithDialog';
import {saveWithShareSheet} from './saveWithShareSheet';

/** Also starts deleting the exports that earlier launches left in the cache. */
export function createFileGateway(): FileGateway {
  void deleteExpiredExports();
  return {pickFiles, prepareFile};
}

async function prepareFile({name, mimeType, textParts}: OutputFile): Promise<PreparedFile> {
  await deleteExpiredExports();
  const path = await writeExport(name, textParts);

  return {
    // On Android, Share drops `url` and still reports success.
    save: () =>
      Platform.OS === 'ios' ? saveWithShareSheet(path) : saveWithDialog(path, name, mimeType),
  };
}
