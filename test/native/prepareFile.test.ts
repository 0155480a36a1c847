import './support/nativeModules';
import {fileURLToPath} from 'node:url';
import {Platform, Share} from 'react-native';
import {createFileGateway} from '@native/files/fileGateway';
import {
  CANCELLATION_ERROR,
  confirmSaveDialog,
  documentPickerModule,
  SAVED_URI,
} from './support/documentPicker';
import {fileSystemModule, listCacheFileNames, readText, writeContents} from './support/fileSystem';

const MINUTE_MS = 60_000;

function prepareFile(name = 'ledger.json') {
  return createFileGateway().prepareFile({
    name,
    mimeType: 'application/json',
    textParts: ['{"memo":', '"東京🏇"', '}'],
  });
}

/** Prepares and saves a file, skipping any retry delay. */
async function saveFile() {
  const file = await prepareFile();
  const [outcome] = await Promise.all([file.save(), jest.runAllTimersAsync()]);
  return outcome;
}

beforeEach(() => jest.useFakeTimers());

describe('temporary files', () => {
  test('deletes the partial file when a write fails', async () => {
    fileSystemModule.appendFile.mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(prepareFile()).rejects.toThrow('ENOSPC');

    expect(listCacheFileNames()).toEqual([]);
  });

  test('deletes an expired export before writing the next', async () => {
    const gateway = createFileGateway();
    await prepareFile('old.json');
    jest.advanceTimersByTime(16 * MINUTE_MS);

    await gateway.prepareFile({name: 'new.json', mimeType: 'application/json', textParts: ['{}']});

    expect(listCacheFileNames()).toEqual(['new.json']);
  });

  test('deletes an expired export at launch', async () => {
    await prepareFile();
    jest.advanceTimersByTime(16 * MINUTE_MS);

    createFileGateway();
    await jest.runAllTimersAsync();

    expect(listCacheFileNames()).toEqual([]);
  });

  test('keeps a recent export that has the same name', async () => {
    await prepareFile();
    jest.advanceTimersByTime(14 * MINUTE_MS);

    await prepareFile();

    expect(listCacheFileNames()).toEqual(['ledger.json', 'ledger.json']);
  });
});

if (Platform.OS === 'ios') {
  describe('share sheet', () => {
    const share = jest.spyOn(Share, 'share');

    function readSharedText() {
      return readText(fileURLToPath(share.mock.lastCall[0].url));
    }

    beforeEach(() => {
      share.mockReset().mockResolvedValue({
        action: 'sharedAction',
        activityType: 'com.apple.DocumentManagerUICore.SaveToFiles',
      });
    });

    test('returns saved when the activity completes', async () => {
      expect(await saveFile()).toBe('saved');
    });

    test('shares only a percent-encoded file URL', async () => {
      await saveFile();

      expect(share).toHaveBeenCalledWith({
        url: expect.stringMatching(/^file:\/\/\/app%20data\/.+\/ledger\.json$/),
      });
    });

    test('keeps the UTF-8 file readable after the sheet closes', async () => {
      await saveFile();

      expect(readSharedText()).toBe('{"memo":"東京🏇"}');
    });

    test('keeps the file of a pending share when another export starts', async () => {
      share.mockReturnValue(new Promise(() => {}));
      void (await prepareFile()).save();

      await prepareFile();

      expect(readSharedText()).toBe('{"memo":"東京🏇"}');
    });

    test('returns cancelled when the user dismisses the sheet', async () => {
      share.mockResolvedValue({action: 'dismissedAction', activityType: null});

      expect(await saveFile()).toBe('cancelled');
    });

    test('rejects when the activity fails', async () => {
      share.mockRejectedValue(new Error('Activity failed'));

      await expect(saveFile()).rejects.toThrow('Activity failed');
    });
  });
}

if (Platform.OS === 'android') {
  describe('save dialog', () => {
    test('returns saved when the document matches', async () => {
      confirmSaveDialog();

      expect(await saveFile()).toBe('saved');
    });

    test('writes the parts in order as UTF-8', async () => {
      confirmSaveDialog();

      await saveFile();

      expect(readText(SAVED_URI)).toBe('{"memo":"東京🏇"}');
    });

    test('passes the file name and MIME type to the dialog', async () => {
      confirmSaveDialog();

      await saveFile();

      expect(documentPickerModule.saveDocument).toHaveBeenCalledWith(
        expect.objectContaining({
          fileName: 'ledger.json',
          mimeType: 'application/json',
          copy: true,
        }),
      );
    });

    test('returns cancelled when the user dismisses the dialog', async () => {
      documentPickerModule.saveDocument.mockRejectedValue(CANCELLATION_ERROR);

      expect(await saveFile()).toBe('cancelled');
    });

    test('saves the same prepared file after a cancellation', async () => {
      confirmSaveDialog();
      documentPickerModule.saveDocument.mockRejectedValueOnce(CANCELLATION_ERROR);
      const file = await prepareFile();
      await file.save();

      expect(await file.save()).toBe('saved');
    });

    test('rejects when the write rejects', async () => {
      confirmSaveDialog();
      documentPickerModule.writeDocuments.mockRejectedValue(new Error('ENOSPC'));

      await expect(saveFile()).rejects.toThrow('ENOSPC');
    });

    test('rejects when the write resolves with an error', async () => {
      confirmSaveDialog({
        transformText: () => '',
        error: 'No output stream found for destination file',
      });

      await expect(saveFile()).rejects.toThrow('No output stream found');
    });

    test('rejects when the document has trailing bytes', async () => {
      confirmSaveDialog({transformText: text => `${text}]}`});

      await expect(saveFile()).rejects.toThrow('differs from');
    });

    test('rejects when the document is truncated', async () => {
      confirmSaveDialog({transformText: text => text.slice(0, 4)});

      await expect(saveFile()).rejects.toThrow('differs from');
    });

    test('returns saved when only the metadata query fails', async () => {
      confirmSaveDialog({error: 'Could not read file metadata because cursor was null.'});

      expect(await saveFile()).toBe('saved');
    });

    test('returns saved when the provider denies the read-back', async () => {
      confirmSaveDialog();
      fileSystemModule.copyFile.mockRejectedValueOnce(new Error('Permission Denial'));

      expect(await saveFile()).toBe('saved');
    });

    test('returns saved when the provider serves the document as empty during upload', async () => {
      confirmSaveDialog({transformText: () => ''});

      expect(await saveFile()).toBe('saved');
    });

    test('returns saved when the provider commits an overwrite one second late', async () => {
      confirmSaveDialog({transformText: () => 'previous contents'});
      setTimeout(() => writeContents(SAVED_URI, '{"memo":"東京🏇"}'), 1000);

      expect(await saveFile()).toBe('saved');
    });

    test('verifies the document without reading its bytes into JavaScript', async () => {
      confirmSaveDialog();
      const read = jest.spyOn(fileSystemModule, 'read');

      await saveFile();

      expect(read).not.toHaveBeenCalled();
    });

    test('deletes the read-back copy', async () => {
      confirmSaveDialog();

      await saveFile();

      expect(listCacheFileNames()).toEqual(['ledger.json']);
    });
  });
}
