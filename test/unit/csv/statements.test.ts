import {TOKYO} from '../../support/builders';
import {readCsv, readCsvFiles} from '../../support/csv';
import {createFixtureFile} from '../../support/fakeFiles';

const HEADER = '日付,場名,レース,式別,馬／組番,購入金額,的中／返還,払戻／返還金額';
const LOSING_ROW = '20240601,東京,1,馬連,03―07,500,―,0';
const readRows = (...rows) => readCsv([HEADER, ...rows].join('\r\n'));

test('bets of one race and bet type become one entry that lists the selections', async () => {
  const {entries} = await readRows(
    LOSING_ROW,
    LOSING_ROW,
    '20240601,東京,1,馬連ながし,05／01；02,100／200,―,0',
  );

  expect(entries).toEqual([
    {
      date: '2024-06-01',
      raceType: 'horse',
      venueName: '東京',
      raceNumber: 1,
      betType: 'quinella',
      bought: 1200,
      payout: 0,
      memo: '03-07, ながし 05/01;02',
    },
  ]);
});

test('columns are matched by name in any order', async () => {
  const reverseCells = line => line.split(',').reverse().join(',');

  const {entries} = await readCsv([HEADER, LOSING_ROW].map(reverseCells).join('\n'));

  expect(entries).toMatchObject([{date: '2024-06-01', bought: 500, payout: 0}]);
});

test('a partial refund is subtracted from bought', async () => {
  const {entries} = await readRows('20240601,京都,9,3連複,x,200／1200,返還06,600');

  expect(entries).toMatchObject([{bought: 600, payout: 0}]);
});

test('a column that mixes a hit and a refund stays payout', async () => {
  const {entries} = await readRows('20240601,京都,9,ワイド,x,200／600,的中02―10／返還06,1300');

  expect(entries).toMatchObject([{bought: 600, payout: 1300}]);
});

test('a row without a venue or race is kept', async () => {
  const {entries} = await readRows('20240602,,,ＷＩＮ５,01―02―03―04―05,100,―,0');

  expect(entries).toMatchObject([{venueName: 'JRA', betType: 'multiRace', bought: 100}]);
});

test('an unknown bet type goes into the memo', async () => {
  const {entries} = await readRows('20240601,東京,1,応援馬券,07,200,―,0');

  expect(entries).toMatchObject([{betType: undefined, memo: '応援馬券 07'}]);
});

test('a long list of selections is cut to 200 characters', async () => {
  const rows = Array.from({length: 90}, (_row, index) => `20240601,東京,1,馬連,1―${index},100,―,0`);

  expect((await readRows(...rows)).entries[0].memo).toHaveLength(200);
});

test('a total row that disagrees reports both figures', async () => {
  const {totalMismatches} = await readRows(LOSING_ROW, ',合計,,,,900,,0');

  expect(totalMismatches).toEqual([
    {fileName: 'bets.csv', column: '購入金額', statedTotal: 900, rowSum: 500},
  ]);
});

test.each(['jra-12-columns.csv', 'jra-13-columns.csv'])(
  'the total row of %s agrees',
  async name => {
    expect((await readCsvFiles([createFixtureFile(`csv/${name}`)])).totalMismatches).toEqual([]);
  },
);

test('a TELEBOAT row gives its venue, race and bet type', async () => {
  const {entries} = await readCsvFiles([createFixtureFile('csv/teleboat.csv')]);

  expect(entries[0]).toMatchObject({
    raceType: 'boat',
    venueName: '戸田',
    raceNumber: 4,
    betType: 'trifecta',
    memo: '1-2-5, 1-5-2',
  });
});

test('a venue matches the local venue that has its English name', async () => {
  const {source} = await readCsv(`${HEADER}\n${LOSING_ROW}`, {localVenues: [TOKYO]});

  expect(source.entries).toMatchObject([{venueId: TOKYO.id}]);
});

test.each([
  ['20240601,東京,1,馬連,03―07,5', 'missingCells'],
  ['20240601,東京,1,馬連,03―07,500,返還03,900', 'refundTooLarge'],
])('the row %s is refused as %s', async (row, code) => {
  await expect(readRows(row)).rejects.toMatchObject({problem: {code, line: 2}});
});
