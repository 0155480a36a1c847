import {useEffect, useState, type PropsWithChildren} from 'react';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import Animated, {FadeIn} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ANIMATION_DURATION_MS, GAP, GUTTER, RADIUS} from '@constants/metrics';
import {createThemedStyles} from '@context/ThemeContext';
import {ToastContext, type ToastContent} from '@context/ToastContext';
import {useWindowLayout} from '@context/useWindowLayout';
import {AnnouncedText} from '../../atoms/AnnouncedText';
import {LinkButton} from '../../atoms/LinkButton';
import {ADD_BUTTON_CLEARANCE} from '../../molecules/AddEntryButton';

const MESSAGE_TIMEOUT_MS = 3000;
const ACTION_TIMEOUT_MS = 8000;
const TAB_BAR_CLEARANCE = 64;

export function ToastProvider({children}: PropsWithChildren) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {isLandscape} = useWindowLayout();
  const [toast, setToast] = useState<ToastContent | null>(null);
  const clearance = isLandscape ? 0 : TAB_BAR_CLEARANCE;

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timeout = toast.action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS;
    const timer = setTimeout(() => setToast(null), timeout);
    return () => clearTimeout(timer);
  }, [toast]);

  function runAction() {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <KeyboardStickyView
          offset={{opened: insets.bottom + TAB_BAR_CLEARANCE}}
          style={[styles.container, {bottom: insets.bottom + clearance + ADD_BUTTON_CLEARANCE}]}>
          <Animated.View
            testID="toast"
            entering={FadeIn.duration(ANIMATION_DURATION_MS)}
            style={[styles.toast, !toast.action && styles.passive]}>
            <AnnouncedText variant="control" color="onBrand" style={styles.message}>
              {toast.message}
            </AnnouncedText>
            {toast.action && (
              <LinkButton label={toast.action.label} color="accent" onPress={runAction} />
            )}
          </Animated.View>
        </KeyboardStickyView>
      )}
    </ToastContext>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    maxWidth: '100%',
    minHeight: 48,
    paddingHorizontal: GUTTER,
    paddingVertical: 6,
    borderRadius: RADIUS.button,
    backgroundColor: colors.brandTrack,
    boxShadow: `0 4px 12px ${colors.strongShadow}`,
  },
  passive: {pointerEvents: 'none'},
  message: {flexShrink: 1},
}));
