import type { RouteDefinitions } from '../navigation/route-definition';

export type ChatParamList = Record<never, never>;

export const chatRoutes: RouteDefinitions<ChatParamList> = {};
