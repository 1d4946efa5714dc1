import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BrandMark } from '../../src/components/BrandMark';
import { Button } from '../../src/components/Button';
import { EmergencyCall } from '../../src/components/EmergencyCall';
import { Screen } from '../../src/components/Screen';
import { SectionHeading } from '../../src/components/SectionHeading';
import { Text } from '../../src/components/Text';
import { useScreenSize } from '../../src/components/use-screen-size';
import { LanguageList } from '../../src/i18n/LanguageList';
import { useRuntime } from '../../src/runtime/hooks';
import { selectOnboardingLanguage } from '../../src/settings/onboarding-preferences';
import { spacing } from '../../src/theme';
import { StorageWarning } from '../tabs/StorageWarning';
import { PublicLinks } from './PublicLinks';
import type { StepProps } from './StepScreen';

export function LanguageStep({ onContinue }: StepProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const runtime = useRuntime();
  const { t: tCommon } = useTranslation();
  const { isShort } = useScreenSize();
  const tagline = (
    <Text color="textMuted" align="center">
      {t('language.tagline')}
    </Text>
  );
  return (
    <Screen
      testID="onboarding-language"
      // Without this hint, a first tap on the quick exit would leave her with no way back.
      headerLeft={
        <Text
          variant="caption"
          color="textMuted"
          align="right"
          maxFontSizeMultiplier={1.2}
          style={styles.hint}
        >
          {t('language.quickExitHint')}
        </Text>
      }
      footer={
        <>
          <Button testID="onboarding-continue" label={tCommon('actions.continue')} onPress={onContinue} />
          <EmergencyCall variant="link" />
        </>
      }
    >
      <View style={[styles.brand, isShort && styles.inlineBrand]}>
        <BrandMark size={isShort ? 40 : 88} />
        <Text role="heading" variant="display">
          {t('language.appName')}
        </Text>
        {!isShort && tagline}
      </View>
      <StorageWarning />
      <View style={styles.languages}>
        <SectionHeading>{t('language.choose')}</SectionHeading>
        <LanguageList onSelect={(language) => selectOnboardingLanguage(runtime, language)} />
      </View>
      {isShort && tagline}
      <PublicLinks />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { fontSize: 12, lineHeight: 16 },
  brand: { alignItems: 'center', gap: spacing.sm },
  // A short screen needs its height for the languages.
  inlineBrand: { flexDirection: 'row', justifyContent: 'center', gap: spacing.md },
  languages: { gap: spacing.sm },
});
