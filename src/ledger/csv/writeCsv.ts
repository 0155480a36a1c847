import Papa from 'papaparse';
import {calculateProfit} from '../aggregate';
import {formatBetType} from '../betTypes';
import {memoizeByText} from '../collections';
import {compareText} from '../text';
import {mapInTimeSlices, type ProgressListener} from '../timeSlicing';
import type {BetType, Entry, LanguageCode, Ledger, RaceType} from '../types';
import {BYTE_ORDER_MARK} from '../utf8';
import {getVenue} from '../venues';
import {escapeCellText} from './cellText';
import {CSV_FIELDS} from './columns';

const LINE_END = '\r\n';
const EXPORTED_COLUMNS = [...CSV_FIELDS, 'profit'] as const;
type ExportedColumn = (typeof EXPORTED_COLUMNS)[number];

export interface CsvLabels {
  readonly language: LanguageCode;
  readonly getHeader: (column: ExportedColumn) => string;
  readonly getRaceTypeName: (raceType: RaceType) => string;
}

function formatRows(rows: (string | number | undefined)[][]): string {
  return Papa.unparse(rows, {newline: LINE_END}) + LINE_END;
}

function compareOldestFirst(left: Entry, right: Entry): number {
  return compareText(left.date, right.date) || compareText(left.createdAt, right.createdAt);
}

/** Returns every entry as text parts. The byte-order mark makes Japanese Excel read UTF-8. */
export async function writeCsv(
  {venues, entriesByMonth}: Ledger,
  labels: CsvLabels,
  onProgress?: ProgressListener,
): Promise<string[]> {
  const getRaceTypeCell = memoizeByText(labels.getRaceTypeName);
  const getVenueCell = memoizeByText(venueId => escapeCellText(getVenue(venues, venueId).name));
  const getBetTypeNamer = memoizeByText((raceType: RaceType) =>
    memoizeByText((betType: BetType) => formatBetType(betType, [raceType], labels.language)),
  );

  function createRow(entry: Entry) {
    const cells = {
      date: entry.date,
      raceType: getRaceTypeCell(entry.raceType),
      venue: getVenueCell(entry.venueId),
      raceNumber: entry.raceNumber,
      betType: entry.betType && getBetTypeNamer(entry.raceType)(entry.betType),
      memo: escapeCellText(entry.memo),
      bought: entry.bought,
      payout: entry.payout,
      profit: calculateProfit(entry),
    };
    return EXPORTED_COLUMNS.map(column => cells[column]);
  }

  const monthParts = await mapInTimeSlices(
    Array.from(entriesByMonth).sort(([left], [right]) => compareText(left, right)),
    ([, entries]) => formatRows(entries.slice().sort(compareOldestFirst).map(createRow)),
    onProgress,
  );
  return [BYTE_ORDER_MARK + formatRows([EXPORTED_COLUMNS.map(labels.getHeader)]), ...monthParts];
}
