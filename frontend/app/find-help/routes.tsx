import type { ServicePoint } from '../../src/api/generated';
import type { ServiceFilter } from '../../src/find-help/services';
import type { RouteDefinitions } from '../navigation/route-definition';

export type FindHelpParamList = {
  FindHelp: { filter?: ServiceFilter } | undefined;
  /** `service` is shown until the server answers, and offline. */
  ServiceDetail: { serviceId: string; service?: ServicePoint; distanceKm?: number };
  Helplines: undefined;
};

export const findHelpRoutes: RouteDefinitions<FindHelpParamList> = {
  FindHelp: {
    access: 'public',
    getComponent: () => (require('./FindHelpScreen') as typeof import('./FindHelpScreen')).FindHelpScreen,
  },
  ServiceDetail: {
    access: 'public',
    getComponent: () =>
      (require('./ServiceDetailScreen') as typeof import('./ServiceDetailScreen')).ServiceDetailScreen,
  },
  Helplines: {
    access: 'public',
    getComponent: () => (require('./HelplinesScreen') as typeof import('./HelplinesScreen')).HelplinesScreen,
  },
};
