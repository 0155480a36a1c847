import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {Platform, View} from 'react-native';
import {AppPressable} from '@components/atoms/AppPressable';
import {AppText} from '@components/atoms/AppText';
import {Icon} from '@components/atoms/Icon';
import {RADIUS, TAB_RAIL_WIDTH} from '@constants/metrics';
import {createThemedStyles} from '@context/ThemeContext';
import {useWindowLayout} from '@context/useWindowLayout';
import {TABS} from './tabs';

// VoiceOver has no trait for the tab role, so it would read a tab as plain text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
const MAX_LABEL_FONT_SCALE = 1.1;

/** A bottom bar in portrait and a side rail in landscape. */
export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {isLandscape} = useWindowLayout();
  const barStyle = isLandscape
    ? [styles.rail, {paddingLeft: insets.left, marginTop: insets.top, paddingBottom: insets.bottom}]
    : [styles.bottomBar, {paddingBottom: insets.bottom}];

  // In landscape the chart fills the screen and has its own Back button.
  if (isLandscape && state.routeNames[state.index] === 'Charts') {
    return null;
  }

  return (
    <View role="tablist" style={barStyle}>
      {TABS.map(({name, icon, labelKey}, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'onBrandMuted';
        return (
          <AppPressable
            key={name}
            role={TAB_ROLE}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name, state.routes[index]?.params)}
            style={[styles.tab, isLandscape ? styles.railTab : styles.bottomTab]}>
            <View style={[styles.iconPill, isSelected && styles.selectedIconPill]}>
              <Icon icon={icon} color={color} />
            </View>
            <AppText variant="label" color={color} maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
              {t(labelKey)}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bottomBar: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.brand,
  },
  // The navigator's own side position reorders the screens' container, which resets scrolling.
  rail: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    justifyContent: 'center',
    borderTopRightRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
    backgroundColor: colors.brand,
  },
  tab: {flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2},
  bottomTab: {maxWidth: 130, minHeight: 62, paddingTop: 4},
  railTab: {width: TAB_RAIL_WIDTH, maxHeight: 84},
  iconPill: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 52,
    height: 30,
    borderRadius: 15,
    backgroundColor: colors.brand,
  },
  selectedIconPill: {backgroundColor: colors.brandTrack},
}));
