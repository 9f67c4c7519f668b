import { execSync } from 'node:child_process';

import { defineConfig, type PlaywrightTestConfig } from '@playwright/test';

import { API_PORT, API_URL, APP_URL, IS_USING_RUNNING_SERVERS } from './e2e/support/environment';

const START_TIMEOUT_MS = 600_000;

/** The tests share the development servers but use a database of their own on each. */
function replaceDatabase(url: string, database: string): string {
  return Object.assign(new URL(url), { pathname: database }).href;
}

const webServers: PlaywrightTestConfig['webServer'] = [
  {
    command: 'npm run dev:server',
    url: `${API_URL}/health`,
    timeout: START_TIMEOUT_MS,
    gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
    env: {
      PORT: API_PORT,
      DATABASE_URL: replaceDatabase(process.env.DATABASE_URL ?? 'postgres://postgres@localhost', 'rallybook_e2e'),
      REDIS_URL: replaceDatabase(process.env.REDIS_URL ?? 'redis://localhost', '1'),
    },
  },
  {
    command: 'cd dev && expo export --platform web --clear && sirv dist --single --quiet',
    url: APP_URL,
    timeout: START_TIMEOUT_MS,
    env: { EXPO_PUBLIC_API_PORT: API_PORT, PORT: new URL(APP_URL).port },
  },
];

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  reporter: 'list',
  forbidOnly: true,
  webServer: IS_USING_RUNNING_SERVERS ? undefined : webServers,
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? execSync('command -v chromium').toString().trim(),
      args: ['--disable-background-networking', '--disable-component-update', '--disable-quic'],
    },
  },
});
