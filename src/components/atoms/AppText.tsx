import {StyleSheet, Text, type TextProps} from 'react-native';
import type {ColorToken} from '@constants/colors';
import {
  FONT_FAMILIES,
  MAX_FONT_SCALE,
  TEXT_VARIANTS,
  type TextVariant,
} from '@constants/typography';
import {useFormatter} from '@context/FormatterContext';
import {useTheme} from '@context/ThemeContext';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
}

export function AppText({variant = 'body', color = 'text', style, ...textProps}: AppTextProps) {
  const {colors} = useTheme();
  const {language} = useFormatter();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[variantStyles[variant], fontStyles[language], {color: colors[color]}, style]}
      {...textProps}
    />
  );
}

const variantStyles = StyleSheet.create(TEXT_VARIANTS);

const fontStyles = StyleSheet.create({
  en: {fontFamily: FONT_FAMILIES.en, includeFontPadding: false},
  ja: {fontFamily: FONT_FAMILIES.ja, includeFontPadding: false},
});
