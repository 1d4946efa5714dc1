import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { Linking } from '../src/adapters/platform';
import { Button } from '../src/components/Button';
import { Text } from '../src/components/Text';
import { LANGUAGES } from '../src/i18n/languages';
import { commonLocales } from '../src/i18n/locales';
import { logError } from '../src/runtime/log-error';
import { colors, spacing } from '../src/theme';

interface StartupFailureProps {
  linking: Linking;
  onRetry: () => void;
}

/** Shown when storage cannot be opened. The chosen language is in that storage, so all five show. */
export function StartupFailure({ linking, onRetry }: StartupFailureProps): ReactElement {
  const dialEmergencyNumber = (): void => {
    linking.openUrl('tel:112').catch((error: unknown) => logError('Opening the dialler', error));
  };
  return (
    <ScrollView testID="startup-failure" style={styles.screen} contentContainerStyle={styles.content}>
      {LANGUAGES.map((language) => (
        <Text key={language} align="center">
          {commonLocales[language].errors.unknown}
        </Text>
      ))}
      <Button testID="startup-retry" label={commonLocales.en.actions.retry} onPress={onRetry} />
      <Button
        testID="startup-call-112"
        variant="dangerOutline"
        label={commonLocales.en.emergency.callEmergency}
        onPress={dialEmergencyNumber}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingVertical: 64,
  },
});
