import type { RouteDefinitions } from '../navigation/route-definition';

export type CheckInParamList = { CheckIn: undefined };

export const checkInRoutes: RouteDefinitions<CheckInParamList> = {
  CheckIn: {
    access: 'signed-in',
    getComponent: () => (require('./CheckInScreen') as typeof import('./CheckInScreen')).CheckInScreen,
  },
};
