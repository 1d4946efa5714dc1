import type { RouteDefinitions } from '../navigation/route-definition';

export type SafetyPlanParamList = Record<never, never>;

export const safetyPlanRoutes: RouteDefinitions<SafetyPlanParamList> = {};
