import { execSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';

// The default ports differ from those of `npm run dev`, so both can run at once.
const serverPort = Number(process.env.E2E_PORT ?? 8100);
const previewPort = serverPort + 1;
const env = { PORT: String(serverPort), PREVIEW_PORT: String(previewPort) };

export default defineConfig({
  testDir: 'e2e',
  // Tests share the server's clock and mailboxes.
  workers: 1,
  forbidOnly: true,
  reporter: 'list',
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: `http://127.0.0.1:${previewPort}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 15_000,
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ?? execSync('command -v chromium', { encoding: 'utf8' }).trim(),
    },
  },
  webServer: [
    {
      command: '.venv/bin/python -m dev --temporary-database',
      cwd: 'server',
      url: `http://127.0.0.1:${serverPort}/health`,
      env,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
    },
    {
      // A development build keeps React's warnings, which fail a test.
      command: 'vite build dev --mode development --logLevel error && vite preview dev',
      port: previewPort,
      env: { ...env, NODE_ENV: 'development' },
      timeout: 240_000,
    },
  ],
});
