import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {BackButton} from '@components/molecules/BackButton';
import {ChipSelector} from '@components/molecules/ChipSelector';
import {ScreenHeader} from '@components/molecules/ScreenHeader';
import {SegmentedControl} from '@components/molecules/SegmentedControl';
import {GAP, GUTTER} from '@constants/metrics';
import {useWindowLayout} from '@context/useWindowLayout';
import {useRootNavigation} from '@hooks/useRootNavigation';
import {CHART_METRICS} from '@ledger/chartSeries';
import {PERIOD_UNITS} from '@ledger/summaries';
import {ActiveFilterChips} from '../../common/ActiveFilterChips';
import {FilterButton} from '../../common/FilterButton';
import {SettingsButton} from '../../common/SettingsButton';
import type {ChartsScreenState} from '../useChartsScreen';

/** The header and selectors, which share one row in landscape. */
export function ChartControls({chart}: {chart: ChartsScreenState}) {
  const {t} = useTranslation();
  const {isLandscape} = useWindowLayout();
  const navigation = useRootNavigation();

  const selectors = (
    <View style={isLandscape ? styles.inlineSelectors : styles.stackedSelectors}>
      <View style={isLandscape && styles.inlineUnits}>
        <SegmentedControl
          label={t('totals.unit')}
          values={PERIOD_UNITS}
          selectedValue={chart.unit}
          getLabel={unit => t(`ledger.units.${unit}`)}
          onSelect={chart.setUnit}
        />
      </View>
      <View style={isLandscape && styles.inlineMetrics}>
        <ChipSelector
          overflow="scroll"
          parentPadding={isLandscape ? 0 : GUTTER}
          values={CHART_METRICS}
          selectedValue={chart.metric}
          getLabel={metric => t(`ledger.${metric}`)}
          onSelect={chart.setMetric}
        />
      </View>
    </View>
  );

  return (
    <>
      <ScreenHeader
        title={isLandscape ? undefined : t('charts.title')}
        leading={isLandscape && <BackButton onPress={navigation.goBack} />}>
        {isLandscape && selectors}
        <FilterButton />
        <SettingsButton />
      </ScreenHeader>
      <ActiveFilterChips />
      {!isLandscape && selectors}
    </>
  );
}

const styles = StyleSheet.create({
  stackedSelectors: {gap: GAP, paddingHorizontal: GUTTER, paddingBottom: GAP},
  inlineSelectors: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: GUTTER},
  inlineUnits: {width: '34%', minWidth: 170},
  inlineMetrics: {flex: 1},
});
