import {faFlagCheckered} from '@fortawesome/free-solid-svg-icons/faFlagCheckered';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {Card} from '@components/atoms/Card';
import {DayHeader} from '@components/molecules/DayHeader';
import {StatusMessage} from '@components/molecules/StatusMessage';
import {useFormatter} from '@context/FormatterContext';
import {useImportFiles} from '@hooks/useImportFiles';
import {listEntriesOnDate} from '@ledger/entries';
import type {DateKey, EntriesByMonth} from '@ledger/types';

export function EmptyDay({date, entriesByMonth}: {date: DateKey; entriesByMonth: EntriesByMonth}) {
  const {t} = useTranslation();
  const {formatDateLabel} = useFormatter();
  const importFiles = useImportFiles();

  if (entriesByMonth.size === 0) {
    return (
      <StatusMessage
        icon={faFlagCheckered}
        title={t('entries.empty')}
        link={{label: t('entries.importRecords'), onPress: importFiles}}
      />
    );
  }
  const hasHiddenEntries = listEntriesOnDate(entriesByMonth, date).length > 0;
  return (
    <View>
      <DayHeader label={formatDateLabel(date, 'long')} />
      <Card style={styles.card}>
        <AppText color="textMuted">
          {t(hasHiddenEntries ? 'entries.noMatches' : 'calendar.noEntriesOnDay')}
        </AppText>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {alignItems: 'center', padding: 20},
});
