import '@fontsource/figtree/400.css';
import '@fontsource/figtree/600.css';
import '@fontsource/work-sans/600.css';
import './styles/base.css';
import './styles/components.css';
import './styles/shell.css';

import { QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { BrowserRouter } from 'react-router';

import { client } from '../api/generated/client.gen';
import { getErrorCode } from './api-errors';
import { App } from './App';
import { queryClient } from './query-client';
import { endSession } from './session/session';

const REQUEST_TIMEOUT_MS = 10_000;

client.setConfig({ baseURL: location.origin, timeout: REQUEST_TIMEOUT_MS });
client.instance.interceptors.response.use(undefined, (error: unknown) => {
  if (getErrorCode(error) === 'staff_session_invalid') {
    endSession();
  }
  throw error;
});

const container = document.getElementById('root');
if (!container) {
  throw new Error('the page has no element with id=root');
}

createRoot(container).render(
  <StrictMode>
    <QueryClientProvider client={queryClient}>
      {/* Without transitions, a shortcut pressed right after J or K acts on the new alert. */}
      <BrowserRouter basename="/console" useTransitions={false}>
        <App />
      </BrowserRouter>
    </QueryClientProvider>
  </StrictMode>,
);
