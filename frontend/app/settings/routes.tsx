import type { RouteDefinitions } from '../navigation/route-definition';

export type SettingsParamList = Record<never, never>;

export const settingsRoutes: RouteDefinitions<SettingsParamList> = {};
