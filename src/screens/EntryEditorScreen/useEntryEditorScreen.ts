import {faCalendarDay} from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import {useRoute, type RouteProp} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {RootStackParamList} from '@constants/routes';
import {useFormatter} from '@context/FormatterContext';
import {useLedgerState, useLedgerStore} from '@context/LedgerStoreContext';
import {useShowToast} from '@context/ToastContext';
import {useDialogs} from '@hooks/useDialogs';
import {useEntryCommands} from '@hooks/useEntryCommands';
import {useFilterCommands} from '@hooks/useFilterCommands';
import {useRunWithRetry} from '@hooks/useRunWithRetry';
import {findEntry} from '@ledger/entries';
import {getFilterPredicate} from '@ledger/filter';
import type {DateKey, Entry, RaceType} from '@ledger/types';
import {findVenueByName} from '@ledger/venues';
import {createBlankForm, mapEntryToForm} from './mappers';
import {useDiscardGuard} from './useDiscardGuard';
import {useEntryForm} from './useEntryForm';

export function useEntryEditorScreen() {
  const {t} = useTranslation();
  const {formatDateLabel} = useFormatter();
  const {params} = useRoute<RouteProp<RootStackParamList, 'EntryEditor'>>();
  const {actions} = useLedgerStore();
  const ledger = useLedgerState(state => state.ledger);
  const today = useLedgerState(state => state.today);
  const {requestConfirmation} = useDialogs();
  const {deleteEntry} = useEntryCommands();
  const {clearFilter} = useFilterCommands();
  const runWithRetry = useRunWithRetry();
  const showToast = useShowToast();

  const [original] = useState(() =>
    'id' in params ? findEntry(ledger.entriesByMonth, params) : undefined,
  );
  const {form, errors, hasChanges, inputRefs, updateForm, submitForm} = useEntryForm(() =>
    original ? mapEntryToForm(original, ledger.venues) : createBlankForm(params.date),
  );
  const closeEditor = useDiscardGuard(hasChanges);
  // Stays true after a successful save, so a second tap during the exit transition adds nothing.
  const isSaving = useRef(false);

  function confirmFutureDate(date: DateKey): Promise<boolean> {
    return requestConfirmation({
      icon: faCalendarDay,
      title: t('editor.futureTitle'),
      message: t('editor.futureMessage', {date: formatDateLabel(date, 'long')}),
      confirmLabel: t('common.save'),
    });
  }

  /** Resolves with undefined when nothing was stored. */
  async function storeEntry(): Promise<Entry | undefined> {
    const draft = submitForm();
    if (!draft || (draft.date > today && !(await confirmFutureDate(draft.date)))) {
      return undefined;
    }
    const outcome = await runWithRetry(() =>
      original ? actions.updateEntry(original, draft) : actions.addEntry(draft),
    );
    return outcome?.result;
  }

  async function saveAndClose() {
    if (isSaving.current) {
      return;
    }
    isSaving.current = true;
    const entry = await storeEntry();
    isSaving.current = entry !== undefined;
    if (entry) {
      closeEditor();
      if (!getFilterPredicate(ledger.filter)(entry)) {
        showToast({
          message: t('filter.hidesSavedEntry'),
          action: {label: t('filter.clear'), onPress: clearFilter},
        });
      } else if (entry.date !== params.date) {
        showToast({message: t('editor.savedOnDate', {date: formatDateLabel(entry.date, 'short')})});
      }
    }
  }

  async function deleteAndClose() {
    if (original && (await deleteEntry(original))) {
      closeEditor();
    }
  }

  /** A chosen venue belongs to the previous race type and is cleared. A newly typed name stays. */
  function selectRaceType(raceType: RaceType) {
    const isChosenVenue =
      findVenueByName(ledger.venues, form.raceType, form.venueName) !== undefined;
    if (raceType !== form.raceType) {
      updateForm({raceType, venueName: isChosenVenue ? '' : form.venueName});
    }
  }

  return {
    ledger,
    today,
    isNewEntry: !original,
    form,
    errors,
    inputRefs,
    updateForm,
    selectRaceType,
    saveAndClose,
    deleteAndClose,
  };
}
