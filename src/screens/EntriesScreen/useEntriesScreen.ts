import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import {useDeferredValue, useMemo, useState} from 'react';
import type {TabParamList} from '@constants/routes';
import {useFocusedLedger} from '@hooks/useFocusedLedger';
import {useRowLimit} from '@hooks/useRowLimit';
import {isDateKey} from '@ledger/dates';
import {createScopePredicate, type EntryScope} from '@ledger/entryScope';
import {combinePredicates} from '@ledger/filter';
import {createSearchPredicate} from '@ledger/search';
import {calculateGrandTotal, listNewestDays, summarizeMonths} from '@ledger/summaries';

interface Search {
  query: string;
  /** The scope in which the search was made. A change of scope ends the search. */
  scope: EntryScope | undefined;
}

export function useEntriesScreen() {
  const navigation = useNavigation<NavigationProp<TabParamList, 'Entries'>>();
  const scope = useRoute<RouteProp<TabParamList, 'Entries'>>().params?.scope;
  const {ledger, today, predicate: filterPredicate} = useFocusedLedger();
  const {entriesByMonth, venues} = ledger;
  const [search, setSearch] = useState<Search | null>(null);
  const isSearching = search !== null && search.scope === scope;
  const query = useDeferredValue(isSearching ? search.query.trim() : '');

  const predicate = useMemo(() => {
    const predicates = [filterPredicate];
    if (scope) {
      predicates.push(createScopePredicate(scope));
    }
    if (query !== '') {
      predicates.push(createSearchPredicate(query, venues));
    }
    return predicates.reduce(combinePredicates);
  }, [filterPredicate, scope, query, venues]);

  // A new key scrolls the list to its top. An edit or a deletion keeps the key and the position.
  const listKey = JSON.stringify([scope, ledger.filter, query]);
  const months = useMemo(
    () => summarizeMonths(entriesByMonth, predicate),
    [entriesByMonth, predicate],
  );
  const total = useMemo(() => calculateGrandTotal(months), [months]);
  const {rowLimit, raiseRowLimit} = useRowLimit(listKey, total.entryCount);
  const days = useMemo(() => listNewestDays(months, rowLimit), [months, rowLimit]);

  function clearScope() {
    navigation.setParams({scope: undefined});
    setSearch(null);
  }

  return {
    ledger,
    /** A list of one day adds to that day, so that the new entry appears in it. */
    newEntryDate: scope?.kind === 'period' && isDateKey(scope.key) ? scope.key : today,
    scope,
    clearScope,
    isSearching,
    query,
    setQuery: (text: string) => setSearch({query: text, scope}),
    cancelSearch: () => setSearch(null),
    listKey,
    days,
    total,
    raiseRowLimit,
  };
}
