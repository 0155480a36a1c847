import {useEffect, useRef, useState} from 'react';
import type {FlatList, NativeScrollEvent, NativeSyntheticEvent} from 'react-native';

const SCROLL_IDLE_TIMEOUT_MS = 120;
// A column counts as visible once its bar is.
const COLUMN_MARGIN_RATIO = 0.2;

/**
 * Returns the index range of the columns that were visible when scrolling last stopped, and the
 * list props that track it and keep it across a rotation.
 */
export function useChartScroll(pointCount: number, visibleCount: number, columnWidth: number) {
  // The list is inverted, so its offset counts the columns beyond the right edge.
  const [columnOffset, setColumnOffset] = useState(0);
  const listRef = useRef<FlatList>(null);
  const idleTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const laidOutColumnWidth = useRef(columnWidth);

  useEffect(() => () => clearTimeout(idleTimer.current), []);

  function trackOffset({nativeEvent}: NativeSyntheticEvent<NativeScrollEvent>) {
    const offset = Math.max(nativeEvent.contentOffset.x, 0) / columnWidth;
    clearTimeout(idleTimer.current);
    idleTimer.current = setTimeout(() => setColumnOffset(offset), SCROLL_IDLE_TIMEOUT_MS);
  }

  function restoreOffset() {
    if (laidOutColumnWidth.current !== columnWidth) {
      laidOutColumnWidth.current = columnWidth;
      listRef.current?.scrollToOffset({offset: columnOffset * columnWidth, animated: false});
    }
  }

  const leftEdge = Math.max(pointCount - columnOffset - visibleCount, 0);
  return {
    startIndex: Math.floor(leftEdge + COLUMN_MARGIN_RATIO),
    endIndex: Math.ceil(leftEdge + visibleCount - COLUMN_MARGIN_RATIO),
    scrollProps: {ref: listRef, onScroll: trackOffset, onContentSizeChange: restoreOffset},
  };
}
