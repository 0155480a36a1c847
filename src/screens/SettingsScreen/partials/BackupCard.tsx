import {faArrowUpFromBracket} from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import {faFileImport} from '@fortawesome/free-solid-svg-icons/faFileImport';
import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {Card} from '@components/atoms/Card';
import {ButtonRow} from '@components/molecules/ButtonRow';
import {useExportBackup} from '@hooks/useExportBackup';
import {useFocusedLedger} from '@hooks/useFocusedLedger';
import {useImportFiles} from '@hooks/useImportFiles';
import {countDaysBetween, formatDateKey} from '@ledger/dates';
import {countEntries} from '@ledger/entries';
import type {DateKey, Timestamp} from '@ledger/types';

function describeLastExport(lastExportAt: Timestamp | null, today: DateKey, t: TFunction): string {
  if (lastExportAt === null) {
    return t('backup.neverExported');
  }
  const count = countDaysBetween(formatDateKey(lastExportAt), today);
  return count > 0 ? t('backup.exportedDaysAgo', {count}) : t('backup.exportedToday');
}

export function BackupCard() {
  const {t} = useTranslation();
  const {ledger, today} = useFocusedLedger();
  const exportBackup = useExportBackup();
  const importFiles = useImportFiles();

  return (
    <Card variant="hero" style={styles.card}>
      <AppText role="heading" variant="overline" color="onBrandMuted">
        {t('backup.title')}
      </AppText>
      <AppText variant="heading" color="onBrand">
        {describeLastExport(ledger.settings.lastExportAt, today, t)}
      </AppText>
      <AppText variant="detail" color="onBrandMuted" style={styles.entryCount}>
        {t('backup.storedCount', {count: countEntries(ledger.entriesByMonth)})}
      </AppText>
      <ButtonRow
        buttons={[
          {icon: faArrowUpFromBracket, label: t('backup.export'), onPress: exportBackup},
          {icon: faFileImport, label: t('backup.import'), variant: 'onBrand', onPress: importFiles},
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: 18},
  entryCount: {marginBottom: 12},
});
