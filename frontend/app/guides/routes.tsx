import type { RouteDefinitions } from '../navigation/route-definition';

export type GuidesParamList = Record<never, never>;

export const guidesRoutes: RouteDefinitions<GuidesParamList> = {};
