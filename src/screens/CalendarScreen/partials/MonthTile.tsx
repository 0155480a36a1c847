import {StyleSheet} from 'react-native';
import {AmountText} from '@components/atoms/AmountText';
import {AppPressable} from '@components/atoms/AppPressable';
import {AppText} from '@components/atoms/AppText';
import {RADIUS} from '@constants/metrics';
import {useFormatter} from '@context/FormatterContext';
import {useTheme} from '@context/ThemeContext';
import {useWindowLayout} from '@context/useWindowLayout';
import type {Aggregate} from '@ledger/aggregate';
import {joinPhrases} from '@utils/descriptions';
import {getProfitColors} from '@utils/profitColors';
import {formatCellProfit} from '../mappers';

interface MonthTileProps {
  total: Aggregate;
  isSelected: boolean;
  onPress: () => void;
}

export function MonthTile({total, isSelected, onPress}: MonthTileProps) {
  const {colors} = useTheme();
  const {isLandscape} = useWindowLayout();
  const {language, formatMonthLabel, formatSignedMoney} = useFormatter();
  const hasEntries = total.entryCount > 0;
  const profitColors = getProfitColors(total.profit);
  const backgroundColor = colors[hasEntries ? profitColors.tint : 'background'];

  return (
    <AppPressable
      role="radio"
      aria-checked={isSelected}
      aria-label={joinPhrases([
        formatMonthLabel(total.key, 'long'),
        hasEntries ? formatSignedMoney(total.profit) : undefined,
      ])}
      onPress={onPress}
      style={[
        styles.tile,
        isLandscape ? styles.sixPerRow : styles.fourPerRow,
        {backgroundColor, borderColor: isSelected ? colors.selected : backgroundColor},
      ]}>
      <AppText variant="control">{formatMonthLabel(total.key, 'name')}</AppText>
      {hasEntries && (
        <AmountText variant="label" color={profitColors.text} allowFontScaling={false}>
          {formatCellProfit(total.profit, language)}
        </AmountText>
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 58,
    borderWidth: 2,
    borderRadius: RADIUS.button,
  },
  fourPerRow: {flexBasis: '22%'},
  sixPerRow: {flexBasis: '15%'},
});
