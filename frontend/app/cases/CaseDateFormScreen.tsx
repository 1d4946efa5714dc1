import { yupResolver } from '@hookform/resolvers/yup';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getDayStartMs } from '../../src/cases/calendar';
import { CASE_DATE_RECORD, type CaseDate } from '../../src/cases/records';
import { createCaseDateSchema } from '../../src/cases/schemas';
import type { CaseFile } from '../../src/cases/case-file';
import { useDateText } from '../../src/cases/use-date-text';
import { useRecordForm } from '../../src/cases/use-record-form';
import { useReminderPermission } from '../../src/cases/use-reminder-permission';
import { Banner } from '../../src/components/Banner';
import { DateTimeField } from '../../src/components/DateTimeField';
import { FormField } from '../../src/components/FormField';
import { useAdapters } from '../../src/runtime/hooks';
import { useVault } from '../../src/vault/hooks';
import { useAppNavigation, useRouteParams } from '../navigation/hooks';
import { CaseLoader } from './CaseLoader';
import { ChipField } from './ChipField';
import { RecordFormScreen } from './RecordFormScreen';
import { ReminderPermissionNotice } from './ReminderPermissionNotice';
import { Suggestions } from './Suggestions';

const REMIND_DAYS_OPTIONS = [0, 1, 2, 3, 7, null];
const DEFAULT_REMIND_DAYS_BEFORE = 1;
const DEFAULT_TIME_OF_DAY_MS = 9 * millisecondsInHour;
const SUGGESTION_KEYS = ['hearing', 'bail', 'police'] as const;

function CaseDateForm({ file, dateId }: { file: CaseFile; dateId: string }): ReactElement {
  const { t } = useTranslation('cases');
  const navigation = useAppNavigation();
  const vault = useVault();
  const { formatReminder } = useDateText();
  const permission = useReminderPermission();
  const nowMs = useAdapters().platform.clock.getWallTimeMs();
  const savedDate = file.dates.find(({ id }) => id === dateId);
  const tomorrow = new Date(getDayStartMs(nowMs) + millisecondsInDay + DEFAULT_TIME_OF_DAY_MS).toISOString();
  const recordForm = useRecordForm<CaseDate>({
    kind: CASE_DATE_RECORD,
    defaultValues: savedDate ?? {
      id: dateId,
      caseId: file.details.id,
      label: '',
      date: tomorrow,
      remindDaysBefore: DEFAULT_REMIND_DAYS_BEFORE,
    },
    resolver: yupResolver(createCaseDateSchema(t)),
    completeRecord: (value) => ({ ...value, label: value.label.trim() || t('date.title') }),
  });
  const { control, setValue } = recordForm.form;
  const label = useWatch({ control, name: 'label' });
  const date = useController({ control, name: 'date' }).field;
  const remindDays = useController({ control, name: 'remindDaysBefore' }).field;
  const isUpcoming = Date.parse(date.value) > nowMs;
  const isClosed = file.details.status === 'closed';

  const handleSaved = ({ remindDaysBefore }: CaseDate): void => {
    const needsReminder = isUpcoming && !isClosed && remindDaysBefore !== null;
    if (needsReminder && permission.status === 'undetermined') permission.requestPermission();
    navigation.goBack();
  };
  const getOptionLabel = (dayCount: number | null): string => {
    if (dayCount === null) return t('reminder.none');
    return dayCount === 0 ? t('reminder.sameDay') : t('reminder.daysBefore', { count: dayCount });
  };
  return (
    <RecordFormScreen
      testID="case-date-form-screen"
      title={t('date.title')}
      recordForm={recordForm}
      onSaved={handleSaved}
      deletion={
        savedDate && {
          title: t('date.deleteTitle'),
          message: t('date.deleteMessage'),
          deleteRecord: () => vault.records.delete(dateId),
          onDeleted: () => navigation.goBack(),
        }
      }
    >
      <FormField testID="date-label" control={control} name="label" label={t('date.label')} />
      {label === '' && (
        <Suggestions
          texts={SUGGESTION_KEYS.map((key) => t(`date.suggestions.${key}`))}
          onSelect={(text) => setValue('label', text, { shouldDirty: true, shouldValidate: true })}
        />
      )}
      <DateTimeField
        testID="date-when"
        label={t('form.when')}
        value={new Date(date.value)}
        onChange={(value) => date.onChange(new Date(value.getTime()).toISOString())}
      />
      {isUpcoming && isClosed && <Banner tone="neutral" message={t('reminder.closed')} />}
      {isUpcoming && !isClosed && (
        <>
          <ChipField
            testID="date-remind"
            label={t('reminder.label')}
            options={REMIND_DAYS_OPTIONS}
            value={remindDays.value}
            getLabel={getOptionLabel}
            onChange={remindDays.onChange}
          />
          {remindDays.value !== null && (
            <>
              {permission.status !== 'undetermined' && <ReminderPermissionNotice />}
              <Banner
                testID="reminder-preview"
                title={
                  formatReminder({ date: date.value, remindDaysBefore: remindDays.value }) ??
                  t('reminder.due')
                }
                message={t('reminder.preview', { text: t('notification.body') })}
              />
            </>
          )}
        </>
      )}
    </RecordFormScreen>
  );
}

export function CaseDateFormScreen(): ReactElement {
  const { caseId, dateId } = useRouteParams<'CaseDateForm'>();
  return <CaseLoader caseId={caseId}>{(file) => <CaseDateForm file={file} dateId={dateId} />}</CaseLoader>;
}
