import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo} from 'react';
import type {RootStackParamList} from '@constants/routes';
import {useTheme} from '@context/ThemeContext';
import {EntryEditorScreen} from '@screens/EntryEditorScreen/EntryEditorScreen';
import {InsightsScreen} from '@screens/InsightsScreen/InsightsScreen';
import {PrivacyScreen} from '@screens/PrivacyScreen/PrivacyScreen';
import {SettingsScreen} from '@screens/SettingsScreen/SettingsScreen';
import {VenuesScreen} from '@screens/VenuesScreen/VenuesScreen';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  const {isDark, colors} = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {...DefaultTheme.colors, background: colors.background},
    }),
    [isDark, colors],
  );

  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{enabled: false}}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {/* A card, because a native modal would cover the app's own dialogs. */}
        <Stack.Screen name="EntryEditor" component={EntryEditorScreen} />
        <Stack.Screen name="Insights" component={InsightsScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Venues" component={VenuesScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
