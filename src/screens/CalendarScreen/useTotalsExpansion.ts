import {useEffect, useState, type RefObject} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import type {EntryListRef} from '@components/organisms/EntryList';
import {ANIMATION_DURATION_MS} from '@constants/metrics';

// The list has its final height once the total bar has finished expanding.
const SCROLL_DELAY_MS = ANIMATION_DURATION_MS + 50;

function scrollEntriesIntoView(list: EntryListRef, animated: boolean): void {
  const entriesHeight = list.getChildContainerDimensions().height;
  const spareHeight = Math.max(list.getWindowSize().height - entriesHeight, 0);
  const offset = list.getFirstItemOffset() - spareHeight;
  if (entriesHeight > 0 && offset > list.getAbsoluteLastScrollOffset()) {
    list.scrollToOffset({offset, animated, skipFirstItemOffset: true});
  }
}

/** Expanding the total bar also brings the selected day's entries into view. */
export function useTotalsExpansion(listRef: RefObject<EntryListRef | null>) {
  const [isExpanded, setIsExpanded] = useState(false);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (!isExpanded) {
      return undefined;
    }
    const timer = setTimeout(() => {
      if (listRef.current) {
        scrollEntriesIntoView(listRef.current, !isMotionReduced);
      }
    }, SCROLL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [listRef, isExpanded, isMotionReduced]);

  return {isExpanded, toggleExpansion: () => setIsExpanded(!isExpanded)};
}
