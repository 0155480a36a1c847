import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {FontAwesomeIcon} from '@fortawesome/react-native-fontawesome';
import {memo} from 'react';
import type {ColorToken} from '@constants/colors';
import {useTheme} from '@context/ThemeContext';

interface IconProps {
  icon: IconDefinition;
  color?: ColorToken;
  size?: number;
}

export const Icon = memo(function Icon({icon, color = 'text', size = 20}: IconProps) {
  const {colors} = useTheme();
  return <FontAwesomeIcon icon={icon} color={colors[color]} size={size} />;
});
