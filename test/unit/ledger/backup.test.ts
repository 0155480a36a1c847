import {readBackup} from '@ledger/backup/readBackup';
import {writeBackup} from '@ledger/backup/writeBackup';
import {EntryLimitError} from '@ledger/entries';
import {buildBackup, buildEntry, TOKYO, VENUES} from '../../support/builders';
import {createJsonFile, createPickedFile} from '../../support/fakeFiles';
import {buildLedger} from '../../support/stores';

const entry = buildEntry({memo: '収支'});
const backup = buildBackup({entries: [entry]});
const readContent = content => readBackup(createPickedFile('ledger.json', content));

test('writes the export file of the specification', async () => {
  const textParts = await writeBackup(buildLedger({entries: [entry]}), backup.exportedAt);

  expect(JSON.parse(textParts.join(''))).toEqual(backup);
});

test.each([
  ['a byte-order mark', `\uFEFF${JSON.stringify(backup)}`],
  ['indentation and CRLF', `\r\n${JSON.stringify(backup, null, '\t').replace(/\n/g, '\r\n')}`],
  ['another key order', JSON.stringify(Object.fromEntries(Object.entries(backup).reverse()))],
  ['unknown keys', JSON.stringify({...backup, device: 'x', entries: [{...entry, odds: 3.4}]})],
])('reads a file with %s', async (_variant, content) => {
  expect(await readContent(content)).toEqual({venues: VENUES, entries: [entry]});
});

test.each([0, 1, 2, 3])(
  'reads characters that span two reads, with %i bytes of padding',
  async byteCount => {
    const entries = Array.from({length: 2200}, () => buildEntry({memo: '🐎'.repeat(200)}));

    const source = await readContent(
      ' '.repeat(byteCount) + JSON.stringify(buildBackup({entries})),
    );

    expect(source.entries).toEqual(entries);
  },
);

test.each([
  ['empty', ''],
  ['notJson', '%PDF-1.7'],
  ['malformed', JSON.stringify(backup).slice(0, -20)],
  ['notUtf8', Buffer.from('{"memo":"\x8e\xfb"}', 'latin1')],
  ['otherFormat', JSON.stringify({...backup, format: 'other'})],
  ['otherFormat', JSON.stringify({...backup, entries: undefined})],
  ['newerVersion', JSON.stringify({...backup, version: 2})],
])('refuses a file as %s', async (code, content) => {
  await expect(readContent(content)).rejects.toMatchObject({problem: {code}});
});

test.each([
  [{date: '2026-02-30'}, {code: 'invalidField', field: 'date'}],
  [{bought: -1}, {code: 'invalidField', field: 'bought'}],
  [{bought: '1000'}, {code: 'invalidField', field: 'bought'}],
  [{payout: 1.5}, {code: 'invalidField', field: 'payout'}],
  [{payout: 100_000_000}, {code: 'invalidField', field: 'payout'}],
  [{memo: 'x'.repeat(201)}, {code: 'invalidField', field: 'memo'}],
  [{createdAt: 'yesterday'}, {code: 'invalidField', field: 'createdAt'}],
  [{memo: undefined}, {code: 'missingField', field: 'memo'}],
  [{venueId: 'absent'}, {code: 'unknownVenue'}],
  [{raceType: 'boat'}, {code: 'raceTypeMismatch'}],
  [{id: entry.id}, {code: 'repeatedId'}],
])('refuses a second entry with %j', async (overrides, problem) => {
  const file = createJsonFile(buildBackup({entries: [entry, buildEntry(overrides)]}));

  await expect(readBackup(file)).rejects.toMatchObject({
    problem: {...problem, record: {kind: 'entry', position: 2}},
  });
});

test('refuses a venue without a name', async () => {
  const file = createJsonFile(buildBackup({venues: [{...TOKYO, name: ' '}]}));

  await expect(readBackup(file)).rejects.toMatchObject({
    problem: {field: 'name', record: {kind: 'venue', position: 1}},
  });
});

test('refuses a file above 128 MiB without reading it', async () => {
  const file = {...createJsonFile(backup), byteCount: 128 * 1024 * 1024 + 1};

  await expect(readBackup(file)).rejects.toMatchObject({problem: {code: 'tooLarge'}});
  expect(file.readBase64).not.toHaveBeenCalled();
});

test('refuses 120,001 entries before validating them', async () => {
  const file = createJsonFile(buildBackup({entries: Array(120_001).fill(0)}));

  await expect(readBackup(file)).rejects.toThrow(EntryLimitError);
});
