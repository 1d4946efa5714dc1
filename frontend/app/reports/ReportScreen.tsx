import type { ReactElement } from 'react';

import { REPORT_RECORD } from '../../src/reports/records';
import { useVaultRecords } from '../../src/vault/hooks';
import { useRouteParams } from '../navigation/hooks';
import { ReportProgress } from './ReportProgress';
import { ReportReview } from './ReportReview';
import { ReportsScreen } from './ReportsScreen';

export function ReportScreen(): ReactElement {
  const { reportId } = useRouteParams<'Report'>();
  const report = useVaultRecords(REPORT_RECORD).records.find(({ id }) => id === reportId);
  // A "not found" message would reveal to the decoy that another vault has this report.
  if (!report) return <ReportsScreen />;
  return report.status === 'draft' ? <ReportReview report={report} /> : <ReportProgress report={report} />;
}
