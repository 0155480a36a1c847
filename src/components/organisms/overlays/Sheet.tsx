import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {useReanimatedKeyboardAnimation} from 'react-native-keyboard-controller';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';
import {ANIMATION_DURATION_MS, GAP, MAX_PORTRAIT_WIDTH, RADIUS} from '@constants/metrics';
import {useDismissOverlay} from '@context/OverlayContext';
import {createThemedStyles} from '@context/ThemeContext';
import {AppPressable} from '../../atoms/AppPressable';
import {AppText} from '../../atoms/AppText';
import type {ButtonProps} from '../../atoms/Button';
import {ButtonRow} from '../../molecules/ButtonRow';
import {SHEET_PADDING, SheetBody} from './SheetBody';

const DISMISS_DISTANCE = 70;

interface SheetProps {
  title?: string;
  /** Shown at the end of the title's line. */
  accessory?: ReactNode;
  /** Fixed below the scrolling content. */
  buttons?: readonly ButtonProps[];
}

export function Sheet({title, accessory, buttons, children}: PropsWithChildren<SheetProps>) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dismiss = useDismissOverlay();

  const dragDistance = useSharedValue(0);
  const {height: keyboardOffset} = useReanimatedKeyboardAnimation();
  const positionStyle = useAnimatedStyle(() => ({
    // The keyboard's offset is the negative of its height.
    paddingBottom: Math.max(insets.bottom, GAP - keyboardOffset.get()),
    transform: [{translateY: dragDistance.get()}],
  }));
  const dragGesture = usePanGesture({
    activeOffsetY: 8,
    onUpdate: event => {
      'worklet';
      dragDistance.set(Math.max(event.translationY, 0));
    },
    onDeactivate: event => {
      'worklet';
      if (event.translationY > DISMISS_DISTANCE) {
        scheduleOnRN(dismiss);
      } else {
        dragDistance.set(withTiming(0, {duration: ANIMATION_DURATION_MS}));
      }
    },
  });

  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={title}
      style={[styles.sheet, positionStyle]}>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <AppPressable
            aria-label={t('common.close')}
            hitSlop={12}
            onPress={dismiss}
            style={styles.handleButton}>
            <View style={styles.handle} />
          </AppPressable>
          {title !== undefined && (
            <View style={styles.titleRow}>
              <AppText role="heading" variant="heading" style={styles.title}>
                {title}
              </AppText>
              {accessory}
            </View>
          )}
        </View>
      </GestureDetector>
      <SheetBody>{children}</SheetBody>
      {buttons && (
        <View style={styles.footer}>
          <ButtonRow buttons={buttons} />
        </View>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_PORTRAIT_WIDTH,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  handleButton: {alignSelf: 'center', paddingHorizontal: 24, paddingTop: 8, paddingBottom: 10},
  handle: {width: 40, height: 5, borderRadius: RADIUS.pill, backgroundColor: colors.track},
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: GAP,
    paddingHorizontal: SHEET_PADDING,
    paddingBottom: 8,
  },
  title: {flexShrink: 1},
  footer: {paddingHorizontal: SHEET_PADDING, paddingTop: GAP, paddingBottom: 4},
}));
