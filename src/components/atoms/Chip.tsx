import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {RADIUS, TOUCH_TARGET} from '@constants/metrics';
import {createThemedStyles} from '@context/ThemeContext';
import {AppPressable} from './AppPressable';
import {AppText} from './AppText';
import {Icon} from './Icon';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox' | 'button';
  accessibilityLabel?: string;
  icon?: IconDefinition;
  trailingIcon?: IconDefinition;
  /** Takes a sixth of the row, so that short labels line up. */
  isGridCell?: boolean;
}

export function Chip(props: ChipProps) {
  const {
    label,
    isSelected,
    onPress,
    role = 'radio',
    accessibilityLabel,
    icon,
    trailingIcon,
    isGridCell,
  } = props;
  const styles = useStyles();
  const color = isSelected ? 'onSelected' : 'text';
  return (
    <AppPressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      hitSlop={{top: 4, bottom: 4}}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected, isGridCell && styles.gridCell]}>
      {icon && <Icon icon={icon} color={color} size={16} />}
      <AppText variant="detailStrong" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon icon={trailingIcon} color={color} size={13} />}
    </AppPressable>
  );
}

const useStyles = createThemedStyles(colors => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: TOUCH_TARGET,
    maxWidth: 260,
    minHeight: 36,
    paddingHorizontal: 12,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.track,
  },
  selected: {backgroundColor: colors.selected},
  gridCell: {flexGrow: 1, flexBasis: '14%', minWidth: 0, paddingHorizontal: 0},
  label: {flexShrink: 1},
}));
