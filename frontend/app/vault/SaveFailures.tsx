import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../src/components/Banner';
import { Button } from '../../src/components/Button';
import { ButtonRow } from '../../src/components/ButtonRow';
import { Dialog } from '../../src/components/Dialog';
import {
  getUnsavedCaptures,
  takeUnsavedCaptures,
  type NewFile,
  type SaveResult,
} from '../../src/evidence/save-files';
import { useRuntime, useService } from '../../src/runtime/hooks';
import { logError } from '../../src/runtime/log-error';
import { useVaultErrorMessage } from '../../src/vault/hooks';

export function SaveFailures({ failures }: Pick<SaveResult, 'failures'>): ReactElement {
  const { t } = useTranslation('evidence');
  const getErrorMessage = useVaultErrorMessage();
  return (
    <>
      {failures.map(({ fileName, error }, index) => (
        <Banner
          key={index}
          testID="save-failure"
          tone="danger"
          title={t('add.notSaved', { fileName })}
          message={getErrorMessage(error)}
        />
      ))}
    </>
  );
}

export function UnsavedCaptures({
  onRetry,
}: {
  onRetry: (captures: readonly NewFile[]) => void;
}): ReactElement | null {
  const { t } = useTranslation('evidence');
  const { t: tCommon } = useTranslation();
  const runtime = useRuntime();
  const unsavedCaptures = useService(getUnsavedCaptures);
  const captures = useSyncExternalStore(unsavedCaptures.subscribe, unsavedCaptures.get);
  const [isConfirming, setIsConfirming] = useState(false);
  if (captures.length === 0) return null;

  function deleteCaptures(): void {
    setIsConfirming(false);
    for (const { uri } of takeUnsavedCaptures(runtime)) {
      runtime.adapters.vault.files.remove(uri).catch((error: unknown) => logError('removeCapture', error));
    }
  }

  return (
    <>
      <Banner testID="unsaved-captures" tone="warning" message={t('add.unsaved')} />
      <ButtonRow>
        <Button
          testID="unsaved-retry"
          label={tCommon('actions.retry')}
          onPress={() => onRetry(takeUnsavedCaptures(runtime))}
        />
        <Button
          testID="unsaved-delete"
          variant="dangerText"
          label={tCommon('actions.delete')}
          onPress={() => setIsConfirming(true)}
        />
      </ButtonRow>
      <Dialog
        testID="unsaved-delete-dialog"
        isVisible={isConfirming}
        isDestructive
        title={t('detail.deleteTitle')}
        message={t('detail.deleteOnlyCopy')}
        confirmLabel={tCommon('actions.delete')}
        onConfirm={deleteCaptures}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
