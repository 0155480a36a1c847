import {aggregateEntries, type Aggregate} from '@ledger/aggregate';
import {getYearKey} from '@ledger/dates';
import {listNewestDays, listPeriodTotals, PERIOD_UNITS, type MonthSummary} from '@ledger/summaries';
import type {Venue} from '@ledger/types';
import {getVenue} from '@ledger/venues';
import type {Formatter} from '@utils/formatter';
import {formatNumber, formatRate, formatSignedNumber} from '@utils/numberFormat';

export const TOTALS_UNITS = ['entry', ...PERIOD_UNITS] as const;
export type TotalsUnit = (typeof TOTALS_UNITS)[number];

export const FIGURE_COLUMNS = ['bought', 'payout', 'profit', 'returnRate'] as const;
export type FigureColumn = (typeof FIGURE_COLUMNS)[number];

export interface TotalsItem {
  readonly key: string;
  readonly unit: TotalsUnit;
  /** Its key is the row's date, month or year. */
  readonly total: Aggregate;
  readonly figures: Readonly<Record<FigureColumn, string>>;
  readonly venueName?: string;
}

function createItem(
  key: string,
  unit: TotalsUnit,
  total: Aggregate,
  venueName?: string,
): TotalsItem {
  const figures = {
    bought: formatNumber(total.bought),
    payout: formatNumber(total.payout),
    profit: formatSignedNumber(total.profit),
    returnRate: formatRate(total.returnRate),
  };
  return {key, unit, total, figures, venueName};
}

/** Returns the newest rows first, about `rowLimit` of them. */
export function buildTotalsItems(
  months: readonly MonthSummary[],
  venues: readonly Venue[],
  unit: TotalsUnit,
  rowLimit: number,
): TotalsItem[] {
  if (unit === 'entry') {
    return listNewestDays(months, rowLimit)
      .flatMap(day => day.entries)
      .map(entry => {
        const total = aggregateEntries(entry.date, [entry]);
        return createItem(entry.id, unit, total, getVenue(venues, entry.venueId).name);
      });
  }
  return listPeriodTotals(months, unit)
    .slice(-rowLimit)
    .reverse()
    .map(total => createItem(total.key, unit, total));
}

export function getItemLabels(
  {unit, total: {key}, venueName}: TotalsItem,
  {formatDateLabel, formatMonthLabel, formatYearLabel}: Formatter,
): {title: string; subtitle?: string} {
  switch (unit) {
    case 'entry':
      return {
        title: formatDateLabel(key, 'plain', false),
        subtitle: `${getYearKey(key)} · ${venueName}`,
      };
    case 'day':
      return {
        title: formatDateLabel(key, 'plain', false),
        subtitle: formatYearLabel(getYearKey(key)),
      };
    case 'month':
      return {title: formatMonthLabel(key, 'short')};
    case 'year':
      return {title: formatYearLabel(key)};
  }
}
