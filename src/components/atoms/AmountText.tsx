import {StyleSheet} from 'react-native';
import {AMOUNT_FONT_FAMILY, type TextVariant} from '@constants/typography';
import {AppText, type AppTextProps} from './AppText';

const WIDE_CHARACTERS = /[\u3000-\uFFEF]/g;

/** The longest text of each large variant, where a Japanese character counts twice. */
const VARIANT_LIMITS: Partial<Record<TextVariant, {length: number; smallerVariant: TextVariant}>> =
  {
    display: {length: 11, smallerVariant: 'heading'},
    heading: {length: 16, smallerVariant: 'subheading'},
    subheading: {length: 21, smallerVariant: 'control'},
  };

function fitVariant(variant: TextVariant, text: string): TextVariant {
  const limit = VARIANT_LIMITS[variant];
  return limit && text.replace(WIDE_CHARACTERS, '00').length > limit.length
    ? fitVariant(limit.smallerVariant, text)
    : variant;
}

interface AmountTextProps extends Omit<AppTextProps, 'numberOfLines'> {
  children: string;
}

/** A formatted figure. It never truncates: its neighbours shrink or wrap instead. */
export function AmountText({variant = 'bodyStrong', style, ...textProps}: AmountTextProps) {
  return (
    <AppText
      testID="amount"
      variant={fitVariant(variant, textProps.children)}
      style={[styles.amount, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  amount: {fontFamily: AMOUNT_FONT_FAMILY, fontVariant: ['tabular-nums'], flexShrink: 0},
});
