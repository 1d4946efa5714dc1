import type { RouteDefinitions } from '../navigation/route-definition';

export type PanicParamList = {
  PanicActive: undefined;
  PracticeIntro: undefined;
  PracticeAlert: undefined;
  PracticeMessages: undefined;
  BatteryGuidance: undefined;
};

export const panicRoutes: RouteDefinitions<PanicParamList> = {
  PanicActive: {
    access: 'signed-in',
    getComponent: () =>
      (require('./PanicActiveScreen') as typeof import('./PanicActiveScreen')).PanicActiveScreen,
  },
  PracticeIntro: {
    access: 'signed-in',
    getComponent: () =>
      (require('./PracticeIntroScreen') as typeof import('./PracticeIntroScreen')).PracticeIntroScreen,
  },
  PracticeAlert: {
    access: 'signed-in',
    getComponent: () =>
      (require('./PracticeAlertScreen') as typeof import('./PracticeAlertScreen')).PracticeAlertScreen,
  },
  PracticeMessages: {
    access: 'pin',
    getComponent: () =>
      (require('./PracticeMessagesScreen') as typeof import('./PracticeMessagesScreen'))
        .PracticeMessagesScreen,
  },
  BatteryGuidance: {
    access: 'signed-in',
    getComponent: () =>
      (require('./BatteryGuidanceScreen') as typeof import('./BatteryGuidanceScreen')).BatteryGuidanceScreen,
  },
};
