import fc from 'fast-check';
import {createTranslator} from '@i18n/createTranslator';
import {readBackup} from '@ledger/backup/readBackup';
import {writeBackup} from '@ledger/backup/writeBackup';
import {escapeCellText} from '@ledger/csv/cellText';
import {writeCsv} from '@ledger/csv/writeCsv';
import {compareText} from '@ledger/text';
import {BET_TYPES} from '@ledger/types';
import {createCsvLabels} from '@utils/csvLabels';
import {buildEntry, TODA, VENUES} from '../../support/builders';
import {listVisibleFields, readCsv} from '../../support/csv';
import {createPickedFile} from '../../support/fakeFiles';
import {buildLedger} from '../../support/stores';

const venues = [...VENUES, {id: 'formula', raceType: 'auto', name: '=合計, "A"', hidden: false}];

async function exportCsv(entries, language) {
  const labels = createCsvLabels(language, createTranslator(language).t);
  return (await writeCsv(buildLedger({venues, entries}), labels)).join('');
}

test('writes a byte-order mark, CRLF, Japanese headers and plain numbers', async () => {
  const entry = buildEntry({venue: TODA, raceNumber: 12, betType: 'wide', memo: '雨, 強風'});

  expect(await exportCsv([entry], 'ja')).toBe(
    '\uFEFF日付,競技,開催場,レース,券種,購入,払戻,メモ,収支\r\n2026-12-27,競艇,Toda,12,拡連複,1000,0,"雨, 強風",-1000\r\n',
  );
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '＝1', "'a", '1-3-4', '007', '(5)', 'TRUE'])(
  'marks %j as text for a spreadsheet',
  text => {
    expect(escapeCellText(text)).toBe(`'${text}`);
  },
);

test('escapes whitespace before a formula', () => {
  expect(escapeCellText('\t=1')).toBe('_x0009_=1');
});

describe('export followed by import', () => {
  const specialText = fc.constantFrom(
    ...'"\',;\t\r\n =+-@01\0\x01\x1B\uFEFF🐎競',
    '\uD800',
    '_x0041',
    '_',
  );
  const memoArbitrary = fc.string({
    unit: fc.oneof(specialText, specialText, fc.string({unit: 'binary', maxLength: 3})),
    maxLength: 30,
  });
  const entryArbitrary = fc
    .record({
      date: fc
        .date({min: new Date('1950-01-01'), max: new Date('2099-12-31'), noInvalidDate: true})
        .map(date => date.toISOString().slice(0, 10)),
      venue: fc.constantFrom(...venues),
      bought: fc.nat(99_999_999),
      payout: fc.integer({min: 1, max: 99_999_999}),
      memo: memoArbitrary,
      raceNumber: fc.option(fc.integer({min: 1, max: 12}), {nil: undefined}),
      betType: fc.constantFrom(undefined, ...BET_TYPES),
    })
    .map(fields => buildEntry(fields));
  const entriesArbitrary = fc
    .array(entryArbitrary, {minLength: 1})
    .map(entries => entries.sort((left, right) => compareText(left.date, right.date)));
  const checkEntries = assertEntries =>
    fc.assert(fc.asyncProperty(entriesArbitrary, assertEntries), {seed: 1, numRuns: 300});

  test('returns the same entries from JSON', async () => {
    await checkEntries(async entries => {
      const textParts = await writeBackup(
        buildLedger({venues, entries}),
        '2026-12-27T00:00:00.000Z',
      );

      expect(await readBackup(createPickedFile('ledger.json', textParts.join('')))).toEqual({
        venues,
        entries,
      });
    });
  });

  test.each(['en', 'ja'])('returns the same entries from CSV in %s', async language => {
    await checkEntries(async entries => {
      const result = await readCsv(await exportCsv(entries, language));

      expect(result.entries).toEqual(listVisibleFields({entries, venues}));
    });
  });
});
