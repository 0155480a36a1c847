import {useNavigation} from '@react-navigation/native';
import {useCallback, useRef, useSyncExternalStore} from 'react';
import {useLedgerStore} from '@context/LedgerStoreContext';
import {getFilterPredicate} from '@ledger/filter';

/** Follows the store only while the screen is focused, so a hidden screen does no work. */
export function useFocusedLedger() {
  const {state} = useLedgerStore();
  const navigation = useNavigation();
  const lastFocusedState = useRef(state.getState());

  const subscribe = useCallback(
    (onChange: () => void) => {
      const removeStoreListener = state.subscribe(onChange);
      const removeFocusListener = navigation.addListener('focus', onChange);
      return () => {
        removeStoreListener();
        removeFocusListener();
      };
    },
    [state, navigation],
  );

  const {ledger, today} = useSyncExternalStore(subscribe, () => {
    if (navigation.isFocused()) {
      lastFocusedState.current = state.getState();
    }
    return lastFocusedState.current;
  });

  return {ledger, today, predicate: getFilterPredicate(ledger.filter, today)};
}
