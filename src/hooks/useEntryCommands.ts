import {faTrashCan} from '@fortawesome/free-solid-svg-icons/faTrashCan';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatter} from '@context/FormatterContext';
import {useLedgerStore} from '@context/LedgerStoreContext';
import {calculateProfit} from '@ledger/aggregate';
import type {DateKey, Entry} from '@ledger/types';
import {getVenue} from '@ledger/venues';
import {useDialogs} from './useDialogs';
import {useRootNavigation} from './useRootNavigation';
import {useRunWithRetry} from './useRunWithRetry';

export function useEntryCommands() {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const navigation = useRootNavigation();
  const store = useLedgerStore();
  const {requestConfirmation} = useDialogs();
  const runWithRetry = useRunWithRetry();

  const addEntry = useCallback(
    (date: DateKey) => navigation.navigate('EntryEditor', {date}),
    [navigation],
  );

  const editEntry = useCallback(
    ({id, date}: Entry) => navigation.navigate('EntryEditor', {id, date}),
    [navigation],
  );

  /** Asks for confirmation first. Resolves with true when the entry was deleted. */
  const deleteEntry = useCallback(
    async (entry: Entry) => {
      const isConfirmed = await requestConfirmation({
        icon: faTrashCan,
        title: t('entries.deleteTitle'),
        message: t('entries.deleteMessage', {
          venue: getVenue(store.state.getState().ledger.venues, entry.venueId).name,
          date: formatter.formatDateLabel(entry.date, 'plain'),
          profit: formatter.formatSignedMoney(calculateProfit(entry)),
        }),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      return isConfirmed && (await runWithRetry(() => store.actions.deleteEntry(entry))) !== null;
    },
    [formatter, requestConfirmation, runWithRetry, store, t],
  );

  return {addEntry, editEntry, deleteEntry};
}
