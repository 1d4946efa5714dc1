import type { RouteDefinitions } from '../navigation/route-definition';

export type FindHelpParamList = Record<never, never>;

export const findHelpRoutes: RouteDefinitions<FindHelpParamList> = {};
