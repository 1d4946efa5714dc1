import type { RouteDefinitions } from '../navigation/route-definition';

/** The caller makes the id of a new record, so that a form reopened after a lock finds what was saved. */
export type CasesParamList = {
  Cases: undefined;
  CaseDetail: { caseId: string };
  CaseForm: { caseId: string; isNew: boolean };
  CaseDateForm: { caseId: string; dateId: string };
  InteractionForm: { caseId: string; interactionId: string };
  LegalHelp: undefined;
};

export const casesRoutes: RouteDefinitions<CasesParamList> = {
  Cases: {
    access: 'pin',
    getComponent: () => (require('./CasesScreen') as typeof import('./CasesScreen')).CasesScreen,
  },
  CaseDetail: {
    access: 'pin',
    getComponent: () =>
      (require('./CaseDetailScreen') as typeof import('./CaseDetailScreen')).CaseDetailScreen,
  },
  CaseForm: {
    access: 'pin',
    getComponent: () => (require('./CaseFormScreen') as typeof import('./CaseFormScreen')).CaseFormScreen,
  },
  CaseDateForm: {
    access: 'pin',
    getComponent: () =>
      (require('./CaseDateFormScreen') as typeof import('./CaseDateFormScreen')).CaseDateFormScreen,
  },
  InteractionForm: {
    access: 'pin',
    getComponent: () =>
      (require('./InteractionFormScreen') as typeof import('./InteractionFormScreen')).InteractionFormScreen,
  },
  LegalHelp: {
    access: 'pin',
    getComponent: () => (require('./LegalHelpScreen') as typeof import('./LegalHelpScreen')).LegalHelpScreen,
  },
};
