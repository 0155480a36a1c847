import type {PropsWithChildren} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import Modal from 'react-native-modal';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';
import {ANIMATION_DURATION_MS, GAP} from '@constants/metrics';
import type {OverlayKind} from '@context/OverlayContext';
import {useTheme} from '@context/ThemeContext';

// The library replaces a duration of 0 with its default.
const REDUCED_MOTION_DURATION_MS = 1;

interface OverlayModalProps {
  kind: OverlayKind;
  isVisible: boolean;
  onDismiss: () => void;
  onHidden: () => void;
}

export function OverlayModal(props: PropsWithChildren<OverlayModalProps>) {
  const {kind, isVisible, onDismiss, onHidden, children} = props;
  const {colors} = useTheme();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const duration = useReducedMotion() ? REDUCED_MOTION_DURATION_MS : ANIMATION_DURATION_MS;

  return (
    <Modal
      // Drawn in the app's own view tree, so it cannot conflict with a system picker or share sheet.
      coverScreen={false}
      isVisible={isVisible}
      animationIn={kind === 'sheet' ? 'slideInUp' : 'fadeIn'}
      animationOut={kind === 'sheet' ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropTransitionInTiming={duration}
      backdropTransitionOutTiming={duration}
      // Screen readers use the overlay's own buttons instead.
      customBackdrop={
        <Pressable
          aria-hidden
          onPress={onDismiss}
          style={[styles.backdrop, {backgroundColor: colors.backdrop}]}
        />
      }
      backdropOpacity={1}
      deviceWidth={frame.width}
      deviceHeight={frame.height}
      useNativeDriver
      onAccessibilityEscape={onDismiss}
      onBackButtonPress={onDismiss}
      onModalHide={onHidden}
      style={[
        styles[kind],
        {paddingTop: insets.top + GAP, paddingLeft: insets.left, paddingRight: insets.right},
      ]}>
      {children}
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {flex: 1},
  sheet: {margin: 0, justifyContent: 'flex-end'},
  dialog: {margin: 0},
});
