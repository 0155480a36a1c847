import {faLightbulb} from '@fortawesome/free-solid-svg-icons/faLightbulb';
import {faTableList} from '@fortawesome/free-solid-svg-icons/faTableList';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Button} from '@components/atoms/Button';
import {ScreenHeader} from '@components/molecules/ScreenHeader';
import {SegmentedControl} from '@components/molecules/SegmentedControl';
import {ScreenLayout} from '@components/templates/ScreenLayout';
import {GAP, GUTTER} from '@constants/metrics';
import {useWindowLayout} from '@context/useWindowLayout';
import {useRootNavigation} from '@hooks/useRootNavigation';
import {ActiveFilterChips} from '../common/ActiveFilterChips';
import {FilterButton} from '../common/FilterButton';
import {NoResultsCard} from '../common/NoResultsCard';
import {SettingsButton} from '../common/SettingsButton';
import {TOTALS_UNITS} from './mappers';
import {GrandTotalCard} from './partials/GrandTotalCard';
import {TotalsTable} from './partials/TotalsTable';
import {useTotalsScreen} from './useTotalsScreen';

export function TotalsScreen() {
  const {t} = useTranslation();
  const {isLandscape, isCompact} = useWindowLayout();
  const navigation = useRootNavigation();
  const {unit, setUnit, listKey, items, raiseRowLimit, grandTotal} = useTotalsScreen();

  const unitSelector = (
    <View style={styles.section}>
      <SegmentedControl
        label={t('totals.unit')}
        values={TOTALS_UNITS}
        selectedValue={unit}
        getLabel={value => t(`ledger.units.${value}`)}
        onSelect={setUnit}
      />
    </View>
  );

  return (
    <ScreenLayout hasTabBar>
      <ScreenHeader title={t('totals.title')}>
        <Button
          icon={isCompact ? undefined : faLightbulb}
          label={t('insights.title')}
          variant="tinted"
          size="small"
          onPress={() => navigation.navigate('Insights')}
        />
        <FilterButton />
        <SettingsButton />
      </ScreenHeader>
      <ActiveFilterChips />
      {!isLandscape && unitSelector}
      <View style={[styles.body, isLandscape && styles.panes]}>
        {items.length > 0 ? (
          <TotalsTable unit={unit} listKey={listKey} items={items} onEndReached={raiseRowLimit} />
        ) : (
          <NoResultsCard icon={faTableList} emptyLedgerTitle={t('totals.empty')} />
        )}
        <ScrollView
          alwaysBounceVertical={false}
          style={isLandscape ? styles.sidePane : styles.footer}>
          {isLandscape && unitSelector}
          <View style={styles.section}>
            <GrandTotalCard total={grandTotal} />
          </View>
        </ScrollView>
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  section: {paddingHorizontal: GUTTER, paddingBottom: GAP},
  body: {flex: 1},
  panes: {flexDirection: 'row'},
  footer: {flexGrow: 0, maxHeight: '60%'},
  sidePane: {flexGrow: 0, width: '45%', marginLeft: GAP - 2 * GUTTER},
});
