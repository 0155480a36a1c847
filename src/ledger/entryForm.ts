import {parseAmount, type AmountError} from './amounts';
import {MAX_MEMO_LENGTH} from './limits';
import {isWithinLength} from './text';
import type {EntryDraft} from './types';
import {validateVenueName, type VenueNameError} from './venues';

/** An entry with its amounts as typed. */
export type EntryForm = Omit<EntryDraft, 'bought' | 'payout'> & {
  readonly bought: string;
  readonly payout: string;
};

export interface EntryFormErrors {
  readonly bought?: AmountError | 'required';
  readonly payout?: AmountError;
  readonly venueName?: VenueNameError;
  readonly memo?: 'tooLong';
}

/** `draft` is null when there is an error. */
export function validateEntryForm(form: EntryForm): {
  draft: EntryDraft | null;
  errors: EntryFormErrors;
} {
  const bought = parseAmount(form.bought);
  const payout = parseAmount(form.payout);
  const errors: EntryFormErrors = {
    bought: bought.amount === 0 && payout.amount === 0 ? 'required' : bought.error,
    payout: payout.error,
    venueName: validateVenueName(form.venueName),
    memo: isWithinLength(form.memo, MAX_MEMO_LENGTH) ? undefined : 'tooLong',
  };
  if (bought.error || payout.error || Object.values(errors).some(Boolean)) {
    return {draft: null, errors};
  }
  return {draft: {...form, bought: bought.amount, payout: payout.amount}, errors};
}
