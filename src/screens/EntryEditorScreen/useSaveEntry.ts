import {faCalendarDay} from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatter} from '@context/FormatterContext';
import {useLedgerStore} from '@context/LedgerStoreContext';
import {useShowToast} from '@context/ToastContext';
import {useDialogs} from '@hooks/useDialogs';
import {useFilterCommands} from '@hooks/useFilterCommands';
import {useFocusedLedger} from '@hooks/useFocusedLedger';
import {useRootNavigation} from '@hooks/useRootNavigation';
import {useRunWithRetry} from '@hooks/useRunWithRetry';
import type {DateKey, Entry, EntryDraft} from '@ledger/types';

/** Returns a function that stores a draft, and resolves with true when it did. */
export function useSaveEntry(original: Entry | undefined) {
  const {t} = useTranslation();
  const {formatDateLabel} = useFormatter();
  const navigation = useRootNavigation();
  const {actions} = useLedgerStore();
  const {today, predicate} = useFocusedLedger();
  const {requestConfirmation} = useDialogs();
  const {clearFilter} = useFilterCommands();
  const runWithRetry = useRunWithRetry();
  const showToast = useShowToast();
  const isSaving = useRef(false);

  function confirmFutureDate(date: DateKey): Promise<boolean> {
    return requestConfirmation({
      icon: faCalendarDay,
      title: t('editor.futureTitle'),
      message: t('editor.futureMessage', {date: formatDateLabel(date, 'long')}),
      confirmLabel: t('common.save'),
    });
  }

  async function storeDraft(draft: EntryDraft): Promise<Entry | undefined> {
    if (draft.date > today && !(await confirmFutureDate(draft.date))) {
      return undefined;
    }
    const outcome = await runWithRetry(() =>
      original ? actions.updateEntry(original, draft) : actions.addEntry(draft),
    );
    return outcome?.result;
  }

  return async (draft: EntryDraft, confirmationMessage: string | undefined): Promise<boolean> => {
    // A second tap arrives during the write, or while the editor is closing.
    if (isSaving.current || !navigation.isFocused()) {
      return false;
    }
    isSaving.current = true;
    const entry = await storeDraft(draft);
    isSaving.current = false;

    if (entry && !predicate(entry)) {
      showToast({
        message: t('filter.hidesSavedEntry'),
        action: {label: t('filter.clear'), onPress: clearFilter},
      });
    } else if (entry && confirmationMessage !== undefined) {
      showToast({message: confirmationMessage});
    }
    return entry !== undefined;
  };
}
