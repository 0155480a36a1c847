import {faCircleXmark} from '@fortawesome/free-solid-svg-icons/faCircleXmark';
import {faListUl} from '@fortawesome/free-solid-svg-icons/faListUl';
import {memo, useMemo, useState, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View, type TextInput} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {AppTextInput} from '@components/atoms/AppTextInput';
import {Chip} from '@components/atoms/Chip';
import {IconButton} from '@components/atoms/IconButton';
import {ChipGroup} from '@components/molecules/ChipGroup';
import {useFormatter} from '@context/FormatterContext';
import {useShowOverlay} from '@context/OverlayContext';
import type {EntryForm} from '@ledger/entryForm';
import {MAX_VENUE_NAME_LENGTH} from '@ledger/limits';
import type {Ledger, RaceType} from '@ledger/types';
import {listVenueOptions, searchVenueNames, type VenueOptions} from '@ledger/venueOptions';
import {findVenueByName, type VenueNameError} from '@ledger/venues';
import {FIELD_PADDING, FieldCard} from './FieldCard';
import {VenueListSheet} from './VenueListSheet';

const MAX_CHIP_COUNT = 12;

/** Returns the first options, or the options that match `text` when it is not one of those. */
function listChipNames(options: VenueOptions, raceType: RaceType, text: string): string[] {
  const nameGroups = [options.usedNames, options.suggestedNames];
  const firstNames = nameGroups.flat().slice(0, MAX_CHIP_COUNT);
  if (text === '' || firstNames.includes(text)) {
    return firstNames;
  }
  return nameGroups
    .flatMap(names => searchVenueNames(names, raceType, text))
    .slice(0, MAX_CHIP_COUNT);
}

interface VenueFieldProps {
  inputRef: Ref<TextInput>;
  ledger: Ledger;
  raceType: RaceType;
  venueName: string;
  error: VenueNameError | undefined;
  onChange: (changes: Partial<EntryForm>) => void;
}

export const VenueField = memo(function VenueField({
  inputRef,
  ledger,
  raceType,
  venueName,
  error,
  onChange,
}: VenueFieldProps) {
  const {t} = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const {language} = useFormatter();
  const showOverlay = useShowOverlay();
  const options = useMemo(
    () => listVenueOptions(ledger, raceType, language),
    [ledger, raceType, language],
  );
  const chipNames = useMemo(
    () => listChipNames(options, raceType, venueName),
    [options, raceType, venueName],
  );
  const existingVenue = findVenueByName(ledger.venues, raceType, venueName);
  const selectedName = existingVenue?.name ?? venueName;
  const errorMessages = {
    required: t('editor.venueRequired'),
    tooLong: t('common.tooLong', {maxLength: MAX_VENUE_NAME_LENGTH}),
  };

  function selectOption(name: string) {
    onChange({venueName: name});
    if (isFocused) {
      // On iOS, a blur before the name has rendered restores the text that was being composed.
      requestAnimationFrame(() => Keyboard.dismiss());
    }
  }

  async function openVenueList() {
    const name = await showOverlay<string>('sheet', close => (
      <VenueListSheet
        raceType={raceType}
        options={options}
        selectedName={selectedName}
        onSelect={close}
      />
    ));
    if (name !== undefined) {
      onChange({venueName: name});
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
          onChangeText={text => onChange({venueName: text})}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
        {venueName !== '' && (
          <IconButton
            icon={faCircleXmark}
            color="textMuted"
            label={t('editor.clearVenue')}
            onPress={() => onChange({venueName: ''})}
          />
        )}
        <IconButton
          icon={faListUl}
          color="action"
          label={t('editor.allVenues')}
          onPress={openVenueList}
        />
      </View>
      {chipNames.length === 0 && !existingVenue && !error && (
        <AppText variant="detail" color="textMuted" style={styles.hint}>
          {t('editor.newVenue')}
        </AppText>
      )}
      {chipNames.length > 0 && (
        <ChipGroup key={chipNames[0]} overflow="scroll" parentPadding={FIELD_PADDING}>
          {chipNames.map(name => (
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
});

const styles = StyleSheet.create({
  inputRow: {flexDirection: 'row', marginRight: -FIELD_PADDING},
  hint: {paddingVertical: 8.5},
  input: {flex: 1, fontSize: 17, fontWeight: '500'},
});
