import { createNavigationContainerRef, type ParamListBase } from '@react-navigation/native';
import { act, render, screen, userEvent } from '@testing-library/react-native';

import { AppContent } from '../../app/AppContent';
import { AppProviders } from '../../app/AppProviders';
import type { Runtime } from '../../src/runtime/runtime';
import { createTestRuntime, restartRuntime, type TestRuntimeOptions } from './runtime';

export { renderWithRuntime } from './render-with-runtime';

async function renderRuntime(context: Awaited<ReturnType<typeof createTestRuntime>>) {
  const navigationRef = createNavigationContainerRef<ParamListBase>();
  await render(
    <AppProviders runtime={context.runtime}>
      <AppContent navigationRef={navigationRef} />
    </AppProviders>,
  );
  return {
    ...context,
    user: userEvent.setup(),
    navigate: (name: string, params?: object) => act(() => navigationRef.navigate(name, params)),
    goBack: () => act(() => navigationRef.goBack()),
  };
}

/** Renders the whole app on fake adapters, by default signed in and on Home. */
export async function renderApp(options?: TestRuntimeOptions) {
  return renderRuntime(await createTestRuntime(options));
}

/** Unmounts the app and renders it again from storage. */
export async function restartApp(runtime: Runtime) {
  await screen.unmount();
  return renderRuntime(await restartRuntime(runtime));
}
