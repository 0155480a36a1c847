import {convertToHalfWidth} from '../text';

const FORMULA_OR_PREFIX = /^[=+\-@']/;
// A spreadsheet would turn the selection 1-3-4 into a date, 007 into 7 and (5) into -5.
const NUMBER_OR_DATE = /^[\s($¥￥\\.]*\d[\d\s.,:/%)e+\-年月日時分]*$|^(?:true|false)$/i;

// In order: outer whitespace, which the reader trims; text that resembles an escape; and control
// characters and lone surrogates, which do not survive encoding detection and UTF-8.
const UNSAFE_CHARACTERS = /^\s|\s$|_(?=x[\dA-F]{4})|[^\t\n\r -~\u0080-\uD7FF\uE000-\u{10FFFF}]/gu;
const CHARACTER_ESCAPES = /_x([\dA-F]{4})_/g;

function needsTextPrefix(text: string): boolean {
  const halfWidthText = convertToHalfWidth(text);
  return FORMULA_OR_PREFIX.test(halfWidthText) || NUMBER_OR_DATE.test(halfWidthText);
}

/** Makes a spreadsheet show `text` as text. Unsafe characters become `_x0001_`, as in Excel files. */
export function escapeCellText(text: string): string {
  const safeText = text.replace(
    UNSAFE_CHARACTERS,
    character => `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
  );
  return needsTextPrefix(safeText) ? `'${safeText}` : safeText;
}

/** Reverses escapeCellText. An apostrophe that it would not have added stays. */
export function unescapeCellText(cell: string): string {
  const safeText = cell.startsWith("'") && needsTextPrefix(cell.slice(1)) ? cell.slice(1) : cell;
  return safeText.replace(CHARACTER_ESCAPES, (_escape, code) =>
    String.fromCharCode(parseInt(code, 16)),
  );
}
