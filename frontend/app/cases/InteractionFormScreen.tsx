import { yupResolver } from '@hookform/resolvers/yup';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { INTERACTION_RECORD, type Interaction } from '../../src/cases/records';
import { createInteractionSchema } from '../../src/cases/schemas';
import type { CaseFile } from '../../src/cases/case-file';
import { useRecordForm } from '../../src/cases/use-record-form';
import { DateTimeField } from '../../src/components/DateTimeField';
import { FormField } from '../../src/components/FormField';
import { ListCard } from '../../src/components/ListCard';
import { ListRow } from '../../src/components/ListRow';
import { useAdapters } from '../../src/runtime/hooks';
import { useVault } from '../../src/vault/hooks';
import { useAppNavigation, useRouteParams } from '../navigation/hooks';
import { CaseLoader } from './CaseLoader';
import { RecordFormScreen } from './RecordFormScreen';
import { Suggestions } from './Suggestions';

const SUGGESTION_KEYS = ['police', 'prosecutor', 'clerk'] as const;

function InteractionForm({ file, interactionId }: { file: CaseFile; interactionId: string }): ReactElement {
  const { t } = useTranslation('cases');
  const navigation = useAppNavigation();
  const vault = useVault();
  const { clock } = useAdapters().platform;
  const now = new Date(clock.getWallTimeMs());
  const savedInteraction = file.interactions.find(({ id }) => id === interactionId);
  const recordForm = useRecordForm<Interaction>({
    kind: INTERACTION_RECORD,
    defaultValues: savedInteraction ?? {
      id: interactionId,
      caseId: file.details.id,
      at: now.toISOString(),
      withRole: '',
      summary: '',
    },
    resolver: yupResolver(createInteractionSchema(t, clock)),
    completeRecord: (value) => ({ ...value, withRole: value.withRole.trim() || t('interaction.title') }),
  });
  const { control, setValue } = recordForm.form;
  const role = useWatch({ control, name: 'withRole' });
  const time = useController({ control, name: 'at' });

  const startReport = ({ at, withRole, summary }: Interaction): void =>
    navigation.replace('ReportForm', {
      prefill: { institution: file.details.venue, incidentAt: at, description: `${withRole}: ${summary}` },
    });

  return (
    <RecordFormScreen
      testID="interaction-form-screen"
      title={t('interaction.title')}
      recordForm={recordForm}
      onSaved={() => navigation.goBack()}
      deletion={
        savedInteraction && {
          title: t('interaction.deleteTitle'),
          message: t('interaction.deleteMessage'),
          deleteRecord: () => vault.records.delete(interactionId),
          onDeleted: () => navigation.goBack(),
        }
      }
    >
      <FormField
        testID="interaction-role"
        control={control}
        name="withRole"
        label={t('interaction.role')}
        hint={t('interaction.roleHint')}
      />
      {role === '' && (
        <Suggestions
          texts={SUGGESTION_KEYS.map((key) => t(`interaction.suggestions.${key}`))}
          onSelect={(text) => setValue('withRole', text, { shouldDirty: true, shouldValidate: true })}
        />
      )}
      <DateTimeField
        testID="interaction-when"
        label={t('form.when')}
        value={new Date(time.field.value)}
        maximumDate={now}
        error={time.fieldState.error?.message}
        onChange={(value) => time.field.onChange(new Date(value.getTime()).toISOString())}
      />
      <FormField
        testID="interaction-summary"
        control={control}
        name="summary"
        label={t('interaction.summary')}
        multiline
      />
      <ListCard>
        <ListRow
          testID="interaction-report"
          icon={Flag}
          title={t('interaction.report')}
          subtitle={t('interaction.reportHint')}
          onPress={() => recordForm.saveRecord(startReport)}
        />
      </ListCard>
    </RecordFormScreen>
  );
}

export function InteractionFormScreen(): ReactElement {
  const { caseId, interactionId } = useRouteParams<'InteractionForm'>();
  return (
    <CaseLoader caseId={caseId}>
      {(file) => <InteractionForm file={file} interactionId={interactionId} />}
    </CaseLoader>
  );
}
