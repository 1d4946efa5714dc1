import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { deleteCase } from '../../src/cases/actions';
import { CASE_RECORD, CASE_STATUSES, type Case } from '../../src/cases/records';
import { createCaseSchema } from '../../src/cases/schemas';
import type { CaseFile } from '../../src/cases/case-file';
import { useCaseFiles } from '../../src/cases/use-case-files';
import { useRecordForm } from '../../src/cases/use-record-form';
import { FormField } from '../../src/components/FormField';
import { useAdapters } from '../../src/runtime/hooks';
import { useVault } from '../../src/vault/hooks';
import { RecordsPendingScreen } from '../lock/RecordsPendingScreen';
import { useAppNavigation, useRouteParams } from '../navigation/hooks';
import { ChipField } from './ChipField';
import { RecordFormScreen } from './RecordFormScreen';

function CaseForm({
  caseId,
  file,
  isNew,
}: {
  caseId: string;
  file?: CaseFile;
  isNew: boolean;
}): ReactElement {
  const { t } = useTranslation('cases');
  const navigation = useAppNavigation();
  const vault = useVault();
  const createdAt = new Date(useAdapters().platform.clock.getWallTimeMs()).toISOString();
  const recordForm = useRecordForm<Case>({
    kind: CASE_RECORD,
    defaultValues: file?.details ?? {
      id: caseId,
      title: '',
      reference: '',
      venue: '',
      status: 'open',
      createdAt,
    },
    resolver: yupResolver(createCaseSchema(t)),
    completeRecord: (value) => ({ ...value, title: value.title.trim() || t('form.newTitle') }),
  });
  const { control } = recordForm.form;
  const status = useController({ control, name: 'status' }).field;

  return (
    <RecordFormScreen
      testID="case-form-screen"
      title={t(isNew || !file ? 'form.newTitle' : 'form.editTitle')}
      recordForm={recordForm}
      onSaved={() => (isNew ? navigation.replace('CaseDetail', { caseId }) : navigation.goBack())}
      deletion={
        file && {
          title: t('form.deleteTitle'),
          message: t('form.deleteMessage'),
          deleteRecord: () => deleteCase(vault, file),
          onDeleted: () => navigation.popTo('Cases'),
        }
      }
    >
      <FormField
        testID="case-title"
        control={control}
        name="title"
        label={t('form.title')}
        placeholder={t('form.titleExample')}
      />
      <FormField
        testID="case-reference"
        control={control}
        name="reference"
        label={t('form.reference')}
        hint={t('form.referenceHint')}
        autoCapitalize="characters"
      />
      <FormField
        testID="case-venue"
        control={control}
        name="venue"
        label={t('form.venue')}
        autoCapitalize="words"
      />
      <ChipField
        testID="case-status"
        label={t('form.status')}
        hint={status.value === 'closed' ? t('reminder.closed') : undefined}
        options={CASE_STATUSES}
        value={status.value}
        getLabel={(option) => t(`statuses.${option}`)}
        onChange={status.onChange}
      />
    </RecordFormScreen>
  );
}

export function CaseFormScreen(): ReactElement {
  const { t } = useTranslation('cases');
  const { caseId, isNew } = useRouteParams<'CaseForm'>();
  const { status, files } = useCaseFiles();
  if (status !== 'ready') return <RecordsPendingScreen title={t('list.title')} status={status} />;
  return <CaseForm caseId={caseId} isNew={isNew} file={files.find(({ details }) => details.id === caseId)} />;
}
