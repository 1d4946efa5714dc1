import { useMutation } from '@tanstack/react-query';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../src/components/Banner';
import { Button } from '../../src/components/Button';
import { Card } from '../../src/components/Card';
import { Dialog } from '../../src/components/Dialog';
import { Hero } from '../../src/components/Hero';
import { Screen } from '../../src/components/Screen';
import { SectionHeading } from '../../src/components/SectionHeading';
import { Spinner } from '../../src/components/Spinner';
import { Text } from '../../src/components/Text';
import { useIsSending, useReportStore, useStatusCheck } from '../../src/reports/hooks';
import type { QueuedReport, SentReport } from '../../src/reports/records';
import { getReportSender } from '../../src/reports/report-sender';
import { useIsOnline, useRuntime, useService } from '../../src/runtime/hooks';
import { useVaultErrorMessage } from '../../src/vault/hooks';
import { AttachmentProgress } from './AttachmentProgress';
import { DeleteReportButton } from './DeleteReportButton';
import { OfficialComplaintCard } from './OfficialComplaintCard';
import { STATUS_STYLES } from './presentation';
import { ReportContent } from './ReportContent';

function QueuedStatus({ report }: { report: QueuedReport }): ReactElement {
  const { t } = useTranslation('reports');
  const { t: tCommon } = useTranslation();
  const store = useReportStore();
  const runtime = useRuntime();
  const sender = useService(getReportSender);
  const isOnline = useIsOnline();
  const getErrorMessage = useVaultErrorMessage();
  const isSending = useIsSending(report.id);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const withdrawal = useMutation({
    async mutationFn() {
      await store.updateReport(report.id, (current) =>
        current.status === 'queued' ? { ...current, status: 'draft', refusalCode: null } : current,
      );
      // An outbox entry that stays on disk would be sent after a restart.
      await runtime.flushStore();
    },
  });

  return (
    <>
      <Hero
        {...STATUS_STYLES.queued}
        title={t(isSending ? 'progress.sending' : 'status.queued')}
        message={t('progress.queuedMessage')}
      />
      {isSending && <Spinner />}
      {!isSending && isOnline && (
        <Banner
          testID="report-retrying"
          tone="warning"
          message={t('progress.retrying')}
          action={{
            testID: 'report-retry',
            label: tCommon('actions.retry'),
            onPress: () => sender.retryNow(),
          }}
        />
      )}
      {!isSending && (
        <Button
          testID="report-withdraw"
          variant="secondary"
          label={t('progress.withdraw')}
          onPress={() => setIsDialogVisible(true)}
        />
      )}
      <Dialog
        testID="report-withdraw-dialog"
        isVisible={isDialogVisible}
        isLoading={isSending || withdrawal.isPending}
        title={t('progress.withdraw')}
        message={t('progress.withdrawMessage')}
        confirmLabel={t('progress.withdraw')}
        onConfirm={() => withdrawal.mutate()}
        onCancel={() => setIsDialogVisible(false)}
      >
        {withdrawal.error && <Banner tone="danger" message={getErrorMessage(withdrawal.error)} />}
      </Dialog>
    </>
  );
}

function SentStatus({ report }: { report: SentReport }): ReactElement {
  const { t } = useTranslation('reports');
  const getErrorMessage = useVaultErrorMessage();
  const check = useStatusCheck(report);
  const { status, reference } = report;
  return (
    <>
      <Hero
        {...STATUS_STYLES[status]}
        title={t(`progress.${status}`)}
        message={t(`progress.${status}Message`)}
      />
      {status === 'submitted' && report.anonymous && <Banner message={t('progress.anonymousDelay')} />}
      <Card>
        <Text variant="caption" color="textMuted" align="center">
          {t('progress.reference')}
        </Text>
        <Text
          testID="report-reference"
          variant="title"
          color="primary"
          align="center"
          maxFontSizeMultiplier={1.3}
        >
          {reference}
        </Text>
        {status === 'submitted' && (
          <Button
            testID="report-check-status"
            variant="secondary"
            isCompact
            icon={RefreshCw}
            label={t('progress.check')}
            isLoading={check.isPending}
            onPress={() => check.mutate()}
          />
        )}
        {status === 'submitted' && check.isSuccess && (
          <Text variant="caption" color="textMuted" align="center" aria-live="polite">
            {t('progress.notReceivedYet')}
          </Text>
        )}
        {check.error && (
          <Banner testID="report-check-failed" tone="warning" message={getErrorMessage(check.error)} />
        )}
      </Card>
      {report.evidenceIds.length > 0 && <AttachmentProgress report={report} />}
    </>
  );
}

export function ReportProgress({ report }: { report: QueuedReport | SentReport }): ReactElement {
  const { t } = useTranslation('reports');
  const store = useReportStore();
  return (
    <Screen testID={`report-${report.status}-screen`} title={t('progress.title')}>
      {report.status === 'queued' ? <QueuedStatus report={report} /> : <SentStatus report={report} />}
      <OfficialComplaintCard report={report} />
      <SectionHeading>{t('review.what')}</SectionHeading>
      <ReportContent report={report} />
      {report.status !== 'queued' && (
        <DeleteReportButton report={report} onDelete={() => store.deleteReport(report.id)} />
      )}
    </Screen>
  );
}
