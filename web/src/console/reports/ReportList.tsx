import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { Inbox } from 'lucide-react';
import type { ReactElement } from 'react';
import { Link } from 'react-router';

import { listReports, type ReportSummary } from '../../api/generated';
import { PaginationFooter } from '../components/PaginationFooter';
import { EmptyState, LoadingState } from '../components/states';
import { formatDate } from '../formatting';
import { OFFICIAL_TYPE_LABELS } from './labels';
import { REPORT_OVERVIEW_QUERY_KEY, type ReportFilter } from './queries';
import { StatusBadge } from './StatusBadge';

function ReportRow({ report }: { report: ReportSummary }): ReactElement {
  const facts = [
    OFFICIAL_TYPE_LABELS[report.officialType],
    report.isAnonymous ? 'Anonymous' : 'Named',
    report.attachmentCount > 0 && `${report.attachmentCount} attached`,
  ];
  return (
    <tr data-testid="report-row">
      <th scope="row" className="numeric report-unbroken">
        <Link to={`/reports/${report.id}`}>{report.reference}</Link>
      </th>
      <td>
        <span className="user-text">{report.institution}</span>
        <p className="muted">{facts.filter(Boolean).join(' · ')}</p>
      </td>
      <td className="report-unbroken">{formatDate(report.submittedOn)}</td>
      <td>
        <StatusBadge status={report.status} />
      </td>
    </tr>
  );
}

export function ReportList({ filter }: { filter: ReportFilter }): ReactElement {
  const list = useInfiniteQuery({
    queryKey: [REPORT_OVERVIEW_QUERY_KEY, 'list', filter],
    initialPageParam: 0,
    placeholderData: keepPreviousData,
    queryFn: async ({ pageParam, signal }) =>
      (await listReports({ query: { ...filter, offset: pageParam }, signal })).data,
    getNextPageParam: (page, _pages, offset) => {
      const nextOffset = offset + page.reports.length;
      return nextOffset < page.totalCount ? nextOffset : undefined;
    },
  });
  // A report that arrives between two pages shifts the offsets, so a row can come twice.
  const reportsById = new Map(
    list.data?.pages.flatMap((page) => page.reports).map((report) => [report.id, report]),
  );

  return (
    <>
      {list.isPending && <LoadingState />}
      {list.isSuccess && reportsById.size === 0 && (
        <EmptyState icon={Inbox} title="No reports here">
          {Object.values(filter).some(Boolean)
            ? 'No report matches these filters.'
            : 'Reports sent from the app appear here. Anonymous ones appear the next day.'}
        </EmptyState>
      )}
      {reportsById.size > 0 && (
        <div className="card report-table">
          <table className="table">
            <thead>
              <tr>
                <th>
                  Report ({reportsById.size} of {list.data?.pages[0]?.totalCount})
                </th>
                <th>Institution</th>
                <th>Sent</th>
                <th>Status</th>
              </tr>
            </thead>
            <tbody>
              {[...reportsById.values()].map((report) => (
                <ReportRow key={report.id} report={report} />
              ))}
            </tbody>
          </table>
        </div>
      )}
      <PaginationFooter query={list} testId="report-more-button" />
    </>
  );
}
