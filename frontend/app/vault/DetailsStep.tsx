import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../src/components/Banner';
import { Button } from '../../src/components/Button';
import { Screen } from '../../src/components/Screen';
import { saveDetails } from '../../src/evidence/details';
import type { SaveResult } from '../../src/evidence/save-files';
import { useDetailsForm } from '../../src/evidence/use-details-form';
import { useRuntime } from '../../src/runtime/hooks';
import { DetailsFields } from './DetailsFields';
import { SaveFailures } from './SaveFailures';

interface DetailsStepProps {
  result: SaveResult;
  hasReachedLimit: boolean;
  caseId: string | null;
  vaultId: string | undefined;
  onSaved: () => void;
}

export function DetailsStep({
  result,
  hasReachedLimit,
  caseId,
  vaultId,
  onSaved,
}: DetailsStepProps): ReactElement {
  const { t } = useTranslation('evidence');
  const { t: tCommon } = useTranslation();
  const runtime = useRuntime();
  const { savedIds, failures, hasImports, isOverQuota } = result;
  const form = useDetailsForm({
    initialValues: { caseId },
    save: (details) => saveDetails(runtime, savedIds, details, vaultId),
    onSaved,
  });

  return (
    <Screen
      testID="evidence-details-step"
      title={t('form.heading')}
      onBack={form.submit}
      footer={
        <Button
          testID="details-save"
          label={tCommon('actions.done')}
          isLoading={form.isSaving}
          onPress={form.submit}
        />
      }
    >
      <Banner
        testID="evidence-saved"
        tone="success"
        title={t('add.saved')}
        message={
          savedIds.length > 1 ? t('add.detailsForMany', { total: savedIds.length }) : t('add.detailsForOne')
        }
      />
      <SaveFailures failures={failures} />
      {hasReachedLimit && (
        <Banner testID="limit-reached" tone="warning" message={t('capture.limitReached')} />
      )}
      {isOverQuota && <Banner testID="quota-full" tone="warning" message={t('add.quotaFull')} />}
      {hasImports && (
        <Banner testID="original-notice" tone="warning" icon={Images} message={t('add.originalRemains')} />
      )}
      <DetailsFields form={form} />
    </Screen>
  );
}
