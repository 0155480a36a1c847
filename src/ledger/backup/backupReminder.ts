import {countDaysBetween, formatDateKey} from '../dates';
import {countEntries} from '../entries';
import type {DateKey, Ledger, Timestamp} from '../types';

const MIN_ENTRY_COUNT = 20;
const REMINDER_INTERVAL_DAYS = 30;

function hasSameRecords(left: Ledger, right: Ledger): boolean {
  return left.entriesByMonth === right.entriesByMonth && left.venues === right.venues;
}

/** Records `changedAt` in `next` when it has the first change since the last export. */
export function trackUnexportedChange(
  previous: Ledger,
  next: Ledger,
  changedAt: Timestamp,
): Ledger {
  if (next.settings.unexportedSince !== null || hasSameRecords(previous, next)) {
    return next;
  }
  return {...next, settings: {...next.settings, unexportedSince: changedAt}};
}

/** A change that was made while the save dialog was open stays unexported. */
export function recordExport(
  ledger: Ledger,
  exportedLedger: Ledger,
  exportedAt: Timestamp,
): Ledger {
  const unexportedSince = hasSameRecords(ledger, exportedLedger) ? null : exportedAt;
  return {...ledger, settings: {...ledger.settings, lastExportAt: exportedAt, unexportedSince}};
}

export function isBackupReminderDue({settings, entriesByMonth}: Ledger, today: DateKey): boolean {
  const {unexportedSince, reminderDismissedAt} = settings;
  const hasIntervalPassed = (time: Timestamp) =>
    countDaysBetween(formatDateKey(time), today) >= REMINDER_INTERVAL_DAYS;
  return (
    unexportedSince !== null &&
    hasIntervalPassed(unexportedSince) &&
    (reminderDismissedAt === null || hasIntervalPassed(reminderDismissedAt)) &&
    countEntries(entriesByMonth) >= MIN_ENTRY_COUNT
  );
}
