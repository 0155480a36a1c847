import {parseAmount} from '@ledger/amounts';
import {listBetTypes} from '@ledger/betTypes';
import {findLastCreatedEntry} from '@ledger/entries';
import type {EntryForm} from '@ledger/entryForm';
import {
  RACE_NUMBERS,
  type DateKey,
  type Entry,
  type Ledger,
  type RaceType,
  type Venue,
} from '@ledger/types';
import {findCatalogVenue} from '@ledger/venueCatalog';
import {findVenueByName, getVenue} from '@ledger/venues';
import {formatNumber} from '@utils/numberFormat';

function formatAmountInput(amount: number): string {
  return amount === 0 ? '' : String(amount);
}

const BLANK_FIELDS = {bought: '', payout: '', memo: ''};

/** Starts with the race type and venue of the entry that was recorded last. */
export function createNewForm(date: DateKey, {entriesByMonth, venues}: Ledger): EntryForm {
  const lastEntry = findLastCreatedEntry(entriesByMonth);
  const venue = lastEntry && getVenue(venues, lastEntry.venueId);
  return {
    ...BLANK_FIELDS,
    date,
    raceType: venue?.raceType ?? 'horse',
    venueName: venue && !venue.hidden ? venue.name : '',
    raceNumber: undefined,
    betType: undefined,
  };
}

/** Keeps the date, race type, venue and bet type. The race after 12 is no race. */
export function createNextForm(form: EntryForm): EntryForm {
  return {
    ...form,
    ...BLANK_FIELDS,
    raceNumber: RACE_NUMBERS.find(raceNumber => raceNumber - 1 === form.raceNumber),
  };
}

/** Clears a venue or bet type that belongs to the previous race type. A newly typed name stays. */
export function changeRaceType(
  form: EntryForm,
  raceType: RaceType,
  venues: readonly Venue[],
): EntryForm {
  const isVenueOf = (type: RaceType) =>
    Boolean(
      findVenueByName(venues, type, form.venueName) ?? findCatalogVenue(type, form.venueName),
    );
  return {
    ...form,
    raceType,
    venueName: isVenueOf(form.raceType) && !isVenueOf(raceType) ? '' : form.venueName,
    betType: listBetTypes(raceType).find(betType => betType === form.betType),
  };
}

/** Invalid text stays as it is, with its message. */
export function incrementAmountInput(text: string, increment: number): string {
  const {amount} = parseAmount(text);
  return amount === undefined ? text : String(amount + increment);
}

export function mapEntryToForm(entry: Entry, venues: readonly Venue[]): EntryForm {
  return {
    date: entry.date,
    raceType: entry.raceType,
    venueName: getVenue(venues, entry.venueId).name,
    bought: formatAmountInput(entry.bought),
    payout: formatAmountInput(entry.payout),
    memo: entry.memo,
    raceNumber: entry.raceNumber,
    betType: entry.betType,
  };
}

/** Adds thousands separators to a valid amount. Other text stays as entered, with its message. */
export function groupAmountInput(text: string): string {
  const {amount} = parseAmount(text);
  return amount ? formatNumber(amount) : text;
}

/**
 * An edit leaves the separators of a valid amount in the wrong positions: 3,000 becomes 3,0000.
 * This removes those. A separator that the edit inserted stays, to be validated.
 */
export function removeStaleSeparators(previousText: string, text: string): string {
  if (!parseAmount(text).error) {
    return text;
  }
  return text.replace(/,/g, (separator, index) =>
    previousText.startsWith(text.slice(0, index + 1)) || previousText.endsWith(text.slice(index))
      ? ''
      : separator,
  );
}
