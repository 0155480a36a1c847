import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {faLeftRight} from '@fortawesome/free-solid-svg-icons/faLeftRight';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AmountText} from '@components/atoms/AmountText';
import {AppPressable} from '@components/atoms/AppPressable';
import {AppText} from '@components/atoms/AppText';
import {Chip} from '@components/atoms/Chip';
import {Icon} from '@components/atoms/Icon';
import {ProfitText} from '@components/atoms/ProfitText';
import {AmountMetrics} from '@components/molecules/AmountMetrics';
import {GUTTER} from '@constants/metrics';
import {useFormatter} from '@context/FormatterContext';
import {useWindowLayout} from '@context/useWindowLayout';
import {useOpenEntries} from '@hooks/useOpenEntries';
import type {ChartMetric, ChartPoint} from '@ledger/chartSeries';
import {isSignedMetric} from '../mappers';

interface PointFiguresProps {
  point: ChartPoint;
  metric: ChartMetric;
  isFitAll: boolean;
  onToggleFitAll: () => void;
}

export function PointFigures({point, metric, isFitAll, onToggleFitAll}: PointFiguresProps) {
  const {t} = useTranslation();
  const {formatMoney, formatPeriodLabel} = useFormatter();
  const {isLandscape, isCompact} = useWindowLayout();
  const openEntries = useOpenEntries();
  const isCumulative = metric === 'cumulative';
  const period = formatPeriodLabel(point.key);
  const valueVariant = isLandscape || isCompact ? 'heading' : 'display';

  const periodLabel = (
    <AppText variant="overline" color="textMuted" style={styles.period}>
      {isCumulative ? t('charts.cumulativeTo', {period}) : period}
    </AppText>
  );
  const value = isSignedMetric(metric) ? (
    <ProfitText profit={point.value} variant={valueVariant} />
  ) : (
    <AmountText variant={valueVariant}>{formatMoney(point.value)}</AmountText>
  );
  const fitAllChip = isCumulative && (
    <Chip
      role="checkbox"
      icon={faLeftRight}
      label={t('charts.fitAll')}
      isSelected={isFitAll}
      onPress={onToggleFitAll}
    />
  );
  const entriesLink = (
    <AppPressable
      hitSlop={{top: 12, bottom: 4, left: 8, right: 8}}
      onPress={() => openEntries({kind: 'period', key: point.key})}
      style={styles.link}>
      <AppText variant="detailStrong" color="action">
        {t('charts.viewEntries')}
      </AppText>
      <Icon icon={faChevronRight} color="action" size={11} />
    </AppPressable>
  );

  if (isLandscape) {
    return (
      <View testID="chart-figures" style={styles.inlineFigures}>
        <View style={styles.inlineHeadline}>
          {periodLabel}
          {value}
        </View>
        <View style={styles.inlineMetrics}>
          <AmountMetrics total={point.total} />
        </View>
        {fitAllChip}
        {entriesLink}
      </View>
    );
  }
  return (
    <View testID="chart-figures" style={styles.figures}>
      <View style={styles.line}>
        {periodLabel}
        {entriesLink}
      </View>
      <View style={[styles.line, styles.valueLine]}>
        {value}
        {fitAllChip}
      </View>
      <AmountMetrics total={point.total} />
    </View>
  );
}

const styles = StyleSheet.create({
  figures: {paddingHorizontal: GUTTER, paddingBottom: 8},
  inlineFigures: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GUTTER,
    paddingHorizontal: GUTTER,
  },
  inlineHeadline: {minWidth: 160},
  inlineMetrics: {flex: 1},
  line: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', columnGap: 8},
  valueLine: {flexWrap: 'wrap', marginBottom: 4},
  period: {flexShrink: 1},
  link: {flexDirection: 'row', alignItems: 'center', gap: 3, minHeight: 28},
});
