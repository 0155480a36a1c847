import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {Card} from '@components/atoms/Card';
import {GAP} from '@constants/metrics';
import {useWindowLayout} from '@context/useWindowLayout';
import type {Figure} from '../Figure';
import {FigureButton} from './FigureButton';
import {FigureValue} from './FigureValue';

// The longest value that fits a half-width tile at the default text size.
const MAX_VALUE_LENGTHS = {regular: 11, compact: 8};

export function FigureTiles({figures}: {figures: readonly Figure[]}) {
  const {isCompact, fontScale} = useWindowLayout();
  const maxValueLength = MAX_VALUE_LENGTHS[isCompact ? 'compact' : 'regular'] / fontScale;
  const hasTwoColumns = figures.every(figure => (figure.value ?? '').length <= maxValueLength);

  return (
    <View style={styles.grid}>
      {figures.map(figure => (
        <FigureButton
          key={figure.title}
          figure={figure}
          style={hasTwoColumns ? styles.halfWidth : styles.fullWidth}>
          <Card style={styles.card}>
            <AppText variant="caption" color="textMuted">
              {figure.title}
            </AppText>
            <FigureValue figure={figure} variant="heading" />
            {figure.dates !== undefined && <AppText variant="caption">{figure.dates}</AppText>}
            <AppText variant="caption" color="textMuted">
              {figure.basis}
            </AppText>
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
  card: {flexGrow: 1, gap: 1, padding: 14},
});
