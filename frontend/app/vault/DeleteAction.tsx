import { useMutation } from '@tanstack/react-query';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../src/components/Banner';
import { Button } from '../../src/components/Button';
import { Dialog } from '../../src/components/Dialog';
import { useVault, useVaultErrorMessage } from '../../src/vault/hooks';
import { useAppNavigation } from '../navigation/hooks';

/** The dialog does not say that a restore can undo this, because someone may be forcing the user. */
export function DeleteAction({ evidenceId }: { evidenceId: string }): ReactElement {
  const { t } = useTranslation('evidence');
  const { t: tCommon } = useTranslation();
  const navigation = useAppNavigation();
  const vault = useVault();
  const getErrorMessage = useVaultErrorMessage();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: () => vault.evidence.delete(evidenceId),
    onSuccess: () => {
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  return (
    <>
      <Button
        testID="evidence-delete"
        variant="dangerText"
        icon={Trash2}
        label={tCommon('actions.delete')}
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        testID="delete-dialog"
        isVisible={isConfirming}
        isDestructive
        isLoading={deletion.isPending}
        title={t('detail.deleteTitle')}
        message={t('detail.deleteMessage')}
        confirmLabel={tCommon('actions.delete')}
        onConfirm={() => deletion.mutate()}
        onCancel={() => setIsConfirming(false)}
      >
        {deletion.isError && <Banner tone="danger" message={getErrorMessage(deletion.error)} />}
      </Dialog>
    </>
  );
}
