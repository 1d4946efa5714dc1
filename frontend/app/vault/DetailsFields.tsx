import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CASE_RECORD } from '../../src/cases/records';
import { Banner } from '../../src/components/Banner';
import { Button } from '../../src/components/Button';
import { DateTimeField } from '../../src/components/DateTimeField';
import { FormField } from '../../src/components/FormField';
import { SectionHeading } from '../../src/components/SectionHeading';
import type { DetailsForm } from '../../src/evidence/use-details-form';
import { useAdapters } from '../../src/runtime/hooks';
import { getCurrentTimestamp } from '../../src/vault/environment';
import { useVaultErrorMessage, useVaultRecords } from '../../src/vault/hooks';
import { CaseChoices } from './CaseChoices';

export function DetailsFields({ form: { control, error } }: { form: DetailsForm }): ReactElement {
  const { t } = useTranslation('evidence');
  const { clock } = useAdapters().platform;
  const getErrorMessage = useVaultErrorMessage();
  const cases = useVaultRecords(CASE_RECORD).records;
  const { field: incidentField, fieldState: incidentState } = useController({ control, name: 'incidentAt' });
  const { field: caseField } = useController({ control, name: 'caseId' });

  return (
    <>
      <FormField testID="evidence-title" control={control} name="title" label={t('form.title')} />
      <FormField
        testID="evidence-note"
        control={control}
        name="note"
        multiline
        label={t('form.note')}
        hint={t('form.noteHint')}
      />
      {/* There is no default date, because a wrong one in an export could harm the user's case. */}
      {incidentField.value === null ? (
        <Button
          testID="incident-add"
          variant="secondary"
          icon={CalendarPlus}
          label={t('form.addIncident')}
          onPress={() => incidentField.onChange(getCurrentTimestamp({ clock }))}
        />
      ) : (
        <>
          <DateTimeField
            testID="incident"
            label={t('facts.incidentAt')}
            value={new Date(incidentField.value)}
            maximumDate={new Date(clock.getWallTimeMs())}
            error={incidentState.error?.message}
            onChange={(date) => incidentField.onChange(date.toISOString())}
          />
          <Button
            testID="incident-remove"
            variant="text"
            label={t('form.removeIncident')}
            onPress={() => incidentField.onChange(null)}
          />
        </>
      )}
      {cases.length > 0 && (
        <>
          <SectionHeading>{t('form.case')}</SectionHeading>
          <CaseChoices cases={cases} caseId={caseField.value} onChange={caseField.onChange} />
        </>
      )}
      {error !== null && <Banner testID="details-error" tone="danger" message={getErrorMessage(error)} />}
    </>
  );
}
