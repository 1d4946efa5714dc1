import type { RouteDefinitions } from '../navigation/route-definition';

export type VaultParamList = Record<never, never>;

export const vaultRoutes: RouteDefinitions<VaultParamList> = {};
