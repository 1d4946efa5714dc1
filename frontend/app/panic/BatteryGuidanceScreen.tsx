import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { alertActions } from '../../src/alerts/slice';
import { useBatteryOptimization } from '../../src/alerts/use-battery-optimization';
import { Banner } from '../../src/components/Banner';
import { Button } from '../../src/components/Button';
import { Card } from '../../src/components/Card';
import { Hero } from '../../src/components/Hero';
import { ListCard } from '../../src/components/ListCard';
import { ListRow } from '../../src/components/ListRow';
import { Screen } from '../../src/components/Screen';
import { SectionHeading } from '../../src/components/SectionHeading';
import { Text } from '../../src/components/Text';
import { useAdapters } from '../../src/runtime/hooks';
import { logError } from '../../src/runtime/log-error';
import { useAppDispatch } from '../../src/store/hooks';
import { spacing } from '../../src/theme';
import { useAppNavigation } from '../navigation/hooks';

const STEPS = ['open', 'find', 'allow'] as const;
const BRANDS = [
  { key: 'samsung', name: 'Samsung' },
  { key: 'xiaomi', name: 'Xiaomi, Redmi' },
  { key: 'huawei', name: 'Huawei, Honor' },
] as const;

export function BatteryGuidanceScreen(): ReactElement {
  const { t } = useTranslation('alerts');
  const { t: tCommon } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const { battery } = useAdapters().alerts;
  const isExempt = useBatteryOptimization() === false;
  const [hasOpenFailed, setHasOpenFailed] = useState(false);

  const openSettings = (): void => {
    battery.openOptimizationSettings().catch((error: unknown) => {
      logError('Opening the battery settings', error);
      setHasOpenFailed(true);
    });
  };
  const dismissGuidance = (): void => {
    dispatch(alertActions.batteryGuidanceDismissed());
    navigation.goBack();
  };
  const footer = isExempt ? (
    <Button testID="battery-done" label={tCommon('actions.done')} onPress={navigation.goBack} />
  ) : (
    <>
      {hasOpenFailed && <Banner tone="danger" message={t('battery.openFailed')} />}
      <Button testID="battery-open-settings" label={t('battery.open')} onPress={openSettings} />
      <Button
        testID="battery-dismiss"
        variant="text"
        label={t('battery.dismiss')}
        onPress={dismissGuidance}
      />
    </>
  );

  return (
    <Screen testID="battery-guidance-screen" footer={footer}>
      <Hero icon={BatteryCharging} title={t('battery.title')} message={t('battery.message')} />
      {isExempt ? (
        <Banner testID="battery-exempt" tone="success" message={t('battery.done')} />
      ) : (
        <Card>
          {STEPS.map((step, index) => (
            <View key={step} style={styles.step}>
              <Text variant="bodyStrong" color="primary" style={styles.stepNumber}>
                {index + 1}
              </Text>
              <Text style={styles.stepText}>{t(`battery.steps.${step}`)}</Text>
            </View>
          ))}
        </Card>
      )}
      <SectionHeading>{t('battery.brandsTitle')}</SectionHeading>
      <ListCard>
        {BRANDS.map(({ key, name }) => (
          <ListRow key={key} title={name} subtitle={t(`battery.brands.${key}`)} />
        ))}
      </ListCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.sm },
  stepNumber: { minWidth: spacing.lg },
  stepText: { flex: 1 },
});
