import {View} from 'react-native';
import {AmountText} from '@components/atoms/AmountText';
import {AppPressable} from '@components/atoms/AppPressable';
import {RADIUS} from '@constants/metrics';
import {createThemedStyles} from '@context/ThemeContext';
import {formatSignedNumber} from '@utils/numberFormat';

const INCREMENTS = [100, 500, 1000, 10_000];

interface QuickAmountsProps {
  /** The label of the field that the buttons add to. */
  fieldLabel: string;
  onAdd: (increment: number) => void;
}

export function QuickAmounts({fieldLabel, onAdd}: QuickAmountsProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {INCREMENTS.map(increment => (
        <AppPressable
          key={increment}
          accessibilityHint={fieldLabel}
          hitSlop={{top: 4, bottom: 4}}
          onPress={() => onAdd(increment)}
          style={styles.button}>
          <AmountText variant="detailStrong" color="onBrand">
            {formatSignedNumber(increment)}
          </AmountText>
        </AppPressable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 5},
  button: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: '21%',
    minHeight: 38,
    paddingHorizontal: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.brandTrack,
  },
}));
