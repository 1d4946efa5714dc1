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
import { getHelpline } from '../../src/find-help/helplines';
import { useOpenLink } from '../../src/find-help/use-open-link';
import { useAppSelector } from '../../src/store/hooks';
import { colors, radii, sizes, spacing, tones } from '../../src/theme';
import { useAppNavigation } from '../navigation/hooks';

const EMERGENCY_NUMBER = getHelpline('emergency').number;
const POLICE_NUMBER = getHelpline('police').number;
const HELPLINES_BY_CRISIS = {
  danger: getHelpline('gbv-command-centre'),
  selfHarm: getHelpline('suicide-crisis-line'),
};

function useHelplineLabel(crisis: Crisis): string {
  const language = useAppSelector((state) => state.account.language);
  const { name, number } = HELPLINES_BY_CRISIS[crisis];
  return `${name[language]} ${number.replaceAll(' ', '\u00a0')}`;
}

export function CrisisBanner(): ReactElement {
  const { t } = useTranslation('chat');
  const navigation = useAppNavigation();
  const { hasLargeText } = useScreenSize();
  const helplineLabel = useHelplineLabel('danger');
  return (
    <Pressable
      testID="crisis-banner"
      role="button"
      onPress={() => navigation.navigate('CrisisHelp')}
      style={({ pressed }) => [styles.banner, styles.collapsed, pressed && styles.pressed]}
    >
      {!hasLargeText && <Phone size={20} color={colors.error} />}
      <View style={styles.text}>
        <Text variant="captionStrong" color="error" maxFontSizeMultiplier={1.4}>
          {t('crisis.collapsed', { emergency: EMERGENCY_NUMBER, police: POLICE_NUMBER })}
        </Text>
        <Text variant="caption" color="error" maxFontSizeMultiplier={1.4}>
          {helplineLabel}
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
  const helplineLabel = useHelplineLabel(crisis);
  return (
    <View testID="crisis-banner-expanded" role="alert" style={[styles.banner, styles.expanded]}>
      <Text variant="bodyStrong" color="error" maxFontSizeMultiplier={1.4}>
        {t(`crisis.${crisis}`)}
      </Text>
      <ButtonRow>
        <Button
          testID="crisis-call-emergency"
          variant="danger"
          isCompact
          icon={Phone}
          label={t('crisis.call', { number: EMERGENCY_NUMBER })}
          onPress={() => dialNumber(EMERGENCY_NUMBER)}
        />
        <Button
          testID="crisis-panic"
          variant="danger"
          isCompact
          icon={Siren}
          label={t('crisis.panic')}
          onPress={() => navigation.navigate('CrisisHelp')}
        />
      </ButtonRow>
      <Button
        testID="crisis-call-helpline"
        variant="dangerOutline"
        isCompact
        label={helplineLabel}
        onPress={() => dialNumber(HELPLINES_BY_CRISIS[crisis].number)}
      />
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
