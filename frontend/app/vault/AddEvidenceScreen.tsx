import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';

import type { LocalFile } from '../../src/adapters/evidence';
import { Hero } from '../../src/components/Hero';
import { ProgressBar } from '../../src/components/ProgressBar';
import { Screen } from '../../src/components/Screen';
import { saveFiles, type NewFile, type SaveResult } from '../../src/evidence/save-files';
import type { Capture } from '../../src/evidence/use-recording';
import { useRuntime } from '../../src/runtime/hooks';
import { logError } from '../../src/runtime/log-error';
import { spacing } from '../../src/theme';
import { getCurrentTimestamp } from '../../src/vault/environment';
import { useVault, useVaultErrorMessage, useVaultState } from '../../src/vault/hooks';
import { useAppNavigation, useRouteParams } from '../navigation/hooks';
import { AudioStep } from './AudioStep';
import { CameraStep } from './CameraStep';
import { DetailsStep } from './DetailsStep';
import { EntryStep } from './EntryStep';
import { SourceStep, type SourceChoice, type SourceNotice } from './SourceStep';

type Step =
  | SourceChoice
  | { name: 'source'; notice?: SourceNotice }
  | { name: 'saving'; progress: number }
  | { name: 'details'; result: SaveResult; hasReachedLimit: boolean; vaultId?: string };

/** Needs no PIN. A file is encrypted before its details are asked for, so nothing can lose it. */
export function AddEvidenceScreen(): ReactElement {
  const { t } = useTranslation('evidence');
  const navigation = useAppNavigation();
  const runtime = useRuntime();
  const vault = useVault();
  const getErrorMessage = useVaultErrorMessage();
  const caseId = useRouteParams<'AddEvidence'>()?.caseId ?? null;
  // Callbacks keep this value, so a lock during a capture in the decoy does not redirect its file.
  const vaultId = useVaultState().openVaultId ?? undefined;
  const [step, setStep] = useState<Step>({ name: 'source' });
  const showSources = (notice?: SourceNotice): void => setStep({ name: 'source', notice });

  function storeFiles(files: readonly NewFile[], hasReachedLimit = false): void {
    setStep({ name: 'saving', progress: 0 });
    saveFiles(runtime, files, (progress) => setStep({ name: 'saving', progress })).then(
      (result) =>
        result.savedIds.length > 0
          ? setStep({ name: 'details', result, hasReachedLimit, vaultId })
          : showSources({ failures: result.failures }),
      (error: unknown) => showSources({ errorMessage: getErrorMessage(error) }),
    );
  }

  function importFiles(files: LocalFile[]): void {
    const capturedAt = getCurrentTimestamp(runtime.adapters.platform);
    storeFiles(files.map((file) => ({ ...file, origin: 'imported', capturedAt, caseId, vaultId })));
  }

  function handleSaved(): void {
    // The lock screen behind this one would not confirm the save.
    if (vault.state.get().status !== 'unlocked') showSources({ isSaved: true });
    else if (navigation.isFocused()) navigation.goBack();
  }

  const captureProps = {
    onBack: () => showSources(),
    onCapture: ({ file, capturedAt, hasReachedLimit }: Capture) =>
      storeFiles([{ ...file, origin: 'captured', capturedAt, caseId, vaultId }], hasReachedLimit),
    onError: (error: unknown) => {
      logError('captureEvidence', error);
      showSources({ errorMessage: t('capture.failed') });
    },
  };

  switch (step.name) {
    case 'source':
      return (
        <SourceStep
          notice={step.notice}
          onNotice={showSources}
          onChoose={setStep}
          onPick={importFiles}
          onRetry={storeFiles}
        />
      );
    case 'photo':
    case 'video':
      return <CameraStep mode={step.name} limitBytes={step.limitBytes} {...captureProps} />;
    case 'audio':
      return <AudioStep limitBytes={step.limitBytes} {...captureProps} />;
    case 'entry':
      return <EntryStep caseId={caseId} onBack={() => showSources()} onSaved={handleSaved} />;
    case 'details':
      return (
        <DetailsStep
          result={step.result}
          vaultId={step.vaultId}
          hasReachedLimit={step.hasReachedLimit}
          caseId={caseId}
          onSaved={handleSaved}
        />
      );
    case 'saving':
      return (
        <Screen testID="evidence-saving" title={t('add.title')} hasBackButton={false}>
          <View style={styles.saving}>
            <Hero icon={Lock} title={t('add.saving')} message={t('add.savingMessage')} />
            <ProgressBar progress={step.progress} label={t('add.saving')} />
          </View>
        </Screen>
      );
  }
}

const styles = StyleSheet.create({ saving: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl } });
