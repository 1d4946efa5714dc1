import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOpenAlert } from '../../src/alerts/use-open-alert';
import { usePanicHold } from '../../src/alerts/use-panic-hold';
import { Text } from '../../src/components/Text';
import { usePermission } from '../../src/permissions/use-permission';
import { useAdapters } from '../../src/runtime/hooks';
import { spacing } from '../../src/theme';
import { useAppNavigation } from '../navigation/hooks';
import { HoldButton } from './HoldButton';
import { RoundButton } from './RoundButton';

function useMissingPermission(): 'location' | 'microphone' | 'both' | null {
  const [isLocationMissing, isMicrophoneMissing] = [
    usePermission('location').status,
    usePermission('microphone').status,
  ].map((status) => status !== null && status !== 'granted');
  if (isLocationMissing) return isMicrophoneMissing ? 'both' : 'location';
  return isMicrophoneMissing ? 'microphone' : null;
}

export function PanicButton(): ReactElement {
  const { t } = useTranslation('alerts');
  const navigation = useAppNavigation();
  const { haptics } = useAdapters().platform;
  const openAlertId = useOpenAlert()?.id;
  const hasOpenAlert = openAlertId !== undefined;
  const missingPermission = useMissingPermission();
  const hold = usePanicHold({ onRaised: () => haptics.play('heavy') });

  // Shows each alert that opens while Home is on top: from the hold, or from an expired timer.
  const shownAlertId = useRef(openAlertId);
  useEffect(() => {
    if (openAlertId === shownAlertId.current) return;
    shownAlertId.current = openAlertId;
    if (openAlertId && navigation.isFocused()) navigation.navigate('PanicActive');
  }, [openAlertId, navigation]);

  const symbol = (
    <Text variant="display" color="textInverse" maxFontSizeMultiplier={1} style={styles.symbol}>
      SOS
    </Text>
  );

  return (
    <View style={styles.container}>
      {hasOpenAlert ? (
        <RoundButton
          testID="open-alert-button"
          palette="panic"
          ring="full"
          symbol={symbol}
          caption={t('button.open')}
          onPress={() => navigation.navigate('PanicActive')}
        />
      ) : (
        <HoldButton
          testID="panic-button"
          palette="panic"
          label={t('button.label')}
          symbol={symbol}
          hold={hold}
        />
      )}
      <Text variant="caption" color="textMuted" align="center" style={styles.caption}>
        {t(hasOpenAlert ? 'button.openCaption' : 'button.caption')}
      </Text>
      {missingPermission && !hasOpenAlert && (
        <Text testID="panic-permission-warning" variant="captionStrong" color="warning" align="center">
          {t(`button.missing.${missingPermission}`)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  symbol: { fontSize: 48, lineHeight: 54, letterSpacing: 1 },
  caption: { marginTop: spacing.sm, paddingHorizontal: spacing.md },
});
