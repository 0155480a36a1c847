import {StyleSheet, View} from 'react-native';
import {useFormatter} from '@context/FormatterContext';
import {createThemedStyles} from '@context/ThemeContext';
import {listTicks} from '@ledger/chartScale';
import {formatSign, formatTick} from '@utils/numberFormat';
import {AmountText} from '../../atoms/AmountText';
import {getValueOffset, type PlotGeometry} from './chartGeometry';

export const DEFAULT_AXIS_WIDTH = 54;
const TICK_HEIGHT = 16;

interface ValueAxisProps {
  geometry: PlotGeometry;
  axisWidth: number;
  isSigned: boolean;
}

/** The value labels, and grid lines across the parent's whole width. */
export function ValueAxis({geometry, axisWidth, isSigned}: ValueAxisProps) {
  const styles = useStyles();
  const {language} = useFormatter();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {listTicks(geometry.scale).map(tick => (
        <View
          key={tick}
          testID={`axis-tick:${tick}`}
          style={[styles.tick, {top: getValueOffset(tick, geometry) - TICK_HEIGHT / 2}]}>
          <AmountText
            variant="label"
            color="textMuted"
            allowFontScaling={false}
            style={[styles.label, {minWidth: axisWidth}]}>
            {(isSigned ? formatSign(tick) : '') + formatTick(tick, geometry.scale.step, language)}
          </AmountText>
          <View style={[styles.gridLine, tick === 0 && styles.zeroLine]} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tick: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    height: TICK_HEIGHT,
  },
  label: {paddingRight: 6, fontWeight: '400', textAlign: 'right'},
  gridLine: {flex: 1, height: 1, backgroundColor: colors.divider},
  zeroLine: {backgroundColor: colors.textMuted},
}));
