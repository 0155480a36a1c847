import {memoizeByText} from '../collections';
import {MAX_MEMO_LENGTH} from '../limits';
import {isWithinLength} from '../text';
import type {ProgressListener} from '../timeSlicing';
import type {EntryDraft, RaceType} from '../types';
import {validateVenueName} from '../venues';
import {parseCellDate, type DateOrder} from './cellDates';
import {unescapeCellText} from './cellText';
import {parseBetType, parseRaceNumber, parseRaceType} from './cellValues';
import {listFieldColumns} from './columns';
import type {CsvFileResult} from './CsvFileResult';
import {
  createCellError,
  getCell,
  isTotalRow,
  readAmount,
  readDate,
  visitDataRows,
  type CsvRow,
} from './csvTable';
import {inferRaceType, type CsvInput} from './questions';

/** One row is one entry. Every question about `input` must have been answered. */
export async function readSpreadsheet(
  {table, answers}: CsvInput,
  dateOrder: DateOrder | undefined,
  onProgress?: ProgressListener,
): Promise<CsvFileResult> {
  const {columns} = answers;
  const memoColumns = listFieldColumns(table.headers, 'memo');
  const parseDate = memoizeByText(text => parseCellDate(text, dateOrder));
  const getVenueName = memoizeByText(unescapeCellText);
  const getRaceType = memoizeByText(parseRaceType);
  const getRaceNumber = memoizeByText(parseRaceNumber);
  const getBetType = memoizeByText(parseBetType);
  const getAnsweredRaceType = memoizeByText(venueName =>
    answers.raceType === 'byVenue'
      ? (answers.raceTypesByVenue.get(venueName) ?? inferRaceType(venueName))
      : answers.raceType,
  );

  function readRaceType(row: CsvRow, venueName: string): RaceType {
    const cell = getCell(row, columns.raceType);
    const raceType = cell === '' ? getAnsweredRaceType(venueName) : getRaceType(cell);
    if (!raceType) {
      throw createCellError(table, row, columns.raceType, 'unknownRaceType');
    }
    return raceType;
  }

  function readDraft(row: CsvRow, bought: number, payout: number): EntryDraft {
    const date = readDate(table, row, columns.date, parseDate);
    const venueName = getVenueName(getCell(row, columns.venue));
    if (venueName !== '' && validateVenueName(venueName)) {
      throw createCellError(table, row, columns.venue, 'venueTooLong');
    }
    const race = getRaceNumber(getCell(row, columns.raceNumber));
    const bet = getBetType(getCell(row, columns.betType));
    const memoCells = memoColumns.map(columnIndex => unescapeCellText(getCell(row, columnIndex)));
    const memo = [race.unreadText, bet.unreadText].concat(memoCells).filter(Boolean).join(' ');
    if (!isWithinLength(memo, MAX_MEMO_LENGTH)) {
      throw createCellError(table, row, columns.memo, 'memoTooLong');
    }
    return {
      date,
      raceType: readRaceType(row, venueName),
      venueName: venueName || answers.venueName,
      raceNumber: race.value,
      betType: bet.value,
      bought,
      payout,
      memo,
    };
  }

  const drafts: EntryDraft[] = [];
  let rowWithoutAmountCount = 0;
  function readRow(row: CsvRow): void {
    if (isTotalRow(row, columns)) {
      return;
    }
    const bought = readAmount(table, row, columns.bought);
    const payout = readAmount(table, row, columns.payout);
    if (bought > 0 || payout > 0) {
      drafts.push(readDraft(row, bought, payout));
    } else {
      rowWithoutAmountCount += 1;
    }
  }

  await visitDataRows(table, readRow, onProgress);
  return {
    fileName: table.fileName,
    drafts,
    rowWithoutAmountCount,
    refundedBetCount: 0,
    totalMismatches: [],
  };
}
