import { useEffect, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';

import { logError } from '../runtime/log-error';
import { useVault } from '../vault/hooks';
import type { RecordKind, RecordValue } from '../vault/records/record-kind';
import { useLockListener } from '../vault/use-lock-listener';

interface RecordFormOptions<Value extends RecordValue & FieldValues> {
  kind: RecordKind<Value>;
  defaultValues: DefaultValues<Value>;
  resolver: Resolver<Value>;
  /** Fills the name that a record needs if the vault locks before she has typed one. */
  completeRecord: (value: Value) => Value;
}

export interface RecordForm<Value extends FieldValues> {
  form: UseFormReturn<Value>;
  hasUnsavedChanges: boolean;
  isBusy: boolean;
  error: unknown;
  /** Validates and saves the record, then calls `onSaved`. */
  saveRecord: (onSaved: (value: Value) => void) => void;
  /** Runs `deleteRecord`, then calls `onDeleted`. */
  runDeletion: (deleteRecord: () => Promise<void>, onDeleted: () => void) => void;
}

type Operation =
  | { status: 'idle' | 'running' }
  | { status: 'failed'; error: unknown }
  | { status: 'done'; onDone: () => void };

/** Edits one vault record. A lock saves what she has typed, without validation. */
export function useRecordForm<Value extends RecordValue & FieldValues>({
  kind,
  defaultValues,
  resolver,
  completeRecord,
}: RecordFormOptions<Value>): RecordForm<Value> {
  const vault = useVault();
  const form = useForm<Value>({ defaultValues, resolver });
  const [operation, setOperation] = useState<Operation>({ status: 'idle' });
  const isBusy = operation.status === 'running' || operation.status === 'done';
  const hasUnsavedChanges = form.formState.isDirty && !isBusy;

  useLockListener((vaultId) => {
    if (!hasUnsavedChanges) return;
    vault.records
      .save(kind, completeRecord(form.getValues()), vaultId)
      .catch((error: unknown) => logError(`Saving kind=${kind.name} at lock`, error));
  });

  // `onDone` navigates, which the discard guard allows only after a render without unsaved changes.
  useEffect(() => {
    if (operation.status === 'done') operation.onDone();
  }, [operation]);

  const runOperation = (run: () => Promise<void>, onDone: () => void): void => {
    setOperation({ status: 'running' });
    run().then(
      () => setOperation({ status: 'done', onDone }),
      (error: unknown) => setOperation({ status: 'failed', error }),
    );
  };

  return {
    form,
    hasUnsavedChanges,
    isBusy,
    error: operation.status === 'failed' ? operation.error : null,
    saveRecord: (onSaved) => {
      const { openVaultId } = vault.state.get();
      const saveValue = (value: Value): void =>
        runOperation(
          () => vault.records.save(kind, value, openVaultId ?? undefined),
          () => onSaved(value),
        );
      void form.handleSubmit(saveValue)();
    },
    runDeletion: runOperation,
  };
}
