import {View} from 'react-native';
import {RADIUS} from '@constants/metrics';
import {createThemedStyles} from '@context/ThemeContext';
import {formatNumber} from '@utils/numberFormat';
import {AmountText} from '../../atoms/AmountText';
import {AppText} from '../../atoms/AppText';

export function ImportCounts({counts}: {counts: readonly {label: string; count: number}[]}) {
  const styles = useStyles();
  const variant = counts.every(({count}) => count < 1000) ? 'title' : 'subheading';
  return (
    <View style={styles.row}>
      {counts.map(({label, count}) => (
        <View
          key={label}
          accessible
          aria-label={`${label} ${formatNumber(count)}`}
          style={styles.tile}>
          <AmountText variant={variant}>{formatNumber(count)}</AmountText>
          <AppText variant="caption" color="textMuted" style={styles.label}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {flexDirection: 'row', gap: 8},
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: 4,
    paddingVertical: 10,
    borderRadius: RADIUS.button,
    backgroundColor: colors.background,
  },
  label: {textAlign: 'center'},
}));
