import { defineConfig } from '@playwright/test'

import { CHROMIUM_LAUNCH_OPTIONS } from './e2e/support/chromium'

const PREVIEW_URL = 'http://localhost:8081'

const SCREEN_SCENARIOS = {
  testDir: 'e2e/screenshots',
  testMatch: '*.screens.ts',
  fullyParallel: true,
}

export default defineConfig({
  // The first page load waits for Metro to bundle the app.
  timeout: 240_000,
  expect: { timeout: 20_000 },
  workers: 2,
  // Some scenarios act while a scripted answer streams, and a loaded machine can miss that moment.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    hasTouch: true,
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', ...SCREEN_SCENARIOS },
    { name: 'accessibility', ...SCREEN_SCENARIOS, grep: /phone-/ },
  ],
  webServer: {
    command: 'npm run dev',
    url: `${PREVIEW_URL}/status`,
    reuseExistingServer: true,
    timeout: 120_000,
  },
})
