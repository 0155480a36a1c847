import {faFlagCheckered} from '@fortawesome/free-solid-svg-icons/faFlagCheckered';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {Card} from '@components/atoms/Card';
import {DayHeader} from '@components/molecules/DayHeader';
import {StatusMessage} from '@components/molecules/StatusMessage';
import {useFormatter} from '@context/FormatterContext';
import {useImportFiles} from '@hooks/useImportFiles';
import {buildMonthGrid, getMonthKey} from '@ledger/dates';
import {listEntriesOnDate} from '@ledger/entries';
import type {DateKey, Ledger} from '@ledger/types';

// A sixth week takes the icon's space above the add button.
const MAX_WEEK_COUNT_WITH_ICON = 5;

export function EmptyDay({date, ledger}: {date: DateKey; ledger: Ledger}) {
  const {entriesByMonth, settings} = ledger;
  const {t} = useTranslation();
  const {formatDateLabel} = useFormatter();
  const importFiles = useImportFiles();

  if (entriesByMonth.size === 0) {
    const weekCount = buildMonthGrid(getMonthKey(date), settings.weekStart).length;
    return (
      <StatusMessage
        icon={weekCount <= MAX_WEEK_COUNT_WITH_ICON ? faFlagCheckered : undefined}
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
