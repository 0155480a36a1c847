import {createBottomTabNavigator, type BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {TabParamList} from '@constants/routes';
import {useWindowLayout} from '@context/useWindowLayout';
import {TabBar} from './TabBar';
import {TABS} from './tabs';

const Tab = createBottomTabNavigator<TabParamList>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function TabNavigator() {
  const {isLandscape} = useWindowLayout();
  return (
    <Tab.Navigator
      backBehavior="history"
      tabBar={renderTabBar}
      screenOptions={{headerShown: false, tabBarPosition: isLandscape ? 'left' : 'bottom'}}>
      {TABS.map(({name, component}) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
