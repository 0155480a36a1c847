import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AnnouncedText} from '@components/atoms/AnnouncedText';
import {DateRow} from '@components/organisms/DateRow';
import {useFormatter} from '@context/FormatterContext';
import type {DateKey} from '@ledger/types';

interface DateFieldProps {
  date: DateKey;
  today: DateKey;
  onChange: (date: DateKey) => void;
}

export function DateField({date, today, onChange}: DateFieldProps) {
  const {t} = useTranslation();
  const {formatDateLabel} = useFormatter();
  const dateLabel =
    date === today
      ? t('editor.todayDate', {date: formatDateLabel(date, 'plain')})
      : formatDateLabel(date, 'short');

  return (
    <View>
      <DateRow label={t('ledger.date')} date={date} dateLabel={dateLabel} onChange={onChange} />
      {date > today && (
        <AnnouncedText color="warning" style={styles.warning}>
          {t('editor.futureWarning')}
        </AnnouncedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  warning: {marginTop: -8, marginBottom: 10, marginLeft: 62},
});
