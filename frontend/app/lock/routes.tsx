import type { RouteDefinitions } from '../navigation/route-definition';

export type LockParamList = Record<never, never>;

export const lockRoutes: RouteDefinitions<LockParamList> = {};
