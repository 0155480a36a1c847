import {useState, type PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {ANIMATION_DURATION_MS} from '@constants/metrics';

const TIMING = {duration: ANIMATION_DURATION_MS};

export function Collapsible({isExpanded, children}: PropsWithChildren<{isExpanded: boolean}>) {
  const [contentHeight, setContentHeight] = useState(0);
  const animatedStyle = useAnimatedStyle(() => ({
    height: withTiming(isExpanded ? contentHeight : 0, TIMING),
    opacity: withTiming(isExpanded ? 1 : 0, TIMING),
  }));

  return (
    <Animated.View style={[styles.viewport, animatedStyle]}>
      <View
        aria-hidden={!isExpanded}
        style={styles.content}
        onLayout={event => setContentHeight(event.nativeEvent.layout.height)}>
        {children}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  viewport: {overflow: 'hidden'},
  content: {position: 'absolute', left: 0, right: 0},
});
