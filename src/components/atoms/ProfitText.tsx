import type {TextVariant} from '@constants/typography';
import {useFormatter} from '@context/FormatterContext';
import {getProfitColors} from '@utils/profitColors';
import {AmountText} from './AmountText';

interface ProfitTextProps {
  profit: number;
  variant?: TextVariant;
  isOnBrand?: boolean;
}

export function ProfitText({profit, variant, isOnBrand = false}: ProfitTextProps) {
  const {formatSignedMoney} = useFormatter();
  const colors = getProfitColors(profit);
  return (
    <AmountText variant={variant} color={isOnBrand ? colors.onBrand : colors.text}>
      {formatSignedMoney(profit)}
    </AmountText>
  );
}
