import {randomUUID} from 'node:crypto';
import {fileURLToPath, pathToFileURL} from 'node:url';
import {Platform} from 'react-native';
import {CACHE_DIRECTORY, createDirectory, readText, writeContents} from './fileSystem';

export const CANCELLATION_ERROR = Object.assign(new Error('user canceled the document picker'), {
  code: 'OPERATION_CANCELED',
});

export const SAVED_URI = 'content://documents/primary%3ADownload%2Fledger.json';

interface SourceDocument {
  name: string | null;
  text: string;
  copyError?: string;
}

const documentsByUri = new Map<string, SourceDocument>();

function copyDocument(sourceUri: string, path: string) {
  const {text, copyError} = documentsByUri.get(sourceUri);
  if (Platform.OS === 'android' && (copyError || text === '')) {
    // Android streams into the destination, so a failure leaves a partial file.
    writeContents(path, text.slice(0, 1));
    return {
      status: 'error',
      sourceUri,
      copyError: copyError ?? 'No data was copied to the destination file',
    };
  }
  if (copyError) {
    return {status: 'error', sourceUri, copyError};
  }
  writeContents(path, text);
  return {status: 'success', sourceUri, localUri: pathToFileURL(path).href};
}

export const documentPickerModule = {
  pick: jest.fn(),
  saveDocument: jest.fn(),
  writeDocuments: jest.fn(),
  async keepLocalCopy({files}) {
    const directory = `${CACHE_DIRECTORY}/${randomUUID()}`;
    createDirectory(directory);
    return files.map(({uri, fileName}) => copyDocument(uri, `${directory}/${fileName}`));
  },
};

/** Sets what the user selects in the file picker. */
export function selectDocuments(...documents: SourceDocument[]) {
  const baseUri = Platform.OS === 'ios' ? 'file:///tmp/Inbox' : 'content://documents';
  const responses = documents.map(document => {
    const uri = `${baseUri}/${encodeURIComponent(document.name)}`;
    documentsByUri.set(uri, document);
    return {uri, name: document.name, size: null, type: null, error: null};
  });
  documentPickerModule.pick.mockResolvedValue(responses);
}

/** Confirms Android's save dialog. `transformText` returns what the provider stores. */
export function confirmSaveDialog({transformText = text => text, error = null} = {}) {
  documentPickerModule.saveDocument.mockResolvedValue({uri: SAVED_URI});
  documentPickerModule.writeDocuments.mockImplementation(async ({uri}) => {
    const [{sourceUris, fileName}] = documentPickerModule.saveDocument.mock.lastCall;
    writeContents(uri, transformText(readText(fileURLToPath(sourceUris[0]))));
    return [{uri, name: fileName, error}];
  });
}

export function resetDocumentPicker() {
  documentsByUri.clear();
  documentPickerModule.pick.mockReset();
  documentPickerModule.saveDocument.mockReset();
  documentPickerModule.writeDocuments.mockReset();
}
