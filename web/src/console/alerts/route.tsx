import type { ConsolePage } from '../console-page';
import { HistoryPage } from '../history/HistoryPage';
import { AlertsPage } from './AlertsPage';

export const alertPages: ConsolePage[] = [
  { path: 'alerts', label: 'Alerts', roles: ['dispatcher'], element: <AlertsPage /> },
  { path: 'history', label: 'History', roles: ['dispatcher'], element: <HistoryPage /> },
];
