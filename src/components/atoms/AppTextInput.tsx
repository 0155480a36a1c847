import type {Ref} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';
import {TOUCH_TARGET} from '@constants/metrics';
import {FONT_FAMILIES, MAX_FONT_SCALE} from '@constants/typography';
import {useFormatter} from '@context/FormatterContext';
import {useTheme} from '@context/ThemeContext';

interface AppTextInputProps extends TextInputProps {
  label: string;
  ref?: Ref<TextInput>;
}

export function AppTextInput({label, style, ...inputProps}: AppTextInputProps) {
  const {colors, isDark} = useTheme();
  const {language} = useFormatter();
  return (
    <TextInput
      aria-label={label}
      // Autocorrection rewrites romanised names. Japanese keyboards may need it for conversion.
      autoCorrect={language === 'ja' || Boolean(inputProps.multiline)}
      disableFullscreenUI
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textMuted}
      style={[styles.input, {color: colors.text, fontFamily: FONT_FAMILIES[language]}, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: 0,
    fontSize: 16,
    includeFontPadding: false,
  },
});
