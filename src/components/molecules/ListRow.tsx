import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {faChevronRight} from '@fortawesome/free-solid-svg-icons/faChevronRight';
import {StyleSheet, View} from 'react-native';
import {GAP} from '@constants/metrics';
import {AppPressable} from '../atoms/AppPressable';
import {AppText} from '../atoms/AppText';
import {Icon} from '../atoms/Icon';
import {IconTile} from '../atoms/IconTile';

interface ListRowProps {
  icon: IconDefinition;
  label: string;
  value: string;
  onPress: () => void;
}

/** A labelled value that opens a picker or a screen. A long value moves to a second line. */
export function ListRow({icon, label, value, onPress}: ListRowProps) {
  return (
    <AppPressable aria-label={`${label}, ${value}`} onPress={() => onPress()} style={styles.row}>
      <IconTile icon={icon} size="small" />
      <View style={styles.text}>
        <AppText variant="bodyMedium" style={styles.shrinking}>
          {label}
        </AppText>
        <AppText color="textMuted" style={styles.shrinking}>
          {value}
        </AppText>
      </View>
      <Icon icon={faChevronRight} color="textMuted" size={13} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: 14,
    paddingVertical: 9,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  shrinking: {flexShrink: 1},
});
