import type { RouteDefinitions } from '../navigation/route-definition';

export type CheckInParamList = Record<never, never>;

export const checkInRoutes: RouteDefinitions<CheckInParamList> = {};
