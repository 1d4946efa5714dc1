import type { ReportPrefill } from '../../src/reports/records';
import type { RouteDefinitions } from '../navigation/route-definition';

export type ReportsParamList = {
  Reports: undefined;
  ReportForm: { reportId?: string; prefill?: ReportPrefill } | undefined;
  /** The review of a draft, or the progress of a report that she has sent. */
  Report: { reportId: string };
  ComplaintBodies: { reportId: string };
};

export const reportsRoutes: RouteDefinitions<ReportsParamList> = {
  Reports: {
    access: 'pin',
    getComponent: () => (require('./ReportsScreen') as typeof import('./ReportsScreen')).ReportsScreen,
  },
  ReportForm: {
    access: 'pin',
    getComponent: () =>
      (require('./ReportFormScreen') as typeof import('./ReportFormScreen')).ReportFormScreen,
  },
  Report: {
    access: 'pin',
    getComponent: () => (require('./ReportScreen') as typeof import('./ReportScreen')).ReportScreen,
  },
  ComplaintBodies: {
    access: 'pin',
    getComponent: () =>
      (require('./ComplaintBodiesScreen') as typeof import('./ComplaintBodiesScreen')).ComplaintBodiesScreen,
  },
};
