import {readBackup} from '@ledger/backup/readBackup';
import {buildChartSeries} from '@ledger/chartSeries';
import {EMPTY_FILTER} from '@ledger/defaults';
import {getFilterPredicate} from '@ledger/filter';
import {listRaceTypeTotals, listVenueTotals} from '@ledger/groupTotals';
import {buildRanking} from '@ledger/rankings';
import {calculateGrandTotal, listPeriodTotals} from '@ledger/summaries';
import {compareText} from '@ledger/text';
import {getVenue} from '@ledger/venues';
import {createFixtureFile, readFixture} from '../../support/fakeFiles';
import {summarizeEntries} from '../../support/stores';

// Computed independently, in SQL.
const expectedByFilter = JSON.parse(readFixture('ledger-sample.expected.json'));
const HORSE_KAWASAKI_ID = '8d116ece-1738-47d9-bd9c-172411e20b8f';

const sortByKey = totals => [...totals].sort((left, right) => compareText(left.key, right.key));

describe.each([
  ['unfiltered', {}],
  ['boatOnly', {raceTypes: ['boat']}],
  ['horseKawasakiOnly', {raceTypes: ['horse'], venueIds: [HORSE_KAWASAKI_ID]}],
])('the sample ledger, %s', (filterName, filter) => {
  const expected = expectedByFilter[filterName];
  let months;
  let venues;

  beforeAll(async () => {
    const source = await readBackup(createFixtureFile('ledger-sample.json'));
    venues = source.venues;
    months = summarizeEntries(
      source.entries,
      getFilterPredicate({...EMPTY_FILTER, ...filter}, '2027-01-01'),
    );
  });

  test('has the expected grand total', () => {
    expect(calculateGrandTotal(months)).toMatchObject(expected.total);
  });

  test.each(['month', 'year'])('has the expected totals by %s', unit => {
    expect(listPeriodTotals(months, unit)).toMatchObject(expected[unit]);
  });

  test('has the expected totals by race type', () => {
    const totals = listRaceTypeTotals(months);

    expect(sortByKey(totals)).toMatchObject(expected.raceType);
  });

  test('has the expected totals by venue', () => {
    const totals = listVenueTotals(months).map(total => {
      const {raceType, name} = getVenue(venues, total.key);
      return {...total, key: `${raceType}:${name}`};
    });

    expect(sortByKey(totals)).toMatchObject(expected.venue);
  });

  test('has the expected cumulative profit by month', () => {
    const values = buildChartSeries(months, 'month', 'cumulative').map(point => point.value);

    expect(values).toEqual(expected.cumulativeByMonth);
  });

  describe.each(['top', 'worst'])('%s 20', order => {
    test.each(['day', 'month', 'raceType', 'venue'])('has the expected order by %s', dimension => {
      const keys = buildRanking(months, venues, dimension, order).map(item => item.key);

      expect(keys).toEqual(expected[order][dimension]);
    });
  });
});
