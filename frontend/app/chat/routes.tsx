import type { RouteDefinitions } from '../navigation/route-definition';

export type ChatParamList = {
  Chat: undefined;
  ChatHistory: undefined;
  CrisisHelp: undefined;
};

export const chatRoutes: RouteDefinitions<ChatParamList> = {
  Chat: {
    access: 'signed-in',
    getComponent: () => (require('./ChatScreen') as typeof import('./ChatScreen')).ChatScreen,
  },
  ChatHistory: {
    access: 'pin',
    getComponent: () =>
      (require('./ChatHistoryScreen') as typeof import('./ChatHistoryScreen')).ChatHistoryScreen,
  },
  CrisisHelp: {
    access: 'signed-in',
    getComponent: () =>
      (require('./CrisisHelpScreen') as typeof import('./CrisisHelpScreen')).CrisisHelpScreen,
  },
};
