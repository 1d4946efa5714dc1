import type { RouteDefinitions } from '../navigation/route-definition';

export type PanicParamList = Record<never, never>;

export const panicRoutes: RouteDefinitions<PanicParamList> = {};
