import {StyleSheet, View} from 'react-native';
import {AmountText} from '../atoms/AmountText';
import {AppText} from '../atoms/AppText';

interface MetricRowProps {
  metrics: readonly {label: string; value: string}[];
  isOnBrand?: boolean;
}

/** Labelled figures in equal columns, which wrap when a figure is too wide. */
export function MetricRow({metrics, isOnBrand = false}: MetricRowProps) {
  const minWidth = `${Math.floor(100 / metrics.length) - 3}%` as const;
  return (
    <View style={styles.row}>
      {metrics.map(({label, value}) => (
        <View
          key={label}
          accessible
          aria-label={`${label} ${value}`}
          style={[styles.metric, {minWidth}]}>
          <AppText variant="caption" color={isOnBrand ? 'onBrandMuted' : 'textMuted'}>
            {label}
          </AppText>
          <AmountText color={isOnBrand ? 'onBrand' : 'text'}>{value}</AmountText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, rowGap: 4},
  metric: {flexGrow: 1},
});
