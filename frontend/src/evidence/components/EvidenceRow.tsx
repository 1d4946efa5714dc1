import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { useFormatters } from '../../formatting/use-formatters';
import { sizes, tones } from '../../theme';
import type { EvidenceItem } from '../../vault/evidence/types';
import { getEvidenceTitle } from '../presentation';
import { EVIDENCE_ICONS } from './evidence-icons';
import { useBackupStatus } from './use-backup-status';

interface EvidenceRowProps {
  item: EvidenceItem;
  onPress?: () => void;
  /** Replaces the backup state. */
  trailing?: ReactNode;
  /** False under a heading that already gives the date. */
  hasDate?: boolean;
}

export function EvidenceRow({ item, onPress, trailing, hasDate = true }: EvidenceRowProps): ReactElement {
  const { t } = useTranslation('evidence');
  const { formatDateTime, formatTime, formatSize } = useFormatters();
  const { syncState, progress, label, tone, icon: BackupIcon } = useBackupStatus(item.id);
  const isBackupShown = trailing === undefined && syncState !== 'synced';
  const time = hasDate ? formatDateTime(item.capturedAt) : formatTime(item.capturedAt);
  const summary = item.type === 'text' ? t('types.text') : formatSize(item.sizeBytes);

  return (
    <ListRow
      testID="evidence-row"
      icon={EVIDENCE_ICONS[item.type]}
      title={getEvidenceTitle(item, t)}
      subtitle={`${time} · ${isBackupShown ? label : summary}`}
      onPress={onPress}
      trailing={
        trailing ?? (
          <View testID={`backup-${syncState}`} accessible role="img" aria-label={label}>
            <BackupIcon size={sizes.icon} color={tones[tone].foreground} />
          </View>
        )
      }
    >
      {isBackupShown && syncState === 'uploading' && <ProgressBar progress={progress} label={label} />}
    </ListRow>
  );
}
