import type { ConsolePage } from '../console-page';
import { DirectoryPage } from './DirectoryPage';

export const directoryPages: ConsolePage[] = [
  { path: 'directory', label: 'Directory', roles: ['admin'], element: <DirectoryPage /> },
];
