import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getAlertPhase, getCancelWindowRemainingMs, type AlertPhase } from '../../src/alerts/alert-phase';
import { getAlertAgeMs, type LocalAlert } from '../../src/alerts/state';
import type { ClockReading } from '../../src/alerts/use-clock-reading';
import {
  getEarlierRecipients,
  useDisplayedContacts,
  type DisplayedContact,
} from '../../src/alerts/use-displayed-contacts';
import { Banner } from '../../src/components/Banner';
import { Button } from '../../src/components/Button';
import { ButtonRow } from '../../src/components/ButtonRow';
import { EmergencyCall } from '../../src/components/EmergencyCall';
import { ListCard } from '../../src/components/ListCard';
import { Pill } from '../../src/components/Pill';
import { Screen } from '../../src/components/Screen';
import { useScreenSize } from '../../src/components/use-screen-size';
import { useFormatters } from '../../src/formatting/use-formatters';
import { AlertSummary } from './AlertSummary';
import { ContactsRow } from './ContactsRow';
import { ControlRoomRow } from './ControlRoomRow';
import { EarlierContactsRow } from './EarlierContactsRow';
import { FallbackSmsButtons } from './FallbackSmsButtons';
import { LocationRow } from './LocationRow';
import { isRecordingFinished, RecordingRow } from './RecordingRow';

/** In these phases nobody is known to be coming, so the emergency call is the main action. */
const UNATTENDED_PHASES: AlertPhase[] = ['offline', 'unanswered', 'noResponder'];

interface OpenAlertViewProps {
  alert: LocalAlert;
  now: ClockReading;
  isLinkDown: boolean;
  /** Marks the screen as practice. `action` replaces the emergency call. */
  practice?: { action: ReactNode; contacts: DisplayedContact[] };
  onCancel: () => void;
  onSafe: () => void;
}

export function OpenAlertView({
  alert,
  now,
  isLinkDown,
  practice,
  onCancel,
  onSafe,
}: OpenAlertViewProps): ReactElement {
  const { t } = useTranslation('alerts');
  const { formatDuration } = useFormatters();
  const { isNarrow, isShort, hasLargeText } = useScreenSize();
  const contacts = useDisplayedContacts(alert);
  const earlierRecipients = getEarlierRecipients(alert);
  const isPractice = practice !== undefined;
  const phase = getAlertPhase(alert, isLinkDown);
  const isUnattended = UNATTENDED_PHASES.includes(phase);
  const cancelSeconds = Math.ceil(getCancelWindowRemainingMs(alert, now.monotonicTimeMs) / 1_000);
  const realStatusText = t(alert.serverAlert ? 'header.active' : 'header.pending');
  const statusText = isPractice ? t('practice.label') : realStatusText;
  // On a short screen with large text the footer scrolls with the content, out of sight.
  const areActionsFirst = isShort && hasLargeText;
  const actions = (
    <>
      {practice?.action ?? <EmergencyCall variant={isUnattended ? 'solid' : 'outline'} />}
      <ButtonRow>
        {cancelSeconds > 0 && (
          <Button
            testID="cancel-alert"
            variant="secondary"
            label={t('actions.cancel', { seconds: cancelSeconds })}
            onPress={onCancel}
          />
        )}
        <Button
          testID="declare-safe"
          variant={isUnattended ? 'secondary' : 'primary'}
          label={t('actions.safe')}
          onPress={onSafe}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen
      testID={isPractice ? 'practice-alert-screen' : 'panic-active-screen'}
      headerLeft={
        <Pill
          testID="alert-status"
          maxFontSizeMultiplier={isNarrow ? 1 : 1.25}
          tone={isPractice ? 'warning' : 'danger'}
          icon={isPractice ? GraduationCap : Radio}
          label={`${statusText} · ${formatDuration(getAlertAgeMs(alert, now.wallTimeMs))}`}
        />
      }
      footer={areActionsFirst ? undefined : actions}
    >
      {isPractice && (
        <Banner testID="practice-banner" tone="warning" icon={GraduationCap} message={t('practice.banner')} />
      )}
      {areActionsFirst && actions}
      <AlertSummary alert={alert} phase={phase} isPractice={isPractice} />
      {phase === 'offline' && <FallbackSmsButtons alert={alert} />}
      <ListCard>
        <ControlRoomRow serverAlert={alert.serverAlert} />
        <LocationRow alert={alert} wallTimeMs={now.wallTimeMs} />
        {(contacts.length > 0 || earlierRecipients.length === 0) && (
          <ContactsRow contacts={practice?.contacts ?? contacts} />
        )}
        {earlierRecipients.length > 0 && <EarlierContactsRow recipients={earlierRecipients} />}
        {isRecordingFinished(alert.recordingStatus) && <RecordingRow status={alert.recordingStatus} />}
      </ListCard>
    </Screen>
  );
}
