import {useCallback, useRef, useState} from 'react';
import {Keyboard, type TextInput} from 'react-native';
import {shallow} from 'zustand/shallow';
import {validateEntryForm, type EntryForm, type EntryFormErrors} from '@ledger/entryForm';
import type {EntryDraft} from '@ledger/types';

export const AMOUNT_FIELDS = ['bought', 'payout'] as const;
export type AmountField = (typeof AMOUNT_FIELDS)[number];

const TEXT_FIELDS = [...AMOUNT_FIELDS, 'venueName', 'memo'] as const;

/** A missing value is reported only after Save; a wrong value is reported as it is entered. */
function omitRequiredErrors(errors: EntryFormErrors): EntryFormErrors {
  return Object.fromEntries(Object.entries(errors).filter(([, error]) => error !== 'required'));
}

export function useEntryForm(createInitialForm: () => EntryForm) {
  const [initialForm, setInitialForm] = useState(createInitialForm);
  const [form, setForm] = useState(initialForm);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [activeAmountField, setActiveAmountField] = useState<AmountField>('bought');
  const inputRefs = {
    bought: useRef<TextInput>(null),
    payout: useRef<TextInput>(null),
    venueName: useRef<TextInput>(null),
    memo: useRef<TextInput>(null),
  };
  const {draft, errors} = validateEntryForm(form);

  const updateForm = useCallback(
    (changes: Partial<EntryForm>) => setForm(current => ({...current, ...changes})),
    [],
  );

  /** Returns the draft, or shows every error, focuses the first invalid field and returns null. */
  function submitForm(): EntryDraft | null {
    const firstInvalidField = TEXT_FIELDS.find(field => errors[field]);
    if (firstInvalidField) {
      setHasSubmitted(true);
      inputRefs[firstInvalidField].current?.focus();
    }
    return draft;
  }

  function resetForm(newForm: EntryForm) {
    Keyboard.dismiss();
    setInitialForm(newForm);
    setForm(newForm);
    setHasSubmitted(false);
    setActiveAmountField('bought');
  }

  return {
    form,
    activeAmountField,
    setActiveAmountField,
    setForm,
    resetForm,
    errors: hasSubmitted ? errors : omitRequiredErrors(errors),
    hasChanges: !shallow(form, initialForm),
    inputRefs,
    updateForm,
    submitForm,
  };
}
