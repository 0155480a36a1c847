import {faFlagCheckered} from '@fortawesome/free-solid-svg-icons/faFlagCheckered';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {Card} from '@components/atoms/Card';
import {DayHeader} from '@components/molecules/DayHeader';
import {StatusMessage} from '@components/molecules/StatusMessage';
import {useFormatter} from '@context/FormatterContext';
import {useImportFiles} from '@hooks/useImportFiles';
import type {DateKey} from '@ledger/types';

export function EmptyDay({date, isLedgerEmpty}: {date: DateKey; isLedgerEmpty: boolean}) {
  const {t} = useTranslation();
  const {formatDateLabel} = useFormatter();
  const importFiles = useImportFiles();

  if (isLedgerEmpty) {
    return (
      <StatusMessage
        icon={faFlagCheckered}
        title={t('entries.empty')}
        link={{label: t('entries.importRecords'), onPress: importFiles}}
      />
    );
  }
  return (
    <View>
      <DayHeader label={formatDateLabel(date, 'long')} />
      <Card style={styles.card}>
        <AppText color="textMuted">{t('calendar.noEntriesOnDay')}</AppText>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {alignItems: 'center', padding: 20},
});
