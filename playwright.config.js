import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import { getChromiumLaunchOptions } from './scripts/support/chromium';

export default defineConfig({
  globalSetup: './test/browser/support/startAppServer.js',
  outputDir: 'build/test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  workers: Math.min(availableParallelism(), 4),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: process.env.HEADBADGE_URL,
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'tests', testDir: 'test/browser' },
    { name: 'screenshots', testDir: 'scripts', testMatch: 'captureScreenshots.js' },
  ],
});
