import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { WorkSans_600SemiBold } from '@expo-google-fonts/work-sans/600SemiBold';
import { WorkSans_700Bold } from '@expo-google-fonts/work-sans/700Bold';
import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactElement } from 'react';

import type { Adapters } from '../src/adapters';
import { loadRuntime } from '../src/runtime/load-runtime';
import { logError } from '../src/runtime/log-error';
import type { Runtime } from '../src/runtime/runtime';
import { AppContent } from './AppContent';
import { AppProviders } from './AppProviders';
import { StartupFailure } from './StartupFailure';

const FONT_SOURCES = { Figtree_400Regular, Figtree_600SemiBold, WorkSans_600SemiBold, WorkSans_700Bold };

type Startup = Runtime | 'loading' | 'failed';

export function App({ adapters }: { adapters: Adapters }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const [startup, setStartup] = useState<Startup>('loading');

  useEffect(() => {
    adapters.platform.screenProtection
      .enable()
      .catch((error: unknown) => logError('Enabling screen protection', error));
  }, [adapters]);

  useEffect(() => {
    if (startup !== 'loading') return;
    loadRuntime(adapters).then(setStartup, (error: unknown) => {
      logError('Loading the runtime', error);
      setStartup('failed');
    });
  }, [adapters, startup]);

  // After a font error, the system font takes over.
  if (startup === 'loading' || !(areFontsLoaded || fontError)) return null;
  if (startup === 'failed')
    return <StartupFailure linking={adapters.platform.linking} onRetry={() => setStartup('loading')} />;
  return (
    <AppProviders runtime={startup}>
      <AppContent />
    </AppProviders>
  );
}
