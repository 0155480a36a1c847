import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatter} from '@context/FormatterContext';
import {getFirstDate, getMonthKey} from '@ledger/dates';
import {PERIOD_KINDS, type DateKey, type FilterPeriod} from '@ledger/types';
import {Chip} from '../../atoms/Chip';
import {ChipSection} from '../../molecules/ChipSection';
import {DateRow} from '../DateRow';

const RANGE_BOUNDS = ['startDate', 'endDate'] as const;

interface PeriodFieldProps {
  period: FilterPeriod;
  today: DateKey;
  onChange: (period: FilterPeriod) => void;
}

export function PeriodField({period, today, onChange}: PeriodFieldProps) {
  const {t} = useTranslation();
  const {formatDateLabel} = useFormatter();
  const range =
    period.kind === 'custom'
      ? period
      : {startDate: getFirstDate(getMonthKey(today)), endDate: today};

  /** A bound that passes the other one moves it too, so the range is never reversed. */
  function changeBound(bound: (typeof RANGE_BOUNDS)[number], date: DateKey) {
    const newRange = {...range, [bound]: date};
    const isReversed = newRange.startDate > newRange.endDate;
    onChange({...(isReversed ? {startDate: date, endDate: date} : newRange), kind: 'custom'});
  }

  return (
    <>
      <ChipSection title={t('filter.period')}>
        {PERIOD_KINDS.map(kind => (
          <Chip
            key={kind}
            label={t(`filter.periods.${kind}`)}
            isSelected={kind === period.kind}
            onPress={() => onChange(kind === 'custom' ? {...range, kind} : {kind})}
          />
        ))}
      </ChipSection>
      {period.kind === 'custom' && (
        <View style={styles.dates}>
          {RANGE_BOUNDS.map(bound => (
            <DateRow
              key={bound}
              label={t(`filter.${bound}`)}
              date={period[bound]}
              dateLabel={formatDateLabel(period[bound], 'short', true)}
              onChange={date => changeBound(bound, date)}
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  dates: {marginHorizontal: -14, marginVertical: -8},
});
