import {planImport} from '@ledger/importPlan';
import {buildEntry, createIdFactory, TODA, TOKYO} from '../../support/builders';
import {buildLedger} from '../../support/stores';

const localEntry = buildEntry({date: '2026-01-01'});
const naruto = {id: 'local-naruto', raceType: 'boat', name: '鳴門', hidden: true};
const ledger = buildLedger({venues: [TOKYO, naruto], entries: [localEntry]});

const planSource = (venues, entries = []) =>
  planImport(ledger, {venues, entries}, createIdFactory());

test('skips a local date even for another race type', async () => {
  const plan = await planSource([TODA], [buildEntry({venue: TODA, date: '2026-01-01'})]);

  expect(plan).toMatchObject({addedEntries: [], addedDates: [], skippedDates: ['2026-01-01']});
});

test('matches a venue by race type and normalised name', async () => {
  const venue = {id: 'file-naruto', raceType: 'boat', name: '鳴\u3000門', hidden: false};

  const plan = await planSource([venue], [buildEntry({venue})]);

  expect(plan).toMatchObject({addedVenues: [], addedEntries: [{venueId: naruto.id}]});
});

test('creates a venue whose name exists only under another race type', async () => {
  const venue = {...TOKYO, id: 'file-tokyo', raceType: 'keirin'};

  expect((await planSource([venue])).addedVenues).toEqual([venue]);
});

test('gives a new id to a venue whose id a renamed local venue has', async () => {
  const venue = {...TOKYO, name: 'Fuchu'};

  const plan = await planSource([venue], [buildEntry({venue})]);

  expect(plan).toMatchObject({
    addedVenues: [{id: 'generated-000001', name: 'Fuchu'}],
    addedEntries: [{venueId: 'generated-000001'}],
  });
});

test('gives a new id to an entry whose id is in use on another date', async () => {
  const plan = await planSource([TOKYO], [{...localEntry, date: '2026-01-02'}]);

  expect(plan.addedEntries).toMatchObject([{id: 'generated-000001', date: '2026-01-02'}]);
});
