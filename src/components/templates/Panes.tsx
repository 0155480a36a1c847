import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {GAP, GUTTER} from '@constants/metrics';
import {useWindowLayout} from '@context/useWindowLayout';

/** Stacks its panes in portrait and sets them side by side in landscape, in the same tree. */
export function Panes({children}: PropsWithChildren) {
  const {isLandscape} = useWindowLayout();
  return <View style={[styles.panes, isLandscape && styles.row]}>{children}</View>;
}

export function Pane({children}: PropsWithChildren) {
  const {isLandscape} = useWindowLayout();
  return <View style={[styles.pane, isLandscape && styles.fill]}>{children}</View>;
}

const styles = StyleSheet.create({
  panes: {gap: GAP, paddingHorizontal: GUTTER, paddingBottom: GAP},
  row: {flexDirection: 'row'},
  pane: {gap: GAP},
  fill: {flex: 1},
});
