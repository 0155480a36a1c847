import {View, type ViewProps} from 'react-native';
import {RADIUS} from '@constants/metrics';
import {createThemedStyles} from '@context/ThemeContext';

interface CardProps extends ViewProps {
  variant?: 'plain' | 'hero';
}

export function Card({variant = 'plain', style, ...viewProps}: CardProps) {
  const styles = useStyles();
  return <View style={[styles[variant], style]} {...viewProps} />;
}

const useStyles = createThemedStyles(colors => ({
  plain: {
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 6px ${colors.shadow}`,
  },
  hero: {
    paddingHorizontal: 18,
    paddingVertical: 14,
    borderRadius: RADIUS.card,
    backgroundColor: colors.brand,
    boxShadow: `0 4px 10px ${colors.strongShadow}`,
  },
}));
