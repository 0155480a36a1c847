import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '@components/atoms/Chip';
import {ChipSection} from '@components/molecules/ChipSection';
import {Sheet} from '@components/organisms/overlays/Sheet';
import {useFormatter} from '@context/FormatterContext';
import {useDismissOverlay} from '@context/OverlayContext';
import {formatBetType, listBetTypes} from '@ledger/betTypes';
import {RACE_NUMBERS} from '@ledger/types';
import {formatRaceNumber, type RaceDetails} from '@utils/raceDetails';

interface RaceDetailsSheetProps {
  initialDetails: RaceDetails;
  onChange: (changes: Partial<RaceDetails>) => void;
}

/** Each choice applies at once, so dismissing the sheet loses nothing. */
export function RaceDetailsSheet({initialDetails, onChange}: RaceDetailsSheetProps) {
  const {t} = useTranslation();
  const {language} = useFormatter();
  const dismiss = useDismissOverlay();
  const [details, setDetails] = useState(initialDetails);

  function updateDetails(changes: Partial<RaceDetails>) {
    setDetails({...details, ...changes});
    onChange(changes);
  }

  return (
    <Sheet
      title={t('editor.raceDetails')}
      buttons={[
        {
          label: t('filter.clear'),
          variant: 'secondary',
          onPress: () => updateDetails({raceNumber: undefined, betType: undefined}),
        },
        {label: t('common.done'), onPress: dismiss},
      ]}>
      <ChipSection title={t('ledger.raceNumber')}>
        {RACE_NUMBERS.map(value => (
          <Chip
            key={value}
            isGridCell
            label={formatRaceNumber(value)}
            isSelected={value === details.raceNumber}
            onPress={() =>
              updateDetails({raceNumber: value === details.raceNumber ? undefined : value})
            }
          />
        ))}
      </ChipSection>
      <ChipSection title={t('ledger.betType')}>
        {listBetTypes(details.raceType).map(value => (
          <Chip
            key={value}
            label={formatBetType(value, [details.raceType], language)}
            isSelected={value === details.betType}
            onPress={() => updateDetails({betType: value === details.betType ? undefined : value})}
          />
        ))}
      </ChipSection>
    </Sheet>
  );
}
