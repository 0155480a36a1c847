import type {DateKey} from '@ledger/types';
import {isWeekend, subtractDays} from './dates';
import {pickItem, type RandomSource} from './random';

const MEAN_ENTRIES_PER_DAY = 2;
const END_DATE_ENTRY_COUNT = 3;
const WEEKEND_WEIGHT = 8;
const RECENT_WEIGHT = 5;
const RECENT_DAY_COUNT = 35;

interface RaceDay {
  readonly date: DateKey;
  entryCount: number;
}

interface RaceDayOptions {
  readonly entryCount: number;
  readonly dayCount: number;
  readonly endDate: DateKey;
}

/** Returns the dates before `endDate` in a random order that favours weekends and recent weeks. */
function shuffleEarlierDates(random: RandomSource, {dayCount, endDate}: RaceDayOptions): DateKey[] {
  return Array.from({length: dayCount - 1}, (_item, index) => {
    const date = subtractDays(endDate, index + 1);
    const weight =
      (isWeekend(date) ? WEEKEND_WEIGHT : 1) * (index < RECENT_DAY_COUNT ? RECENT_WEIGHT : 1);
    // The Efraimidis–Spirakis key for weighted sampling without replacement.
    return {date, sortKey: random() ** (1 / weight)};
  })
    .sort((first, second) => second.sortKey - first.sortKey)
    .map(({date}) => date);
}

/** Distributes exactly `entryCount` entries over dates in ascending order, ending on `endDate`. */
export function generateRaceDays(random: RandomSource, options: RaceDayOptions): RaceDay[] {
  const {entryCount, endDate} = options;
  const lastDay = {date: endDate, entryCount: Math.min(entryCount, END_DATE_ENTRY_COUNT)};
  const earlierDays = shuffleEarlierDates(random, options)
    .slice(0, Math.ceil((entryCount - lastDay.entryCount) / MEAN_ENTRIES_PER_DAY))
    .sort()
    .map(date => ({date, entryCount: 1}));
  const days = [...earlierDays, lastDay];

  // Weekend days are listed twice, which doubles their share of the remaining entries.
  const weightedDays = [...days, ...days.filter(day => isWeekend(day.date))];
  const maxEntriesPerDay = 2 * Math.round(entryCount / days.length);
  let remainingCount = entryCount - lastDay.entryCount - earlierDays.length;
  while (remainingCount > 0) {
    const day = pickItem(random, weightedDays);
    if (day.entryCount < maxEntriesPerDay) {
      day.entryCount += 1;
      remainingCount -= 1;
    }
  }
  return days;
}
