import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {RACE_TYPE_ICONS} from '@constants/raceTypeIcons';
import {EMPTY_FILTER} from '@ledger/defaults';
import {countMatchingEntries, getFilterPredicate} from '@ledger/filter';
import {listSelectableVenues, toggleRaceType, toggleVenue} from '@ledger/filterEditing';
import {RACE_TYPES, type DateKey, type FilterState, type Ledger} from '@ledger/types';
import {groupVenuesByRaceType} from '@ledger/venues';
import {AppText} from '../../atoms/AppText';
import {Chip} from '../../atoms/Chip';
import {ChipSection} from '../../molecules/ChipSection';
import {Sheet} from '../overlays/Sheet';
import {PeriodField} from './PeriodField';

interface LedgerFilterSheetProps {
  ledger: Ledger;
  today: DateKey;
  onApply: (filter: FilterState) => void;
  onClear: () => void;
}

export function LedgerFilterSheet({ledger, today, onApply, onClear}: LedgerFilterSheetProps) {
  const {t} = useTranslation();
  const [draft, setDraft] = useState(ledger.filter);
  const matchCount = countMatchingEntries(ledger.entriesByMonth, getFilterPredicate(draft, today));
  const venueGroups = groupVenuesByRaceType(listSelectableVenues(draft.raceTypes, ledger.venues));

  function clearFilter() {
    setDraft(EMPTY_FILTER);
    onClear();
  }

  return (
    <Sheet
      title={t('filter.title')}
      accessory={
        <AppText aria-live="polite" variant="detail" color="textMuted">
          {t('filter.matchCount', {count: matchCount})}
        </AppText>
      }
      buttons={[
        {label: t('filter.clear'), variant: 'secondary', onPress: clearFilter},
        {label: t('filter.apply'), onPress: () => onApply(draft)},
      ]}>
      <PeriodField
        period={draft.period}
        today={today}
        onChange={period => setDraft({...draft, period})}
      />
      <ChipSection title={t('ledger.raceType')}>
        {RACE_TYPES.map(raceType => (
          <Chip
            key={raceType}
            role="checkbox"
            icon={RACE_TYPE_ICONS[raceType]}
            label={t(`ledger.raceTypes.${raceType}`)}
            isSelected={draft.raceTypes.includes(raceType)}
            onPress={() => setDraft(toggleRaceType(draft, raceType, ledger.venues))}
          />
        ))}
      </ChipSection>
      {venueGroups.map(({raceType, venues}) => (
        <ChipSection
          key={raceType}
          title={t('filter.venuesOf', {raceType: t(`ledger.raceTypes.${raceType}`)})}>
          {venues.map(({id, name}) => (
            <Chip
              key={id}
              role="checkbox"
              label={name}
              isSelected={draft.venueIds.includes(id)}
              onPress={() => setDraft(toggleVenue(draft, id))}
            />
          ))}
        </ChipSection>
      ))}
    </Sheet>
  );
}
