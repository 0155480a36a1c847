import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AnnouncedText} from '@components/atoms/AnnouncedText';
import {DateRow} from '@components/organisms/DateRow';
import {useFormatter} from '@context/FormatterContext';
import type {EntryForm} from '@ledger/entryForm';
import type {DateKey} from '@ledger/types';

interface DateFieldProps {
  date: DateKey;
  today: DateKey;
  onChange: (changes: Partial<EntryForm>) => void;
}

export const DateField = memo(function DateField({date, today, onChange}: DateFieldProps) {
  const {t} = useTranslation();
  const {formatDateLabel} = useFormatter();
  const dateLabel =
    date === today
      ? t('editor.todayDate', {date: formatDateLabel(date, 'plain')})
      : formatDateLabel(date, 'short');

  return (
    <View>
      <DateRow
        label={t('ledger.date')}
        date={date}
        dateLabel={dateLabel}
        onChange={pickedDate => onChange({date: pickedDate})}
      />
      {date > today && (
        <AnnouncedText color="warning" style={styles.warning}>
          {t('editor.futureWarning')}
        </AnnouncedText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  warning: {marginTop: -8, marginBottom: 10, marginLeft: 62},
});
