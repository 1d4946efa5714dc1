import { useMutation } from '@tanstack/react-query';
import CameraIcon from 'lucide-react-native/icons/camera';
import Files from 'lucide-react-native/icons/files';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LocalFile } from '../../src/adapters/evidence';
import { Banner } from '../../src/components/Banner';
import { Card } from '../../src/components/Card';
import { IconBadge } from '../../src/components/IconBadge';
import { ListCard } from '../../src/components/ListCard';
import { ListRow } from '../../src/components/ListRow';
import { Screen } from '../../src/components/Screen';
import { Text } from '../../src/components/Text';
import { useScreenSize } from '../../src/components/use-screen-size';
import { EVIDENCE_ICONS } from '../../src/evidence/components/evidence-icons';
import { getCaptureLimitBytes, type NewFile, type SaveResult } from '../../src/evidence/save-files';
import { useAdapters } from '../../src/runtime/hooks';
import { spacing } from '../../src/theme';
import { SEGMENT_SIZE_BYTES } from '../../src/crypto/envelope';
import { useVault, useVaultErrorMessage } from '../../src/vault/hooks';
import { SaveFailures, UnsavedCaptures } from './SaveFailures';

const CAPTURE_SOURCES = [
  { name: 'photo', icon: CameraIcon, permission: 'camera' },
  { name: 'video', icon: EVIDENCE_ICONS.video, permission: 'camera' },
  { name: 'audio', icon: EVIDENCE_ICONS.audio, permission: 'microphone' },
] as const;

type CaptureSource = (typeof CAPTURE_SOURCES)[number];

export type SourceChoice = { name: CaptureSource['name']; limitBytes: number } | { name: 'entry' };

export interface SourceNotice {
  isSaved?: boolean;
  errorMessage?: string;
  failures?: SaveResult['failures'];
}

interface SourceStepProps {
  notice?: SourceNotice;
  onNotice: (notice?: SourceNotice) => void;
  onChoose: (choice: SourceChoice) => void;
  onPick: (files: LocalFile[]) => void;
  onRetry: (captures: readonly NewFile[]) => void;
}

export function SourceStep({
  notice = {},
  onNotice,
  onChoose,
  onPick,
  onRetry,
}: SourceStepProps): ReactElement {
  const { t } = useTranslation('evidence');
  const { t: tCommon } = useTranslation();
  const { platform, evidence, vault: vaultAdapters } = useAdapters();
  const vault = useVault();
  const getErrorMessage = useVaultErrorMessage();
  const { hasLargeText } = useScreenSize();
  const [refusedPermission, setRefusedPermission] = useState<CaptureSource['permission'] | null>(null);
  const action = useMutation({
    mutationFn: (runAction: () => Promise<void>) => runAction(),
    onMutate: () => {
      setRefusedPermission(null);
      onNotice();
    },
    onError: (error) => onNotice({ errorMessage: getErrorMessage(error) }),
  });

  async function requestPermission(name: CaptureSource['permission']): Promise<boolean> {
    const { permissions } = platform;
    if ((await permissions.getStatus(name)) === 'granted') return true;
    return (await vault.autoLock.runSuspended(() => permissions.request(name))) === 'granted';
  }

  async function startCapture({ name, permission }: CaptureSource): Promise<void> {
    const limitBytes = await getCaptureLimitBytes(vaultAdapters.files);
    if (!(await requestPermission(permission))) return setRefusedPermission(permission);
    // A video without sound is still evidence, so a refusal here does not stop it.
    if (name === 'video') await requestPermission('microphone');
    onChoose({ name, limitBytes });
  }

  async function pickFiles(picker: 'pickMedia' | 'pickDocuments'): Promise<void> {
    const files = await vault.autoLock.runSuspended(() => evidence.pickers[picker]());
    if (files.length > 0) onPick(files);
  }

  // With large text, the introduction would push the sources off the screen.
  const intro = <Text color="textMuted">{t('add.intro')}</Text>;
  return (
    // A new key scrolls back to the top, where the refusal is shown.
    <Screen
      key={refusedPermission ?? notice.errorMessage}
      testID="add-evidence-screen"
      title={t('add.title')}
    >
      {notice.isSaved && (
        <Banner
          testID="evidence-saved"
          tone="success"
          title={t('add.saved')}
          message={t('add.savedLocked')}
        />
      )}
      {notice.errorMessage && <Banner testID="add-error" tone="danger" message={notice.errorMessage} />}
      <SaveFailures failures={notice.failures ?? []} />
      <UnsavedCaptures onRetry={onRetry} />
      {refusedPermission && (
        <Banner
          testID="permission-refused"
          tone="warning"
          message={t(`add.refused.${refusedPermission}`)}
          action={{
            testID: 'open-settings',
            label: tCommon('actions.openSettings'),
            onPress: () => action.mutate(() => platform.linking.openAppSettings()),
          }}
        />
      )}
      {!vault.backup.hasQuotaFor(SEGMENT_SIZE_BYTES) && (
        <Banner testID="quota-full" tone="warning" message={t('add.quotaFull')} />
      )}
      {!hasLargeText && intro}
      <View style={hasLargeText ? styles.column : styles.row}>
        {CAPTURE_SOURCES.map((source) => (
          <Card
            key={source.name}
            testID={`source-${source.name}`}
            onPress={() => action.mutate(() => startCapture(source))}
            style={hasLargeText ? styles.wideTile : styles.tile}
          >
            <IconBadge icon={source.icon} size={hasLargeText ? 44 : 52} />
            <Text variant="bodyStrong" align={hasLargeText ? 'left' : 'center'} style={styles.label}>
              {t(`types.${source.name}`)}
            </Text>
          </Card>
        ))}
      </View>
      <ListCard>
        <ListRow
          testID="source-gallery"
          icon={Images}
          title={t('add.gallery')}
          subtitle={t('add.galleryHint')}
          onPress={() => action.mutate(() => pickFiles('pickMedia'))}
        />
        <ListRow
          testID="source-files"
          icon={Files}
          title={t('add.files')}
          subtitle={t('add.filesHint')}
          onPress={() => action.mutate(() => pickFiles('pickDocuments'))}
        />
        <ListRow
          testID="source-entry"
          icon={EVIDENCE_ICONS.text}
          title={t('add.entry')}
          subtitle={t('add.entryHint')}
          onPress={() => onChoose({ name: 'entry' })}
        />
      </ListCard>
      {hasLargeText && intro}
      <Banner testID="under-18-notice" tone="neutral" message={t('add.under18')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  column: { gap: 10 },
  wideTile: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  label: { flexShrink: 1 },
  tile: { flex: 1, alignItems: 'center', gap: spacing.sm, paddingHorizontal: 2, paddingVertical: spacing.xl },
});
