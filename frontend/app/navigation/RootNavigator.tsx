import {
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement, Ref } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useOpenAlert } from '../../src/alerts/use-open-alert';
import { colors } from '../../src/theme';
import { TabNavigator } from '../tabs/TabNavigator';
import { featureRoutes } from './routes';
import { renderScreenLayout } from './ScreenLayout';

export type NavigationRef = Ref<NavigationContainerRef<ParamListBase>>;

const Stack = createNativeStackNavigator();

/** Registered in every state, because signing out does not end an open alert. */
const ALERT_ROUTE_NAME = 'PanicActive';

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.background },
};

function getOnboardingScreen(): ComponentType {
  return (require('../onboarding/OnboardingScreen') as typeof import('../onboarding/OnboardingScreen'))
    .OnboardingScreen;
}

interface RootNavigatorProps {
  isOnboarded: boolean;
  navigationRef?: NavigationRef;
}

export function RootNavigator({ isOnboarded, navigationRef }: RootNavigatorProps): ReactElement {
  const hasOpenAlert = useOpenAlert() !== null;
  const isMotionReduced = useReducedMotion();
  const firstRoute = { name: isOnboarded ? 'Tabs' : 'Onboarding' };
  const availableRoutes = Object.entries(featureRoutes).filter(
    ([name, { access }]) => isOnboarded || access === 'public' || name === ALERT_ROUTE_NAME,
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={NAVIGATION_THEME}
      documentTitle={{ enabled: false }}
      initialState={{ routes: hasOpenAlert ? [firstRoute, { name: ALERT_ROUTE_NAME }] : [firstRoute] }}
    >
      <Stack.Navigator
        screenLayout={renderScreenLayout}
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
      >
        {isOnboarded ? (
          <Stack.Screen name="Tabs" component={TabNavigator} />
        ) : (
          <Stack.Screen name="Onboarding" getComponent={getOnboardingScreen} />
        )}
        {availableRoutes.map(([name, { getComponent }]) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
