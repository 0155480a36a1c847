import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {Card} from '@components/atoms/Card';
import {GAP} from '@constants/metrics';
import {useWindowLayout} from '@context/useWindowLayout';
import type {Figure} from '../Figure';
import {FigureButton} from './FigureButton';
import {FigureValue} from './FigureValue';

// The longest value that fits a half-width tile at the default text size.
const MAX_VALUE_LENGTH = 11;

export function FigureTiles({figures}: {figures: readonly Figure[]}) {
  const {isCompact, fontScale} = useWindowLayout();
  const hasTwoColumns =
    !isCompact &&
    figures.every(figure => (figure.value ?? '').length <= MAX_VALUE_LENGTH / fontScale);

  return (
    <View style={styles.grid}>
      {figures.map(figure => (
        <FigureButton
          key={figure.title}
          figure={figure}
          style={hasTwoColumns ? styles.halfWidth : styles.fullWidth}>
          <Card style={styles.card}>
            <View style={!hasTwoColumns && styles.line}>
              <AppText variant="caption" color="textMuted">
                {figure.title}
              </AppText>
              <FigureValue figure={figure} variant="heading" />
            </View>
            <View style={!hasTwoColumns && styles.line}>
              {figure.dates !== undefined && <AppText variant="caption">{figure.dates}</AppText>}
              <AppText variant="caption" color="textMuted">
                {figure.basis}
              </AppText>
            </View>
          </Card>
        </FigureButton>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: GAP},
  halfWidth: {flexGrow: 1, flexBasis: '40%'},
  fullWidth: {width: '100%'},
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  card: {flexGrow: 1, gap: 1, padding: 14},
});
