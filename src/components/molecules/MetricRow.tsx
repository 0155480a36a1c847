import {StyleSheet, View} from 'react-native';
import {TEXT_VARIANTS} from '@constants/typography';
import {useElementSize} from '@context/useElementSize';
import {useWindowLayout} from '@context/useWindowLayout';
import {estimateFigureWidth} from '@utils/textWidth';
import {AmountText} from '../atoms/AmountText';
import {AppText} from '../atoms/AppText';

const COLUMN_GAP = 8;
// The percentage of the row's width that each column leaves for the gaps.
const GAP_PERCENTAGE = 3;

interface MetricRowProps {
  metrics: readonly {label: string; value: string}[];
  isOnBrand?: boolean;
}

/** Labelled figures in equal columns, or one to a line when the columns would not fit. */
export function MetricRow({metrics, isOnBrand = false}: MetricRowProps) {
  const {fontScale} = useWindowLayout();
  const {size, onLayout} = useElementSize();
  const minColumnPercentage = Math.floor(100 / metrics.length) - GAP_PERCENTAGE;

  function calculateRequiredWidth(rowWidth: number): number {
    const fontSize = TEXT_VARIANTS.bodyStrong.fontSize * fontScale;
    const minColumnWidth = (rowWidth * minColumnPercentage) / 100;
    return metrics
      .map(({value}) => Math.max(estimateFigureWidth(value) * fontSize, minColumnWidth))
      .reduce((sum, width) => sum + COLUMN_GAP + width);
  }
  const hasColumns = size === null || calculateRequiredWidth(size.width) <= size.width;

  return (
    <View onLayout={onLayout} style={hasColumns && styles.columns}>
      {metrics.map(({label, value}) => (
        <View
          key={label}
          accessible
          aria-label={`${label} ${value}`}
          style={hasColumns ? [styles.column, {minWidth: `${minColumnPercentage}%`}] : styles.line}>
          <AppText variant="caption" color={isOnBrand ? 'onBrandMuted' : 'textMuted'}>
            {label}
          </AppText>
          <AmountText
            variant={hasColumns ? 'bodyStrong' : 'detailStrong'}
            color={isOnBrand ? 'onBrand' : 'text'}>
            {value}
          </AmountText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: {flexDirection: 'row', flexWrap: 'wrap', columnGap: COLUMN_GAP, rowGap: 4},
  column: {flexGrow: 1},
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: COLUMN_GAP,
    paddingTop: 2,
  },
});
