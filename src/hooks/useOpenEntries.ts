import {useCallback} from 'react';
import type {EntryScope} from '@ledger/entryScope';
import {useRootNavigation} from './useRootNavigation';

/** Returns a function that opens the Entries tab narrowed to `scope`, on top of the filter. */
export function useOpenEntries(): (scope: EntryScope) => void {
  const navigation = useRootNavigation();
  return useCallback(
    scope => navigation.navigate('Tabs', {screen: 'Entries', params: {scope}}, {pop: true}),
    [navigation],
  );
}
