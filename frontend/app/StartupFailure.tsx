import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Phone from 'lucide-react-native/icons/phone';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Linking } from '../src/adapters/platform';
import { Banner } from '../src/components/Banner';
import { Button } from '../src/components/Button';
import { Chip } from '../src/components/Chip';
import { EMERGENCY_NUMBER } from '../src/components/emergency-numbers';
import { Hero } from '../src/components/Hero';
import { LANGUAGE_NAMES, LANGUAGES, type Language } from '../src/i18n/languages';
import { commonLocales } from '../src/i18n/locales';
import { colors, spacing } from '../src/theme';

/** Clears the status bar and the home bar. No safe-area provider exists before the runtime does. */
const SYSTEM_BAR_PADDING = 56;

interface StartupFailureProps {
  linking: Linking;
  onRetry: () => void;
}

/**
 * Shown when storage cannot be opened. That storage holds the language and the disguise setting,
 * so the screen offers every language and shows neither the app's name nor its mark.
 */
export function StartupFailure({ linking, onRetry }: StartupFailureProps): ReactElement {
  const [selectedLanguage, setSelectedLanguage] = useState<Language>('en');
  const [hasCallFailed, setHasCallFailed] = useState(false);
  const { states, failure, actions, emergency } = commonLocales[selectedLanguage];

  const dialEmergencyNumber = (): void => {
    setHasCallFailed(false);
    linking.openUrl(`tel:${EMERGENCY_NUMBER}`).catch(() => setHasCallFailed(true));
  };

  return (
    <ScrollView testID="startup-failure" style={styles.screen} contentContainerStyle={styles.content}>
      <Hero icon={CircleAlert} tone="warning" title={states.errorTitle} message={failure.message} />
      <View style={styles.actions}>
        <Button testID="startup-retry" label={actions.retry} onPress={onRetry} />
        <Button
          testID="startup-call-112"
          variant="dangerOutline"
          icon={Phone}
          label={emergency.callEmergency}
          onPress={dialEmergencyNumber}
        />
      </View>
      {hasCallFailed && (
        <Banner
          testID="startup-call-failed"
          tone="danger"
          message={emergency.failed.replace('{{number}}', EMERGENCY_NUMBER)}
        />
      )}
      <View style={styles.languages}>
        {LANGUAGES.map((language) => (
          <Chip
            key={language}
            testID={`startup-language-${language}`}
            label={LANGUAGE_NAMES[language]}
            isSelected={language === selectedLanguage}
            onPress={() => setSelectedLanguage(language)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xxl,
    paddingHorizontal: spacing.xl,
    paddingVertical: SYSTEM_BAR_PADDING,
  },
  actions: { gap: spacing.sm },
  languages: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
});
