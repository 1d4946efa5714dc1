import {
  NavigationContainer,
  useNavigation,
  type NavigationProp,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';

import { AppProviders } from '../../app/AppProviders';
import { Button } from '../../src/components/Button';
import { DateTimeField } from '../../src/components/DateTimeField';
import { DiscardGuard } from '../../src/components/DiscardGuard';
import { Screen } from '../../src/components/Screen';
import { renderWithRuntime } from '../support/render-with-runtime';
import { createTestRuntime } from '../support/runtime';

const Stack = createNativeStackNavigator();

function DateForm() {
  const [value, setValue] = useState(new Date('2027-01-08T10:00:00Z'));
  return <DateTimeField testID="incident" label="When" value={value} onChange={setValue} />;
}

function ListScreen() {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  return <Button testID="open-form" label="Open" onPress={() => navigation.navigate('Form')} />;
}

function FormScreen() {
  return (
    <Screen testID="form-screen">
      <DiscardGuard hasChanges />
    </Screen>
  );
}

async function leaveChangedForm() {
  const { runtime } = await createTestRuntime();
  await render(
    <AppProviders runtime={runtime}>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="List" component={ListScreen} />
          <Stack.Screen name="Form" component={FormScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  await userEvent.press(screen.getByTestId('open-form'));
  await userEvent.press(screen.getByTestId('header-back'));
}

it('shows a picked date in SAST', async () => {
  const { user } = await renderWithRuntime(<DateForm />);
  await user.press(screen.getByTestId('incident-date'));
  await fireEvent(screen.getByTestId('date-time-picker'), 'change', new Date('2027-02-01T22:30:00Z'));
  expect(screen.getByTestId('incident')).toHaveTextContent('2 February 202700:30');
});

it('stays on a changed form when the discard is cancelled', async () => {
  await leaveChangedForm();
  await userEvent.press(screen.getByTestId('discard-dialog-cancel'));
  expect(screen.getByTestId('form-screen')).toBeOnTheScreen();
});

it('leaves a changed form when the discard is confirmed', async () => {
  await leaveChangedForm();
  await userEvent.press(screen.getByTestId('discard-dialog-confirm'));
  expect(screen.queryByTestId('form-screen')).toBeNull();
});
