import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import type {ColorToken} from '@constants/colors';
import {RADIUS} from '@constants/metrics';
import {useTheme} from '@context/ThemeContext';
import {AppPressable} from './AppPressable';
import {AppText} from './AppText';
import {Icon} from './Icon';

const BUTTON_COLORS = {
  primary: {background: 'accent', content: 'onAccent'},
  secondary: {background: 'track', content: 'text'},
  tinted: {background: 'actionTint', content: 'action'},
  danger: {background: 'danger', content: 'onDanger'},
  onBrand: {background: 'brandTrack', content: 'onBrand'},
} satisfies Record<string, {background: ColorToken; content: ColorToken}>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof BUTTON_COLORS;
  size?: 'regular' | 'small';
  icon?: IconDefinition;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps) {
  const {label, onPress, variant = 'primary', size = 'regular', icon, disabled, style} = props;
  const {colors} = useTheme();
  const {background, content} = BUTTON_COLORS[variant];
  return (
    <AppPressable
      disabled={disabled}
      hitSlop={4}
      onPress={() => onPress()}
      style={[styles.button, styles[size], {backgroundColor: colors[background]}, style]}>
      {icon && <Icon icon={icon} color={content} size={size === 'small' ? 15 : 18} />}
      <AppText
        variant={size === 'small' ? 'control' : 'bodyStrong'}
        color={content}
        style={styles.label}>
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 6,
  },
  regular: {minHeight: 52, gap: 8, paddingHorizontal: 6, borderRadius: RADIUS.button},
  small: {minHeight: 36, gap: 6, paddingHorizontal: 14, borderRadius: RADIUS.pill},
  label: {flexShrink: 1, textAlign: 'center'},
});
