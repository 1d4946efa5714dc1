import type { ReactElement } from 'react';

import type { ResponseTimeReport } from '../../api/generated';
import { Badge } from '../components/Badge';
import { countDueAlerts, formatOnTimeShare, formatSeconds } from './figures';
import { ResultBar, ResultLegend } from './ResultBar';

interface DurationCardProps {
  title: string;
  medianSeconds: number | null;
  p90Seconds: number | null;
  targetSeconds?: number;
}

function DurationCard({ title, medianSeconds, p90Seconds, targetSeconds }: DurationCardProps): ReactElement {
  const isOverTarget = (p90Seconds ?? 0) > (targetSeconds ?? Infinity);
  return (
    <section className="card stack">
      <h2 className="section-title">{title}</h2>
      <p>
        <span className="headline-figure numeric">{formatSeconds(medianSeconds)}</span> median
      </p>
      <p className="muted">
        {p90Seconds === null ? 'None recorded in this period' : `9 in 10 within ${formatSeconds(p90Seconds)}`}{' '}
        {isOverTarget && <Badge tone="error">Over target</Badge>}
      </p>
    </section>
  );
}

export function Summary({ report }: { report: ResponseTimeReport }): ReactElement {
  const { total, targetSeconds } = report;
  return (
    <div className="response-summary">
      <section className="card stack">
        <h2 className="section-title">Reached within {targetSeconds / 60} minutes</h2>
        <p data-testid="on-time-share">
          <span className="headline-figure numeric">{formatOnTimeShare(total)}</span> {total.onTimeCount} of{' '}
          {countDueAlerts(total)}
        </p>
        <ResultBar times={total} />
        <ResultLegend times={total} />
      </section>
      <DurationCard
        title="Time to acknowledge"
        medianSeconds={total.medianAcknowledgementSeconds}
        p90Seconds={total.p90AcknowledgementSeconds}
      />
      <DurationCard
        title="Time to arrive"
        medianSeconds={total.medianArrivalSeconds}
        p90Seconds={total.p90ArrivalSeconds}
        targetSeconds={targetSeconds}
      />
    </div>
  );
}
