import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/Button';
import { DiscardDialog } from '../../src/components/DiscardDialog';
import { Sheet } from '../../src/components/Sheet';
import { useDiscardConfirmation } from '../../src/components/use-discard-confirmation';
import { saveDetails } from '../../src/evidence/details';
import { useDetailsForm } from '../../src/evidence/use-details-form';
import { useRuntime } from '../../src/runtime/hooks';
import type { EvidenceItem } from '../../src/vault/evidence/types';
import { DetailsFields } from './DetailsFields';

export function EditSheet({ item, onClose }: { item: EvidenceItem; onClose: () => void }): ReactElement {
  const { t } = useTranslation('evidence');
  const { t: tCommon } = useTranslation();
  const runtime = useRuntime();
  const form = useDetailsForm({
    initialValues: item,
    save: (details, _text, vaultId) => saveDetails(runtime, [item.id], details, vaultId),
    onSaved: onClose,
  });
  const { requestClose, dialogProps } = useDiscardConfirmation(form.hasChanges, () => {
    form.discard();
    onClose();
  });

  return (
    <Sheet
      testID="edit-sheet"
      isVisible
      title={t('detail.edit')}
      onClose={requestClose}
      footer={
        <Button
          testID="details-save"
          label={tCommon('actions.save')}
          isLoading={form.isSaving}
          onPress={form.submit}
        />
      }
    >
      <DetailsFields form={form} />
      <DiscardDialog {...dialogProps} />
    </Sheet>
  );
}
