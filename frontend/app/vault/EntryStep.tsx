import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../src/components/Button';
import { DiscardDialog } from '../../src/components/DiscardDialog';
import { FormField } from '../../src/components/FormField';
import { Screen } from '../../src/components/Screen';
import { useDiscardConfirmation } from '../../src/components/use-discard-confirmation';
import { useDetailsForm } from '../../src/evidence/use-details-form';
import { useVault } from '../../src/vault/hooks';
import { DetailsFields } from './DetailsFields';

const ENTRY_FILE = {
  type: 'text',
  origin: 'written',
  fileName: 'entry.txt',
  mimeType: 'text/plain',
} as const;

/** The vault refuses an empty file, but an interrupted entry may have a title or note to keep. */
const EMPTY_ENTRY_TEXT = '…';

interface EntryStepProps {
  caseId: string | null;
  onBack: () => void;
  onSaved: () => void;
}

export function EntryStep({ caseId, onBack, onSaved }: EntryStepProps): ReactElement {
  const { t } = useTranslation('evidence');
  const { t: tCommon } = useTranslation();
  const vault = useVault();
  const form = useDetailsForm({
    initialValues: { caseId },
    isEntry: true,
    save: (details, text, vaultId) =>
      vault.evidence.save({
        ...ENTRY_FILE,
        ...details,
        vaultId,
        content: { text: text || EMPTY_ENTRY_TEXT },
      }),
    onSaved,
  });
  const { requestClose, dialogProps } = useDiscardConfirmation(form.hasChanges, () => {
    form.discard();
    onBack();
  });

  return (
    <Screen
      testID="entry-screen"
      title={t('types.text')}
      onBack={requestClose}
      footer={
        <Button
          testID="details-save"
          label={tCommon('actions.save')}
          isLoading={form.isSaving}
          onPress={form.submit}
        />
      }
    >
      <FormField
        testID="entry-text"
        control={form.control}
        name="text"
        multiline
        label={t('form.entry')}
        hint={t('form.entryHint')}
        style={styles.entry}
      />
      <DetailsFields form={form} />
      <DiscardDialog {...dialogProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({ entry: { minHeight: 200 } });
