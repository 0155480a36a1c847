import {storageModule} from './support/nativeModules';
import {createNativeServices} from '@native/createNativeServices';

test('loads an empty ledger from an empty database', async () => {
  storageModule.getKeys.mockResolvedValue([]);
  storageModule.getValues.mockResolvedValue([]);

  const {entries} = await createNativeServices().repository.list();

  expect(entries).toEqual([]);
});

test('reads the time from the system clock', () => {
  jest.useFakeTimers({now: new Date('2026-05-31T06:40:00Z')});

  const currentTime = createNativeServices().clock.getCurrentTime();

  expect(currentTime).toEqual(new Date('2026-05-31T06:40:00Z'));
});
