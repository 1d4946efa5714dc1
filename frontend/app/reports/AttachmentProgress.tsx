import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../src/components/Banner';
import { ListCard } from '../../src/components/ListCard';
import { ListRow } from '../../src/components/ListRow';
import { ProgressBar } from '../../src/components/ProgressBar';
import { getEvidenceTitle } from '../../src/evidence/presentation';
import { useAttachedItems, useUploadProgress } from '../../src/reports/hooks';
import { hasDataToSend, type SentReport } from '../../src/reports/records';

const STATE_STYLES = {
  pending: { tone: 'warning', icon: Clock },
  sent: { tone: 'success', icon: CircleCheck },
  failed: { tone: 'danger', icon: CircleAlert },
} as const;

export function AttachmentProgress({ report }: { report: SentReport }): ReactElement {
  const { t } = useTranslation('reports');
  const { t: tEvidence } = useTranslation('evidence');
  const items = useAttachedItems(report.evidenceIds);
  const progress = useUploadProgress(report.id);
  return (
    <>
      {hasDataToSend(report) && <Banner tone="warning" message={t('attachments.waitingMessage')} />}
      {progress !== null && <ProgressBar progress={progress} label={t('progress.sending')} />}
      <ListCard>
        {report.attachmentStates.map((state, position) => {
          const item = items.find(({ id }) => id === report.evidenceIds[position]);
          return (
            <ListRow
              key={position}
              testID={`report-attachment-${state}`}
              {...STATE_STYLES[state]}
              title={item ? getEvidenceTitle(item, tEvidence) : t('attachments.deleted')}
              subtitle={t(`attachments.${state}`)}
            />
          );
        })}
      </ListCard>
    </>
  );
}
