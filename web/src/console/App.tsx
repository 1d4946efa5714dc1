import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { AlertFeed } from './alerts/feed/AlertFeed';
import { ErrorState, LoadingState } from './components/states';
import { sessionQuery, StaffContext } from './session/session';
import { SignInPage } from './session/SignInPage';
import { Shell } from './Shell';

export function App(): ReactElement {
  const { data: session, error, refetch } = useQuery(sessionQuery);
  if (!session) {
    return <main>{error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />}</main>;
  }
  if (typeof session === 'string') {
    return <SignInPage hasSessionEnded={session === 'ended'} />;
  }
  return (
    <StaffContext value={session}>
      {session.role === 'dispatcher' ? (
        <AlertFeed>
          <Shell />
        </AlertFeed>
      ) : (
        <Shell />
      )}
    </StaffContext>
  );
}
