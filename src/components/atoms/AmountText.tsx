import {StyleSheet} from 'react-native';
import {AMOUNT_FONT_FAMILY} from '@constants/typography';
import {AppText, type AppTextProps} from './AppText';

const MAX_DISPLAY_LENGTH = 11;

interface AmountTextProps extends Omit<AppTextProps, 'numberOfLines'> {
  children: string;
}

/** A formatted figure. It never truncates: its neighbours shrink or wrap instead. */
export function AmountText({variant = 'bodyStrong', style, ...textProps}: AmountTextProps) {
  const isTooLongForDisplay =
    variant === 'display' && textProps.children.length > MAX_DISPLAY_LENGTH;
  return (
    <AppText
      testID="amount"
      variant={isTooLongForDisplay ? 'heading' : variant}
      style={[styles.amount, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  amount: {fontFamily: AMOUNT_FONT_FAMILY, fontVariant: ['tabular-nums'], flexShrink: 0},
});
