import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chip} from '@components/atoms/Chip';
import {LinkButton} from '@components/atoms/LinkButton';
import {ChipGroup} from '@components/molecules/ChipGroup';
import {GAP, GUTTER} from '@constants/metrics';
import {useFormatter} from '@context/FormatterContext';
import {useFilterCommands} from '@hooks/useFilterCommands';
import {useFocusedLedger} from '@hooks/useFocusedLedger';
import {EMPTY_FILTER} from '@ledger/defaults';
import {toggleRaceType, toggleVenue} from '@ledger/filterEditing';

interface Condition {
  label: string;
  onRemove: () => void;
}

/** `scopeCondition` is a drill-down on top of the stored filter. */
export function ActiveFilterChips({scopeCondition}: {scopeCondition?: Condition}) {
  const {t} = useTranslation();
  const {filter, venues} = useFocusedLedger().ledger;
  const {period} = filter;
  const {formatDateRange} = useFormatter();
  const {applyFilter, clearFilter} = useFilterCommands();

  const filterConditions: Condition[] = [
    ...filter.raceTypes.map(raceType => ({
      label: t(`ledger.raceTypes.${raceType}`),
      onRemove: () => applyFilter(toggleRaceType(filter, raceType, venues)),
    })),
    ...venues
      .filter(venue => filter.venueIds.includes(venue.id))
      .map(venue => ({
        label: venue.name,
        onRemove: () => applyFilter(toggleVenue(filter, venue.id)),
      })),
  ];
  if (period.kind !== 'all') {
    filterConditions.unshift({
      label:
        period.kind === 'custom'
          ? formatDateRange(period, true)
          : t(`filter.periods.${period.kind}`),
      onRemove: () => applyFilter({...filter, period: EMPTY_FILTER.period}),
    });
  }
  const conditions = scopeCondition ? [scopeCondition, ...filterConditions] : filterConditions;
  if (conditions.length === 0) {
    return null;
  }

  function clearConditions() {
    scopeCondition?.onRemove();
    if (filterConditions.length > 0) {
      clearFilter();
    }
  }

  return (
    <View style={styles.row}>
      <View style={styles.chips}>
        <ChipGroup overflow="scroll" parentPadding={GUTTER}>
          {conditions.map(({label, onRemove}, index) => (
            <Chip
              key={index}
              role="button"
              label={label}
              accessibilityLabel={t('common.remove', {name: label})}
              trailingIcon={faXmark}
              isSelected
              onPress={onRemove}
            />
          ))}
        </ChipGroup>
      </View>
      <LinkButton label={t('filter.clear')} onPress={clearConditions} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: GUTTER + 6, paddingHorizontal: GUTTER, paddingBottom: GAP},
  chips: {flex: 1},
});
