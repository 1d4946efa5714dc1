import { yupResolver } from '@hookform/resolvers/yup';
import { useRef, useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../runtime/hooks';
import { logError } from '../runtime/log-error';
import type { EditableEvidenceFields } from '../vault/evidence/types';
import { useVault } from '../vault/hooks';
import { createDetailsSchema, type DetailsValues } from './details-schema';
import { useInterruption } from './use-interruption';

interface DetailsFormOptions {
  initialValues: Partial<EditableEvidenceFields>;
  isEntry?: boolean;
  /** `vaultId` is the vault that was open when the form appeared. */
  save: (details: EditableEvidenceFields, text: string, vaultId: string | undefined) => Promise<unknown>;
  onSaved: () => void;
}

export interface DetailsForm {
  control: Control<DetailsValues>;
  hasChanges: boolean;
  isSaving: boolean;
  error: unknown;
  submit: () => void;
  /** Keeps the unmount that follows from saving. */
  discard: () => void;
}

/** An interruption saves what the user has typed, without validation, so that none of it is lost. */
export function useDetailsForm({
  initialValues,
  isEntry = false,
  save,
  onSaved,
}: DetailsFormOptions): DetailsForm {
  const { t } = useTranslation('evidence');
  const { clock } = useAdapters().platform;
  const { title = '', note = '', incidentAt = null, caseId = null } = initialValues;
  const { control, handleSubmit, getValues, formState } = useForm<DetailsValues>({
    defaultValues: { text: '', title, note, incidentAt, caseId },
    resolver: yupResolver(createDetailsSchema(t, clock, isEntry)),
  });
  const vault = useVault();
  const [vaultId] = useState(() => vault.state.get().openVaultId ?? undefined);
  const isClosedRef = useRef(false);
  const [isSaving, setIsSaving] = useState(false);
  const [error, setError] = useState<unknown>(null);
  const hasChanges = formState.isDirty;

  async function saveValues({ text, ...details }: DetailsValues): Promise<void> {
    if (isClosedRef.current) return;
    isClosedRef.current = true;
    setIsSaving(true);
    try {
      if (hasChanges) await save(details, text, vaultId);
      onSaved();
    } catch (saveError) {
      logError('saveDetails', saveError);
      isClosedRef.current = false;
      setError(saveError);
      setIsSaving(false);
    }
  }

  useInterruption(() => {
    if (hasChanges) void saveValues(getValues());
  });

  return {
    control,
    hasChanges,
    isSaving,
    error,
    submit: () => void handleSubmit(saveValues)(),
    discard: () => (isClosedRef.current = true),
  };
}
