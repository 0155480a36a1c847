import {useMemo} from 'react';
import {summarizeMonths} from '@ledger/summaries';
import {useFocusedLedger} from './useFocusedLedger';

/** Returns the focused screen's ledger with every month summarised under the filter. */
export function useMonthSummaries() {
  const {ledger, today, predicate} = useFocusedLedger();
  const months = useMemo(
    () => summarizeMonths(ledger.entriesByMonth, predicate),
    [ledger.entriesByMonth, predicate],
  );
  return {ledger, today, months};
}
