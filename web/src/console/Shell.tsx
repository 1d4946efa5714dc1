import { LogOut } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { Navigate, NavLink, Route, Routes } from 'react-router';

import { FeedAlarms, FeedBadges } from './alerts/feed/FeedStatus';
import { alertPages } from './alerts/route';
import { Brand } from './components/Brand';
import { Button } from './components/Button';
import { ErrorBoundary } from './components/ErrorBoundary';
import { directoryPages } from './directory/route';
import { reportPages } from './reports/route';
import { responseTimePages } from './response-times/route';
import { useStaff } from './session/session';
import { SignOutDialog } from './session/SignOutDialog';

const PAGES = [...alertPages, ...directoryPages, ...reportPages, ...responseTimePages];

export function Shell(): ReactElement {
  const staff = useStaff();
  const [isSigningOut, setIsSigningOut] = useState(false);
  const pages = PAGES.filter((page) => page.roles.includes(staff.role));
  const isDispatcher = staff.role === 'dispatcher';

  return (
    <div className="shell">
      <header className="top-bar">
        <Brand />
        <nav className="row" aria-label="Pages">
          {pages.map(({ path, label }) => (
            <NavLink key={path} to={`/${path}`} data-testid={`nav-${path}`}>
              {label}
            </NavLink>
          ))}
        </nav>
        <div className="row">
          {isDispatcher && <FeedBadges />}
          <Button
            variant="plain"
            title="Sign out"
            onClick={() => setIsSigningOut(true)}
            data-testid="sign-out-button"
          >
            {staff.displayName} <LogOut size={18} aria-label="Sign out" />
          </Button>
        </div>
      </header>
      {isDispatcher && <FeedAlarms />}
      <main>
        <Routes>
          {pages.map(({ path, element }) => (
            <Route
              key={path}
              path={`${path}/*`}
              element={<ErrorBoundary key={path}>{element}</ErrorBoundary>}
            />
          ))}
          <Route path="*" element={pages[0] && <Navigate to={`/${pages[0].path}`} replace />} />
        </Routes>
      </main>
      {isSigningOut && <SignOutDialog onClose={() => setIsSigningOut(false)} />}
    </div>
  );
}
