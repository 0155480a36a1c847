import {StyleSheet} from 'react-native';
import type {ColorToken} from '@constants/colors';
import {TOUCH_TARGET} from '@constants/metrics';
import {AppPressable} from './AppPressable';
import {AppText} from './AppText';

export interface LinkButtonProps {
  label: string;
  onPress: () => void;
  color?: ColorToken;
}

export function LinkButton({label, onPress, color = 'action'}: LinkButtonProps) {
  return (
    <AppPressable hitSlop={4} onPress={() => onPress()} style={styles.button}>
      <AppText variant="control" color={color} style={styles.label}>
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {minWidth: TOUCH_TARGET, minHeight: 36, justifyContent: 'center'},
  label: {textAlign: 'center'},
});
