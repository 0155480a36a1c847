import {useRoute, type RouteProp} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {RootStackParamList} from '@constants/routes';
import {useFormatter} from '@context/FormatterContext';
import {useEntryCommands} from '@hooks/useEntryCommands';
import {useFocusedLedger} from '@hooks/useFocusedLedger';
import {calculateProfit} from '@ledger/aggregate';
import {parseAmount} from '@ledger/amounts';
import {getMonthKey} from '@ledger/dates';
import {findEntry} from '@ledger/entries';
import {calculateLimitExcess} from '@ledger/monthlyLimit';
import type {RaceType} from '@ledger/types';
import {changeRaceType, createNewForm, createNextForm, mapEntryToForm} from './mappers';
import {useDiscardGuard} from './useDiscardGuard';
import {useEntryForm} from './useEntryForm';
import {useSaveEntry} from './useSaveEntry';

export function useEntryEditorScreen() {
  const {t} = useTranslation();
  const {formatDateLabel, formatMoney, formatMonthLabel, formatSignedMoney} = useFormatter();
  const {params} = useRoute<RouteProp<RootStackParamList, 'EntryEditor'>>();
  const {ledger, today} = useFocusedLedger();
  const {deleteEntry} = useEntryCommands();

  const [original] = useState(() =>
    'id' in params ? findEntry(ledger.entriesByMonth, params) : undefined,
  );
  const {hasChanges, submitForm, resetForm, setForm, ...formState} = useEntryForm(() =>
    original ? mapEntryToForm(original, ledger.venues) : createNewForm(params.date, ledger),
  );
  const {form} = formState;
  const closeEditor = useDiscardGuard(hasChanges);
  const saveEntry = useSaveEntry(original);

  async function saveAndClose() {
    const draft = submitForm();
    // The previous screen shows the entry, unless its date has changed.
    const message =
      form.date === params.date
        ? undefined
        : t('editor.savedOnDate', {date: formatDateLabel(form.date, 'short')});
    if (draft && (await saveEntry(draft, message))) {
      closeEditor();
    }
  }

  async function saveAndContinue() {
    const draft = submitForm();
    if (!draft) {
      return;
    }
    const message = t('editor.savedEntry', {
      venue: draft.venueName,
      profit: formatSignedMoney(calculateProfit(draft)),
    });
    if (await saveEntry(draft, message)) {
      resetForm(createNextForm(form));
    }
  }

  async function deleteAndClose() {
    if (original && (await deleteEntry(original))) {
      closeEditor();
    }
  }

  const selectRaceType = useCallback(
    (raceType: RaceType) => setForm(current => changeRaceType(current, raceType, ledger.venues)),
    [ledger.venues, setForm],
  );

  const limitExcess = calculateLimitExcess(
    ledger,
    {date: form.date, bought: parseAmount(form.bought).amount ?? 0},
    original,
  );
  const limitWarning =
    limitExcess > 0
      ? t('limit.entryWarning', {
          month: formatMonthLabel(getMonthKey(form.date), 'long'),
          amount: formatMoney(limitExcess),
        })
      : undefined;

  return {
    ...formState,
    ledger,
    today,
    limitWarning,
    isNewEntry: !original,
    selectRaceType,
    saveAndClose,
    saveAndContinue,
    deleteAndClose,
  };
}
