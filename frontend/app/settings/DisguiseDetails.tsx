import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Equal from 'lucide-react-native/icons/equal';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../src/components/Banner';
import { BrandMark } from '../../src/components/BrandMark';
import { Card } from '../../src/components/Card';
import { Hero } from '../../src/components/Hero';
import { Text } from '../../src/components/Text';
import { useAdapters } from '../../src/runtime/hooks';
import { calculatorColors, colors, radii, spacing } from '../../src/theme';

const ICON_SIZE = 68;
const KEY_SIZE = 23;
const KEY_ICONS = [Plus, Minus, X, Equal];

/** Matches assets/calculator-icon.png. */
function CalculatorIcon(): ReactElement {
  return (
    <View style={[styles.icon, styles.calculator]}>
      {KEY_ICONS.map((Icon, index) => (
        <View key={index} style={[styles.key, Icon === Equal && styles.equalsKey]}>
          <Icon size={15} strokeWidth={2.75} color={calculatorColors.text} />
        </View>
      ))}
    </View>
  );
}

/** Shows the change of icon and what it leaves visible, in Settings and in onboarding. */
export function DisguiseDetails(): ReactElement {
  const { t } = useTranslation('settings');
  const appName = useTranslation('onboarding').t('language.appName');
  const { canChangeName } = useAdapters().launcher;
  return (
    <>
      <Hero title={t('disguise.heading')} message={t('disguise.message')} />
      <Card style={styles.preview}>
        <View style={styles.app}>
          <View style={styles.icon}>
            <BrandMark size={ICON_SIZE} />
          </View>
          <Text variant="caption" maxFontSizeMultiplier={1.2}>
            {appName}
          </Text>
        </View>
        <ArrowRight size={22} color={colors.textMuted} />
        <View style={styles.app}>
          <CalculatorIcon />
          <Text variant="caption" maxFontSizeMultiplier={1.2}>
            {canChangeName ? t('disguise.launcherName') : appName}
          </Text>
        </View>
      </Card>
      <Banner
        testID="disguise-limits"
        tone="warning"
        title={t('disguise.limitsTitle')}
        message={`${t(canChangeName ? 'disguise.limitsAndroid' : 'disguise.limitsIos')} ${t('disguise.limitsSplash')}`}
      />
      <Text variant="caption" color="textMuted" align="center">
        {t('disguise.restart')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  preview: { flexDirection: 'row', alignItems: 'center' },
  app: { flex: 1, alignItems: 'center', gap: spacing.sm },
  icon: { width: ICON_SIZE, height: ICON_SIZE, borderRadius: radii.button, backgroundColor: colors.primary },
  calculator: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    gap: 3,
    backgroundColor: calculatorColors.background,
  },
  key: {
    width: KEY_SIZE,
    height: KEY_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    backgroundColor: calculatorColors.functionKey,
  },
  equalsKey: { backgroundColor: calculatorColors.operatorKey },
});
