import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';

import type { Tone } from '../../theme';
import type { BackupState } from '../../vault/backup/backup-engine';
import { useEvidenceBackupState } from '../../vault/hooks';

const APPEARANCES: Record<BackupState['syncState'], { icon: LucideIcon; tone: Tone }> = {
  local: { icon: CloudOff, tone: 'neutral' },
  uploading: { icon: CloudUpload, tone: 'primary' },
  synced: { icon: CloudCheck, tone: 'success' },
  failed: { icon: CloudAlert, tone: 'warning' },
};

interface BackupStatus extends BackupState {
  icon: LucideIcon;
  tone: Tone;
  label: string;
}

export function useBackupStatus(evidenceId: string): BackupStatus {
  const { t } = useTranslation('evidence');
  const state = useEvidenceBackupState(evidenceId) ?? { syncState: 'local', progress: 0, failure: null };
  const key = state.syncState === 'failed' ? (state.failure ?? 'upload_failed') : state.syncState;
  return {
    ...state,
    ...APPEARANCES[state.syncState],
    label: t(`backup.${key}`, { percent: Math.floor(state.progress * 100) }),
  };
}
