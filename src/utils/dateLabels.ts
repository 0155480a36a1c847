import moment from 'moment';
import 'moment/locale/ja';
import {getFirstDate, getLocalNoon, getYearKey} from '@ledger/dates';
import type {DateKey, DateRange, LanguageCode, MonthKey} from '@ledger/types';

// Importing a locale makes it the global one.
moment.locale('en');

/** Each date style has a pattern without the year and a pattern with it. */
const DATE_PATTERNS = {
  en: {
    plain: ['MMM D', 'MMM D, YYYY'],
    short: ['ddd, MMM D', 'ddd, MMM D, YYYY'],
    long: ['dddd, MMM D', 'dddd, MMM D, YYYY'],
  },
  ja: {
    plain: ['M月D日', 'YYYY年M月D日'],
    short: ['M月D日（ddd）', 'YYYY年M月D日（ddd）'],
    long: ['M月D日（ddd）', 'YYYY年M月D日（ddd）'],
  },
} as const;

const MONTH_PATTERNS = {
  en: {name: 'MMM', short: 'MMM YYYY', long: 'MMMM YYYY'},
  ja: {name: 'M月', short: 'YYYY年M月', long: 'YYYY年M月'},
} as const;

type DateStyle = keyof typeof DATE_PATTERNS.en;
type MonthStyle = keyof typeof MONTH_PATTERNS.en;

export function createDateFormatter(language: LanguageCode, currentYear: string) {
  const localeData = moment.localeData(language);

  function applyPattern(date: DateKey, pattern: string): string {
    return moment(getLocalNoon(date)).locale(language).format(pattern);
  }

  function formatDateLabel(
    date: DateKey,
    style: DateStyle,
    includesYear = getYearKey(date) !== currentYear,
  ): string {
    return applyPattern(date, DATE_PATTERNS[language][style][includesYear ? 1 : 0]);
  }

  /** The year is named once when both dates share it, and not at all by default for this year. */
  function formatDateRange(
    {startDate, endDate}: DateRange,
    includesYear = getYearKey(startDate) !== currentYear,
  ): string {
    if (startDate === endDate) {
      return formatDateLabel(startDate, 'plain', includesYear);
    }
    const spansYears = getYearKey(startDate) !== getYearKey(endDate);
    const start = formatDateLabel(
      startDate,
      'plain',
      spansYears || (includesYear && language === 'ja'),
    );
    const end = formatDateLabel(
      endDate,
      'plain',
      spansYears || (includesYear && language === 'en'),
    );
    return language === 'ja' ? `${start}〜${end}` : `${start} – ${end}`;
  }

  function formatMonthLabel(month: MonthKey, style: MonthStyle): string {
    return applyPattern(getFirstDate(month), MONTH_PATTERNS[language][style]);
  }

  function formatYearLabel(year: string): string {
    return language === 'ja' ? `${year}年` : year;
  }

  /** Names a date, month or year key in full. */
  function formatPeriodLabel(key: string): string {
    if (key.length === 'YYYY'.length) {
      return formatYearLabel(key);
    }
    return key.length === 'YYYY-MM'.length
      ? formatMonthLabel(key, 'long')
      : formatDateLabel(key, 'short', true);
  }

  /** `weekday` 0 is Sunday. */
  function formatWeekday(weekday: number, style: 'short' | 'long'): string {
    const names = style === 'short' ? localeData.weekdaysShort() : localeData.weekdays();
    return names[weekday] ?? '';
  }

  return {
    formatDateLabel,
    formatDateRange,
    formatMonthLabel,
    formatYearLabel,
    formatPeriodLabel,
    formatWeekday,
  };
}
