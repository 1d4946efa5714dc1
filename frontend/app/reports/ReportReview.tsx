import { useMutation } from '@tanstack/react-query';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Send from 'lucide-react-native/icons/send';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../src/components/Banner';
import { Button } from '../../src/components/Button';
import { ListCard } from '../../src/components/ListCard';
import { ListRow } from '../../src/components/ListRow';
import { OfflineBanner } from '../../src/components/OfflineBanner';
import { Screen } from '../../src/components/Screen';
import { SectionHeading } from '../../src/components/SectionHeading';
import { Text } from '../../src/components/Text';
import { EVIDENCE_ICONS } from '../../src/evidence/components/evidence-icons';
import { getEvidenceTitle } from '../../src/evidence/presentation';
import { isImage } from '../../src/reports/attachment-upload';
import { useAttachedItems, useReportStore } from '../../src/reports/hooks';
import type { DraftReport } from '../../src/reports/records';
import { useIsOnline } from '../../src/runtime/hooks';
import type { EvidenceItem } from '../../src/vault/evidence/types';
import { useVaultErrorMessage } from '../../src/vault/hooks';
import { useAppNavigation } from '../navigation/hooks';
import { OfficialComplaintCard } from './OfficialComplaintCard';
import { RefusalBanner } from './RefusalBanner';
import { ReportContent } from './ReportContent';

function AttachmentDisclosure({
  item,
  isAnonymous,
}: {
  item: EvidenceItem;
  isAnonymous: boolean;
}): ReactElement {
  const { t } = useTranslation('reports');
  const { t: tEvidence } = useTranslation('evidence');
  const anonymousKey = isImage(item) ? 'review.imageCopy' : 'review.fileCopy';
  return (
    <ListRow
      testID="report-attachment"
      icon={EVIDENCE_ICONS[item.type]}
      tone={isAnonymous && !isImage(item) ? 'warning' : 'primary'}
      title={getEvidenceTitle(item, tEvidence)}
      subtitle={t(isAnonymous ? anonymousKey : 'review.exactCopy')}
    />
  );
}

export function ReportReview({ report }: { report: DraftReport }): ReactElement {
  const { t } = useTranslation('reports');
  const { t: tCommon } = useTranslation();
  const navigation = useAppNavigation();
  const store = useReportStore();
  const isOnline = useIsOnline();
  const getErrorMessage = useVaultErrorMessage();
  const items = useAttachedItems(report.evidenceIds);
  const identity = report.anonymous ? 'anonymous' : 'named';
  const queueing = useMutation({
    mutationFn: () =>
      store.updateReport(report.id, (current) =>
        current.status === 'draft' && current.officialType
          ? {
              ...current,
              status: 'queued',
              officialType: current.officialType,
              evidenceIds: items.map(({ id }) => id),
            }
          : current,
      ),
  });
  const openForm = (): void => navigation.replace('ReportForm', { reportId: report.id });

  return (
    <Screen
      testID="report-review-screen"
      title={t('review.title')}
      onBack={openForm}
      footer={
        <>
          {queueing.error && <Banner tone="danger" message={getErrorMessage(queueing.error)} />}
          <Button
            testID="report-send"
            icon={Send}
            label={t(isOnline ? 'review.send' : 'review.sendLater')}
            isLoading={queueing.isPending}
            onPress={() => queueing.mutate()}
          />
        </>
      }
    >
      <RefusalBanner report={report} />
      <OfflineBanner message={t('progress.queuedMessage')} />
      <OfficialComplaintCard report={report} />
      <SectionHeading>{t('review.who')}</SectionHeading>
      <ListCard testID="report-audience">
        <ListRow icon={Users} title={t('review.reviewers')} subtitle={t('review.reviewersMessage')} />
        <ListRow
          icon={report.anonymous ? EyeOff : UserRound}
          title={t(`review.${identity}`)}
          subtitle={t(`review.${identity}Message`)}
        />
      </ListCard>
      <SectionHeading>{t('review.what')}</SectionHeading>
      <ReportContent report={report} />
      {items.length > 0 && (
        <ListCard>
          {items.map((item) => (
            <AttachmentDisclosure key={item.id} item={item} isAnonymous={report.anonymous} />
          ))}
        </ListCard>
      )}
      {items.length > 0 && (
        <Text variant="caption" color="textMuted">
          {t('review.attachmentsNote')}
        </Text>
      )}
      <Button testID="report-edit" variant="secondary" label={tCommon('actions.edit')} onPress={openForm} />
    </Screen>
  );
}
