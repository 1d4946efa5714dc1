import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

import { buildTrackingPage } from './build-plugins/tracking-page.ts';

export default defineConfig({
  base: '/console/',
  plugins: [react(), buildTrackingPage()],
  // The server replaces this placeholder in every response.
  html: { cspNonce: '__CSP_NONCE__' },
  // The content security policy allows no `data:` fonts.
  build: { assetsInlineLimit: 0 },
});
