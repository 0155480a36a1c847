import {createSearchPredicate} from '@ledger/search';
import {matchesVenueQuery, VENUE_CATALOG} from '@ledger/venueCatalog';
import {listVenueOptions, searchVenueNames} from '@ledger/venueOptions';
import {buildEntry, KYOTO, TOKYO, VENUES} from '../../support/builders';
import {buildLedger} from '../../support/stores';

const matchesSearch = (query, memo) => createSearchPredicate(query, VENUES)(buildEntry({memo}));

test.each([
  ['box', '3連複ＢＯＸ'],
  ['ＢＯＸ', 'box'],
  ['ダート', 'ﾀﾞｰﾄ重'],
  ['ﾀﾞｰﾄ', 'ダート重'],
  ['(1+2', '（１＋２）'],
  ['①🐎', '①🐎'],
  ['TOKY', ''],
  ['東京', ''],
  ['tokyo\u3000rain', 'Heavy rain'],
])('the search %j finds an entry at Tokyo with the memo %j', (query, memo) => {
  expect(matchesSearch(query, memo)).toBe(true);
});

test.each([
  ['.', 'rain'],
  ['-', 'rain'],
  ['タ', 'ﾀﾞｰﾄ'],
  ['toda rain', 'rain'],
])('the search %j does not find an entry at Tokyo with the memo %j', (query, memo) => {
  expect(matchesSearch(query, memo)).toBe(false);
});

test('the catalog has the 97 real venues', () => {
  expect(VENUE_CATALOG).toHaveLength(97);
});

test.each(['東', 'とうき', 'トウキョウ', 'ﾄｳｷｮｳ', 'tok', 'toukyou', 'Tōkyō'])(
  'the venue query %s finds 東京',
  query => {
    expect(matchesVenueQuery({raceType: 'horse', name: '東京'}, query)).toBe(true);
  },
);

test.each(['kyo', 'きょう', '京'])('the venue query %s lists 京都 before later matches', query => {
  expect(searchVenueNames(['東京', '中山', '中京', '京都'], 'horse', query)).toEqual([
    '京都',
    '東京',
    '中京',
  ]);
});

describe('venue options', () => {
  test('list the most recently used venue first', () => {
    const ledger = buildLedger({
      entries: [buildEntry({date: '2026-01-01'}), buildEntry({venue: KYOTO})],
    });

    expect(listVenueOptions(ledger, 'horse', 'en').usedNames).toEqual(['Kyoto', 'Tokyo']);
  });

  test('name suggestions in the language of the app', () => {
    expect(listVenueOptions(buildLedger(), 'auto', 'ja').suggestedNames).toEqual([
      '川口',
      '伊勢崎',
      '浜松',
      '飯塚',
      '山陽',
    ]);
  });

  test('do not suggest a hidden venue under another spelling', () => {
    const ledger = buildLedger({venues: [{...TOKYO, hidden: true}]});

    expect(listVenueOptions(ledger, 'horse', 'ja').suggestedNames).not.toContain('東京');
  });
});
