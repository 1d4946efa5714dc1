import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../src/components/Banner';
import { Button } from '../../src/components/Button';
import { Chip } from '../../src/components/Chip';
import { ChipRow } from '../../src/components/ChipRow';
import { DateTimeField } from '../../src/components/DateTimeField';
import { DiscardGuard } from '../../src/components/DiscardGuard';
import { FieldFrame } from '../../src/components/FieldFrame';
import { FormField } from '../../src/components/FormField';
import { ListCard } from '../../src/components/ListCard';
import { Screen } from '../../src/components/Screen';
import { SwitchRow } from '../../src/components/SwitchRow';
import { Text } from '../../src/components/Text';
import { getReportFields, OFFICIAL_TYPES, REPORT_RECORD, type ReportFields } from '../../src/reports/records';
import { createReportSchema, MIN_DESCRIPTION_LENGTH, toIncidentTimestamp } from '../../src/reports/schema';
import { useDraft } from '../../src/reports/use-draft';
import { useAdapters } from '../../src/runtime/hooks';
import { logError } from '../../src/runtime/log-error';
import { useEvidenceItems, useVaultRecords } from '../../src/vault/hooks';
import { useAppNavigation, useRouteParams } from '../navigation/hooks';
import { AttachmentsField } from './AttachmentsField';
import { DeleteReportButton } from './DeleteReportButton';
import { OFFICIAL_TYPE_ICONS } from './presentation';
import { RefusalBanner } from './RefusalBanner';
import { ReportsScreen } from './ReportsScreen';

function ReportForm(): ReactElement {
  const { t } = useTranslation('reports');
  const navigation = useAppNavigation();
  const params = useRouteParams<'ReportForm'>();
  const { clock } = useAdapters().platform;
  const { items: evidenceItems } = useEvidenceItems();
  const { draft, hasSaveFailed } = useDraft(params?.reportId, params?.prefill);
  const [initialReport] = useState(() => draft.getReport());
  const reportId = initialReport.id;
  const storedReport = useVaultRecords(REPORT_RECORD).records.find(({ id }) => id === reportId);
  const { control, handleSubmit, subscribe, formState } = useForm<ReportFields>({
    resolver: yupResolver(
      createReportSchema(t, { getCurrentTimeMs: () => clock.getWallTimeMs(), evidenceItems }),
    ),
    defaultValues: getReportFields(initialReport),
  });

  // Route params outlive a lock, so they keep the id and none of her text.
  useEffect(() => navigation.setParams({ reportId, prefill: undefined }), [navigation, reportId]);
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => draft.changeFields(values) }),
    [subscribe, draft],
  );

  const openReview = handleSubmit(async () => {
    await draft.flushChanges();
    navigation.replace('Report', { reportId });
  });

  return (
    <Screen
      testID="report-form"
      title={t('form.title')}
      footer={
        <>
          {hasSaveFailed && (
            <Banner testID="report-save-failed" tone="danger" message={t('form.saveFailed')} />
          )}
          {Object.keys(formState.errors).length > 0 && (
            <Text variant="caption" color="error" align="center">
              {t('form.hasErrors')}
            </Text>
          )}
          <Button
            testID="report-review"
            label={t('form.review')}
            onPress={() => void openReview().catch((error: unknown) => logError('saveReportDraft', error))}
          />
        </>
      }
    >
      <DiscardGuard hasChanges={hasSaveFailed} />
      <RefusalBanner report={initialReport} />
      <Text color="textMuted">{t('form.intro')}</Text>
      <Controller
        control={control}
        name="officialType"
        render={({ field, fieldState }) => (
          <FieldFrame testID="report-type" label={t('fields.officialType')} error={fieldState.error?.message}>
            <ChipRow isWrapping>
              {OFFICIAL_TYPES.map((officialType) => (
                <Chip
                  key={officialType}
                  testID={`report-type-${officialType.replace('_', '-')}`}
                  icon={OFFICIAL_TYPE_ICONS[officialType]}
                  label={t(`officialTypes.${officialType}`)}
                  isSelected={field.value === officialType}
                  onPress={() => field.onChange(officialType)}
                />
              ))}
            </ChipRow>
          </FieldFrame>
        )}
      />
      <FormField
        control={control}
        name="institution"
        testID="report-institution"
        label={t('fields.institution')}
        hint={t('form.institutionHint')}
        autoCapitalize="words"
      />
      <Controller
        control={control}
        name="incidentAt"
        render={({ field, fieldState }) => (
          <DateTimeField
            testID="report-incident"
            mode="date"
            label={t('fields.incidentAt')}
            value={new Date(field.value)}
            maximumDate={new Date(clock.getWallTimeMs())}
            onChange={(date) => field.onChange(toIncidentTimestamp(date))}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormField
        control={control}
        name="place"
        testID="report-place"
        label={t('fields.place')}
        hint={t('form.placeHint')}
        autoCapitalize="words"
      />
      <FormField
        control={control}
        name="description"
        testID="report-description"
        label={t('fields.description')}
        hint={t('form.descriptionHint', { min: MIN_DESCRIPTION_LENGTH })}
        multiline
      />
      <Controller
        control={control}
        name="evidenceIds"
        render={({ field, fieldState }) => (
          <AttachmentsField
            evidenceIds={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="anonymous"
        render={({ field }) => (
          <ListCard>
            <SwitchRow
              testID="report-anonymous"
              title={t('form.anonymous')}
              subtitle={t(field.value ? 'form.anonymousOn' : 'form.anonymousOff')}
              value={field.value}
              onValueChange={field.onChange}
            />
          </ListCard>
        )}
      />
      {storedReport && <DeleteReportButton report={storedReport} onDelete={() => draft.discardDraft()} />}
    </Screen>
  );
}

export function ReportFormScreen(): ReactElement {
  return useVaultRecords(REPORT_RECORD).status === 'ready' ? <ReportForm /> : <ReportsScreen />;
}
