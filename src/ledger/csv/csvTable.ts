import {splitIntoBatches} from '../collections';
import {BATCH_SIZE, mapInTimeSlices, type ProgressListener} from '../timeSlicing';
import type {DateKey} from '../types';
import {parseCellAmount} from './cellValues';
import type {ColumnIndexes} from './columns';
import {CsvError, type CellProblemCode, type CsvProblem} from './CsvError';

const TOTAL_LABEL = /[合小総累]計|^.{0,8}計$|\b(?:sub)?totals?\b|^sum$/i;

export type CsvRow = readonly string[];

export interface CsvTable {
  readonly fileName: string;
  /** A column without a header is named by its number. */
  readonly headers: readonly string[];
  /** Every row of the file, for counting lines. */
  readonly allRows: readonly CsvRow[];
  /** The rows below the header that are not empty. */
  readonly dataRows: readonly CsvRow[];
}

/** Returns the trimmed cell, or an empty string when the row or the table lacks that column. */
export function getCell(row: CsvRow, columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : (row[columnIndex] ?? '').trim();
}

/** A total row has its label in the date cell or, when that is blank, in any cell but the memo. */
export function isTotalRow(row: CsvRow, columns: ColumnIndexes): boolean {
  const dateCell = getCell(row, columns.date);
  return dateCell === ''
    ? row.some((cell, index) => index !== columns.memo && TOTAL_LABEL.test(cell.trim()))
    : TOTAL_LABEL.test(dateCell);
}

/** A quoted cell can span several lines. */
export function getLineNumber(allRows: readonly CsvRow[], rowIndex: number): number {
  return allRows
    .slice(0, rowIndex)
    .reduce((line, row) => line + row.join('').split('\n').length, 1);
}

export function createRowError(
  table: CsvTable,
  row: CsvRow,
  problem: Omit<CsvProblem, 'fileName' | 'line'>,
): CsvError {
  const line = getLineNumber(table.allRows, table.allRows.indexOf(row));
  return new CsvError({...problem, fileName: table.fileName, line});
}

export function createCellError(
  table: CsvTable,
  row: CsvRow,
  columnIndex: number | undefined,
  code: CellProblemCode,
): CsvError {
  return createRowError(table, row, {
    code,
    column: getCell(table.headers, columnIndex),
    value: getCell(row, columnIndex),
  });
}

export function readAmount(
  table: CsvTable,
  row: CsvRow,
  columnIndex: number | undefined,
  text = getCell(row, columnIndex),
): number {
  const parsed = parseCellAmount(text);
  if (parsed.error) {
    throw createCellError(table, row, columnIndex, parsed.error);
  }
  return parsed.amount;
}

export function readDate(
  table: CsvTable,
  row: CsvRow,
  columnIndex: number | undefined,
  parseDate: (text: string) => DateKey | null,
): DateKey {
  const text = getCell(row, columnIndex);
  const date = parseDate(text);
  if (date === null) {
    throw createCellError(table, row, columnIndex, text === '' ? 'missingDate' : 'invalidDate');
  }
  return date;
}

export async function visitDataRows(
  table: CsvTable,
  visitRow: (row: CsvRow) => void,
  onProgress?: ProgressListener,
): Promise<void> {
  await mapInTimeSlices(
    splitIntoBatches(table.dataRows, BATCH_SIZE),
    rows => rows.forEach(visitRow),
    onProgress,
  );
}
