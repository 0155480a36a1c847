import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {AnnouncedText} from '@components/atoms/AnnouncedText';
import {AppText} from '@components/atoms/AppText';
import {Card} from '@components/atoms/Card';
import {createThemedStyles} from '@context/ThemeContext';

export const FIELD_PADDING = 12;

interface FieldCardProps {
  label: string;
  counter?: string;
  error?: string;
  isFocused: boolean;
}

export function FieldCard({
  label,
  counter,
  error,
  isFocused,
  children,
}: PropsWithChildren<FieldCardProps>) {
  const styles = useStyles();
  const hasError = error !== undefined;
  return (
    <Card style={[styles.card, isFocused && styles.focused, hasError && styles.invalid]}>
      <View style={styles.labelRow}>
        <AppText variant="overline" color="textMuted">
          {label}
        </AppText>
        {counter !== undefined && (
          <AppText variant="caption" color={hasError ? 'danger' : 'textMuted'}>
            {counter}
          </AppText>
        )}
      </View>
      {children}
      {hasError && <AnnouncedText style={styles.error}>{error}</AnnouncedText>}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    paddingHorizontal: FIELD_PADDING,
    paddingVertical: 10,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  focused: {borderColor: colors.selected},
  invalid: {borderColor: colors.danger},
  labelRow: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between'},
  error: {marginTop: 8},
}));
