import type { ListReportsData } from '../../api/generated';

/** Prefixes the keys of the list and the counts, which both change when a report is marked received. */
export const REPORT_OVERVIEW_QUERY_KEY = 'report-overview';

export type ReportFilter = Omit<NonNullable<ListReportsData['query']>, 'offset'>;
