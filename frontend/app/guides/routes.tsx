import type { GuideId } from '../../src/guides/guides';
import type { RouteDefinitions } from '../navigation/route-definition';

export type GuidesParamList = {
  Guides: undefined;
  Guide: { guideId: GuideId };
};

export const guidesRoutes: RouteDefinitions<GuidesParamList> = {
  Guides: {
    access: 'public',
    getComponent: () => (require('./GuidesScreen') as typeof import('./GuidesScreen')).GuidesScreen,
  },
  Guide: {
    access: 'public',
    getComponent: () => (require('./GuideScreen') as typeof import('./GuideScreen')).GuideScreen,
  },
};
