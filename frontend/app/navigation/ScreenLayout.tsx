import type { ReactElement } from 'react';

import { PinGate } from '../lock/PinGate';
import { PIN_ROUTE_NAMES } from './routes';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';

interface ScreenLayoutProps {
  route: { name: string };
  children: ReactElement;
}

/** Both navigators wrap every screen in this layout, so no path reaches a PIN route ungated. */
export function renderScreenLayout({ route, children }: ScreenLayoutProps): ReactElement {
  const needsPin = PIN_ROUTE_NAMES.includes(route.name);
  return <ScreenErrorBoundary>{needsPin ? <PinGate>{children}</PinGate> : children}</ScreenErrorBoundary>;
}
