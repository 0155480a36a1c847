import {readFixture} from '../../support/fakeFiles';
import {createFakeStorage} from '../../support/fakeStorage';
import {readStoredContents} from '../../support/stores';

const openSnapshot = name =>
  readStoredContents(createFakeStorage(JSON.parse(readFixture(`formats/version-1/${name}`))));

test('stored data without the optional fields opens with their defaults', async () => {
  expect(await openSnapshot('storage-without-optional-fields.json')).toMatchObject({
    entries: {length: 2},
    settings: {currencyLabel: '円', monthlyLimit: null, unexportedSince: null},
    filter: {period: {kind: 'all'}, raceTypes: ['horse']},
  });
});
