import moment from 'moment';
import {MAX_DATE, MIN_DATE} from './limits';
import type {DateKey, DateRange, MonthKey, Timestamp, WeekStart} from './types';

const DATE_KEY_FORMAT = 'YYYY-MM-DD';
const MONTH_KEY_FORMAT = 'YYYY-MM';
const DATE_KEY_PATTERN = /^\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])$/;
const SHORTEST_MONTH_LENGTH = 28;
const DAYS_PER_WEEK = 7;

/** Returns the date of `time` in the device's time zone. */
export function formatDateKey(time: Date | Timestamp): DateKey {
  return moment(time).format(DATE_KEY_FORMAT);
}

/** Returns noon in the device's time zone, which no daylight saving change moves to another date. */
export function getLocalNoon(date: DateKey): Date {
  return new Date(
    Number(date.slice(0, 4)),
    Number(date.slice(5, 7)) - 1,
    Number(date.slice(8)),
    12,
  );
}

/** Checks for a real date in the supported range. It runs per entry, so it avoids moment. */
export function isDateKey(text: string): boolean {
  if (!DATE_KEY_PATTERN.test(text) || text < MIN_DATE || text > MAX_DATE) {
    return false;
  }
  const day = getDayOfMonth(text);
  return day <= SHORTEST_MONTH_LENGTH || getLocalNoon(text).getDate() === day;
}

export function getDayOfMonth(date: DateKey): number {
  return Number(date.slice(8));
}

export function getMonthKey(date: DateKey): MonthKey {
  return date.slice(0, 7);
}

export function getYearKey(key: DateKey | MonthKey): string {
  return key.slice(0, 4);
}

export function getFirstDate(month: MonthKey): DateKey {
  return `${month}-01`;
}

export function addMonths(month: MonthKey, monthCount: number): MonthKey {
  return moment(month, MONTH_KEY_FORMAT).add(monthCount, 'months').format(MONTH_KEY_FORMAT);
}

export function countDaysBetween(startDate: DateKey, endDate: DateKey): number {
  return moment.utc(endDate).diff(moment.utc(startDate), 'days');
}

/** February 29 becomes February 28. */
export function subtractYear(date: DateKey): DateKey {
  return moment.utc(date).subtract(1, 'year').format(DATE_KEY_FORMAT);
}

export function isInRange(date: DateKey, {startDate, endDate}: DateRange): boolean {
  return date >= startDate && date <= endDate;
}

/** Returns the part of its month that has passed by the end of `date`. */
export function getMonthFraction(date: DateKey): number {
  return getDayOfMonth(date) / moment.utc(date).daysInMonth();
}

/** Returns 0 for Sunday. `Date` reads a date key as midnight UTC. */
export function getWeekday(date: DateKey): number {
  return new Date(date).getUTCDay();
}

/** Returns weekday numbers (0 is Sunday) in display order. */
export function listWeekdays(weekStart: WeekStart): number[] {
  return weekStart === 'sunday' ? [0, 1, 2, 3, 4, 5, 6] : [1, 2, 3, 4, 5, 6, 0];
}

/** Returns the weeks of `month`, with null in the cells of the adjacent months. */
export function buildMonthGrid(month: MonthKey, weekStart: WeekStart): (DateKey | null)[][] {
  const firstDay = moment(month, MONTH_KEY_FORMAT);
  const dayCount = firstDay.daysInMonth();
  const leadingCellCount = listWeekdays(weekStart).indexOf(firstDay.day());
  const weekCount = Math.ceil((leadingCellCount + dayCount) / DAYS_PER_WEEK);

  return Array.from({length: weekCount}, (_week, weekIndex) =>
    Array.from({length: DAYS_PER_WEEK}, (_cell, columnIndex) => {
      const day = weekIndex * DAYS_PER_WEEK + columnIndex - leadingCellCount + 1;
      return day >= 1 && day <= dayCount ? `${month}-${String(day).padStart(2, '0')}` : null;
    }),
  );
}
