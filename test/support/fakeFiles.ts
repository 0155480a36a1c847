import {readFileSync} from 'node:fs';
import path from 'node:path';

export function readFixture(name) {
  return readFileSync(path.join(__dirname, '../fixtures', name));
}

/** `content` is a Buffer or UTF-8 text. */
export function createPickedFile(name, content) {
  const bytes = Buffer.from(content);
  return {
    name,
    byteCount: bytes.length,
    readBase64: jest.fn(async (offset, byteCount) =>
      bytes.subarray(offset, offset + byteCount).toString('base64'),
    ),
    deleteCopy: jest.fn(async () => {}),
  };
}

export function createJsonFile(document, name = 'ledger.json') {
  return createPickedFile(name, JSON.stringify(document));
}

export function createFixtureFile(name) {
  return createPickedFile(path.basename(name), readFixture(name));
}

/** The picker cancels and the save dialog succeeds, unless a test mocks another result. */
export function createFakeFileGateway() {
  const savedFiles = [];
  const showSaveDialog = jest.fn(async () => 'saved');
  return {
    savedFiles,
    showSaveDialog,
    pickFiles: jest.fn(async () => []),
    prepareFile: async ({name, mimeType, textParts}) => ({
      async save() {
        const outcome = await showSaveDialog();
        if (outcome === 'saved') {
          savedFiles.push({name, mimeType, text: textParts.join('')});
        }
        return outcome;
      },
    }),
  };
}
