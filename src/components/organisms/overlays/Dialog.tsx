import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {useEffect, type PropsWithChildren} from 'react';
import {AccessibilityInfo, ScrollView, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {GAP, RADIUS} from '@constants/metrics';
import {createThemedStyles} from '@context/ThemeContext';
import {AppText} from '../../atoms/AppText';
import type {ButtonProps} from '../../atoms/Button';
import {IconTile, type Tone} from '../../atoms/IconTile';
import {ButtonRow} from '../../molecules/ButtonRow';

export interface DialogProps {
  icon: IconDefinition;
  tone?: Tone;
  title: string;
  message?: string;
  buttons: readonly ButtonProps[];
}

export function Dialog({
  icon,
  tone,
  title,
  message,
  buttons,
  children,
}: PropsWithChildren<DialogProps>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <View
        role="alertdialog"
        aria-modal
        aria-label={title}
        style={[styles.dialog, {marginBottom: Math.max(insets.bottom, GAP)}]}>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}>
          <View style={styles.titleRow}>
            <IconTile icon={icon} tone={tone} />
            <AppText role="heading" variant="heading" style={styles.title}>
              {title}
            </AppText>
          </View>
          {message !== undefined && <AppText color="textMuted">{message}</AppText>}
          {children}
          <View style={styles.buttons}>
            <ButtonRow buttons={buttons} />
          </View>
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {flex: 1, justifyContent: 'center', paddingHorizontal: 22, pointerEvents: 'box-none'},
  dialog: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    overflow: 'hidden',
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  content: {gap: GAP, padding: 20},
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: GAP},
  title: {flex: 1, fontSize: 18, lineHeight: 25},
  buttons: {marginTop: 6},
}));
