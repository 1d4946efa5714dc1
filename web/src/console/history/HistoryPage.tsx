import { useInfiniteQuery } from '@tanstack/react-query';
import { History } from 'lucide-react';
import type { ReactElement } from 'react';
import { Link, useParams } from 'react-router';

import { listAlertHistory, type AlertSummary } from '../../api/generated';
import { AlertBadges } from '../alerts/AlertBadges';
import { getCallerName } from '../alerts/labels';
import { AlertWorkspace } from '../alerts/workspace/AlertWorkspace';
import { Page } from '../components/Page';
import { PaginationFooter } from '../components/PaginationFooter';
import { EmptyState, LoadingState } from '../components/states';
import { formatDate, formatDuration, formatTime } from '../formatting';

function formatResponseTime(alert: AlertSummary, at: string | null): string {
  return at ? formatDuration(Date.parse(at) - Date.parse(alert.receivedAt)) : '–';
}

function HistoryRow({ alert }: { alert: AlertSummary }): ReactElement {
  const isLate = alert.arrivedAt !== null && Date.parse(alert.arrivedAt) > Date.parse(alert.arrivalTargetAt);
  return (
    <tr data-testid="history-alert">
      <th scope="row">
        <Link to={`/history/${alert.id}`}>{getCallerName(alert)}</Link>
      </th>
      <td className="numeric">
        {formatDate(alert.startedAt)}, {formatTime(alert.startedAt)}
      </td>
      <td>
        <AlertBadges alert={alert} />
      </td>
      <td>{alert.dispatcher?.name ?? '–'}</td>
      <td className="numeric">{formatResponseTime(alert, alert.ackAt)}</td>
      <td className={isLate ? 'numeric over-target' : 'numeric'}>
        {formatResponseTime(alert, alert.arrivedAt)}
        {isLate && ' (over target)'}
      </td>
    </tr>
  );
}

function HistoryList(): ReactElement {
  const history = useInfiniteQuery({
    queryKey: ['alert-history'],
    initialPageParam: null as string | null,
    queryFn: async ({ pageParam }) => (await listAlertHistory({ query: { before: pageParam } })).data,
    getNextPageParam: (page) => page.nextBefore,
  });
  const alerts = history.data?.pages.flatMap((page) => page.alerts);

  return (
    <Page title="History">
      {history.isPending && <LoadingState />}
      {alerts?.length === 0 && (
        <EmptyState icon={History} title="No closed alerts yet">
          An alert moves here once a dispatcher resolves or clears it.
        </EmptyState>
      )}
      {alerts && alerts.length > 0 && (
        <div className="card">
          <table className="table">
            <thead>
              <tr>
                <th>Caller</th>
                <th>Started</th>
                <th>How it ended</th>
                <th>Dispatcher</th>
                <th>Acknowledged after</th>
                <th>Arrived after</th>
              </tr>
            </thead>
            <tbody>
              {alerts.map((alert) => (
                <HistoryRow key={alert.id} alert={alert} />
              ))}
            </tbody>
          </table>
        </div>
      )}
      <PaginationFooter query={history} label="Show older alerts" testId="history-more-button" />
    </Page>
  );
}

export function HistoryPage(): ReactElement {
  const alertId = useParams()['*'];
  return alertId ? <AlertWorkspace alertId={alertId} /> : <HistoryList />;
}
