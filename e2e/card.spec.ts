import { expect } from '@playwright/test'
import { historyOf, workout } from '@test/builders'
import { EVERYTHING } from '@test/card-histories'
import upperFirst from 'lodash/upperFirst'

import { SECTION_IDS } from '../scripts/lib/card-combinations'
import { cardScene } from '../scripts/lib/card-scenes'
import {
  choose,
  downloadCard,
  leaveAndReturn,
  openPreview,
  openTab,
  PHONE,
  press,
  showSections,
} from '../scripts/lib/preview-page'
import { buttonNamed, inView, noteField, setTextSize, switchNamed, test, WEDNESDAY } from './preview'
import { findTextFaults } from './text-faults'

const MARCH = { now: WEDNESDAY, history: historyOf(EVERYTHING) }

async function openShare(page, setup = MARCH) {
  await openPreview(page, setup)
  await openTab(page, 'Share')
  await page.getByTestId('card').waitFor()
}

/** Each section leads once. */
const EACH_LEAD = [SECTION_IDS, ['workouts'], ['types', 'sleep'], ['daily', 'sleep'], ['sleep']]

// Jest lays out every combination by estimated text widths. This holds each layout to the font's real ones.
for (const [scene, kind, words, combinations = [SECTION_IDS]] of [
  ['extreme', 'day', /\+\d+ more/, EACH_LEAD],
  ['extreme', 'week', /▲ 500%.*\d{3},\d{3} kJ.*vs 30 Dec 2024/],
  ['extreme', 'month', /and \d more/],
  ['extreme', 'year', /h in January/, EACH_LEAD],
  ['corrupt', 'week', /999,999/],
  ['one-workout', 'month', /km by day/],
  ['main-sport', 'month', /km longest run/],
  ['fullest', 'month', /km longest ride(?:.*?\d×){4}/],
  ['runner', 'year', /km by month/, [SECTION_IDS, ['workouts', 'types']]],
  ['lifter', 'month', /hours by day/],
  ['first-year', 'year', /steps on \d+ days/],
]) {
  test(`no text is small, cut or overlapping on the ${scene} card of a ${kind}`, async ({ page }) => {
    const card = page.getByTestId('card')
    await openPreview(page, { ...cardScene(scene, kind), path: '/share' })
    await choose(page, upperFirst(kind))
    await expect(card).toContainText(words)
    for (const sections of combinations) {
      await showSections(page, sections)
      await expect(card, `${sections}`).toBeVisible()
      const limits = { frames: '[data-testid="card"]', smallest: 33, spare: 0.01 }
      expect(await card.evaluate(findTextFaults, limits), `${sections}`).toEqual([])
    }
  })
}

test('the PNG is 1080 × 1350 and opaque, in the card\'s own theme', async ({ page }) => {
  await openShare(page)
  for (const [theme, ground] of [
    ['Light', 255],
    ['Dark', 9],
  ]) {
    await choose(page, theme)
    const picture = await page.evaluate(
      async (bytes) => {
        const image = await createImageBitmap(
          new Blob([Uint8Array.from(atob(bytes), character => character.charCodeAt(0))]),
        )
        const canvas = new OffscreenCanvas(image.width, image.height).getContext('2d')
        canvas.drawImage(image, 0, 0)
        const { data } = canvas.getImageData(0, 0, image.width, image.height)
        return {
          size: [image.width, image.height],
          opaque: data.every((value, index) => index % 4 !== 3 || value === 255),
          ground: data.at(-4),
        }
      },
      (await downloadCard(page)).toString('base64'),
    )
    expect(picture).toEqual({ size: [1080, 1350], opaque: true, ground })
  }
})

test('the PNG is the same on another screen, density, text size and app theme, and with a note', async ({
  page,
  browser,
  baseURL,
}) => {
  await openShare(page)
  const other = await browser.newPage({
    ...PHONE,
    baseURL,
    viewport: { width: 320, height: 568 },
    deviceScaleFactor: 2,
    colorScheme: 'dark',
  })
  await setTextSize(other, 200)
  await openPreview(other, MARCH)
  await noteField(other).fill('Private')
  await openTab(other, 'Share')
  await expect(other.getByTestId('card')).not.toContainText(/Private|Watch/)
  expect((await downloadCard(other)).equals(await downloadCard(page))).toBe(true)
  await other.close()
})

for (const [width, height] of [
  [320, 568],
  [375, 667],
  [390, 844],
]) {
  test(`the card and all its controls are in view at ${width} × ${height}, and a tap enlarges it`, async ({ page }) => {
    await page.setViewportSize({ width, height })
    await openShare(page)
    for (const control of [
      page.getByTestId('card'),
      ...(await page.getByRole('switch').or(page.getByRole('radio')).all()),
      buttonNamed(page, 'Share'),
    ])
      await expect(control).toBeInViewport({ ratio: 0.99 })
    await press(page, 'Enlarge the card')
    expect((await page.getByRole('dialog').getByTestId('card').boundingBox()).width).toBeGreaterThan(width - 3)
    await press(page, 'Close')
    await showSections(page, [])
    await expect(page.getByText('Turn on at least one section')).toBeInViewport({ ratio: 0.99 })
  })
}

test('at 320 × 568, notices leave the whole card in view, and open', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 })
  await openShare(page)
  await page.evaluate(() => {
    window.previewHealthReader.access = { store: 'available', refused: ['sleep'], readableFrom: Date.now() - 7 * 864e5 }
  })
  await leaveAndReturn(page)
  await expect(page.getByRole('button', { name: /^Data before/ })).toBeVisible()
  await expect(page.getByTestId('card')).toBeInViewport({ ratio: 0.99 })
  await press(page, 'Some access is off')
  await expect(page.getByRole('dialog')).toContainText('not allowed to read this data: sleep')
})

test('the period control has a date picker and Today, and moves Recap too', async ({ page }) => {
  await openShare(page)
  for (const name of ['Week of 3 Mar. Choose a date', 'February 2025', 'Tuesday 4 February 2025'])
    await press(page, name)
  await expect(page.getByTestId('card')).toContainText('Week of 3 Feb 2025')
  await press(page, 'Today')
  await choose(page, 'Month')
  await press(page, 'Previous month')
  await expect(page.getByTestId('card')).toContainText('February 2025')
  await openTab(page, 'Recap')
  await expect(inView(page, 'period-title')).toHaveText('February')
})

const RUNS = [
  workout('a', '2025-03-03T07:00', 40, { distanceM: 8000 }),
  workout('b', '2025-03-05T07:00', 20, { activityType: 'yoga' }),
]

for (const [hidden, change, changed] of [
  [
    'Workouts',
    'moving workouts to other days',
    RUNS.map(run => workout(run.id, '2025-03-04T09:00', run.durationSec / 60, { activityType: run.activityType })),
  ],
  ['Type breakdown', 'changing the sport', RUNS.map(run => ({ ...run, activityType: 'swimming' }))],
  ['Comparison', 'adding a week before', [...RUNS, workout('c', '2025-02-25T07:00', 90, { distanceM: 12_000 })]],
]) {
  test(`with ${hidden} off, ${change} changes neither the pixels nor what is read out`, async ({ context }) => {
    async function cardsFor(workouts) {
      const page = await context.newPage()
      await openShare(page, { now: WEDNESDAY, history: historyOf({ workouts }) })
      await switchNamed(page, hidden).check()
      const on = await downloadCard(page)
      await switchNamed(page, hidden).uncheck()
      return { on, spoken: await page.getByTestId('card').ariaSnapshot(), off: await downloadCard(page) }
    }
    const [first, second] = [await cardsFor(RUNS), await cardsFor(changed)]
    expect([first.on.equals(second.on), first.off.equals(second.off), first.spoken]).toEqual([
      false,
      true,
      second.spoken,
    ])
  })
}

test('a stored "off" holds from the first frame', async ({ page }) => {
  await openShare(page)
  await switchNamed(page, 'Sleep').uncheck()
  await page.addInitScript(() =>
    new MutationObserver(
      () => (window.sawSleep ||= /asleep/.test(document.querySelector('[data-testid="card"]')?.textContent)),
    ).observe(document, { subtree: true, childList: true }),
  )
  await page.reload()
  await expect(page.getByTestId('card')).toContainText('steps/day')
  expect(await page.evaluate(() => window.sawSleep)).toBe(false)
})

test('a double tap downloads once', async ({ page }) => {
  const names = []
  page.on('download', download => names.push(download.suggestedFilename()))
  await openShare(page)
  await buttonNamed(page, 'Share').dblclick()
  await expect.poll(() => names.length).toBeGreaterThan(0)
  await expect(buttonNamed(page, 'Share')).toBeEnabled()
  expect(names).toEqual([expect.stringMatching(/^workout-recap-.*\.png$/)])
})
