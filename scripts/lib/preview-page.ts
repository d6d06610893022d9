import { readFile } from 'node:fs/promises'

import { chromium } from '@playwright/test'

import { SECTIONS } from '@/report/sections'

import { chromiumOptions } from './chromium'
import { servePreview } from './preview-server'

import type { HealthHistory } from '@/health/fake/health-history'
import type { SectionId } from '@/report/sections'
import type { BrowserContextOptions, Page } from '@playwright/test'

// Drives the browser preview, for the browser tests, the benchmark and the picture scripts.

export const PHONE: BrowserContextOptions = { viewport: { width: 390, height: 844 }, timezoneId: 'Europe/Berlin' }
/** What MMKV puts before each key in a browser's local storage. */
export const STORAGE_PREFIX = 'workout-recap\\'

export interface PreviewSetup {
  /** The sample history when left out. */
  history?: HealthHistory
  now?: string
  /** Written unless the key is there, so that a reload finds what the app stored. */
  stored?: Record<string, string>
  path?: string
}

export function dataFileText(history: HealthHistory): string {
  return JSON.stringify(history, (key, value) =>
    key === 'start' || key === 'end' ? new Date(value).toISOString() : value)
}

export async function openPreview(
  page: Page,
  { history, now, stored = { settings: '{"onboarded":true}' }, path = '/' }: PreviewSetup = {},
): Promise<void> {
  if (now)
    await page.clock.setFixedTime(now)
  await page.addInitScript(
    ({ data, entries, prefix }) => {
      Object.assign(window, { previewHealthData: data })
      for (const [key, value] of entries)
        localStorage.setItem(prefix + key, localStorage.getItem(prefix + key) ?? value)
    },
    { data: history && dataFileText(history), entries: Object.entries(stored), prefix: STORAGE_PREFIX },
  )
  await page.goto(path)
  await page.getByRole('heading').first().waitFor()
}

export async function openTab(page: Page, name: 'Recap' | 'Share' | 'Export' | 'Settings'): Promise<void> {
  await page.getByRole('tab', { name }).click()
}

export async function press(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click()
}

export async function choose(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).click()
}

/** Sends the app to the background and brings it back, as the browser would report it. */
export async function leaveAndReturn(page: Page, meanwhile: () => Promise<unknown> = async () => {}): Promise<void> {
  const setVisibility = (value: string): Promise<void> =>
    page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true })
      document.dispatchEvent(new Event('visibilitychange'))
    }, value)
  await setVisibility('hidden')
  await meanwhile()
  await setVisibility('visible')
}

export async function showSections(page: Page, shown: SectionId[]): Promise<void> {
  for (const { id, title } of SECTIONS) await page.getByRole('switch', { name: title }).setChecked(shown.includes(id))
}

export async function downloadCard(page: Page): Promise<Buffer> {
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Share')])
  return readFile(await download.path())
}

/** Serves `dist/` and lends `task` a way to open phone-sized pages on it. */
export async function withPreview<Result>(
  task: (newPage: (options?: BrowserContextOptions) => Promise<Page>) => Promise<Result>,
): Promise<Result> {
  const server = await servePreview()
  const browser = await chromium.launch(chromiumOptions())
  try {
    return await task(options => browser.newPage({ ...PHONE, baseURL: server.url, ...options }))
  }
  finally {
    await browser.close()
    server.close()
  }
}
