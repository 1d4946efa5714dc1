import type { ConsolePage } from '../console-page';
import { ReportsPage } from './ReportsPage';

export const reportPages: ConsolePage[] = [
  { path: 'reports', label: 'Reports', roles: ['reviewer'], element: <ReportsPage /> },
];
