import type {FilterState, RaceType, Venue} from './types';

function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter(other => other !== item) : [...items, item];
}

/** Returns the venues of the selected race types, or all venues when no type is selected. */
export function listSelectableVenues(
  raceTypes: readonly RaceType[],
  venues: readonly Venue[],
): Venue[] {
  return venues.filter(venue => raceTypes.length === 0 || raceTypes.includes(venue.raceType));
}

/** Also drops the venues of a deselected type, and any that are no longer selectable. */
export function toggleRaceType(
  filter: FilterState,
  raceType: RaceType,
  venues: readonly Venue[],
): FilterState {
  const raceTypes = toggleItem(filter.raceTypes, raceType);
  const selectableIds = venues
    .filter(venue => raceTypes.includes(venue.raceType))
    .map(venue => venue.id);
  return {...filter, raceTypes, venueIds: filter.venueIds.filter(id => selectableIds.includes(id))};
}

export function toggleVenue(filter: FilterState, venueId: string): FilterState {
  return {...filter, venueIds: toggleItem(filter.venueIds, venueId)};
}
