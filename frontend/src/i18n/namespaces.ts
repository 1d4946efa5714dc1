import { alertsLocales } from '../alerts/locales';
import { casesLocales } from '../cases/locales';
import { chatLocales } from '../chat/locales';
import { checkInLocales } from '../check-in/locales';
import { contactsLocales } from '../contacts/locales';
import { evidenceLocales } from '../evidence/locales';
import { findHelpLocales } from '../find-help/locales';
import { guidesLocales } from '../guides/locales';
import { homeLocales } from '../home/locales';
import { onboardingLocales } from '../onboarding/locales';
import { quickExitLocales } from '../quick-exit/locales';
import { reportsLocales } from '../reports/locales';
import { safetyPlanLocales } from '../safety-plan/locales';
import { settingsLocales } from '../settings/locales';
import { vaultLocales } from '../vault/locales';
import { commonLocales } from './locales';

export const localesByNamespace = {
  common: commonLocales,
  alerts: alertsLocales,
  cases: casesLocales,
  chat: chatLocales,
  checkIn: checkInLocales,
  contacts: contactsLocales,
  evidence: evidenceLocales,
  findHelp: findHelpLocales,
  guides: guidesLocales,
  home: homeLocales,
  onboarding: onboardingLocales,
  quickExit: quickExitLocales,
  reports: reportsLocales,
  safetyPlan: safetyPlanLocales,
  settings: settingsLocales,
  vault: vaultLocales,
};
