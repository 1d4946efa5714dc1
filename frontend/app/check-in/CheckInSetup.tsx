import { useMutation } from '@tanstack/react-query';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../src/api/errors';
import { getCheckInService } from '../../src/check-in/service';
import { Banner } from '../../src/components/Banner';
import { Button } from '../../src/components/Button';
import { DiscardGuard } from '../../src/components/DiscardGuard';
import { Field } from '../../src/components/Field';
import { Hero } from '../../src/components/Hero';
import { OfflineBanner } from '../../src/components/OfflineBanner';
import { Screen } from '../../src/components/Screen';
import { SectionHeading } from '../../src/components/SectionHeading';
import { Text } from '../../src/components/Text';
import { useService } from '../../src/runtime/hooks';
import { DEFAULT_DURATION_MINUTES, DurationChips, MINUTE_MS } from './DurationChips';
import { PermissionNotice } from './PermissionNotice';

const MAX_NOTE_LENGTH = 500;

export function CheckInSetup(): ReactElement {
  const { t } = useTranslation('checkIn');
  const getErrorMessage = useErrorMessage();
  const service = useService(getCheckInService);
  const [minutes, setMinutes] = useState(DEFAULT_DURATION_MINUTES);
  const [note, setNote] = useState('');
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => service.startTimer(minutes * MINUTE_MS, note),
  });

  return (
    <Screen
      testID="check-in-setup-screen"
      footer={
        <>
          {error && (
            <Banner
              testID="check-in-error"
              tone="danger"
              title={t('setup.failed')}
              message={getErrorMessage(error)}
            />
          )}
          <Button testID="start-check-in" label={t('setup.start')} isLoading={isPending} onPress={mutate} />
        </>
      }
    >
      <DiscardGuard hasChanges={note.trim() !== ''} />
      <Hero icon={Timer} title={t('title')} message={t('setup.message')} />
      <OfflineBanner message={t('setup.offline')} />
      <SectionHeading>{t('setup.duration')}</SectionHeading>
      <DurationChips selectedMinutes={minutes} onSelect={setMinutes} />
      <Field
        multiline
        testID="check-in-note"
        label={t('setup.note')}
        hint={t('setup.noteHint')}
        maxLength={MAX_NOTE_LENGTH}
        value={note}
        onChangeText={setNote}
      />
      <PermissionNotice name="notifications" />
      <PermissionNotice name="location" />
      <Text variant="caption" color="textMuted">
        {t('setup.location')}
      </Text>
    </Screen>
  );
}
