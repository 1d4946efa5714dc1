import { casesRoutes, type CasesParamList } from '../cases/routes';
import { chatRoutes, type ChatParamList } from '../chat/routes';
import { checkInRoutes, type CheckInParamList } from '../check-in/routes';
import { contactsRoutes, type ContactsParamList } from '../contacts/routes';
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
  ContactsParamList &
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
};

export const featureRoutes: RouteDefinitions<FeatureParamList> = {
  ...casesRoutes,
  ...chatRoutes,
  ...checkInRoutes,
  ...contactsRoutes,
  ...findHelpRoutes,
  ...guidesRoutes,
  ...lockRoutes,
  ...panicRoutes,
  ...reportsRoutes,
  ...safetyPlanRoutes,
  ...settingsRoutes,
  ...vaultRoutes,
};

export const PIN_ROUTE_NAMES = Object.entries(featureRoutes)
  .filter(([, { access }]) => access === 'pin')
  .map(([name]) => name);
