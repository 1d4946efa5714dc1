import type { RouteDefinitions } from '../navigation/route-definition';

export type ContactsParamList = { Contacts: undefined };

export const contactsRoutes: RouteDefinitions<ContactsParamList> = {
  Contacts: {
    access: 'pin',
    getComponent: () => (require('./ContactsScreen') as typeof import('./ContactsScreen')).ContactsScreen,
  },
};
