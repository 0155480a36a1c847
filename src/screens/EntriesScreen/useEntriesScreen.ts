import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import {useMemo} from 'react';
import type {TabParamList} from '@constants/routes';
import {useFocusedLedger} from '@hooks/useFocusedLedger';
import {useRowLimit} from '@hooks/useRowLimit';
import {createScopePredicate} from '@ledger/entryScope';
import {combinePredicates} from '@ledger/filter';
import {calculateGrandTotal, listNewestDays, summarizeMonths} from '@ledger/summaries';

export function useEntriesScreen() {
  const navigation = useNavigation<NavigationProp<TabParamList, 'Entries'>>();
  const scope = useRoute<RouteProp<TabParamList, 'Entries'>>().params?.scope;
  const {ledger, today, predicate: filterPredicate} = useFocusedLedger();

  // A new key remounts the list at its top. An edit or a deletion keeps the key and the position.
  const listKey = JSON.stringify([scope, ledger.filter]);

  const predicate = useMemo(
    () =>
      scope ? combinePredicates(filterPredicate, createScopePredicate(scope)) : filterPredicate,
    [filterPredicate, scope],
  );
  const months = useMemo(
    () => summarizeMonths(ledger.entriesByMonth, predicate),
    [ledger.entriesByMonth, predicate],
  );
  const total = useMemo(() => calculateGrandTotal(months), [months]);
  const {rowLimit, raiseRowLimit} = useRowLimit(listKey, total.entryCount);
  const days = useMemo(() => listNewestDays(months, rowLimit), [months, rowLimit]);

  const clearScope = () => navigation.setParams({scope: undefined});

  return {ledger, today, scope, listKey, days, raiseRowLimit, clearScope};
}
