import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getChatSession } from '../../src/chat/chat-session';
import { Banner } from '../../src/components/Banner';
import { Dialog } from '../../src/components/Dialog';
import { useService } from '../../src/runtime/hooks';
import { useVaultErrorMessage } from '../../src/vault/hooks';

interface DeleteConversationDialogProps {
  conversationId: string;
  onClose: () => void;
}

export function DeleteConversationDialog({
  conversationId,
  onClose,
}: DeleteConversationDialogProps): ReactElement {
  const { t } = useTranslation('chat');
  const session = useService(getChatSession);
  const getErrorMessage = useVaultErrorMessage();
  const deletion = useMutation({
    mutationFn: () => session.deleteConversation(conversationId),
    networkMode: 'always',
    onSuccess: onClose,
  });
  return (
    <Dialog
      testID="chat-clear-dialog"
      isVisible
      isDestructive
      isLoading={deletion.isPending}
      title={t('clear.title')}
      message={t('clear.message')}
      confirmLabel={t('clear.action')}
      onConfirm={() => deletion.mutate()}
      onCancel={onClose}
    >
      {deletion.isError && <Banner tone="danger" message={getErrorMessage(deletion.error)} />}
    </Dialog>
  );
}
