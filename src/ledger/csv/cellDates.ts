import moment from 'moment';
import {formatDateKey, isDateKey} from '../dates';
import {convertToHalfWidth} from '../text';
import type {DateKey} from '../types';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const TIME = /(?:[T,\s]+|(日|\)))(?:午[前後]\s*)?\d{1,2}[:時]\d\d.*$/;
const WEEKDAY =
  /\([^\d)]*\)|[日月火水木金土]曜日?|\s[日月火水木金土]$|\b(?:sun|mon|tue|wed|thu|fri|sat)[a-z]*\.?,?/gi;
const YEAR_FIRST = /^(\d{4})\s*[-/.年]\s*(\d\d?)\s*[-/.月]\s*(\d\d?)\s*日?$/;
const DIGITS_ONLY = /^(\d{4})(\d\d)(\d\d)$/;
const YEAR_LAST = /^(\d\d?)[-/.](\d\d?)[-/.](\d{4})$/;
const ERA_YEAR = /^(令和|平成|R|H)(\d\d?|元)/;
const MONTH_NAME_FORMATS = ['D MMM YYYY', 'D MMMM YYYY', 'MMM D YYYY', 'MMMM D YYYY'];
const MONTHS_PER_YEAR = 12;
const YEAR_BEFORE_REIWA = 2018;
const YEAR_BEFORE_HEISEI = 1988;

function convertEraYear(_match: string, era: string, year: string): string {
  const baseYear = era === '令和' || era === 'R' ? YEAR_BEFORE_REIWA : YEAR_BEFORE_HEISEI;
  return String(baseYear + (year === '元' ? 1 : Number(year)));
}

function extractDateText(cell: string): string {
  return convertToHalfWidth(cell)
    .replace(TIME, '$1')
    .replace(WEEKDAY, '')
    .trim()
    .replace(ERA_YEAR, convertEraYear);
}

function joinDate(year = '', month = '', day = ''): string {
  return `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

function convertDateText(text: string, order: DateOrder): string {
  const yearFirst = YEAR_FIRST.exec(text) ?? DIGITS_ONLY.exec(text);
  if (yearFirst) {
    return joinDate(yearFirst[1], yearFirst[2], yearFirst[3]);
  }
  const yearLast = YEAR_LAST.exec(text);
  if (yearLast) {
    const [, first, second, year] = yearLast;
    return order === 'dayFirst' ? joinDate(year, second, first) : joinDate(year, first, second);
  }
  const spacedText = text.replace(/[-/.,\s]+/g, ' ').replace(/\b0?(\d\d?)(?:st|nd|rd|th)?\b/, '$1');
  const date = moment(spacedText, MONTH_NAME_FORMATS, 'en', true);
  return date.isValid() ? formatDateKey(date.toDate()) : '';
}

/** Returns null for text that is not a real date with a full year. `order` reads 1/2/2026. */
export function parseCellDate(cell: string, order: DateOrder = 'dayFirst'): DateKey | null {
  const date = convertDateText(extractDateText(cell), order);
  return isDateKey(date) ? date : null;
}

export function isDateCell(cell: string): boolean {
  return DATE_ORDERS.some(order => parseCellDate(cell, order) !== null);
}

/** A number above 12 decides the order. Otherwise `ambiguousCell` is a date with two readings. */
export function detectDateOrder(cells: Iterable<string>): {
  order?: DateOrder;
  ambiguousCell?: string;
} {
  let ambiguousCell: string | undefined;
  for (const cell of cells) {
    const match = YEAR_LAST.exec(extractDateText(cell));
    const first = Number(match?.[1] ?? 0);
    const second = Number(match?.[2] ?? 0);
    if (Math.max(first, second) > MONTHS_PER_YEAR) {
      return {order: first > second ? 'dayFirst' : 'monthFirst'};
    }
    if (first !== second) {
      ambiguousCell ??= cell;
    }
  }
  return {ambiguousCell};
}
