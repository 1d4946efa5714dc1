import type { RouteDefinitions } from '../navigation/route-definition';

export type ReportsParamList = Record<never, never>;

export const reportsRoutes: RouteDefinitions<ReportsParamList> = {};
