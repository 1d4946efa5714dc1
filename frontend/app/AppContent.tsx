import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getChatSession } from '../src/chat/chat-session';
import { useService } from '../src/runtime/hooks';
import { useAppSelector } from '../src/store/hooks';
import { getVault } from '../src/vault/get-vault';
import { CalculatorScreen } from './calculator/CalculatorScreen';
import { RootNavigator, type NavigationRef } from './navigation/RootNavigator';

/** The calculator unmounts the navigator, and with it the back stack and every sheet or dialog. */
export function AppContent({ navigationRef }: { navigationRef?: NavigationRef }): ReactElement {
  const isCalculatorShown = useAppSelector((state) => state.quickExit.isCalculatorShown);
  const isOnboarded = useAppSelector((state) => state.onboarding.step === 'complete');
  const vault = useService(getVault);
  const chatSession = useService(getChatSession);
  const recordActivity = (): void => {
    vault.autoLock.recordActivity();
    chatSession.recordActivity();
  };
  return (
    <View style={styles.root} onTouchStart={recordActivity} onPointerDown={recordActivity}>
      <StatusBar style={isCalculatorShown ? 'light' : 'dark'} />
      {isCalculatorShown ? (
        <CalculatorScreen />
      ) : (
        <RootNavigator key={String(isOnboarded)} isOnboarded={isOnboarded} navigationRef={navigationRef} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
