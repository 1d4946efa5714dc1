import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Phone from 'lucide-react-native/icons/phone';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import type { Crisis } from '../../src/chat/conversation';
import { Button } from '../../src/components/Button';
import { ButtonRow } from '../../src/components/ButtonRow';
import { Text } from '../../src/components/Text';
import { useScreenSize } from '../../src/components/use-screen-size';
import { getHelpline, type Helpline } from '../../src/find-help/helplines';
import { useOpenLink } from '../../src/find-help/use-open-link';
import type { Language } from '../../src/i18n/languages';
import { useAppSelector } from '../../src/store/hooks';
import { colors, radii, sizes, spacing, tones } from '../../src/theme';
import { useAppNavigation } from '../navigation/hooks';

/** Above this, the helpline button does not fit on a 320 x 568 screen. */
const MAX_FONT_SCALE = 1.3;
const EMERGENCY_NUMBER = getHelpline('emergency').number;
const POLICE_NUMBER = getHelpline('police').number;
const GBV_HELPLINE = getHelpline('gbv-command-centre');
const SUICIDE_HELPLINE = getHelpline('suicide-crisis-line');
const HELPLINES_BY_CRISIS: Record<Crisis, Helpline[]> = {
  danger: [GBV_HELPLINE],
  selfHarm: [SUICIDE_HELPLINE],
  unknown: [SUICIDE_HELPLINE, GBV_HELPLINE],
};

function formatHelpline({ name, number }: Helpline, language: Language): string {
  return `${name[language]} ${number}`;
}

export function CrisisBanner(): ReactElement {
  const { t } = useTranslation('chat');
  const navigation = useAppNavigation();
  const { hasLargeText } = useScreenSize();
  const language = useAppSelector((state) => state.account.language);
  return (
    <Pressable
      testID="crisis-banner"
      role="button"
      onPress={() => navigation.navigate('CrisisHelp')}
      style={({ pressed }) => [styles.banner, styles.collapsed, pressed && styles.pressed]}
    >
      {!hasLargeText && <Phone size={20} color={colors.error} />}
      <View style={styles.text}>
        <Text variant="captionStrong" color="error" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t('crisis.collapsed', { emergency: EMERGENCY_NUMBER, police: POLICE_NUMBER })}
        </Text>
        <Text variant="caption" color="error" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatHelpline(GBV_HELPLINE, language)}
        </Text>
      </View>
      <ChevronRight size={20} color={colors.error} />
    </Pressable>
  );
}

export function ExpandedCrisisBanner({ crisis }: { crisis: Crisis }): ReactElement {
  const { t } = useTranslation('chat');
  const navigation = useAppNavigation();
  const { failureMessage, dialNumber } = useOpenLink();
  const language = useAppSelector((state) => state.account.language);
  return (
    <View testID="crisis-banner-expanded" role="alert" style={[styles.banner, styles.expanded]}>
      <Text variant="bodyStrong" color="error" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {t(crisis === 'selfHarm' ? 'crisis.selfHarm' : 'crisis.danger')}
      </Text>
      <ButtonRow>
        <Button
          testID="crisis-call-emergency"
          variant="danger"
          isCompact
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          icon={Phone}
          label={t('crisis.call', { number: EMERGENCY_NUMBER })}
          onPress={() => dialNumber(EMERGENCY_NUMBER)}
        />
        <Button
          testID="crisis-panic"
          variant="danger"
          isCompact
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          icon={Siren}
          label={t('crisis.panic')}
          onPress={() => navigation.navigate('CrisisHelp')}
        />
      </ButtonRow>
      {HELPLINES_BY_CRISIS[crisis].map((helpline) => (
        <Button
          key={helpline.id}
          testID={`crisis-call-${helpline.id}`}
          variant="dangerOutline"
          isCompact
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          label={formatHelpline(helpline, language)}
          onPress={() => dialNumber(helpline.number)}
        />
      ))}
      {failureMessage && <Text variant="caption">{failureMessage}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: tones.danger.border,
    backgroundColor: tones.danger.background,
  },
  collapsed: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  expanded: { gap: spacing.sm, padding: spacing.md },
  pressed: { opacity: 0.7 },
  text: { flex: 1 },
});
