import {useTranslation} from 'react-i18next';
import {AmountText} from '@components/atoms/AmountText';
import {AppText} from '@components/atoms/AppText';
import type {TextVariant} from '@constants/typography';
import type {Figure} from '../Figure';

interface FigureValueProps {
  figure: Figure;
  variant: TextVariant;
  isOnBrand?: boolean;
}

export function FigureValue({figure, variant, isOnBrand = false}: FigureValueProps) {
  const {t} = useTranslation();
  if (figure.value === null) {
    return (
      <AppText variant="control" color={isOnBrand ? 'onBrand' : 'text'}>
        {t('insights.tooLittleData')}
      </AppText>
    );
  }
  return (
    <AmountText variant={variant} color={isOnBrand ? 'onBrand' : figure.color}>
      {figure.value}
    </AmountText>
  );
}
