import './workspace.css';

import { SearchX } from 'lucide-react';
import { useEffect, type ReactElement } from 'react';

import { EmptyState, LoadingState } from '../../components/states';
import { ActionPanel } from '../actions/ActionPanel';
import { useFeedCommands, useFeedState } from '../feed/AlertFeed';
import { AlertHeader } from './AlertHeader';
import { AlertMap } from './AlertMap';
import { AudioCard } from './AudioCard';
import { CallerCard } from './CallerCard';
import { ContactsCard } from './ContactsCard';
import { LocationFacts } from './LocationFacts';
import { TimelineCard } from './TimelineCard';

interface AlertWorkspaceProps {
  alertId: string;
  /** Runs after this dispatcher resolves or clears the alert. */
  onClosed?: () => void;
}

export function AlertWorkspace({ alertId, onClosed }: AlertWorkspaceProps): ReactElement {
  const feed = useFeedState();
  const { watchAlert } = useFeedCommands();
  const detail = feed.detail?.id === alertId ? feed.detail : null;
  // The queue's summary fills the page until the detail arrives, and while the link is down.
  const alert = detail ?? feed.queue.get(alertId);

  useEffect(() => {
    watchAlert(alertId);
    return (): void => watchAlert(null);
  }, [alertId, watchAlert]);

  if (!alert) {
    return feed.watchErrorCode ? (
      <EmptyState icon={SearchX} title="This alert is not available">
        The link may be wrong, or the alert has been deleted.
      </EmptyState>
    ) : (
      <LoadingState />
    );
  }

  return (
    <div className="workspace" data-testid="alert-workspace">
      <div className="workspace-main">
        <AlertHeader alert={alert} checkInNote={detail?.checkInNote ?? null} />
        <section className="card location-card" aria-label="Location">
          <AlertMap trail={detail?.trail ?? []} position={alert.position} />
          {alert.position && <LocationFacts key={alertId} position={alert.position} />}
        </section>
        <AudioCard key={alertId} alert={alert} chunks={detail ? feed.audioChunks : null} />
      </div>
      <div className="workspace-side" key={alertId}>
        <ActionPanel alert={alert} onClosed={onClosed} />
        <div className="workspace-details">
          {detail ? (
            <>
              <CallerCard alert={detail} />
              <ContactsCard alert={detail} />
            </>
          ) : (
            <LoadingState />
          )}
          <TimelineCard alert={alert} entries={detail?.timeline ?? []} />
        </div>
      </div>
    </div>
  );
}
