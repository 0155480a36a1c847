import {faChevronLeft} from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AmountText} from '@components/atoms/AmountText';
import {IconButton} from '@components/atoms/IconButton';
import {Sheet} from '@components/organisms/overlays/Sheet';
import {useFormatter} from '@context/FormatterContext';
import type {Aggregate} from '@ledger/aggregate';
import {addMonths, getYearKey} from '@ledger/dates';
import {MAX_YEAR, MIN_YEAR} from '@ledger/limits';
import type {MonthKey} from '@ledger/types';
import {MonthTile} from './MonthTile';

const MONTHS_PER_YEAR = 12;

interface MonthPickerSheetProps {
  selectedMonth: MonthKey;
  currentMonth: MonthKey;
  getMonthTotal: (month: MonthKey) => Aggregate;
  onSelect: (month: MonthKey) => void;
}

export function MonthPickerSheet({
  selectedMonth,
  currentMonth,
  getMonthTotal,
  onSelect,
}: MonthPickerSheetProps) {
  const {t} = useTranslation();
  const {formatYearLabel} = useFormatter();
  const [year, setYear] = useState(Number(getYearKey(selectedMonth)));
  const months = Array.from({length: MONTHS_PER_YEAR}, (_month, index) =>
    addMonths(`${year}-01`, index),
  );

  const yearSelector = (
    <View style={styles.yearSelector}>
      <IconButton
        icon={faChevronLeft}
        label={t('calendar.previousYear')}
        disabled={year === MIN_YEAR}
        onPress={() => setYear(year - 1)}
      />
      <AmountText variant="subheading">{formatYearLabel(String(year))}</AmountText>
      <IconButton
        icon={faChevronRight}
        label={t('calendar.nextYear')}
        disabled={year === MAX_YEAR}
        onPress={() => setYear(year + 1)}
      />
    </View>
  );

  return (
    <Sheet
      title={t('calendar.chooseMonth')}
      buttons={[
        {label: t('common.today'), variant: 'secondary', onPress: () => onSelect(currentMonth)},
      ]}>
      <View>
        {yearSelector}
        <View role="radiogroup" style={styles.months}>
          {months.map(month => (
            <MonthTile
              key={month}
              total={getMonthTotal(month)}
              isSelected={month === selectedMonth}
              onPress={() => onSelect(month)}
            />
          ))}
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  yearSelector: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: 4,
  },
  months: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
});
