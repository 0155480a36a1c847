import {StyleSheet} from 'react-native';
import {AppText} from '../../atoms/AppText';

/** It does not scale with the text size, because a column's width is fixed. */
export function AxisLabel({
  isEmphasized = false,
  children,
}: {
  isEmphasized?: boolean;
  children: string;
}) {
  return (
    <AppText
      variant="label"
      color={isEmphasized ? 'text' : 'textMuted'}
      allowFontScaling={false}
      style={!isEmphasized && styles.regular}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  regular: {fontWeight: '400'},
});
