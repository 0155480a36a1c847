import {faTicket} from '@fortawesome/free-solid-svg-icons/faTicket';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '@components/molecules/ListRow';
import {useFormatter} from '@context/FormatterContext';
import {useShowOverlay} from '@context/OverlayContext';
import {formatRaceDetails, type RaceDetails} from '@utils/raceDetails';
import {RaceDetailsSheet} from './RaceDetailsSheet';

interface RaceDetailsFieldProps extends RaceDetails {
  onChange: (changes: Partial<RaceDetails>) => void;
}

export const RaceDetailsField = memo(function RaceDetailsField({
  onChange,
  ...details
}: RaceDetailsFieldProps) {
  const {t} = useTranslation();
  const {language} = useFormatter();
  const showOverlay = useShowOverlay();
  return (
    <ListRow
      icon={faTicket}
      label={t('editor.raceDetails')}
      value={formatRaceDetails(details, language) || t('editor.optional')}
      onPress={() =>
        showOverlay('sheet', () => (
          <RaceDetailsSheet initialDetails={details} onChange={onChange} />
        ))
      }
    />
  );
});
