import {useEffect, useRef, type RefObject} from 'react';
import type {NativeScrollEvent, NativeSyntheticEvent} from 'react-native';
import type {EntryListRef} from '@components/organisms/EntryList';

/**
 * Keeps the same entries in view when a rotation moves the grid into or out of the list's header.
 * Returns the list's scroll handler.
 */
export function useEntriesOffset(listRef: RefObject<EntryListRef | null>, isLandscape: boolean) {
  // Measured from the end of the header, so it is negative while the header is visible.
  const entriesOffset = useRef(0);

  useEffect(() => {
    const list = listRef.current;
    if (list) {
      const isHeaderVisible = entriesOffset.current <= 0;
      const offset = isHeaderVisible ? 0 : list.getFirstItemOffset() + entriesOffset.current;
      list.scrollToOffset({offset, animated: false, skipFirstItemOffset: true});
    }
  }, [listRef, isLandscape]);

  return ({nativeEvent}: NativeSyntheticEvent<NativeScrollEvent>) => {
    const headerHeight = listRef.current?.getFirstItemOffset() ?? 0;
    entriesOffset.current = nativeEvent.contentOffset.y - headerHeight;
  };
}
