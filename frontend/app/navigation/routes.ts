import { casesRoutes, type CasesParamList } from '../cases/routes';
import { chatRoutes, type ChatParamList } from '../chat/routes';
import { checkInRoutes, type CheckInParamList } from '../check-in/routes';
import { findHelpRoutes, type FindHelpParamList } from '../find-help/routes';
import { guidesRoutes, type GuidesParamList } from '../guides/routes';
import { lockRoutes, type LockParamList } from '../lock/routes';
import { panicRoutes, type PanicParamList } from '../panic/routes';
import { reportsRoutes, type ReportsParamList } from '../reports/routes';
import { safetyPlanRoutes, type SafetyPlanParamList } from '../safety-plan/routes';
import { settingsRoutes, type SettingsParamList } from '../settings/routes';
import { vaultRoutes, type VaultParamList } from '../vault/routes';
import type { RouteDefinitions } from './route-definition';

type FeatureParamList = CasesParamList &
  ChatParamList &
  CheckInParamList &
  FindHelpParamList &
  GuidesParamList &
  LockParamList &
  PanicParamList &
  ReportsParamList &
  SafetyPlanParamList &
  SettingsParamList &
  VaultParamList;

export type RootParamList = FeatureParamList & {
  Tabs: undefined;
  Onboarding: undefined;
  Contacts: undefined;
};

export const featureRoutes: RouteDefinitions<FeatureParamList> = {
  ...casesRoutes,
  ...chatRoutes,
  ...checkInRoutes,
  ...findHelpRoutes,
  ...guidesRoutes,
  ...lockRoutes,
  ...panicRoutes,
  ...reportsRoutes,
  ...safetyPlanRoutes,
  ...settingsRoutes,
  ...vaultRoutes,
};
