import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {GUTTER} from '@constants/metrics';
import {AppText} from '../atoms/AppText';

const EDGE_PADDING = 6;

interface ScreenHeaderProps {
  /** Omitted when `leading` holds the title. */
  title?: string;
  leading?: ReactNode;
}

/** `children` are the actions at the end of the header. */
export function ScreenHeader({title, leading, children}: PropsWithChildren<ScreenHeaderProps>) {
  return (
    <View style={styles.header}>
      {leading}
      {title !== undefined && (
        <AppText
          role="heading"
          variant={leading ? 'heading' : 'title'}
          numberOfLines={1}
          style={[styles.title, !leading && styles.leadingTitle]}>
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: EDGE_PADDING,
  },
  title: {flex: 1},
  leadingTitle: {marginLeft: GUTTER - EDGE_PADDING},
});
