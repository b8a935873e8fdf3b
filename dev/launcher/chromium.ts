import { onPath } from './process';

/** Launch options for CHROMIUM_PATH, the Chromium on PATH, or failing those Playwright's own. */
export const chromiumOptions = (args: string[] = []) => ({
  executablePath: process.env.CHROMIUM_PATH ?? onPath('chromium', 'chromium-browser', 'google-chrome'),
  // No name resolves, so neither the browser nor the app can reach past loopback.
  args: [
    '--disable-quic',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    ...args,
  ],
});
