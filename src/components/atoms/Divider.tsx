import {View} from 'react-native';
import type {ColorToken} from '@constants/colors';
import {useTheme} from '@context/ThemeContext';

export function Divider({inset = 0, color = 'divider'}: {inset?: number; color?: ColorToken}) {
  const {colors} = useTheme();
  return <View style={{height: 1, marginLeft: inset, backgroundColor: colors[color]}} />;
}
