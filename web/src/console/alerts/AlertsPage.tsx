import './alerts.css';

import { ShieldCheck } from 'lucide-react';
import { useMemo, type ReactElement } from 'react';
import { Navigate, useNavigate, useParams } from 'react-router';

import { EmptyState, LoadingState } from '../components/states';
import { useFeedState } from './feed/AlertFeed';
import { Queue } from './queue/Queue';
import { orderQueue } from './queue/queue-order';
import { AlertWorkspace } from './workspace/AlertWorkspace';

export function AlertsPage(): ReactElement {
  const { connection, queue } = useFeedState();
  const selectedAlertId = useParams()['*'] || undefined;
  const navigate = useNavigate();
  const alerts = useMemo(() => orderQueue(queue.values()), [queue]);

  if (!selectedAlertId) {
    if (alerts[0]) {
      return <Navigate to={`/alerts/${alerts[0].id}`} replace />;
    }
    return connection === 'live' ? (
      <EmptyState icon={ShieldCheck} title="No open alerts">
        Keep this page open. A new alert opens here and sounds the alarm until somebody acknowledges it.
      </EmptyState>
    ) : (
      <LoadingState />
    );
  }

  return (
    <div className="alerts-page">
      <Queue
        alerts={alerts}
        selectedAlertId={selectedAlertId}
        onSelect={(alertId) => void navigate(`/alerts/${alertId}`, { replace: true })}
      />
      <AlertWorkspace
        alertId={selectedAlertId}
        onClosed={() => void navigate('/alerts', { replace: true })}
      />
    </div>
  );
}
