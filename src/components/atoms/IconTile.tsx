import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {StyleSheet, View} from 'react-native';
import {RADIUS} from '@constants/metrics';
import {useTheme} from '@context/ThemeContext';
import type {RaceType} from '@ledger/types';
import {Icon} from './Icon';

/** A colour token that has a matching tint. */
export type Tone = RaceType | 'action' | 'profit' | 'loss';

const ICON_SIZES = {small: 18, regular: 21, large: 27};

interface IconTileProps {
  icon: IconDefinition;
  tone?: Tone;
  size?: keyof typeof ICON_SIZES;
}

export function IconTile({icon, tone = 'action', size = 'regular'}: IconTileProps) {
  const {colors} = useTheme();
  return (
    <View style={[styles.tile, styles[size], {backgroundColor: colors[`${tone}Tint`]}]}>
      <Icon icon={icon} color={tone} size={ICON_SIZES[size]} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.tile},
  small: {width: 36, height: 36},
  regular: {width: 40, height: 40},
  large: {width: 60, height: 60, borderRadius: RADIUS.pill},
});
