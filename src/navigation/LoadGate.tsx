import {useEffect} from 'react';
import {useLedgerState, useLedgerStore} from '@context/LedgerStoreContext';
import {useTodayRefresh} from '@hooks/useTodayRefresh';
import {FailureScreen} from '@screens/FailureScreen/FailureScreen';
import {LoadingScreen} from '@screens/LoadingScreen/LoadingScreen';
import {RootNavigator} from './RootNavigator';

/** Loads the ledger, and shows the navigator only once that has succeeded. */
export function LoadGate() {
  const {loadLedger} = useLedgerStore().actions;
  const loadStatus = useLedgerState(state => state.loadStatus);
  useTodayRefresh();

  useEffect(() => {
    loadLedger();
  }, [loadLedger]);

  switch (loadStatus) {
    case 'loading':
      return <LoadingScreen />;
    case 'failed':
      return <FailureScreen cause="load" onRetry={loadLedger} />;
    case 'ready':
      return <RootNavigator />;
  }
}
