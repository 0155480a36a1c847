import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {StyleSheet, View} from 'react-native';
import {AppPressable} from '@components/atoms/AppPressable';
import {AppText} from '@components/atoms/AppText';
import {Card} from '@components/atoms/Card';
import {Divider} from '@components/atoms/Divider';
import {Icon} from '@components/atoms/Icon';
import {GAP, TOUCH_TARGET} from '@constants/metrics';
import {useOpenEntries} from '@hooks/useOpenEntries';
import type {mapReturnRates} from '../mappers';
import {FigureButton} from './FigureButton';
import {FigureValue} from './FigureValue';

export function ReturnRatesCard({
  overall,
  withoutBest,
  bestEntryLabel,
  bestEntryId,
}: ReturnType<typeof mapReturnRates>) {
  const openEntries = useOpenEntries();
  return (
    <Card variant="hero" style={styles.card}>
      <View style={styles.rates}>
        {[overall, withoutBest].map(figure => (
          <FigureButton key={figure.title} figure={figure} style={styles.rate}>
            <AppText variant="overline" color="onBrandMuted">
              {figure.title}
            </AppText>
            <FigureValue figure={figure} variant="display" isOnBrand />
            <AppText variant="caption" color="onBrandMuted">
              {figure.basis}
            </AppText>
          </FigureButton>
        ))}
      </View>
      <Divider color="brandTrack" />
      <AppPressable
        onPress={() => openEntries({kind: 'bestEntry', entryId: bestEntryId})}
        style={styles.bestEntry}>
        <AppText variant="detail" color="onBrand" style={styles.bestEntryLabel}>
          {bestEntryLabel}
        </AppText>
        <Icon icon={faChevronRight} color="onBrandMuted" size={12} />
      </AppPressable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingBottom: 0},
  rates: {flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingBottom: GAP},
  rate: {flexGrow: 1},
  bestEntry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: TOUCH_TARGET,
    paddingVertical: 8,
  },
  bestEntryLabel: {flex: 1},
});
