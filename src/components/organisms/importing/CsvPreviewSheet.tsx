import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useFormatter} from '@context/FormatterContext';
import {useDismissOverlay} from '@context/OverlayContext';
import {calculateProfit, sumAmounts} from '@ledger/aggregate';
import type {CsvNotes} from '@ledger/csv/CsvFileResult';
import type {ImportPlan} from '@ledger/importPlan';
import {AnnouncedText} from '../../atoms/AnnouncedText';
import {AppText} from '../../atoms/AppText';
import {Card} from '../../atoms/Card';
import {MetricRow} from '../../molecules/MetricRow';
import {Sheet} from '../overlays/Sheet';
import {ImportCounts} from './ImportCounts';
import {SkippedDatesNote} from './SkippedDatesNote';

interface CsvPreviewSheetProps {
  filesLabel: string;
  plan: ImportPlan;
  notes: CsvNotes;
  onConfirm: () => void;
}

export function CsvPreviewSheet({filesLabel, plan, notes, onConfirm}: CsvPreviewSheetProps) {
  const {t} = useTranslation();
  const {formatDateRange, formatMoney, formatSignedMoney} = useFormatter();
  const dismiss = useDismissOverlay();
  const amounts = sumAmounts(plan.addedEntries);
  const startDate = plan.addedDates[0];
  const endDate = plan.addedDates.at(-1);

  return (
    <Sheet
      title={t('csv.previewTitle')}
      buttons={[
        {label: t('common.cancel'), variant: 'secondary', onPress: dismiss},
        {label: t('backup.import'), disabled: plan.addedEntries.length === 0, onPress: onConfirm},
      ]}>
      <AppText color="textMuted">{filesLabel}</AppText>
      {notes.totalMismatches.map((mismatch, index) => (
        <AnnouncedText key={index} variant="detailStrong" color="warning">
          {t('csv.totalMismatch', {...mismatch})}
        </AnnouncedText>
      ))}
      {startDate !== undefined && endDate !== undefined && (
        <Card variant="hero" style={styles.amounts}>
          <AppText variant="subheading" color="onBrand">
            {formatDateRange({startDate, endDate}, true)}
          </AppText>
          <MetricRow
            isOnBrand
            metrics={[
              {label: t('ledger.bought'), value: formatMoney(amounts.bought)},
              {label: t('ledger.payout'), value: formatMoney(amounts.payout)},
              {label: t('ledger.profit'), value: formatSignedMoney(calculateProfit(amounts))},
            ]}
          />
        </Card>
      )}
      <ImportCounts
        counts={[
          {label: t('csv.datesToAdd'), count: plan.addedDates.length},
          {label: t('csv.datesToSkip'), count: plan.skippedDates.length},
          {label: t('csv.entriesToAdd'), count: plan.addedEntries.length},
        ]}
      />
      <SkippedDatesNote skippedDates={plan.skippedDates} />
      {notes.refundedBetCount > 0 && (
        <AppText variant="detail" color="textMuted">
          {t('csv.refundedBets', {count: notes.refundedBetCount})}
        </AppText>
      )}
      {notes.rowWithoutAmountCount > 0 && (
        <AppText variant="detail" color="textMuted">
          {t('csv.rowsWithoutAmount', {count: notes.rowWithoutAmountCount})}
        </AppText>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  amounts: {gap: 8},
});
