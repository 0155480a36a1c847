import {StyleSheet, View, type DimensionValue} from 'react-native';
import type {ColorToken} from '@constants/colors';
import {useTheme} from '@context/ThemeContext';

const BAR_HEIGHT = 6;

interface MeterProps {
  /** The filled part, from 0 to 1. */
  fraction: number;
  color: ColorToken;
  markerFraction?: number;
  isOnBrand?: boolean;
}

function convertToPercentage(fraction: number): DimensionValue {
  return `${Math.min(fraction, 1) * 100}%`;
}

/** A decorative bar: the text beside it must state its value. */
export function Meter({fraction, color, markerFraction, isOnBrand = false}: MeterProps) {
  const {colors} = useTheme();
  const markerColor = isOnBrand ? colors.onBrand : colors.text;
  return (
    <View style={[styles.bar, {backgroundColor: isOnBrand ? colors.brandTrack : colors.track}]}>
      {fraction > 0 && (
        <View
          style={[
            styles.bar,
            {width: convertToPercentage(fraction), backgroundColor: colors[color]},
          ]}
        />
      )}
      {markerFraction !== undefined && (
        <View
          style={[
            styles.marker,
            {left: convertToPercentage(markerFraction), backgroundColor: markerColor},
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {minWidth: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2},
  marker: {position: 'absolute', top: -3, bottom: -3, width: 2, marginLeft: -1, borderRadius: 1},
});
