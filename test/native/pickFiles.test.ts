import './support/nativeModules';
import {Platform} from 'react-native';
import {pickFiles} from '@native/files/pickFiles';
import {CANCELLATION_ERROR, documentPickerModule, selectDocuments} from './support/documentPicker';
import {fileSystemModule, listCacheFileNames, listCachePaths} from './support/fileSystem';

const LEDGER_DOCUMENT = {name: '収支.json', text: '0123456789'};
const FAILING_DOCUMENT = {name: 'video.mp4', text: 'frames', copyError: 'ENOSPC'};

async function pickDocument(document) {
  selectDocuments(document);
  const [file] = await pickFiles();
  return file;
}

test('opens a multi-select picker for all file types in import mode', async () => {
  await pickDocument(LEDGER_DOCUMENT);

  expect(documentPickerModule.pick).toHaveBeenCalledWith(
    expect.objectContaining({
      mode: 'import',
      allowMultiSelection: true,
      type: [Platform.OS === 'ios' ? 'public.item' : '*/*'],
    }),
  );
});

test('returns the name and measured size of each selected file', async () => {
  selectDocuments(LEDGER_DOCUMENT, {name: 'bets.csv', text: '競馬'});

  expect(await pickFiles()).toMatchObject([
    {name: '収支.json', byteCount: 10},
    {name: 'bets.csv', byteCount: 6},
  ]);
});

test('returns an empty name when the provider reports none', async () => {
  expect(await pickDocument({name: null, text: '{}'})).toMatchObject({name: ''});
});

test('returns an empty file with a byteCount of 0', async () => {
  expect(await pickDocument({name: 'empty.json', text: ''})).toMatchObject({byteCount: 0});
});

test.each([
  {byteOffset: 2, byteCount: 3, expected: '234'},
  {byteOffset: 8, byteCount: 100, expected: '89'},
  {byteOffset: 10, byteCount: 1, expected: ''},
  {byteOffset: 0, byteCount: 0, expected: ''},
])(
  'reads up to $byteCount bytes at offset $byteOffset',
  async ({byteOffset, byteCount, expected}) => {
    const file = await pickDocument(LEDGER_DOCUMENT);

    expect(atob(await file.readBase64(byteOffset, byteCount))).toBe(expected);
  },
);

test('deleteCopy removes the copy and its directory', async () => {
  const file = await pickDocument(LEDGER_DOCUMENT);

  await file.deleteCopy();

  expect(listCachePaths()).toEqual([]);
});

test('deleteCopy keeps the other selected files readable', async () => {
  selectDocuments(LEDGER_DOCUMENT, {name: 'second.json', text: '{}'});
  const [firstFile, secondFile] = await pickFiles();

  await firstFile.deleteCopy();

  expect(atob(await secondFile.readBase64(0, 2))).toBe('{}');
});

test('deleteCopy resolves when the copy is already deleted', async () => {
  const file = await pickDocument(LEDGER_DOCUMENT);
  await file.deleteCopy();

  await expect(file.deleteCopy()).resolves.toBeUndefined();
});

test('returns no files when the user cancels', async () => {
  documentPickerModule.pick.mockRejectedValue(CANCELLATION_ERROR);

  expect(await pickFiles()).toEqual([]);
});

test('rejects when the picker fails to open', async () => {
  documentPickerModule.pick.mockRejectedValue({code: 'NULL_PRESENTER'});

  await expect(pickFiles()).rejects.toEqual({code: 'NULL_PRESENTER'});
});

test('deletes complete and partial copies when one copy fails', async () => {
  selectDocuments(LEDGER_DOCUMENT, FAILING_DOCUMENT, {name: 'last.json', text: '{}'});

  await expect(pickFiles()).rejects.toThrow('ENOSPC');

  expect(listCacheFileNames()).toEqual([]);
});

test('deletes the copy when stat fails', async () => {
  fileSystemModule.stat.mockRejectedValueOnce(new Error('EIO'));

  await expect(pickDocument(LEDGER_DOCUMENT)).rejects.toThrow('EIO');

  expect(listCachePaths()).toEqual([]);
});

test('keeps the copy of an earlier pick when a later pick fails', async () => {
  const earlierFile = await pickDocument(LEDGER_DOCUMENT);

  await expect(pickDocument(FAILING_DOCUMENT)).rejects.toThrow('ENOSPC');

  expect(atob(await earlierFile.readBase64(0, 2))).toBe('01');
});
