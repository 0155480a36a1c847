import {storageModule} from './support/nativeModules';
import {createKeyValueStorage} from '@native/keyValueStorage';

test('writes all values to the named database in one native call', async () => {
  await createKeyValueStorage().setMany({venues: '[]', settings: '{}'});

  expect(storageModule.setValues.mock.calls).toEqual([
    [
      'homestretch',
      [
        {key: 'venues', value: '[]'},
        {key: 'settings', value: '{}'},
      ],
    ],
  ]);
});

test('lists the stored keys', async () => {
  storageModule.getKeys.mockResolvedValue(['venues']);

  expect(await createKeyValueStorage().getAllKeys()).toEqual(['venues']);
});

test('returns stored values, and null for a missing key', async () => {
  storageModule.getValues.mockResolvedValue([{key: 'venues', value: '[]'}]);

  const values = await createKeyValueStorage().getMany(['venues', 'settings']);

  expect(values).toEqual({venues: '[]', settings: null});
});

test('rejects when a read fails', async () => {
  storageModule.getValues.mockRejectedValue(new Error('Row too big to fit into CursorWindow'));

  await expect(createKeyValueStorage().getMany(['venues'])).rejects.toThrow('Row too big');
});

test('rejects when a write fails', async () => {
  storageModule.setValues.mockRejectedValue(new Error('database or disk is full'));

  await expect(createKeyValueStorage().setMany({venues: '[]'})).rejects.toThrow('disk is full');
});
