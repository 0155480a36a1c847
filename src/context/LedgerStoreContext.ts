import {createContext} from 'react';
import {useStore} from 'zustand';
import type {LedgerState, LedgerStore} from '@store/ledgerStore';
import {useRequiredContext} from './useRequiredContext';

export const LedgerStoreContext = createContext<LedgerStore | null>(null);

export function useLedgerStore(): LedgerStore {
  return useRequiredContext(LedgerStoreContext, 'LedgerStoreContext');
}

export function useLedgerState<Selection>(select: (state: LedgerState) => Selection): Selection {
  return useStore(useLedgerStore().state, select);
}
