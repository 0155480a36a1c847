import {useCallback} from 'react';
import {usePanGesture} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import type {DateKey} from '@ledger/types';

const SWIPE_DISTANCE = 48;

/** Returns the grid's swipe gesture, and a long-press handler that does nothing during a swipe. */
export function useMonthSwipe(
  onSwipe: (monthCount: number) => void,
  onLongPress: (date: DateKey) => void,
) {
  // Not a ref: the gesture's callbacks compile to worklets, which freeze captured objects.
  const isSwiping = useSharedValue(false);

  const swipeGesture = usePanGesture({
    testID: 'month-swipe',
    runOnJS: true,
    activeOffsetX: [-16, 16],
    failOffsetY: [-16, 16],
    onActivate: () => {
      isSwiping.set(true);
    },
    onDeactivate: ({translationX}) => {
      isSwiping.set(false);
      if (Math.abs(translationX) >= SWIPE_DISTANCE) {
        onSwipe(translationX < 0 ? 1 : -1);
      }
    },
  });

  const handleLongPress = useCallback(
    (date: DateKey) => {
      if (!isSwiping.get()) {
        onLongPress(date);
      }
    },
    [isSwiping, onLongPress],
  );

  return {swipeGesture, handleLongPress};
}
