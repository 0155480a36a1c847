import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {StyleSheet} from 'react-native';
import type {ColorToken} from '@constants/colors';
import {TOUCH_TARGET} from '@constants/metrics';
import {AppPressable} from './AppPressable';
import {Icon} from './Icon';

interface IconButtonProps {
  icon: IconDefinition;
  label: string;
  onPress: () => void;
  color?: ColorToken;
  disabled?: boolean;
}

export function IconButton({icon, label, onPress, color, disabled}: IconButtonProps) {
  return (
    <AppPressable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.button}>
      <Icon icon={icon} color={color} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
