import {isAmount} from '../amounts';
import {memoizeByText} from '../collections';
import {MAX_MEMO_LENGTH, MAX_VENUE_NAME_LENGTH} from '../limits';
import {convertToHalfWidth, truncateText} from '../text';
import type {ProgressListener} from '../timeSlicing';
import type {EntryDraft} from '../types';
import {parseCellDate, type DateOrder} from './cellDates';
import {parseBetType, parseRaceNumber} from './cellValues';
import type {CsvFileResult, TotalMismatch} from './CsvFileResult';
import {
  createCellError,
  createRowError,
  getCell,
  isTotalRow,
  readAmount,
  readDate,
  visitDataRows,
  type CsvRow,
  type CsvTable,
} from './csvTable';
import type {StatementLayout} from './statementLayout';

/** `100／1200` is the unit price and the total. */
function readRowAmount(table: CsvTable, row: CsvRow, columnIndex: number | undefined): number {
  return readAmount(
    table,
    row,
    columnIndex,
    getCell(row, columnIndex).replace(/^[^/／]+[/／]/, ''),
  );
}

function readBetAmounts(table: CsvTable, row: CsvRow, layout: StatementLayout) {
  const stake = readRowAmount(table, row, layout.bought);
  let payout = readAmount(table, row, layout.payout);
  let refund = readAmount(table, row, layout.refund);
  const outcome = getCell(row, layout.outcome);
  // A shared column that mixes a hit and a refund cannot be split, so it stays payout.
  if (layout.refund === undefined && outcome.includes('返還') && !outcome.includes('的中')) {
    refund = payout === 0 ? stake : payout;
    payout = 0;
  }
  if (refund > stake) {
    throw createCellError(table, row, layout.refund ?? layout.payout, 'refundTooLarge');
  }
  return {bought: stake - refund, payout, refund};
}

function listTotalMismatches(table: CsvTable, layout: StatementLayout): TotalMismatch[] {
  const totalRows = table.dataRows.filter(row => isTotalRow(row, layout));
  if (totalRows.length === 0) {
    return [];
  }
  return [layout.bought, layout.payout, layout.refund].flatMap(columnIndex => {
    const sumRows = (rows: readonly CsvRow[]) =>
      rows.reduce((sum, row) => sum + readRowAmount(table, row, columnIndex), 0);
    const statedTotal = sumRows(totalRows);
    const rowSum = sumRows(table.dataRows) - statedTotal;
    const column = getCell(table.headers, columnIndex);
    return statedTotal === rowSum ? [] : [{fileName: table.fileName, column, statedTotal, rowSum}];
  });
}

/** Bets of the same date, venue, race and bet type become one entry. A refund was never bought. */
export async function readStatement(
  table: CsvTable,
  layout: StatementLayout,
  dateOrder: DateOrder | undefined,
  onProgress?: ProgressListener,
): Promise<CsvFileResult> {
  const parseDate = memoizeByText(text => parseCellDate(text, dateOrder));
  const getRaceNumber = memoizeByText(parseRaceNumber);
  const getBetType = memoizeByText(parseBetType);
  const groups = new Map<string, Omit<EntryDraft, 'memo'> & {memoParts: Set<string>}>();
  let refundedBetCount = 0;
  let rowWithoutAmountCount = 0;

  function addBet(row: CsvRow, bought: number, payout: number): void {
    const date = readDate(table, row, layout.date, parseDate);
    const race = getRaceNumber(getCell(row, layout.raceNumber));
    const bet = getBetType(getCell(row, layout.betType));
    const venueText = getCell(row, layout.venue).replace(/\s/g, '') || layout.operatorName;
    const key = [date, venueText, race.value ?? race.unreadText, bet.value ?? bet.unreadText].join(
      '\n',
    );
    const previous = groups.get(key);
    const group = {
      date,
      raceType: layout.operatorRaceType,
      venueName: truncateText(venueText, MAX_VENUE_NAME_LENGTH),
      raceNumber: race.value,
      betType: bet.value,
      bought: bought + (previous?.bought ?? 0),
      payout: payout + (previous?.payout ?? 0),
      memoParts: previous?.memoParts ?? new Set<string>(),
    };
    if (!isAmount(group.bought) || !isAmount(group.payout)) {
      throw createCellError(
        table,
        row,
        isAmount(group.bought) ? layout.payout : layout.bought,
        'tooLarge',
      );
    }
    const selection = convertToHalfWidth(getCell(row, layout.selection))
      .replace(/―/g, '-')
      .replace(/^-$/, '');
    group.memoParts.add([race.unreadText, bet.unreadText, selection].filter(Boolean).join(' '));
    groups.set(key, group);
  }

  function readRow(row: CsvRow): void {
    if (isTotalRow(row, layout)) {
      return;
    }
    if (row.length <= Math.max(layout.bought, layout.payout)) {
      throw createRowError(table, row, {code: 'missingCells'});
    }
    const {bought, payout, refund} = readBetAmounts(table, row, layout);
    if (bought > 0 || payout > 0) {
      addBet(row, bought, payout);
    } else if (refund > 0) {
      refundedBetCount += 1;
    } else {
      rowWithoutAmountCount += 1;
    }
  }

  await visitDataRows(table, readRow, onProgress);
  const drafts = Array.from(groups.values(), ({memoParts, ...fields}) => ({
    ...fields,
    memo: truncateText(Array.from(memoParts).filter(Boolean).join(', '), MAX_MEMO_LENGTH),
  }));
  return {
    fileName: table.fileName,
    drafts,
    refundedBetCount,
    rowWithoutAmountCount,
    totalMismatches: listTotalMismatches(table, layout),
  };
}
