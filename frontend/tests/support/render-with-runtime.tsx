import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, userEvent } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { AppProviders } from '../../app/AppProviders';
import { createTestRuntime, type TestRuntimeOptions } from './runtime';

const Stack = createNativeStackNavigator();

/** Renders `element` as the only screen of a stack, inside the app's providers. */
export async function renderWithRuntime(element: ReactElement, options?: TestRuntimeOptions) {
  const context = await createTestRuntime(options);
  await render(
    <AppProviders runtime={context.runtime}>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Test">{() => element}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  return { ...context, user: userEvent.setup() };
}
