import type { RouteDefinitions } from '../navigation/route-definition';

export type CasesParamList = Record<never, never>;

export const casesRoutes: RouteDefinitions<CasesParamList> = {};
