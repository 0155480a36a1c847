import {faTableList} from '@fortawesome/free-solid-svg-icons/faTableList';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {EmptyCard} from '@components/molecules/EmptyCard';
import {ScreenHeader} from '@components/molecules/ScreenHeader';
import {SegmentedControl} from '@components/molecules/SegmentedControl';
import {SettingsButton} from '@components/molecules/SettingsButton';
import {ScreenLayout} from '@components/templates/ScreenLayout';
import {GAP, GUTTER} from '@constants/metrics';
import {useEntryCommands} from '@hooks/useEntryCommands';
import {useOpenSettings} from '@hooks/useOpenSettings';
import {TOTALS_UNITS} from './mappers';
import {GrandTotalCard} from './partials/GrandTotalCard';
import {TotalsTable} from './partials/TotalsTable';
import {useTotalsScreen} from './useTotalsScreen';

export function TotalsScreen() {
  const {t} = useTranslation();
  const {today, unit, setUnit, listKey, items, raiseRowLimit, grandTotal} = useTotalsScreen();
  const {addEntry} = useEntryCommands();
  const openSettings = useOpenSettings();

  return (
    <ScreenLayout hasTabBar>
      <ScreenHeader title={t('totals.title')}>
        <SettingsButton onPress={openSettings} />
      </ScreenHeader>
      <View style={styles.section}>
        <SegmentedControl
          label={t('totals.unit')}
          values={TOTALS_UNITS}
          selectedValue={unit}
          getLabel={value => t(`ledger.units.${value}`)}
          onSelect={setUnit}
        />
      </View>
      {items.length > 0 ? (
        <TotalsTable unit={unit} listKey={listKey} items={items} onEndReached={raiseRowLimit} />
      ) : (
        <EmptyCard
          icon={faTableList}
          title={t('totals.empty')}
          link={{label: t('entries.add'), onPress: () => addEntry(today)}}
        />
      )}
      <ScrollView style={styles.footer} contentContainerStyle={styles.section}>
        <GrandTotalCard total={grandTotal} />
      </ScrollView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  section: {paddingHorizontal: GUTTER, paddingBottom: GAP},
  footer: {flexGrow: 0},
});
