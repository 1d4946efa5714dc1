import type { PlanSection } from '../../src/safety-plan/plan';
import type { RouteDefinitions } from '../navigation/route-definition';

export type PlanPageName = 'check' | 'result' | PlanSection;

export type SafetyPlanParamList = {
  SafetyPlan: { planId: string; page?: PlanPageName } | undefined;
};

export const safetyPlanRoutes: RouteDefinitions<SafetyPlanParamList> = {
  SafetyPlan: {
    access: 'pin',
    getComponent: () =>
      (require('./SafetyPlanScreen') as typeof import('./SafetyPlanScreen')).SafetyPlanScreen,
  },
};
