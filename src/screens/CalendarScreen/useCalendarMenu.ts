import {faFilter} from '@fortawesome/free-solid-svg-icons/faFilter';
import {faListUl} from '@fortawesome/free-solid-svg-icons/faListUl';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {faTrashCan} from '@fortawesome/free-solid-svg-icons/faTrashCan';
import {useTranslation} from 'react-i18next';
import {useFormatter} from '@context/FormatterContext';
import {useLedgerStore} from '@context/LedgerStoreContext';
import {useDialogs} from '@hooks/useDialogs';
import {useEntryCommands} from '@hooks/useEntryCommands';
import {useFilterCommands} from '@hooks/useFilterCommands';
import {useFocusedLedger} from '@hooks/useFocusedLedger';
import {useOpenEntries} from '@hooks/useOpenEntries';
import {useRunWithRetry} from '@hooks/useRunWithRetry';
import {listEntriesOnDate} from '@ledger/entries';
import type {DateKey, Entry} from '@ledger/types';

/** Returns a function that opens the menu for the selected `date`. */
export function useCalendarMenu(date: DateKey): () => Promise<void> {
  const {t} = useTranslation();
  const {formatDateLabel} = useFormatter();
  const {actions} = useLedgerStore();
  const {ledger, predicate} = useFocusedLedger();
  const {requestConfirmation, showMenu} = useDialogs();
  const {addEntry} = useEntryCommands();
  const {openFilterSheet} = useFilterCommands();
  const openEntries = useOpenEntries();
  const runWithRetry = useRunWithRetry();

  async function deleteDay(entries: readonly Entry[]) {
    const hiddenCount = entries.length - entries.filter(predicate).length;
    const message = t('calendar.deleteDayMessage', {date: formatDateLabel(date, 'long')});
    const isConfirmed = await requestConfirmation({
      icon: faTrashCan,
      title: t('calendar.deleteDayTitle', {count: entries.length}),
      message:
        hiddenCount > 0 ? `${message}\n${t('calendar.deleteDayHidden', {hiddenCount})}` : message,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runWithRetry(() => actions.deleteEntriesOnDate(date));
    }
  }

  return () => {
    const entries = listEntriesOnDate(ledger.entriesByMonth, date);
    const disabled = entries.length === 0;
    return showMenu(formatDateLabel(date, 'long'), [
      {icon: faPlus, label: t('entries.add'), onSelect: () => addEntry(date)},
      {icon: faFilter, label: t('filter.title'), onSelect: openFilterSheet},
      {
        icon: faListUl,
        label: t('calendar.openInEntries'),
        disabled,
        onSelect: () => openEntries({kind: 'period', key: date}),
      },
      {
        icon: faTrashCan,
        label: t('calendar.deleteDay'),
        disabled,
        isDestructive: true,
        onSelect: () => deleteDay(entries),
      },
    ]);
  };
}
