import type { ReactElement } from 'react';

import type { StaffRole } from '../api/generated';

export interface ConsolePage {
  /** The first path segment under /console. The page also receives every path below it. */
  path: string;
  label: string;
  roles: StaffRole[];
  element: ReactElement;
}
