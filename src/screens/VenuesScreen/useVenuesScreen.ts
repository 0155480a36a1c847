import {faCodeMerge} from '@fortawesome/free-solid-svg-icons/faCodeMerge';
import {useTranslation} from 'react-i18next';
import {RACE_TYPE_ICONS} from '@constants/raceTypeIcons';
import {useLedgerState, useLedgerStore} from '@context/LedgerStoreContext';
import {useRunWithProgress} from '@context/ProgressContext';
import {useDialogs} from '@hooks/useDialogs';
import {useRunWithRetry} from '@hooks/useRunWithRetry';
import {MAX_VENUE_NAME_LENGTH} from '@ledger/limits';
import type {Venue} from '@ledger/types';
import {findVenueByName, groupVenuesByRaceType, validateVenueName} from '@ledger/venues';
import {getVenueUsage} from '@ledger/venueUsage';

export function useVenuesScreen() {
  const {t} = useTranslation();
  const {actions} = useLedgerStore();
  const {venues, entriesByMonth} = useLedgerState(state => state.ledger);
  const {requestConfirmation, requestText} = useDialogs();
  const runWithProgress = useRunWithProgress();
  const runWithRetry = useRunWithRetry();

  function describeNameError(name: string): string | undefined {
    const error = validateVenueName(name);
    const messages = {
      required: t('venues.nameRequired'),
      tooLong: t('common.tooLong', {maxLength: MAX_VENUE_NAME_LENGTH}),
    };
    return error && messages[error];
  }

  async function offerMerge(source: Venue, target: Venue) {
    const isConfirmed = await requestConfirmation({
      icon: faCodeMerge,
      title: t('venues.mergeTitle'),
      message: t('venues.mergeMessage', {source: source.name, target: target.name}),
      confirmLabel: t('venues.merge'),
    });
    if (isConfirmed) {
      await runWithRetry(() =>
        runWithProgress(t('venues.merging'), () => actions.mergeVenues(source.id, target.id)),
      );
    }
  }

  async function renameVenue(venue: Venue) {
    const name = await requestText({
      icon: RACE_TYPE_ICONS[venue.raceType],
      tone: venue.raceType,
      title: t('venues.renameTitle'),
      label: t('venues.name'),
      initialText: venue.name,
      validateText: describeNameError,
    });
    if (name === undefined) {
      return;
    }
    const existingVenue = findVenueByName(venues, venue.raceType, name);
    if (existingVenue && existingVenue.id !== venue.id) {
      await offerMerge(venue, existingVenue);
    } else {
      await runWithRetry(() => actions.renameVenue(venue.id, name));
    }
  }

  return {
    groups: groupVenuesByRaceType(venues),
    countVenueEntries: (venue: Venue) =>
      getVenueUsage(entriesByMonth).get(venue.id)?.entryCount ?? 0,
    renameVenue,
    toggleHidden: (venue: Venue) =>
      runWithRetry(() => actions.setVenueHidden(venue.id, !venue.hidden)),
  };
}
