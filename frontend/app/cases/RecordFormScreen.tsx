import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { RecordForm } from '../../src/cases/use-record-form';
import { Banner } from '../../src/components/Banner';
import { Button } from '../../src/components/Button';
import { Dialog } from '../../src/components/Dialog';
import { DiscardGuard } from '../../src/components/DiscardGuard';
import { Screen } from '../../src/components/Screen';
import { useVaultErrorMessage } from '../../src/vault/hooks';

interface Deletion {
  title: string;
  message: string;
  deleteRecord: () => Promise<void>;
  onDeleted: () => void;
}

interface RecordFormScreenProps<Value extends FieldValues> {
  testID: string;
  title: string;
  recordForm: RecordForm<Value>;
  onSaved: (value: Value) => void;
  /** Omitted for a record that is not saved yet. */
  deletion?: Deletion;
  children: ReactNode;
}

export function RecordFormScreen<Value extends FieldValues>({
  testID,
  title,
  recordForm,
  onSaved,
  deletion,
  children,
}: RecordFormScreenProps<Value>): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useVaultErrorMessage();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const { hasUnsavedChanges, isBusy, error, saveRecord, runDeletion } = recordForm;

  return (
    <Screen
      testID={testID}
      title={title}
      footer={
        <>
          {error !== null && <Banner testID="record-error" tone="danger" message={getErrorMessage(error)} />}
          <Button
            testID="record-save"
            label={t('actions.save')}
            isLoading={isBusy}
            onPress={() => saveRecord(onSaved)}
          />
        </>
      }
    >
      {children}
      {deletion && (
        <>
          <Button
            testID="record-delete"
            variant="dangerText"
            icon={Trash}
            label={t('actions.delete')}
            isDisabled={isBusy}
            onPress={() => setIsConfirmingDeletion(true)}
          />
          <Dialog
            testID="record-delete-dialog"
            isVisible={isConfirmingDeletion}
            isDestructive
            title={deletion.title}
            message={deletion.message}
            confirmLabel={t('actions.delete')}
            onCancel={() => setIsConfirmingDeletion(false)}
            onConfirm={() => {
              setIsConfirmingDeletion(false);
              runDeletion(deletion.deleteRecord, deletion.onDeleted);
            }}
          />
        </>
      )}
      <DiscardGuard hasChanges={hasUnsavedChanges} />
    </Screen>
  );
}
