import {faTicket} from '@fortawesome/free-solid-svg-icons/faTicket';
import {faTrophy} from '@fortawesome/free-solid-svg-icons/faTrophy';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ChipSelector} from '@components/molecules/ChipSelector';
import {EmptyCard} from '@components/molecules/EmptyCard';
import {ScreenHeader} from '@components/molecules/ScreenHeader';
import {SegmentedControl} from '@components/molecules/SegmentedControl';
import {ScreenLayout} from '@components/templates/ScreenLayout';
import {GAP, GUTTER} from '@constants/metrics';
import {useWindowLayout} from '@context/useWindowLayout';
import {RANKING_DIMENSIONS, RANKING_ORDERS} from '@ledger/rankings';
import {ActiveFilterChips} from '../common/ActiveFilterChips';
import {FilterButton} from '../common/FilterButton';
import {NoResultsCard} from '../common/NoResultsCard';
import {SettingsButton} from '../common/SettingsButton';
import {RankingList} from './partials/RankingList';
import {useRankingsScreen} from './useRankingsScreen';

export function RankingsScreen() {
  const {t} = useTranslation();
  const {isLandscape} = useWindowLayout();
  const {venues, dimension, setDimension, order, setOrder, items, hasEntries} = useRankingsScreen();

  return (
    <ScreenLayout hasTabBar>
      <View style={[styles.fill, isLandscape && styles.panes]}>
        <View style={isLandscape && styles.selectorPane}>
          <ScreenHeader title={t('rankings.title')}>
            <FilterButton />
            <SettingsButton />
          </ScreenHeader>
          <ActiveFilterChips />
          <View style={styles.selectors}>
            <SegmentedControl
              label={t('rankings.order')}
              values={RANKING_ORDERS}
              selectedValue={order}
              getLabel={value => t(`rankings.orders.${value}`)}
              onSelect={setOrder}
            />
            <ChipSelector
              overflow={isLandscape ? 'wrap' : 'scroll'}
              parentPadding={GUTTER}
              values={RANKING_DIMENSIONS}
              selectedValue={dimension}
              getLabel={value => t(`rankings.dimensions.${value}`)}
              onSelect={setDimension}
            />
          </View>
        </View>
        <View style={[styles.fill, isLandscape && styles.listPane]}>
          {items.length > 0 && (
            <RankingList key={`${dimension}:${order}`} items={items} venues={venues} />
          )}
          {items.length === 0 && hasEntries && (
            <EmptyCard
              icon={faTicket}
              title={t('rankings.noBetTypes')}
              message={t('rankings.noBetTypesMessage')}
            />
          )}
          {!hasEntries && <NoResultsCard icon={faTrophy} />}
        </View>
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  panes: {flexDirection: 'row'},
  selectorPane: {width: '42%', marginRight: -GUTTER},
  selectors: {gap: GAP, paddingHorizontal: GUTTER, paddingBottom: GAP},
  listPane: {paddingTop: GAP},
});
