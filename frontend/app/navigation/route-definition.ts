import type { ComponentType } from 'react';

/** `public` also opens before sign-in; `pin` renders inside the PIN gate. */
type RouteAccess = 'public' | 'signed-in' | 'pin';

interface RouteDefinition {
  access: RouteAccess;
  /** Requires the screen on first use, which keeps it out of the start-up path. */
  getComponent: () => ComponentType;
}

export type RouteDefinitions<ParamList> = Record<keyof ParamList, RouteDefinition>;
