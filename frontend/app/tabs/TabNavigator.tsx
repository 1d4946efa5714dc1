import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { featureRoutes } from '../navigation/routes';
import { renderScreenLayout } from '../navigation/ScreenLayout';
import { HomeScreen } from './HomeScreen';
import { TabBar } from './TabBar';
import { TABS } from './tabs';

const Tab = createBottomTabNavigator();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ name }) => (
        <Tab.Screen
          key={name}
          name={name}
          getComponent={name === 'Home' ? () => HomeScreen : featureRoutes[name].getComponent}
        />
      ))}
    </Tab.Navigator>
  );
}
