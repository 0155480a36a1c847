import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useLedgerStore} from '@context/LedgerStoreContext';

const REFRESH_INTERVAL_MS = 10_000;

/** Keeps the store's date current across midnight and on return to the foreground. */
export function useTodayRefresh(): void {
  const {refreshToday} = useLedgerStore().actions;

  useEffect(() => {
    const timer = setInterval(refreshToday, REFRESH_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', refreshToday);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [refreshToday]);
}
