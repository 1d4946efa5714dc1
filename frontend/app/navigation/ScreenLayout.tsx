import type { ReactElement } from 'react';

import { PinGate } from '../lock/PinGate';
import { findRoute } from './routes';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';

interface ScreenLayoutProps {
  route: { name: string };
  children: ReactElement;
}

/** Both navigators wrap every screen in this layout, so no path reaches a PIN route ungated. */
export function renderScreenLayout({ route, children }: ScreenLayoutProps): ReactElement {
  const needsPin = findRoute(route.name)?.access === 'pin';
  return <ScreenErrorBoundary>{needsPin ? <PinGate>{children}</PinGate> : children}</ScreenErrorBoundary>;
}
