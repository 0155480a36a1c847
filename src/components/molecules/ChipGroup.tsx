import type {PropsWithChildren, Ref} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

export interface ChipGroupProps {
  /** `scroll` keeps the chips on one line. */
  overflow: 'scroll' | 'wrap';
  /** The parent's horizontal padding, which scrolling chips extend under. */
  parentPadding?: number;
  scrollRef?: Ref<ScrollView>;
}

export function ChipGroup({
  overflow,
  parentPadding = 0,
  scrollRef,
  children,
}: PropsWithChildren<ChipGroupProps>) {
  if (overflow === 'wrap') {
    return <View style={styles.wrapping}>{children}</View>;
  }
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.scrollView, {marginHorizontal: -parentPadding}]}
      contentContainerStyle={[styles.line, {paddingHorizontal: parentPadding}]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapping: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, rowGap: 8},
  // The vertical padding holds the chips' hit slop, which a scroll view would clip.
  scrollView: {flexGrow: 0, flexShrink: 0, marginVertical: -4},
  line: {gap: 6, paddingVertical: 4},
});
