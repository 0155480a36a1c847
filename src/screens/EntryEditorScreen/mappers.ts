import {parseAmount} from '@ledger/amounts';
import type {EntryForm} from '@ledger/entryForm';
import type {DateKey, Entry, Venue} from '@ledger/types';
import {getVenue} from '@ledger/venues';
import {formatNumber} from '@utils/numberFormat';

function formatAmountInput(amount: number): string {
  return amount === 0 ? '' : formatNumber(amount);
}

export function createBlankForm(date: DateKey): EntryForm {
  return {date, raceType: 'horse', venueName: '', bought: '', payout: '', memo: ''};
}

export function mapEntryToForm(entry: Entry, venues: readonly Venue[]): EntryForm {
  return {
    date: entry.date,
    raceType: entry.raceType,
    venueName: getVenue(venues, entry.venueId).name,
    bought: formatAmountInput(entry.bought),
    payout: formatAmountInput(entry.payout),
    memo: entry.memo,
  };
}

/** Adds thousands separators to a valid amount. Other text stays as entered, to get a message. */
export function regroupAmountInput(previousText: string, text: string): string {
  // One keystroke leaves the field's own separators in the wrong positions: 3,000 becomes 3,0000.
  const isKeystroke = Math.abs(text.length - previousText.length) === 1;
  const addsSeparator = text.split(',').length > previousText.split(',').length;
  const {amount} = parseAmount(isKeystroke && !addsSeparator ? text.replace(/,/g, '') : text);
  if (amount === undefined) {
    return text;
  }
  // Leading zeros stay, so that the first digit of 3,000 can be replaced.
  return amount === 0 || /^,?0/.test(text) ? text.replace(/,/g, '') : formatNumber(amount);
}
