import type { ReactElement } from 'react';

import type { ResponseTimes } from '../../api/generated';

const RESULTS = [
  { field: 'onTimeCount', label: 'On time', className: 'result-on-time' },
  { field: 'lateCount', label: 'Late', className: 'result-late' },
  { field: 'noArrivalCount', label: 'Nobody arrived', className: 'result-no-arrival' },
] as const;

/** Decorative: the same counts are always beside it as text. */
export function ResultBar({ times }: { times: ResponseTimes }): ReactElement {
  return (
    <div className="result-bar" aria-hidden>
      {RESULTS.filter(({ field }) => times[field] > 0).map(({ field, className }) => (
        <span key={field} className={className} style={{ flexGrow: times[field] }} />
      ))}
    </div>
  );
}

export function ResultLegend({ times }: { times: ResponseTimes }): ReactElement {
  return (
    <ul className="result-legend">
      {RESULTS.map(({ field, label, className }) => (
        <li key={field}>
          <span className={className} />
          {label} <strong className="numeric">{times[field]}</strong>
        </li>
      ))}
    </ul>
  );
}
