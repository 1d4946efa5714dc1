import type { ConsolePage } from '../console-page';
import { ResponseTimesPage } from './ResponseTimesPage';

export const responseTimePages: ConsolePage[] = [
  {
    path: 'response-times',
    label: 'Response times',
    roles: ['dispatcher', 'admin'],
    element: <ResponseTimesPage />,
  },
];
