import { expect } from '@playwright/test'
import { app, at, sleep, steps, workout } from '@test/builders'
import range from 'lodash/range'

import { choose, openPreview, openTab, press } from '../scripts/lib/preview-page'
import {
  buttonNamed,
  centerOf,
  expectFigure,
  exportStart,
  inView,
  openWith,
  shortExport,
  switchNamed,
  test,
  workoutRows,
} from './preview'

const MIXED = {
  workouts: [
    workout('run', '2025-03-04T07:00', 40, { distanceM: 8000 }),
    workout('yoga', '2025-03-03T07:00', 20, { activityType: 'yoga' }),
    workout('old', '2025-02-25T07:00', 20, { activityType: 'golf' }),
  ],
}

test('choosing a type shows its figures and narrows the calendar and the list', async ({ page }) => {
  await openWith(page, MIXED)
  await expect(page.getByRole('checkbox')).toHaveText([/Running1 workout · 8\.0 km0:40 hnew/, /Yoga1 workout0:20 hnew/])
  await expect(page.getByText('Golf: none, was 0:20 h')).toBeVisible()
  const bars = await page
    .getByRole('checkbox')
    .evaluateAll(rows => rows.map(row => row.querySelectorAll('rect')[1]?.getAttribute('width')))
  expect(bars).toEqual(['100%', '50%'])
  await page.getByRole('checkbox', { name: /^Yoga/ }).check()
  await expectFigure(page, 'yoga-totalDurationSec', '0:20 h', 'new')
  await expect(page.getByTestId('yoga-totalDurationSec')).not.toContainText('was')
  await expect(page.getByTestId('chart-readout')).toHaveText('Yoga (h)Yoga on 1 day')
  await expect(page.getByRole('button', { name: /^Longest/ })).toHaveText(/Longest: 0:20 hYoga · Mon 3 Mar/)
  await expect(workoutRows(page)).toHaveText([/Yoga.*Mon 3 Mar, 07:00/])
  await expectFigure(page, 'workoutCount', '2', '▲ 1 (100%)', 'was 1')
  await press(page, 'Clear filter')
  await expect(workoutRows(page)).toHaveCount(2)
})

test('a week\'s workout totals and calendar are in view without scrolling', async ({ page }) => {
  await openPreview(page, { now: '2026-10-16T14:05:00+02:00' })
  await expect(page.getByRole('region', { name: 'Workouts' })).toBeInViewport({ ratio: 0.99 })
})

test('the date dialog reaches a day two years back and leads back to its months, and Today leads home', async ({
  page,
}) => {
  await openWith(page, {})
  await expect(buttonNamed(page, 'Today')).toBeHidden()
  await choose(page, 'Day')
  for (const name of [
    'Wed 5 Mar. Choose a date',
    'Earlier year',
    'Earlier year',
    'May 2023',
    'May 2023. Choose a month',
    'March 2023',
    'Monday 6 March 2023',
  ])
    await press(page, name)
  await expect(page.getByTestId('period-title')).toHaveText('Mon 6 Mar 2023')
  await press(page, 'Today')
  await expect(page.getByTestId('period-title')).toHaveText('Wed 5 Mar')
})

test('600 workouts go on in a list that mounts only the rows in view and keeps its place', async ({
  page,
}) => {
  await openWith(page, {
    workouts: range(600).map(index => workout(`w${index}`, at('2024-01-01T07:00') + index * 14 * 3_600_000, 30)),
  })
  await choose(page, 'Year')
  await press(page, 'Previous year')
  await expect(workoutRows(page)).toHaveCount(7)
  await press(page, 'Show all 600')
  const list = page.getByTestId('all-workouts')
  await expect(list).toContainText(/^600 workouts, newest firstDecember\d+ workouts/)
  await expect(async () => {
    await page.mouse.move(200, 400)
    await page.mouse.wheel(0, 50_000)
    await expect(list.getByText(/Mon 1 Jan/).last()).toBeInViewport({ timeout: 1000 })
  }).toPass()
  expect(await list.getByRole('button').count()).toBeLessThan(40)
  const row = list.getByRole('button', { name: /Wed 3 Jan/ }).first()
  const place = await centerOf(row)
  await row.click()
  await press(page, 'Back')
  await expect(row).toBeInViewport()
  expect(await centerOf(row)).toEqual(place)
})

test('a section with nothing in either period is one line, while another has data', async ({ page }) => {
  await openWith(page, { quantities: [steps('2025-03-03T09:00', 60, 4000), steps('2025-03-04T09:00', 60, 6000)] })
  await expect(page.getByRole('region', { name: 'Workouts' })).toHaveText(/^.?No workouts in this period$/u)
  await expect(page.getByTestId('chart-readout')).toHaveText('Steps by day10,000 steps in all')
})

test('in January, last year and then Month opens December', async ({ page }) => {
  await openWith(page, {}, { now: '2025-01-06T12:00:00+01:00' })
  await choose(page, 'Year')
  await press(page, 'Previous year')
  await choose(page, 'Month')
  await expect(page.getByTestId('period-title')).toHaveText('December 2024')
})

test('says when only time in bed was recorded, without the access hint', async ({ page }) => {
  await openWith(page, { sleep: [sleep('2025-03-03T23:00', '2025-03-04T07:00', 'inBed')] })
  await expect(page.getByText('Only time in bed was recorded')).toBeVisible()
  await openTab(page, 'Settings')
  await switchNamed(page, 'watch').waitFor()
  await openTab(page, 'Recap')
  await expect(page.getByText('Check Health access')).toBeHidden()
})

test('says how many sources are off, and lists an excluded source that has aged out', async ({ page }) => {
  const excluded = JSON.stringify({
    sources: [
      { id: 'trail', name: 'Trail' },
      { id: 'gone', name: 'Old band' },
    ],
  })
  await openWith(
    page,
    { workouts: [workout('a', '2025-03-04T07:00', 30, app('Trail'))] },
    { stored: { 'settings': '{"onboarded":true}', 'excluded-sources': excluded } },
  )
  await expect(page.getByText('2 sources off')).toBeVisible()
  await expect(page.getByText('Check Health access')).toBeHidden()
  await openTab(page, 'Export')
  await press(page, '2 sources off')
  await switchNamed(page, 'Old band').check()
  await switchNamed(page, 'Trail').check()
  await openTab(page, 'Recap')
  await expectFigure(page, 'workoutCount', '1', 'new')
})

test('Export starts at Recap\'s period, moves by itself, and follows Recap\'s next change', async ({ page }) => {
  await openWith(page, MIXED)
  await press(page, 'Previous week')
  await openTab(page, 'Export')
  await expect(exportStart(page)).toContainText('Week of 24 Feb 2025')
  await choose(page, 'Month')
  await expect(exportStart(page)).toContainText('March 2025')
  await press(page, 'Share')
  await expect(page.getByText('Sharing isn’t available here')).toBeVisible()
  await expect(exportStart(page)).toBeVisible()
  await openTab(page, 'Recap')
  await expect(inView(page, 'period-title')).toHaveText('Week of 24 Feb')
  await press(page, 'Next week')
  await openTab(page, 'Export')
  await expect(exportStart(page)).toContainText('Week of 3 Mar 2025')
})

for (const [width, height] of [
  [320, 568],
  [375, 667],
  [390, 844],
]) {
  test(`the export's text is in view with Copy at ${width} × ${height}, also after choosing a question`, async ({
    page,
  }) => {
    await page.setViewportSize({ width, height })
    await openWith(page, MIXED)
    await openTab(page, 'Export')
    await expect(exportStart(page)).toBeInViewport()
    await press(page, 'Question: None')
    await page.getByRole('radio').last().click()
    await expect.poll(() => shortExport(page)).toContain('Question')
    await expect(exportStart(page)).toBeInViewport()
  })
}

test('a year\'s export scrolls to its last line, with only the chunks near the view mounted', async ({ page }) => {
  await openWith(page, MIXED, { now: '2025-12-31T20:00:00+01:00' })
  await choose(page, 'Year')
  await openTab(page, 'Export')
  await exportStart(page).hover({ position: { x: 10, y: 10 } })
  await expect(async () => {
    await page.mouse.wheel(0, 2000)
    await expect(page.getByText('2025-12-31 Wed (today, partial)')).toBeInViewport({ timeout: 500 })
  }).toPass()
  expect(await page.getByTestId(/^export-text-/).count()).toBeLessThan(8)
})

test('Share, Export, a change of units and a return to a period read nothing', async ({ page }) => {
  await openWith(page, MIXED)
  await press(page, 'Previous week')
  await expectFigure(page, 'workoutCount', '1', 'new')
  await openTab(page, 'Settings')
  await switchNamed(page, 'Watch').waitFor()
  await page.evaluate(() => {
    window.calls = []
    window.previewHealthReader.faults = call => void window.calls.push(call)
  })
  await choose(page, 'mi')
  await openTab(page, 'Share')
  await page.getByTestId('card').waitFor()
  await openTab(page, 'Export')
  await exportStart(page).waitFor()
  await openTab(page, 'Recap')
  await press(page, 'Next week')
  await expectFigure(page, 'workoutCount', '2', /./)
  expect(await page.evaluate(() => window.calls)).toEqual([])
})

test('a bad preview file is named, and shows no numbers', async ({ page }) => {
  await page.addInitScript(() =>
    Object.defineProperty(window, 'previewHealthData', { get: () => ({ sources: [] }), set: () => {} }),
  )
  await openPreview(page)
  await expect(page.getByText('workouts must be a list')).toBeVisible()
  await expect(page.getByText('Couldn\'t read Health data')).toBeVisible()
})
