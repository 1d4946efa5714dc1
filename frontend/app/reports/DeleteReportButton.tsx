import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../src/components/Banner';
import { Button } from '../../src/components/Button';
import { Dialog } from '../../src/components/Dialog';
import { isSent, type Report } from '../../src/reports/records';
import { useVaultErrorMessage } from '../../src/vault/hooks';
import { useAppNavigation } from '../navigation/hooks';

interface DeleteReportButtonProps {
  report: Report;
  onDelete: () => Promise<void>;
}

export function DeleteReportButton({ report, onDelete }: DeleteReportButtonProps): ReactElement {
  const { t } = useTranslation('reports');
  const { t: tCommon } = useTranslation();
  const navigation = useAppNavigation();
  const getErrorMessage = useVaultErrorMessage();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const deletion = useMutation({ mutationFn: onDelete, onSuccess: () => navigation.goBack() });
  const label = t(isSent(report) ? 'deletion.sent' : 'deletion.draft');
  return (
    <>
      <Button
        testID="report-delete"
        variant="dangerText"
        label={label}
        onPress={() => setIsDialogVisible(true)}
      />
      <Dialog
        testID="report-delete-dialog"
        isVisible={isDialogVisible}
        isDestructive
        isLoading={deletion.isPending}
        title={label}
        message={t(isSent(report) ? 'deletion.sentMessage' : 'deletion.draftMessage')}
        confirmLabel={tCommon('actions.delete')}
        onConfirm={() => deletion.mutate()}
        onCancel={() => setIsDialogVisible(false)}
      >
        {deletion.error && <Banner tone="danger" message={getErrorMessage(deletion.error)} />}
      </Dialog>
    </>
  );
}
