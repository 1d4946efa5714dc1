import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecordingStatus } from '../../src/alerts/state';
import { ProgressRow } from './ProgressRow';

type FinishedRecordingStatus = Exclude<RecordingStatus, 'recording' | 'none'>;

export function isRecordingFinished(status: RecordingStatus): status is FinishedRecordingStatus {
  return status !== 'recording' && status !== 'none';
}

export function RecordingRow({ status }: { status: FinishedRecordingStatus }): ReactElement {
  const { t } = useTranslation('alerts');
  if (status === 'saved') {
    return (
      <ProgressRow testID="alert-recording" icon={Mic} status="confirmed" title={t('recording.saved')} />
    );
  }
  const key = status === 'unavailable' ? 'recording.unavailable' : 'recording.saveFailed';
  return (
    <ProgressRow
      testID="alert-recording"
      icon={MicOff}
      status="problem"
      title={t(key)}
      subtitle={t(`${key}Detail`)}
    />
  );
}
