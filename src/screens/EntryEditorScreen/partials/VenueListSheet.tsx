import {useTranslation} from 'react-i18next';
import {Chip} from '@components/atoms/Chip';
import {ChipSection} from '@components/molecules/ChipSection';
import {Sheet} from '@components/organisms/overlays/Sheet';
import type {RaceType} from '@ledger/types';
import type {VenueOptions} from '@ledger/venueOptions';

interface VenueListSheetProps {
  raceType: RaceType;
  options: VenueOptions;
  selectedName: string;
  onSelect: (name: string) => void;
}

export function VenueListSheet({raceType, options, selectedName, onSelect}: VenueListSheetProps) {
  const {t} = useTranslation();
  const sections = [
    {title: t('editor.usedVenues'), names: options.usedNames},
    {title: t('editor.suggestedVenues'), names: options.suggestedNames},
  ].filter(section => section.names.length > 0);

  return (
    <Sheet title={t('filter.venuesOf', {raceType: t(`ledger.raceTypes.${raceType}`)})}>
      {sections.map(({title, names}) => (
        <ChipSection key={title} title={title}>
          {names.map(name => (
            <Chip
              key={name}
              label={name}
              isSelected={name === selectedName}
              onPress={() => onSelect(name)}
            />
          ))}
        </ChipSection>
      ))}
    </Sheet>
  );
}
