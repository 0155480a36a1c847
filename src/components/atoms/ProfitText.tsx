import type {TextVariant} from '@constants/typography';
import {useFormatter} from '@context/FormatterContext';
import {formatSignedNumber} from '@utils/numberFormat';
import {getProfitColors} from '@utils/profitColors';
import {estimateFigureWidth} from '@utils/textWidth';
import {AmountText} from './AmountText';

const MAX_ROW_AMOUNT_WIDTH = estimateFigureWidth('+9,999,999円');

interface ProfitTextProps {
  profit: number;
  variant?: TextVariant;
  isOnBrand?: boolean;
  /** In a list row, a long amount leaves out the currency label. */
  isInRow?: boolean;
}

export function ProfitText({profit, variant, isOnBrand = false, isInRow = false}: ProfitTextProps) {
  const {formatSignedMoney} = useFormatter();
  const colors = getProfitColors(profit);
  const text = formatSignedMoney(profit);
  return (
    <AmountText variant={variant} color={isOnBrand ? colors.onBrand : colors.text}>
      {isInRow && estimateFigureWidth(text) > MAX_ROW_AMOUNT_WIDTH
        ? formatSignedNumber(profit)
        : text}
    </AmountText>
  );
}
