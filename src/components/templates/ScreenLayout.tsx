import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {ColorToken} from '@constants/colors';
import {MAX_LANDSCAPE_WIDTH, MAX_PORTRAIT_WIDTH, TAB_RAIL_WIDTH} from '@constants/metrics';
import {useTheme} from '@context/ThemeContext';
import {useWindowLayout} from '@context/useWindowLayout';

interface ScreenLayoutProps {
  /** The tab bar covers the bottom inset in portrait and overlaps the left edge in landscape. */
  hasTabBar?: boolean;
  /** Keeps the portrait width limit in landscape. */
  isSingleColumn?: boolean;
  background?: ColorToken;
}

/** Keeps a screen's content inside the safe area and within a readable width. */
export function ScreenLayout(props: PropsWithChildren<ScreenLayoutProps>) {
  const {hasTabBar = false, isSingleColumn = false, background = 'background', children} = props;
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const {isLandscape} = useWindowLayout();
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: hasTabBar && !isLandscape ? 0 : insets.bottom,
    paddingLeft: insets.left + (hasTabBar && isLandscape ? TAB_RAIL_WIDTH : 0),
  };
  const maxWidth = isLandscape && !isSingleColumn ? MAX_LANDSCAPE_WIDTH : MAX_PORTRAIT_WIDTH;

  return (
    <View style={[styles.screen, safeAreaPadding, {backgroundColor: colors[background]}]}>
      <View style={[styles.content, {maxWidth}]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, alignItems: 'center'},
  content: {flex: 1, width: '100%'},
});
