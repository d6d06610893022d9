import { test as base, expect } from '@playwright/test'
import { historyOf } from '@test/builders'

import { openPreview, STORAGE_PREFIX } from '../scripts/lib/preview-page'
import { servePreview } from '../scripts/lib/preview-server'

export const WEDNESDAY = '2025-03-05T14:00:00+01:00'

export const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const server = await servePreview()
      await provide(server)
      server.close()
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, provide) => provide(server.url),
})

/** Opens the app on Wednesday 5 March 2025, over these records. */
export function openWith(page, records, setup = {}) {
  return openPreview(page, { history: historyOf(records), now: WEDNESDAY, ...setup })
}

/** A tile's value, delta and previous value, as far as they are given. */
export function expectFigure(page, key, ...texts) {
  return expect(page.getByTestId(key).locator(`> :nth-child(-n+${texts.length + 1})`)).toHaveText([/\w/, ...texts])
}

export function setFault(page, fault) {
  return page.evaluate(fault => void (window.previewHealthReader.faults = () => fault), fault)
}

export async function storedEntries(page) {
  return Object.fromEntries(
    Object.entries(await page.evaluate(() => ({ ...localStorage }))).map(([key, value]) => [
      key.replace(STORAGE_PREFIX, ''),
      value,
    ]),
  )
}

export const noteField = page => page.getByRole('textbox', { name: 'Note for this period' })
export const switchNamed = (page, name) => page.getByRole('switch', { name, exact: true })
export const buttonNamed = (page, name) => page.getByRole('button', { name, exact: true })
export const workoutRows = page => page.getByTestId('workout-list').getByRole('button', { name: /, / })
/** Tabs that are out of view stay in the page. */
export const inView = (page, testId) => page.locator(`[data-testid="${testId}"]:not([aria-hidden="true"] *)`)

/** The export's first chunk. */
export const exportStart = page => page.getByTestId('export-text-0')

/** All of an export that is short enough for its list to mount every chunk. */
export async function shortExport(page) {
  await exportStart(page).waitFor()
  return (await page.getByTestId(/^export-text-/).allTextContents()).join('\n')
}

export async function centerOf(locator) {
  await locator.scrollIntoViewIfNeeded()
  const { x, y, width, height } = await locator.boundingBox()
  return [x + width / 2, y + height / 2]
}

/** Two taps on one point. The clock must be paused, so that they are `ms` apart on any machine. */
export async function doubleTap(page, point, ms = 200) {
  await page.clock.runFor(600)
  await page.mouse.click(...point)
  await page.clock.runFor(ms)
  await page.mouse.click(...point)
  await page.clock.runFor(600)
}

/** The browser's font size stands in for a phone's text size. */
export async function setTextSize(page, percent) {
  const session = await page.context().newCDPSession(page)
  await session.send('Page.setFontSizes', { fontSizes: { standard: 16 * percent / 100 } })
}
