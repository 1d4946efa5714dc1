import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SmsDraft } from '../../src/adapters/alerts';
import { Banner } from '../../src/components/Banner';
import { Button } from '../../src/components/Button';
import { Text } from '../../src/components/Text';
import { useAdapters } from '../../src/runtime/hooks';
import { logError } from '../../src/runtime/log-error';
import { spacing } from '../../src/theme';

interface SmsOption {
  testID: string;
  label: string;
  draft: SmsDraft;
}

/** Opens the phone's composer. It never says "sent", because the phone does not report that. */
export function SmsButtons({ options }: { options: SmsOption[] }): ReactElement | null {
  const { t } = useTranslation('alerts');
  const { smsComposer } = useAdapters().alerts;
  const [hasFailed, setHasFailed] = useState(false);
  if (options.length === 0) return null;

  const openDraft = (draft: SmsDraft): void => {
    setHasFailed(false);
    smsComposer.openDraft(draft).catch((error: unknown) => {
      logError('Opening the SMS composer', error);
      setHasFailed(true);
    });
  };
  return (
    <View style={styles.container}>
      {options.map(({ testID, label, draft }) => (
        <Button
          key={testID}
          testID={testID}
          variant="secondary"
          icon={MessageSquareText}
          label={label}
          onPress={() => openDraft(draft)}
        />
      ))}
      {hasFailed && <Banner tone="danger" message={t('fallback.failed')} />}
      <Text variant="caption" color="textMuted" align="center">
        {t('fallback.explanation')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.sm } });
