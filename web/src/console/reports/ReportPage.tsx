import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { ArrowLeft, Check } from 'lucide-react';
import type { ReactElement } from 'react';
import { Link } from 'react-router';

import { getReport, markReportReceived, type ReportDetail } from '../../api/generated';
import { getErrorMessage } from '../api-errors';
import { Button } from '../components/Button';
import { Notice } from '../components/Notice';
import { Page } from '../components/Page';
import { ErrorState, LoadingState } from '../components/states';
import { formatDate, formatPhoneNumber } from '../formatting';
import { Attachment } from './Attachment';
import { OFFICIAL_TYPE_LABELS } from './labels';
import { REPORT_OVERVIEW_QUERY_KEY } from './queries';
import { StatusBadge } from './StatusBadge';

function ReportFacts({ report }: { report: ReportDetail }): ReactElement {
  const { reporter } = report;
  const facts = {
    Institution: report.institution,
    'Type of official': OFFICIAL_TYPE_LABELS[report.officialType],
    'Date of the incident': formatDate(report.incidentOn),
    Place: report.place || 'Not given',
    Sent: formatDate(report.submittedOn),
    From: reporter
      ? [reporter.displayName, formatPhoneNumber(reporter.phone)].filter(Boolean).join(', ')
      : 'Anonymous',
  };
  return (
    <section className="card stack" data-testid="report-facts">
      <div className="row-between">
        <h2 className="section-title">Details</h2>
        <StatusBadge status={report.status} />
      </div>
      <dl className="stack report-facts">
        {Object.entries(facts).map(([label, value]) => (
          <div key={label}>
            <dt className="muted">{label}</dt>
            <dd className="user-text">{value}</dd>
          </div>
        ))}
      </dl>
      {reporter && <Notice tone="warning">Someone else may answer this phone or read its messages.</Notice>}
    </section>
  );
}

function ReportAttachments({ report }: { report: ReportDetail }): ReactElement {
  const missingCount = report.attachmentCount - report.attachments.length;
  return (
    <section className="card stack">
      <h2 className="section-title">Attachments</h2>
      <p className="muted">Files are not scanned for malware. Open a download only if you need to.</p>
      {missingCount > 0 && (
        <Notice tone="neutral">
          Not here yet: {missingCount} of {report.attachmentCount}.
          {report.isAnonymous && ' An anonymous file appears the day after it leaves the phone.'}
        </Notice>
      )}
      <ul className="report-attachments">
        {report.attachments.map((attachment) => (
          <Attachment key={attachment.position} reportId={report.id} attachment={attachment} />
        ))}
      </ul>
    </section>
  );
}

export function ReportPage({ reportId }: { reportId: string }): ReactElement {
  const queryClient = useQueryClient();
  const path = { report_id: reportId };
  const queryKey = ['report', reportId];
  // Without a cache, every view reaches the audit log.
  const query = useQuery({
    queryKey,
    gcTime: 0,
    queryFn: async ({ signal }) => (await getReport({ path, signal })).data,
  });
  const marking = useMutation({
    mutationFn: () => markReportReceived({ path }),
    onSuccess({ data }) {
      queryClient.setQueryData(queryKey, data);
      queryClient.removeQueries({ queryKey: [REPORT_OVERVIEW_QUERY_KEY] });
    },
  });
  const report = query.data;

  return (
    <Page
      title={report ? `Report ${report.reference}` : 'Report'}
      actions={
        <>
          <Link className="button button-plain" to="/reports" data-testid="report-back-link">
            <ArrowLeft size={18} />
            All reports
          </Link>
          {report?.status === 'submitted' && (
            <Button
              disabled={marking.isPending}
              onClick={() => marking.mutate()}
              data-testid="report-receive-button"
            >
              <Check size={18} />
              Mark received
            </Button>
          )}
        </>
      }
    >
      {query.isPending && <LoadingState />}
      {query.error && <ErrorState error={query.error} onRetry={query.refetch} />}
      {marking.error && <Notice tone="error">{getErrorMessage(marking.error)}</Notice>}
      {marking.isSuccess && <Notice tone="success">The sender now sees this report as received.</Notice>}
      {report && (
        <div className="report-columns">
          <div className="report-column">
            <section className="card stack">
              <h2 className="section-title">What happened</h2>
              <p className="user-text report-text" data-testid="report-description">
                {report.description}
              </p>
            </section>
            {report.attachmentCount > 0 && <ReportAttachments report={report} />}
          </div>
          <ReportFacts report={report} />
        </div>
      )}
    </Page>
  );
}
