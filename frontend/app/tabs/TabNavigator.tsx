import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { findRoute } from '../navigation/routes';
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
      <Tab.Screen name="Home" component={HomeScreen} />
      {TABS.map(({ name }) => {
        const route = findRoute(name);
        return route && <Tab.Screen key={name} name={name} getComponent={route.getComponent} />;
      })}
    </Tab.Navigator>
  );
}
