import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../src/components/Button';
import { Card } from '../../src/components/Card';
import { Screen } from '../../src/components/Screen';
import { Text } from '../../src/components/Text';
import { useAdapters } from '../../src/runtime/hooks';
import { spacing } from '../../src/theme';
import { useAppNavigation } from '../navigation/hooks';

const TOPICS = ['vault', 'held', 'shared', 'chat', 'retention', 'rights'] as const;

function Topic({ title, text }: { title: string; text: string }): ReactElement {
  return (
    <Card style={styles.topic}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text color="textMuted">{text}</Text>
    </Card>
  );
}

export function PrivacyNoticeScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { t: tCommon } = useTranslation();
  const navigation = useAppNavigation();
  const { operatorContact } = useAdapters().platform.config;
  return (
    <Screen testID="privacy-screen" title={t('privacy.title')}>
      {TOPICS.map((topic) => (
        <Topic key={topic} title={t(`privacy.${topic}.title`)} text={t(`privacy.${topic}.text`)} />
      ))}
      {operatorContact ? <Topic title={t('privacy.operator')} text={operatorContact} /> : null}
      <Button
        testID="privacy-done"
        variant="secondary"
        label={tCommon('actions.done')}
        onPress={() => navigation.goBack()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ topic: { gap: spacing.xs } });
