import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BrandMark } from '../../src/components/BrandMark';
import { EmergencyCall } from '../../src/components/EmergencyCall';
import { ListCard } from '../../src/components/ListCard';
import { ListRow } from '../../src/components/ListRow';
import { Screen } from '../../src/components/Screen';
import { SectionHeading } from '../../src/components/SectionHeading';
import { Text } from '../../src/components/Text';
import { useAdapters } from '../../src/runtime/hooks';
import { spacing } from '../../src/theme';

const CREDITS = ['services', 'places', 'design'] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { appVersion } = useAdapters().platform.config;
  return (
    <Screen testID="about-screen" title={t('about.title')}>
      <View style={styles.brand}>
        <BrandMark size={72} />
        <Text variant="caption" color="textMuted">
          {t('about.version', { version: appVersion })}
        </Text>
      </View>
      <Text align="center">{t('about.message')}</Text>
      <EmergencyCall variant="link" />
      <SectionHeading>{t('about.credits')}</SectionHeading>
      <ListCard>
        {CREDITS.map((credit) => (
          <ListRow key={credit} title={t(`about.${credit}.title`)} subtitle={t(`about.${credit}.text`)} />
        ))}
      </ListCard>
      <Text variant="caption" color="textMuted" align="center">
        {t('about.translations')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({ brand: { alignItems: 'center', gap: spacing.sm } });
