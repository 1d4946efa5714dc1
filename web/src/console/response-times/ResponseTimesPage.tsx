import { useQuery } from '@tanstack/react-query';
import { Timer } from 'lucide-react';
import { useState, type ReactElement } from 'react';

import { getResponseTimes, type ResponseTimeReport } from '../../api/generated';
import { Button } from '../components/Button';
import { Page } from '../components/Page';
import { EmptyState, ErrorState, LoadingState } from '../components/states';
import { DailyTable } from './DailyTable';
import { Summary } from './Summary';
import './response-times.css';

const DEFAULT_DAY_COUNT = 7;
const DAY_COUNTS = [1, DEFAULT_DAY_COUNT, 30, 90];
const REFRESH_INTERVAL_MS = 60_000;

function Report({ report }: { report: ResponseTimeReport }): ReactElement {
  const { alertCount, excludedCount } = report.total;
  if (alertCount === 0) {
    return (
      <EmptyState icon={Timer} title="No alerts in this period">
        Times appear here once an alert reaches the control room. Choose a longer period to see earlier ones.
      </EmptyState>
    );
  }
  return (
    <>
      <Summary report={report} />
      <p className="muted">
        Times are minutes and seconds from the moment an alert reaches the server. Left out of the share:{' '}
        {excludedCount} of {alertCount}, which ended before a responder was due or are not due yet.
      </p>
      <DailyTable report={report} />
    </>
  );
}

export function ResponseTimesPage(): ReactElement {
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const report = useQuery({
    queryKey: ['response-times', dayCount],
    queryFn: async () => (await getResponseTimes({ query: { dayCount } })).data,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  const periodButtons = DAY_COUNTS.map((count) => (
    <Button
      key={count}
      variant={count === dayCount ? 'primary' : 'secondary'}
      aria-pressed={count === dayCount}
      onClick={() => setDayCount(count)}
      data-testid={`period-${count}-button`}
    >
      {count === 1 ? 'Today' : `${count} days`}
    </Button>
  ));

  return (
    <Page title="Response times" actions={periodButtons}>
      {report.isPending && <LoadingState />}
      {report.isError && <ErrorState error={report.error} onRetry={report.refetch} />}
      {report.isSuccess && <Report report={report.data} />}
    </Page>
  );
}
