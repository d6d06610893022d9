import { expect } from '@playwright/test'
import { at, energy, sleep, steps, workout } from '@test/builders'
import range from 'lodash/range'

import { choose, openTab, press } from '../scripts/lib/preview-page'
import { buttonNamed, centerOf, doubleTap, inView, openWith, setFault, setTextSize, test, WEDNESDAY } from './preview'

test.use({ hasTouch: true })

const RUN = { workouts: [workout('a', '2025-03-04T07:00', 30)] }
const STEPS = {
  quantities: [
    steps('2025-03-03T09:00', 60, 4000),
    steps('2025-03-04T09:00', 60, 6000),
    energy('2025-03-04T09:00', 60, 300),
  ],
}
const SPORTS = ['running', 'strengthTraining', 'australianFootball', 'swimming']
const BUSY = {
  workouts: range(40).map(index =>
    workout(`w${index}`, at('2025-03-03T01:00') + index * 3_600_000, 30 + index, { activityType: SPORTS[index % 4] }),
  ),
}

/** A finger along straight lines through `points`. `meanwhile` runs before it lifts. */
async function drag(page, points, meanwhile = async () => {}) {
  const session = await page.context().newCDPSession(page)
  const send = (type, ...touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints })
  await send('touchStart', { x: points[0][0], y: points[0][1] })
  for (const [place, [x, y]] of points.slice(1).entries()) {
    const [fromX, fromY] = points[place]
    for (const step of range(1, 11))
      await send('touchMove', { x: fromX + ((x - fromX) * step) / 10, y: fromY + ((y - fromY) * step) / 10 })
  }
  await meanwhile()
  await send('touchEnd')
}

/** Points in a chart, by their shares of its width and height. */
async function chartOf(page) {
  const chart = page.getByRole('slider').first()
  await chart.evaluate(node => node.scrollIntoView({ block: 'center' }))
  const box = await chart.boundingBox()
  const pointAt = (across, down) => [box.x + box.width * across, box.y + box.height * down]
  return { chart, box, pointAt, readout: page.getByTestId('chart-readout').first() }
}

/** On a paused clock, so that the taps are `ms` apart on any machine. */
async function tapBriskly(page, names, ms = 250) {
  await page.clock.pauseAt(WEDNESDAY)
  for (const name of names) {
    await page.touchscreen.tap(...(await centerOf(buttonNamed(page, name))))
    await page.clock.runFor(ms)
  }
}

test('a tap or a drag on a chart names the date and its value, and opens that day', async ({ page }) => {
  await openWith(page, STEPS)
  const { chart, pointAt, readout } = await chartOf(page)
  await page.touchscreen.tap(...pointAt(0.15, 0.5))
  await expect(readout).toHaveText('Steps by dayMon 3 Mar · 4,000 steps')
  await page.touchscreen.tap(...pointAt(0.95, 0.5))
  await expect(readout).toHaveText('Steps by day10,000 steps in all')
  await drag(page, [pointAt(0.15, 0.5), pointAt(0.95, 0.5)])
  await expect(readout).toContainText('Wed 5 Mar · No data')
  await chart.press('ArrowLeft')
  await choose(page, 'Active energy')
  await expect(readout).toContainText('Tue 4 Mar · 300 kcal active')
  await press(page, 'Open day')
  await expect(page.getByTestId('period-title')).toHaveText('Tue 4 Mar')
  await expect(page.getByTestId('avgStepsPerDay')).toHaveText('Steps6,000▲ 2,000 (50%)was 4,000')
})

test('a touch on a year chooses a whole month, and opens it', async ({ page }) => {
  await openWith(page, { workouts: [workout('a', '2025-02-25T07:00', 20, { distanceM: 4000 })] })
  await choose(page, 'Year')
  await page.getByRole('slider', { name: 'Distance (km) by month' }).waitFor()
  const { pointAt, readout } = await chartOf(page)
  await page.touchscreen.tap(...pointAt(0.03, 1.5 / 12))
  await expect(readout).toContainText('February · 1 workout, 0:20 h, 4.0 km')
  await press(page, 'Open Feb')
  await expect(page.getByTestId('period-title')).toHaveText('February')
})

for (const [width, textPercent] of [
  [320, 100],
  [390, 100],
  [320, 200],
]) {
  test(`a drag moves neither the chart nor the page, at ${width} points and ${textPercent}% text`, async ({ page }) => {
    await page.setViewportSize({ width, height: 700 })
    await setTextSize(page, textPercent)
    await openWith(page, BUSY)
    await choose(page, 'Month')
    await expect(page.getByTestId('period-title')).toHaveText('March')
    const { chart, box, pointAt, readout } = await chartOf(page)
    // From Saturday the 1st, over the weekdays' names and out of the chart, down to Tuesday the 4th.
    await drag(
      page,
      [pointAt(5.5 / 7, 0.15), pointAt(0.5, 0.15), pointAt(0.4, -0.3), pointAt(1.5 / 7, 0.3)],
      async () => {
        await expect(readout).toContainText(/Tue 4 Mar · 17:17\sh in all: /)
        expect(await chart.boundingBox()).toEqual(box)
      },
    )
    expect(await chart.boundingBox()).toEqual(box)
  })
}

test('a swipe up that starts on a chart scrolls the page, and chooses nothing', async ({ page }) => {
  await openWith(page, BUSY)
  const { chart, box, pointAt, readout } = await chartOf(page)
  await drag(page, [pointAt(0.1, 0.9), pointAt(0.12, -1)])
  await expect.poll(async () => (await chart.boundingBox()).y).toBeLessThan(box.y - 100)
  await expect(readout).toContainText('Trained on 2 days')
})

test('choosing a second type leaves its row under the finger', async ({ page }) => {
  await openWith(page, BUSY)
  // A phone's scroll view does not make up for a change above it.
  await page.addStyleTag({ content: '* { overflow-anchor: none }' })
  for (const row of await page.getByRole('checkbox').all()) {
    const place = await centerOf(row)
    await page.touchscreen.tap(...place)
    await expect(row).toBeChecked()
    expect(await centerOf(row)).toEqual(place)
  }
})

test('Today, back and back at four taps a second goes back two weeks', async ({ page }) => {
  await openWith(page, RUN)
  await press(page, 'Previous week')
  await buttonNamed(page, 'Today').waitFor()
  await tapBriskly(page, ['Today', 'Previous week', 'Previous week'])
  await expect(page.getByTestId('period-title')).toHaveText('Week of 17 Feb')
})

test('the arrows go by the selection while the week before it is still on screen', async ({ page }) => {
  await openWith(page, RUN)
  await page.getByTestId('workoutCount').waitFor()
  await setFault(page, { delayMs: 150 })
  const [back, next] = ['Previous week', 'Next week']
  await tapBriskly(page, [back, next, back, next, back, back, next], 20)
  await page.clock.runFor(500)
  await expect(page.getByTestId('period-title')).toHaveText('Week of 24 Feb')
})

test('a tap on the Recap tab, while on it, goes to the top of the page', async ({ page }) => {
  await openWith(page, BUSY)
  await page.getByRole('textbox').scrollIntoViewIfNeeded()
  await expect(page.getByTestId('period-title')).not.toBeInViewport()
  await openTab(page, 'Recap')
  await expect(page.getByRole('radio', { name: 'Week' })).toBeInViewport({ ratio: 1 })
})

test('the date dialog takes its first taps', async ({ page }) => {
  await openWith(page, RUN)
  await tapBriskly(page, ['Week of 3 Mar. Choose a date', 'Earlier year', 'Earlier year'])
  await expect(page.getByRole('dialog').getByRole('heading')).toHaveText('2023')
})

test('a swipe from the spot of Back, just after it, scrolls', async ({ page }) => {
  await openWith(page, BUSY)
  await press(page, 'Show all 40')
  const [x, y] = await centerOf(buttonNamed(page, 'Back'))
  await tapBriskly(page, ['Back'])
  const title = inView(page, 'period-title')
  const before = (await title.boundingBox()).y
  await drag(page, [
    [x, y],
    [x, y + 300],
  ])
  await expect.poll(async () => (await title.boundingBox()).y).toBeGreaterThan(before + 100)
})

test('a double tap opens one screen, closes one, and lands on nothing else', async ({ page }) => {
  await openWith(page, {
    workouts: range(20).map(index => workout(`w${index}`, at('2025-03-03T01:00') + index * 7_200_000, 30)),
  })
  await page.clock.pauseAt(WEDNESDAY)
  const path = () => new URL(page.url()).pathname
  await doubleTap(page, await centerOf(buttonNamed(page, 'Show all 20')))
  expect(path()).toBe('/workouts')
  await doubleTap(page, [200, 300])
  expect(path()).toMatch(/^\/workout\/w/)
  await doubleTap(page, await centerOf(buttonNamed(page, 'Back')))
  expect(path()).toBe('/workouts')
  await doubleTap(page, await centerOf(buttonNamed(page, 'Back')))
  expect(path()).toBe('/')
  await expect(page.getByRole('radio', { name: 'Week' })).toBeChecked()
})

test('a double tap on Allow Health access does not reach the tab bar', async ({ page }) => {
  await openWith(page, RUN, { stored: {} })
  await page.clock.pauseAt(WEDNESDAY)
  await doubleTap(page, await centerOf(buttonNamed(page, 'Allow Health access')))
  await expect(page.getByRole('tab', { name: 'Recap' })).toHaveAttribute('aria-selected', 'true')
})

for (const kind of ['Day', 'Week', 'Year']) {
  test(`at 320 points, no caption of a ${kind} is cut off beside a touched bar`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 })
    const days = ['2025-03-04', '2025-03-05']
    await openWith(page, {
      workouts: [workout('a', '2025-03-04T07:00', 30, { activityType: 'australianFootball' })],
      quantities: days.flatMap(day => [steps(`${day}T09:00`, 60, 4000), energy(`${day}T09:00`, 60, 300)]),
      sleep: days.map(day => sleep(`${day}T00:00`, `${day}T07:00`)),
    })
    await choose(page, kind)
    await choose(page, 'Active energy')
    await page.getByRole('checkbox').evaluateAll(types => types[0]?.click())
    for (const chart of await page.getByRole('slider').all())
      await chart.press('ArrowRight')
    await expect(page.getByRole('button', { name: /^Open / })).toHaveCount(kind === 'Day' ? 2 : 3)
    const cut = await page.getByTestId('chart-readout').locator('> :first-child').evaluateAll(
      captions => captions.filter(one => one.scrollWidth > one.clientWidth).map(one => one.textContent),
    )
    expect(cut).toEqual([])
  })
}
