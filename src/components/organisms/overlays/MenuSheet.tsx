import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {StyleSheet, View} from 'react-native';
import {GAP} from '@constants/metrics';
import {AppPressable} from '../../atoms/AppPressable';
import {AppText} from '../../atoms/AppText';
import {IconTile} from '../../atoms/IconTile';
import {Sheet} from './Sheet';

export interface MenuItem {
  icon: IconDefinition;
  label: string;
  onSelect: () => void;
  isDestructive?: boolean;
  disabled?: boolean;
}

interface MenuSheetProps {
  title: string;
  items: readonly MenuItem[];
  onSelect: (item: MenuItem) => void;
}

export function MenuSheet({title, items, onSelect}: MenuSheetProps) {
  return (
    <Sheet title={title}>
      <View>
        {items.map(item => (
          <AppPressable
            key={item.label}
            disabled={item.disabled}
            onPress={() => onSelect(item)}
            style={styles.item}>
            <IconTile icon={item.icon} tone={item.isDestructive ? 'loss' : 'action'} size="small" />
            <AppText
              variant="bodyMedium"
              color={item.isDestructive ? 'danger' : 'text'}
              style={styles.label}>
              {item.label}
            </AppText>
          </AppPressable>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  item: {flexDirection: 'row', alignItems: 'center', gap: GAP, minHeight: 54},
  label: {flex: 1},
});
