import {groupItems, memoizeByIdentity} from './collections';
import {getMonthKey} from './dates';
import {MAX_ENTRY_COUNT} from './limits';
import {compareText} from './text';
import type {DateKey, EntriesByMonth, Entry, EntryDraft, EntryReference} from './types';

export class EntryLimitError extends Error {
  constructor(entryCount: number) {
    super(`Entry limit exceeded: maximum ${MAX_ENTRY_COUNT}, received ${entryCount}`);
  }
}

export function createEntry(
  draft: EntryDraft,
  record: Pick<Entry, 'id' | 'venueId' | 'createdAt' | 'updatedAt'>,
): Entry {
  const {date, raceType, bought, payout, memo, raceNumber, betType} = draft;
  const {id, venueId, createdAt, updatedAt} = record;
  return {
    id,
    date,
    raceType,
    venueId,
    bought,
    payout,
    memo,
    raceNumber,
    betType,
    createdAt,
    updatedAt,
  };
}

export function groupEntriesByMonth(entries: readonly Entry[]): EntriesByMonth {
  return groupItems(entries, entry => getMonthKey(entry.date));
}

/** Returns every entry, oldest month first. */
export function listEntries(entriesByMonth: EntriesByMonth): Entry[] {
  return Array.from(entriesByMonth.keys())
    .sort()
    .flatMap(month => entriesByMonth.get(month) ?? []);
}

export function countEntries(entriesByMonth: EntriesByMonth): number {
  return Array.from(entriesByMonth.values()).reduce((count, entries) => count + entries.length, 0);
}

export function listEntriesOnDate(entriesByMonth: EntriesByMonth, date: DateKey): Entry[] {
  return entriesByMonth.get(getMonthKey(date))?.filter(entry => entry.date === date) ?? [];
}

export function findEntry(
  entriesByMonth: EntriesByMonth,
  {id, date}: EntryReference,
): Entry | undefined {
  return entriesByMonth.get(getMonthKey(date))?.find(entry => entry.id === id);
}

/** Orders the entries of one day. The id breaks ties, so an edit never moves a row. */
export function sortNewestFirst(entries: readonly Entry[]): Entry[] {
  return [...entries].sort(
    (left, right) => compareText(right.createdAt, left.createdAt) || compareText(right.id, left.id),
  );
}

function selectLastCreated(entries: readonly Entry[]): Entry {
  return entries.reduce((last, entry) => (entry.createdAt >= last.createdAt ? entry : last));
}

const getLastCreatedOfMonth = memoizeByIdentity(selectLastCreated);

export function findLastCreatedEntry(entriesByMonth: EntriesByMonth): Entry | undefined {
  const candidates = Array.from(entriesByMonth.values(), getLastCreatedOfMonth);
  return candidates.length > 0 ? selectLastCreated(candidates) : undefined;
}

/** Throws EntryLimitError when the result would exceed MAX_ENTRY_COUNT. */
export function addEntries(
  entriesByMonth: EntriesByMonth,
  addedEntries: readonly Entry[],
): EntriesByMonth {
  const entryCount = countEntries(entriesByMonth) + addedEntries.length;
  if (entryCount > MAX_ENTRY_COUNT) {
    throw new EntryLimitError(entryCount);
  }
  const result = new Map(entriesByMonth);
  groupEntriesByMonth(addedEntries).forEach((entries, month) => {
    result.set(month, (result.get(month) ?? []).concat(entries));
  });
  return result;
}

function removeFromMonth(
  entriesByMonth: EntriesByMonth,
  date: DateKey,
  isRetained: (entry: Entry) => boolean,
): EntriesByMonth {
  const month = getMonthKey(date);
  const result = new Map(entriesByMonth);
  const remainingEntries = result.get(month)?.filter(isRetained) ?? [];
  if (remainingEntries.length > 0) {
    result.set(month, remainingEntries);
  } else {
    result.delete(month);
  }
  return result;
}

export function removeEntry(
  entriesByMonth: EntriesByMonth,
  {id, date}: EntryReference,
): EntriesByMonth {
  return removeFromMonth(entriesByMonth, date, entry => entry.id !== id);
}

export function removeEntriesOnDate(entriesByMonth: EntriesByMonth, date: DateKey): EntriesByMonth {
  return removeFromMonth(entriesByMonth, date, entry => entry.date !== date);
}
