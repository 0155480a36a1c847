import {faCircleXmark} from '@fortawesome/free-solid-svg-icons/faCircleXmark';
import {useMemo, useState, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View, type TextInput} from 'react-native';
import {AppTextInput} from '@components/atoms/AppTextInput';
import {Chip} from '@components/atoms/Chip';
import {IconButton} from '@components/atoms/IconButton';
import {ChipGroup} from '@components/molecules/ChipGroup';
import {MAX_VENUE_NAME_LENGTH} from '@ledger/limits';
import type {Ledger, RaceType} from '@ledger/types';
import {findVenueByName, type VenueNameError} from '@ledger/venues';
import {sortVenuesByRecency} from '@ledger/venueUsage';
import {FIELD_PADDING, FieldCard} from './FieldCard';

interface VenueFieldProps {
  inputRef: Ref<TextInput>;
  ledger: Ledger;
  raceType: RaceType;
  venueName: string;
  error: VenueNameError | undefined;
  onChange: (venueName: string) => void;
}

export function VenueField({
  inputRef,
  ledger,
  raceType,
  venueName,
  error,
  onChange,
}: VenueFieldProps) {
  const {t} = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const {venues, entriesByMonth} = ledger;
  const options = useMemo(
    () =>
      sortVenuesByRecency(venues, entriesByMonth).filter(
        venue => venue.raceType === raceType && !venue.hidden,
      ),
    [venues, entriesByMonth, raceType],
  );
  const selectedName = findVenueByName(venues, raceType, venueName)?.name;
  const errorMessages = {
    required: t('editor.venueRequired'),
    tooLong: t('common.tooLong', {maxLength: MAX_VENUE_NAME_LENGTH}),
  };

  function selectOption(name: string) {
    onChange(name);
    if (isFocused) {
      Keyboard.dismiss();
    }
  }

  return (
    <FieldCard
      label={t('ledger.venue')}
      error={error && errorMessages[error]}
      isFocused={isFocused}>
      <View style={styles.inputRow}>
        <AppTextInput
          ref={inputRef}
          label={t('ledger.venue')}
          value={venueName}
          placeholder={t('editor.venuePlaceholder')}
          returnKeyType="done"
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
        {venueName !== '' && (
          <IconButton
            icon={faCircleXmark}
            color="textMuted"
            label={t('editor.clearVenue')}
            onPress={() => onChange('')}
          />
        )}
      </View>
      {options.length > 0 && (
        <ChipGroup key={raceType} overflow="scroll" parentPadding={FIELD_PADDING}>
          {options.map(({name}) => (
            <Chip
              key={name}
              label={name}
              isSelected={name === selectedName}
              onPress={() => selectOption(name)}
            />
          ))}
        </ChipGroup>
      )}
    </FieldCard>
  );
}

const styles = StyleSheet.create({
  inputRow: {flexDirection: 'row', marginRight: -FIELD_PADDING},
  input: {flex: 1, fontSize: 17, fontWeight: '500'},
});
