import {toByteArray} from 'base64-js';
import Encoding from 'encoding-japanese';
import Papa from 'papaparse';
import {readPrefix, type ImportFile} from '../ImportFile';
import {MAX_CSV_FILE_BYTES} from '../limits';
import {yieldToEventLoop} from '../timeSlicing';
import {removeByteOrderMark} from '../utf8';
import {isDateCell} from './cellDates';
import {parseCellAmount} from './cellValues';
import {countRecognizedFields} from './columns';
import {CsvError} from './CsvError';
import {createRowError, getCell, getLineNumber, type CsvRow, type CsvTable} from './csvTable';

const DELIMITERS = [',', '\t', ';'];
const MAX_PREAMBLE_ROW_COUNT = 50;
// Decoding and splitting are one library call each. The screen draws between two long ones.
const YIELD_THRESHOLD_LENGTH = 100_000;
const MIN_RECOGNIZED_FIELD_COUNT = 2;
// A date, the amount bought and the payout.
const MIN_COLUMN_COUNT = 3;
const WORKBOOK_SIGNATURES = ['PK\x03\x04', '\xD0\xCF\x11\xE0'];
const OTHER_FORMAT_SIGNATURES = ['%PDF', '\x89PNG', '\xFF\xD8\xFF'];

const isFilledCell = (cell: string) => cell.trim() !== '';

async function readText(file: ImportFile): Promise<string> {
  const fileName = file.name;
  if (file.byteCount > MAX_CSV_FILE_BYTES) {
    throw new CsvError({code: 'fileTooLarge', fileName});
  }
  const prefix = await readPrefix(file);
  if (WORKBOOK_SIGNATURES.some(signature => prefix.startsWith(signature))) {
    throw new CsvError({code: 'workbook', fileName});
  }
  if (prefix === '' || OTHER_FORMAT_SIGNATURES.some(signature => prefix.startsWith(signature))) {
    throw new CsvError({code: 'notTable', fileName});
  }
  const bytes = toByteArray(await file.readBase64(0, file.byteCount));
  return removeByteOrderMark(
    Encoding.convert(bytes, {from: 'AUTO', to: 'UNICODE', type: 'string'}),
  );
}

function resemblesEntry(row: CsvRow): boolean {
  const dateIndex = row.length >= MIN_COLUMN_COUNT ? row.findIndex(isDateCell) : -1;
  return (
    dateIndex >= 0 &&
    row.some((cell, index) => index !== dateIndex && parseCellAmount(cell.trim()).amount)
  );
}

/** The header is the row with the most recognised fields, or else the row above the first entry. */
function locateHeader(rows: readonly CsvRow[]) {
  const fieldCounts = rows.map(countRecognizedFields);
  const fieldCount = Math.max(0, ...fieldCounts);
  if (fieldCount >= MIN_RECOGNIZED_FIELD_COUNT) {
    const index = fieldCounts.indexOf(fieldCount);
    return {fieldCount, headerRow: rows[index] ?? [], firstDataIndex: index + 1};
  }
  const firstEntry = rows.find(resemblesEntry);
  if (!firstEntry) {
    return null;
  }
  const firstDataIndex = rows.indexOf(firstEntry);
  const rowsAbove = rows.slice(0, firstDataIndex);
  const headerRow = rowsAbove.find(
    row =>
      row.filter(isFilledCell).length >= MIN_COLUMN_COUNT &&
      !row.some(cell => parseCellAmount(cell.trim()).amount),
  );
  return headerRow
    ? {fieldCount: 0, headerRow, firstDataIndex: rows.indexOf(headerRow) + 1}
    : {fieldCount: 0, headerRow: firstEntry.map(() => ''), firstDataIndex: 0};
}

/** Title rows mislead Papa Parse's own detection, so the delimiter is the one that gives a header. */
function detectLayout(text: string) {
  // Splitting at LF also reads CRLF and mixed line ends, because cells are trimmed.
  const newline = /^[^\r\n]*\r(?!\r?\n)/.test(text) ? ('\r' as const) : ('\n' as const);
  const layouts = DELIMITERS.flatMap(delimiter => {
    const header = locateHeader(
      Papa.parse<string[]>(text, {
        delimiter,
        newline,
        preview: MAX_PREAMBLE_ROW_COUNT,
        fastMode: false,
      }).data,
    );
    return header ? [{...header, delimiter, newline}] : [];
  });
  return layouts.sort(
    (left, right) =>
      right.fieldCount - left.fieldCount || right.headerRow.length - left.headerRow.length,
  )[0];
}

/** An unquoted 1,000 adds a cell and shifts the later ones, which must not be read as they stand. */
function checkRowLengths(table: CsvTable): void {
  const columnCount = table.headers.length;
  // Some programs end every row with a delimiter.
  const hasTrailingDelimiters =
    table.dataRows.length > 1 &&
    table.dataRows.every(row => row.length === columnCount + 1 && getCell(row, columnCount) === '');
  const longRow = table.dataRows.find(row => row.length > columnCount);
  if (longRow && !hasTrailingDelimiters) {
    throw createRowError(table, longRow, {code: 'extraCells'});
  }
}

/** Decodes and splits `file`, and finds its header. Throws CsvError. */
export async function readCsvTable(file: ImportFile): Promise<CsvTable> {
  const fileName = file.name;
  const text = await readText(file);
  const layout = detectLayout(text);
  if (!layout) {
    throw new CsvError({code: 'notTable', fileName});
  }

  if (text.length > YIELD_THRESHOLD_LENGTH) {
    await yieldToEventLoop();
  }
  const {delimiter, newline, headerRow, firstDataIndex} = layout;
  const {data: allRows, errors} = Papa.parse<string[]>(text, {delimiter, newline});
  if (errors[0]) {
    throw new CsvError({
      code: 'brokenQuotes',
      fileName,
      line: getLineNumber(allRows, errors[0].row ?? 0),
    });
  }

  // Files joined end to end repeat the header.
  const isHeader = (row: CsvRow) =>
    row.every((cell, index) => cell.trim() === getCell(headerRow, index));
  const table = {
    fileName,
    headers: headerRow.map((header, index) => header.trim() || `#${index + 1}`),
    allRows,
    dataRows: allRows.slice(firstDataIndex).filter(row => row.some(isFilledCell) && !isHeader(row)),
  };
  if (table.dataRows.length === 0) {
    throw new CsvError({code: 'noRows', fileName});
  }
  checkRowLengths(table);
  return table;
}
