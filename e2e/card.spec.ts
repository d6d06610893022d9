import { expect } from '@playwright/test'
import upperFirst from 'lodash/upperFirst'

import { PERIOD_KINDS } from '@/core/types'

import { cardScene, SAMPLE_NOW, SCENES } from '../scripts/lib/card-scenes'
import { CARD_COMBINATIONS, choose, downloadCard, openPreview, openTab, PHONE, showSections } from '../scripts/lib/preview-page'
import { buttonNamed, noteField, switchNamed, test } from './preview'
import { findTextFaults } from './text-faults'

async function openShare(page, setup = { now: SAMPLE_NOW }) {
  await openPreview(page, setup)
  await openTab(page, 'Share')
  await page.getByTestId('card').waitFor()
}

for (const scene of SCENES) {
  for (const kind of PERIOD_KINDS) {
    test(`no text is small, cut or overlapping on any ${scene} card of a ${kind}`, async ({ page }) => {
      await openPreview(page, cardScene(scene, kind))
      await choose(page, upperFirst(kind))
      await openTab(page, 'Share')
      if (scene === 'extreme')
        await expect(page.getByTestId('card')).toContainText(/2,400%.*1,234:05.*\d{3},\d{3}kJ.*10 more types/)
      for (const sections of CARD_COMBINATIONS) {
        await showSections(page, sections)
        for (const theme of ['Dark', 'Light']) {
          await choose(page, theme)
          const faults = await page.getByTestId('card').evaluate(findTextFaults, { frames: '[data-testid^="card-"]:not([data-testid="card-room"]), [data-testid="card"]', smallest: 33 })
          expect(faults, `${sections} ${theme}`).toEqual([])
        }
      }
    })
  }
}

test('the PNG is 1080 × 1350 and opaque, in the card\'s own theme', async ({ page }) => {
  await openShare(page)
  for (const [theme, ground] of [['Light', 244], ['Dark', 9]]) {
    await choose(page, theme)
    const picture = await page.evaluate(async (bytes) => {
      const image = await createImageBitmap(new Blob([Uint8Array.from(atob(bytes), character => character.charCodeAt(0))]))
      const canvas = new OffscreenCanvas(image.width, image.height).getContext('2d')
      canvas.drawImage(image, 0, 0)
      const { data } = canvas.getImageData(0, 0, image.width, image.height)
      return { size: [image.width, image.height], opaque: data.every((value, index) => index % 4 !== 3 || value === 255), ground: data.at(-4) }
    }, (await downloadCard(page)).toString('base64'))
    expect(picture).toEqual({ size: [1080, 1350], opaque: true, ground })
  }
})

test('the PNG is the same on another screen, density, text size and app theme, and with a note', async ({ page, browser, baseURL }) => {
  await openShare(page)
  const other = await browser.newPage({ ...PHONE, baseURL, viewport: { width: 320, height: 568 }, deviceScaleFactor: 2, colorScheme: 'dark' })
  await (await other.context().newCDPSession(other)).send('Page.setFontSizes', { fontSizes: { standard: 32 } })
  await openPreview(other, { now: SAMPLE_NOW })
  await noteField(other).fill('Private')
  await openTab(other, 'Share')
  await expect(other.getByTestId('card')).not.toContainText(/Private|Sam/)
  expect((await downloadCard(other)).equals(await downloadCard(page))).toBe(true)
  await other.close()
})

test('the card, its switches and Share are all in view at 390 × 844', async ({ page }) => {
  await openShare(page)
  for (const control of [page.getByTestId('card'), ...await page.getByRole('switch').all(), page.getByRole('radio', { name: 'Dark' }), buttonNamed(page, 'Share')])
    await expect(control).toBeInViewport({ ratio: 0.99 })
})

test('a stored "off" holds from the first frame', async ({ page }) => {
  await openShare(page)
  await switchNamed(page, 'Sleep').uncheck()
  await page.addInitScript(() => new MutationObserver(() => window.sawSleep ||= /asleep/.test(document.querySelector('[data-testid="card"]')?.textContent))
    .observe(document, { subtree: true, childList: true }))
  await page.reload()
  await expect(page.getByTestId('card')).toContainText('Steps per day')
  expect(await page.evaluate(() => window.sawSleep)).toBe(false)
})

test('a double tap downloads once', async ({ page }) => {
  const names = []
  page.on('download', download => names.push(download.suggestedFilename()))
  await openShare(page)
  await buttonNamed(page, 'Share').dblclick()
  await expect.poll(() => names.length).toBeGreaterThan(0)
  await expect(buttonNamed(page, 'Share')).toBeEnabled()
  expect(names).toEqual(['workout-recap.png'])
})
