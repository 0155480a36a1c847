import Encoding from 'encoding-japanese';
import {readCsv} from '../../support/csv';

const HEADER = '日付,競技,開催場,購入,払戻,メモ';
const CLEAN_TEXT = `${HEADER}\n2026-01-05,競馬,中山,1000,0,金杯\n2026-01-16,競輪,川崎,800,230,\n`;
const CLEAN_ENTRIES = [
  {date: '2026-01-05', raceType: 'horse', venueName: '中山', bought: 1000, payout: 0, memo: '金杯'},
  {date: '2026-01-16', raceType: 'keirin', venueName: '川崎', bought: 800, payout: 230, memo: ''},
];

const readEntries = async content => (await readCsv(content)).entries;

describe('reads the same as the clean file', () => {
  test.each([
    ['semicolons', CLEAN_TEXT.replace(/,/g, ';')],
    ['tabs', CLEAN_TEXT.replace(/,/g, '\t')],
    ['a byte-order mark', `\uFEFF${CLEAN_TEXT}`],
    ['UTF-16LE', Buffer.from(`\uFEFF${CLEAN_TEXT}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\uFEFF${CLEAN_TEXT}`, 'utf16le').swap16()],
    ['CP932', Encoding.convert(CLEAN_TEXT, {from: 'UNICODE', to: 'SJIS', type: 'array'})],
    ['CRLF', CLEAN_TEXT.replace(/\n/g, '\r\n')],
    ['CR', CLEAN_TEXT.replace(/\n/g, '\r')],
    ['mixed line ends', CLEAN_TEXT.replace('\n', '\r\n')],
    ['title rows', `収支表; 2026\n作成日,2026/2/1\n\n${CLEAN_TEXT}`],
    ['empty rows', CLEAN_TEXT.replace(/\n/g, '\n\n,,,,,\n')],
    ['a total row', `${CLEAN_TEXT}合計,,,1800,230,`],
    ['a total row labelled in another column', `${CLEAN_TEXT},,Total,1800,230,`],
    ['a repeated header', CLEAN_TEXT.replace('金杯\n', `金杯\n${HEADER}\n`)],
    ['an empty payout', CLEAN_TEXT.replace(',0,', ',,')],
    ['a dash for no payout', CLEAN_TEXT.replace(',0,', ',-,')],
    ['day-first dates', CLEAN_TEXT.replace(/2026-01-(\d\d)/g, '$1.01.2026')],
    ['month-first dates', CLEAN_TEXT.replace(/2026-01-(\d\d)/g, '1/$1/2026')],
  ])('with %s', async (_form, content) => {
    expect(await readEntries(content)).toEqual(CLEAN_ENTRIES);
  });

  test.each([
    'DATE,Race Type,VENUE,Stake,PAYOUT,Memo',
    'Ｄａｔｅ,race_type, venue ,Bought (JPY),payout,ﾒﾓ',
    '開催日,種別,場名,購入額,払戻金,備考',
    '購入日,種別,競馬場,購入金額（円）,回収,備考',
    '日付,種別,場名,賭け金,回収,備考',
  ])('with the header %s', async header => {
    expect(await readEntries(CLEAN_TEXT.replace(HEADER, header))).toEqual(CLEAN_ENTRIES);
  });

  test.each([
    '2026/1/5',
    '20260105',
    '2026年1月5日',
    '2026/01/05(月)',
    '２０２６／１／５（月）',
    '2026/1/5 15:40',
    '2026-01-05T23:40:00Z',
    '2026年1月5日月曜日',
    '令和8年1月5日',
    'Mon, Jan 5, 2026',
    '05-Jan-2026',
  ])('with the date %s', async date => {
    expect(await readEntries(CLEAN_TEXT.replace('2026-01-05', `"${date}"`))).toEqual(CLEAN_ENTRIES);
  });

  test.each(['1,000', '¥1,000', '\\1000', '1000円', '1000.00', '1000,00', '１０００', ' 1 000 '])(
    'with the amount %s',
    async amount => {
      expect(await readEntries(CLEAN_TEXT.replace('1000', `"${amount}"`))).toEqual(CLEAN_ENTRIES);
    },
  );
});

test.each([
  ['1000', '1.000', 'decimal'],
  ['1000', '1000.5', 'decimal'],
  ['1000', '-1000', 'negative'],
  ['1000', '100000000', 'tooLarge'],
  ['1000', '1,000', 'extraCells'],
  ['2026-01-05', '2026/2/30', 'invalidDate'],
  ['2026-01-05', '26/1/5', 'invalidDate'],
  ['2026-01-05', '1月5日', 'invalidDate'],
  ['2026-01-05', '', 'missingDate'],
  ['競馬', 'パチンコ', 'unknownRaceType'],
  ['中山', 'あ'.repeat(31), 'venueTooLong'],
  ['金杯', 'あ'.repeat(201), 'memoTooLong'],
  ['金杯', '"金杯', 'brokenQuotes'],
])('refuses line 2 when %s becomes %s', async (cleanCell, cell, code) => {
  await expect(readCsv(CLEAN_TEXT.replace(cleanCell, cell))).rejects.toMatchObject({
    problem: {code, line: 2},
  });
});

test.each([
  ['notTable', ''],
  ['notTable', 'Milk, eggs\nBread'],
  ['workbook', 'PK\x03\x04'],
  ['noRows', HEADER],
])('refuses a whole file as %s', async (code, content) => {
  await expect(readCsv(content)).rejects.toMatchObject({problem: {code}});
});

test('a line number counts the line breaks inside earlier cells', async () => {
  const text = CLEAN_TEXT.replace('金杯', '"金\n杯"').replace('800', 'x');

  await expect(readCsv(text)).rejects.toMatchObject({problem: {line: 4}});
});

test('a memo that mentions a total does not make a total row', async () => {
  expect(await readEntries(CLEAN_TEXT.replace('金杯', '合計'))).toHaveLength(2);
});
