import {groupItems} from './collections';
import {combinePredicates, type EntryPredicate} from './filter';
import type {Venue} from './types';
import {matchesVenueQuery} from './venueCatalog';

const WIDTH_FORM_RUNS = /[\uFF01-\uFF9F\uFFE0-\uFFE6]+/g;
const HALF_WIDTH_SOUND_MARKS = ['ﾞ', 'ﾟ'];

function listCharacters(firstCode: number, lastCode: number): string[] {
  return Array.from({length: lastCode - firstCode + 1}, (_character, index) =>
    String.fromCharCode(firstCode + index),
  );
}

/** Maps a character to its full-width or half-width forms: A to Ａ, ガ to ｶﾞ. */
const widthFormsByCharacter = groupItems(
  [
    ...listCharacters(0xff01, 0xff9f),
    ...listCharacters(0xffe0, 0xffe6),
    ...listCharacters(0xff73, 0xff8e).flatMap(kana =>
      HALF_WIDTH_SOUND_MARKS.map(mark => kana + mark),
    ),
  ],
  form => form.normalize('NFKC'),
);

/** The pattern lists both widths of each character, so that no memo has to be normalised. */
function createTermPattern(term: string): RegExp {
  const characters = Array.from(term.replace(WIDTH_FORM_RUNS, run => run.normalize('NFKC')));
  const alternatives = characters.map(character => {
    const literal = character.replace(/[\\^$.*+?()[\]{}|]/, '\\$&');
    return `(?:${[literal, ...(widthFormsByCharacter.get(character) ?? [])].join('|')})`;
  });
  return new RegExp(`${alternatives.join('')}(?![${HALF_WIDTH_SOUND_MARKS.join('')}])`, 'i');
}

function createTermPredicate(term: string, venues: readonly Venue[]): EntryPredicate {
  const pattern = createTermPattern(term);
  const venueIds = new Set(
    venues.filter(venue => matchesVenueQuery(venue, term)).map(venue => venue.id),
  );
  return entry => venueIds.has(entry.venueId) || pattern.test(entry.memo);
}

/** Matches entries whose memo or venue has every word of `query`, in any letter case or width. */
export function createSearchPredicate(query: string, venues: readonly Venue[]): EntryPredicate {
  return query
    .trim()
    .split(/\s+/)
    .map(term => createTermPredicate(term, venues))
    .reduce(combinePredicates);
}
