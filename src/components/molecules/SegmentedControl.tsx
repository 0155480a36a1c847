import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {ANIMATION_DURATION_MS, RADIUS, TOUCH_TARGET} from '@constants/metrics';
import {createThemedStyles} from '@context/ThemeContext';
import {AppPressable} from '../atoms/AppPressable';
import {AppText} from '../atoms/AppText';

const TRACK_PADDING = 4;

interface SegmentedControlProps<Value> {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>) {
  const {label, values, selectedValue, getLabel, onSelect} = props;
  const styles = useStyles();
  const widthPercentage = 100 / values.length;
  const leftPercentage = values.indexOf(selectedValue) * widthPercentage;
  const indicatorPosition = useAnimatedStyle(() => ({
    left: withTiming(`${leftPercentage}%` as const, {duration: ANIMATION_DURATION_MS}),
  }));

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      <View style={styles.segments}>
        <Animated.View
          style={[styles.indicator, {width: `${widthPercentage}%`}, indicatorPosition]}
        />
        {values.map(value => (
          <AppPressable
            key={value}
            role="radio"
            aria-checked={value === selectedValue}
            onPress={() => onSelect(value)}
            style={styles.segment}>
            <AppText variant="control" color={value === selectedValue ? 'text' : 'textMuted'}>
              {getLabel(value)}
            </AppText>
          </AppPressable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    paddingHorizontal: TRACK_PADDING,
    borderRadius: RADIUS.button,
    backgroundColor: colors.track,
  },
  segments: {flexDirection: 'row'},
  segment: {flex: 1, minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center'},
  indicator: {
    position: 'absolute',
    top: TRACK_PADDING,
    bottom: TRACK_PADDING,
    borderRadius: RADIUS.button - TRACK_PADDING,
    backgroundColor: colors.activeSegment,
    boxShadow: `0 1px 4px ${colors.shadow}`,
  },
}));
