import type { ReactElement } from 'react';

import type { ResponseTimeReport } from '../../api/generated';
import { formatDate } from '../formatting';
import { formatOnTimeShare, formatSeconds } from './figures';
import { ResultBar } from './ResultBar';

export function DailyTable({ report }: { report: ResponseTimeReport }): ReactElement {
  return (
    <div className="card">
      <table className="table numeric">
        <thead>
          <tr>
            <th>Day</th>
            <th>Alerts</th>
            <th>Within target</th>
            <th>On time</th>
            <th>Late</th>
            <th>Nobody arrived</th>
            <th>Median to acknowledge</th>
            <th>Median to arrive</th>
          </tr>
        </thead>
        <tbody>
          {report.days.map((times) => (
            <tr key={times.day} data-testid="response-times-day">
              <th scope="row">{formatDate(times.day)}</th>
              <td>{times.alertCount}</td>
              <td>
                <div className="daily-share">
                  {formatOnTimeShare(times)}
                  <ResultBar times={times} />
                </div>
              </td>
              <td>{times.onTimeCount}</td>
              <td>{times.lateCount}</td>
              <td>{times.noArrivalCount}</td>
              <td>{formatSeconds(times.medianAcknowledgementSeconds)}</td>
              <td>
                {formatSeconds(times.medianArrivalSeconds)}
                {(times.medianArrivalSeconds ?? 0) > report.targetSeconds && (
                  <span className="over-target"> (over target)</span>
                )}
              </td>
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}
