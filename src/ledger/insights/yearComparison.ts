import {sumAggregates, type Aggregate} from '../aggregate';
import {memoizeByIdentity} from '../collections';
import {getYearKey, subtractYear} from '../dates';
import {EMPTY_FILTER} from '../defaults';
import {getFilterPredicate} from '../filter';
import {listPeriodTotals, summarizeMonth} from '../summaries';
import type {DateKey, DateRange, FilterState, Ledger} from '../types';

interface YearToDate {
  readonly range: DateRange;
  /** Its key is the year. */
  readonly total: Aggregate;
}

const omitPeriod = memoizeByIdentity((filter: FilterState) =>
  filter.period.kind === 'all' ? filter : {...filter, period: EMPTY_FILTER.period},
);

/** Returns this year to `today` and the same dates of last year, whatever the filter's period. */
export function compareYearsToDate({entriesByMonth, filter}: Ledger, today: DateKey): YearToDate[] {
  const predicate = getFilterPredicate(omitPeriod(filter), today);
  return [today, subtractYear(today)].map(endDate => {
    const year = getYearKey(endDate);
    const months = Array.from(entriesByMonth.keys())
      .filter(month => getYearKey(month) === year)
      .map(month => summarizeMonth(entriesByMonth, month, predicate));
    const days = listPeriodTotals(months, 'day').filter(day => day.key <= endDate);
    return {range: {startDate: `${year}-01-01`, endDate}, total: sumAggregates(year, days)};
  });
}
