import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { Banner } from '../../src/components/Banner';
import { Button } from '../../src/components/Button';
import { Card } from '../../src/components/Card';
import { ProgressBar } from '../../src/components/ProgressBar';
import { Spinner } from '../../src/components/Spinner';
import { Text } from '../../src/components/Text';
import { EVIDENCE_ICONS } from '../../src/evidence/components/evidence-icons';
import { useDecryptedFile } from '../../src/evidence/use-decrypted-file';
import { useAdapters } from '../../src/runtime/hooks';
import { colors, radii, spacing } from '../../src/theme';
import type { EvidenceItem } from '../../src/vault/evidence/types';
import { useVault, useVaultErrorMessage } from '../../src/vault/hooks';
import { AudioPreview } from './AudioPreview';
import { PhotoPreview, TextPreview, VideoPreview } from './media-previews';

const PREVIEWS = { photo: PhotoPreview, video: VideoPreview, audio: AudioPreview, text: TextPreview };

function DocumentPreview({ item, uri }: { item: EvidenceItem; uri: string }): ReactElement {
  const { t } = useTranslation('evidence');
  const { sharing } = useAdapters().evidence;
  const vault = useVault();
  const viewing = useMutation({
    mutationFn: () =>
      vault.autoLock.runSuspended(() =>
        sharing.viewFile({ uri, fileName: item.fileName, mimeType: item.mimeType }),
      ),
  });
  return (
    <Card>
      <Text>{t('preview.external')}</Text>
      {viewing.isError && <Banner testID="viewer-missing" tone="warning" message={t('preview.noViewer')} />}
      <Button
        testID="preview-open"
        variant="secondary"
        label={t('preview.open')}
        isLoading={viewing.isPending}
        onPress={() => viewing.mutate()}
      />
    </Card>
  );
}

function RevealedPreview({ item, onRetry }: { item: EvidenceItem; onRetry: () => void }): ReactElement {
  const { t } = useTranslation('evidence');
  const { t: tCommon } = useTranslation();
  const getErrorMessage = useVaultErrorMessage();
  const file = useDecryptedFile(item.id);
  const [isUndecodable, setIsUndecodable] = useState(false);

  if (file.status === 'error') {
    const action = { testID: 'preview-retry', label: tCommon('actions.retry'), onPress: onRetry };
    return (
      <Banner testID="preview-error" tone="danger" message={getErrorMessage(file.error)} action={action} />
    );
  }
  if (file.status === 'loading') {
    return (
      <View testID="preview-loading" style={styles.cover}>
        {file.downloadProgress === null ? (
          <Spinner size="large" />
        ) : (
          <>
            <Text align="center">{t('preview.downloading')}</Text>
            <ProgressBar progress={file.downloadProgress} label={t('preview.downloading')} />
          </>
        )}
      </View>
    );
  }
  if (item.type === 'document' || isUndecodable) return <DocumentPreview item={item} uri={file.uri} />;
  const Preview = PREVIEWS[item.type];
  return <Preview uri={file.uri} label={t(`types.${item.type}`)} onError={() => setIsUndecodable(true)} />;
}

/** Nothing is decrypted until the user taps the cover. */
export function EvidencePreview({ item }: { item: EvidenceItem }): ReactElement {
  const { t } = useTranslation('evidence');
  const isFocused = useIsFocused();
  const [isRevealed, setIsRevealed] = useState(false);
  const [attemptCount, setAttemptCount] = useState(0);
  const Icon = EVIDENCE_ICONS[item.type];

  if (isRevealed && isFocused) {
    return (
      <View style={styles.revealed}>
        <RevealedPreview key={attemptCount} item={item} onRetry={() => setAttemptCount(attemptCount + 1)} />
        <Button
          testID="preview-hide"
          variant="text"
          icon={EyeOff}
          label={t('preview.hide')}
          onPress={() => setIsRevealed(false)}
        />
      </View>
    );
  }
  return (
    <Pressable
      testID="preview-cover"
      role="button"
      onPress={() => setIsRevealed(true)}
      style={({ pressed }) => [styles.cover, pressed && styles.pressed]}
    >
      <View style={styles.icon}>
        <Icon size={28} color={colors.primary} />
      </View>
      <Text variant="bodyStrong" color="primary" align="center">
        {t('preview.show')}
      </Text>
      <Text variant="caption" align="center">
        {t('preview.covered')}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  revealed: { gap: spacing.xs },
  cover: {
    minHeight: 176,
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: colors.tint,
  },
  pressed: { backgroundColor: colors.tintPressed },
  icon: {
    alignSelf: 'center',
    padding: spacing.lg,
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});
