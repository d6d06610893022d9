import { defineConfig } from '@playwright/test'

import { chromiumOptions } from './scripts/lib/chromium'
import { PHONE } from './scripts/lib/preview-page'

// The tests write local times, which must mean the same here and in the browser.
process.env.TZ = PHONE.timezoneId

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'out/browser-tests',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { ...PHONE, actionTimeout: 30_000, launchOptions: chromiumOptions() },
})
