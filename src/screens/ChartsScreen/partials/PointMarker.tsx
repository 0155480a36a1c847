import {View} from 'react-native';
import {createThemedStyles} from '@context/ThemeContext';

const MARKER_RADIUS = 7;

/** Marks the selected point of a line, centred on `x` and `y`. */
export function PointMarker({x, y}: {x: number; y: number}) {
  const styles = useStyles();
  return <View style={[styles.marker, {left: x - MARKER_RADIUS, top: y - MARKER_RADIUS}]} />;
}

const useStyles = createThemedStyles(colors => ({
  marker: {
    position: 'absolute',
    width: 2 * MARKER_RADIUS,
    height: 2 * MARKER_RADIUS,
    borderWidth: 3,
    borderColor: colors.chart,
    borderRadius: MARKER_RADIUS,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}));
