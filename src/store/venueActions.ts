import {listEntries} from '@ledger/entries';
import {mergeVenues} from '@ledger/mergeVenues';
import {findVenueByName, getVenue, updateVenue} from '@ledger/venues';
import type {ActionContext} from './ActionContext';

export function createVenueActions(context: ActionContext) {
  const {repository, getTimestamp, runAction, commitChange} = context;

  return {
    renameVenue: (venueId: string, name: string): Promise<void> =>
      runAction(ledger => {
        const {raceType} = getVenue(ledger.venues, venueId);
        const existingVenue = findVenueByName(ledger.venues, raceType, name);
        if (existingVenue && existingVenue.id !== venueId) {
          throw new Error(`Venue name "${name}" is already used by venue ${existingVenue.id}`);
        }
        const venues = updateVenue(ledger.venues, venueId, {name: name.trim()});
        return commitChange({...ledger, venues});
      }),

    setVenueHidden: (venueId: string, hidden: boolean): Promise<void> =>
      runAction(ledger =>
        commitChange({...ledger, venues: updateVenue(ledger.venues, venueId, {hidden})}),
      ),

    mergeVenues: (sourceId: string, targetId: string): Promise<void> =>
      runAction(ledger => {
        const mergedLedger = mergeVenues(ledger, sourceId, targetId, getTimestamp());
        return commitChange(mergedLedger, documents =>
          repository.replaceAll(listEntries(mergedLedger.entriesByMonth), documents),
        );
      }),
  };
}
