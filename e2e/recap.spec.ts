import { expect } from '@playwright/test'
import { app, at, energy, sleep, steps, workout } from '@test/builders'
import range from 'lodash/range'

import { choose, openPreview, openTab, press } from '../scripts/lib/preview-page'
import { buttonNamed, centreOf, expectFigure, inView, openWith, switchNamed, test, workoutRows } from './preview'

const MIXED = { workouts: [workout('run', '2025-03-04T07:00', 40, { distanceM: 8000 }), workout('yoga', '2025-03-03T07:00', 20, { activityType: 'yoga' }), workout('old', '2025-02-25T07:00', 20, { activityType: 'golf' })] }

test('choosing a type shows its figures and narrows the calendar and the list, until the period changes', async ({ page }) => {
  await openWith(page, MIXED)
  await expect(page.getByRole('checkbox')).toHaveText([/Running0:40 h1 workout · 8\.0 kmnew/, /Yoga0:20 h1 workoutnew/, /Golf0:00 h0 workouts▼ 0:20 \(100%\)/])
  const bars = await page.getByRole('checkbox').evaluateAll(rows => rows.map(row => row.querySelectorAll('rect')[1]?.getAttribute('width')))
  expect(bars).toEqual(['100%', '50%', undefined])
  await page.getByRole('checkbox', { name: /^Yoga/ }).check()
  await expectFigure(page, 'type-totalDurationSec', '0:20 h', 'new', 'was 0:00 h')
  await expect(page.getByRole('slider', { name: 'Yoga on 1 day' })).toBeVisible()
  await expect(workoutRows(page)).toHaveText([/Yoga/])
  await expectFigure(page, 'workoutCount', '2', '▲ 1 (100%)', 'was 1')
  await choose(page, 'Year')
  await expect(workoutRows(page)).toHaveCount(3)
})

test('a week\'s workout totals and calendar are in view without scrolling', async ({ page }) => {
  await openPreview(page, { now: '2026-10-16T14:05:00+02:00' })
  await expect(page.getByRole('region', { name: 'Workouts' })).toBeInViewport({ ratio: 0.99 })
})

test('a tap or a drag on a chart names the date and its value, and opens that day', async ({ page }) => {
  await openWith(page, { quantities: [steps('2025-03-03T09:00', 60, 4000), steps('2025-03-04T09:00', 60, 6000), energy('2025-03-04T09:00', 60, 300)] })
  const readout = page.getByTestId('chart-readout')
  const chart = page.getByRole('slider')
  const [, y] = await centreOf(chart)
  const { x, width } = await chart.boundingBox()
  await page.mouse.click(x + width * 0.15, y)
  await expect(readout).toHaveText('Mon 3 Mar4,000 steps')
  await page.mouse.down()
  await page.mouse.move(x + width * 0.95, y, { steps: 5 })
  await expect(readout).toHaveText('Wed 5 MarNo data')
  await page.mouse.up()
  await chart.press('ArrowLeft')
  await choose(page, 'Active energy')
  await expect(readout).toHaveText('Tue 4 Mar300 kcal')
  await press(page, 'Open day')
  await expect(page.getByTestId('period-title')).toHaveText('Tue 4 Mar')
  await expect(page.getByTestId('period-title')).toBeInViewport()
  await expect(page.getByTestId('avgStepsPerDay')).toHaveText('Steps6,000▲ 2,000 (50%)was 4,000')
})

test('a year\'s calendar names a day, and opens its month', async ({ page }) => {
  await openWith(page, MIXED)
  await choose(page, 'Year')
  const calendar = page.getByRole('slider', { name: 'Trained on 3 days' })
  const { width, height } = await calendar.boundingBox()
  await calendar.click({ position: { x: 16 + (width - 16) * 24.5 / 31, y: height * 1.5 / 12 } })
  await expect(page.getByTestId('chart-readout')).toHaveText('Tue 25 FebGolf 0:20 h')
  await press(page, 'Open Feb')
  await expect(page.getByTestId('period-title')).toHaveText('February')
})

test('a day two years back is six taps away, with or without data, and Today leads back', async ({ page }) => {
  await openWith(page, {})
  await expect(buttonNamed(page, 'Today')).toBeHidden()
  await choose(page, 'Day')
  for (const name of ['Wed 5 Mar. Choose a date', 'Earlier year', 'Earlier year', 'March 2023', 'Monday 6 March 2023'])
    await press(page, name)
  await expect(page.getByTestId('period-title')).toHaveText('Mon 6 Mar 2023')
  await press(page, 'Today')
  await expect(page.getByTestId('period-title')).toHaveText('Wed 5 Mar')
})

test('600 workouts do not bury the other sections, and their list mounts only the rows in view and keeps its place', async ({ page }) => {
  await openWith(page, { workouts: range(600).map(index => workout(`w${index}`, at('2024-01-01T07:00') + index * 14 * 3_600_000, 30)) })
  await choose(page, 'Year')
  await press(page, 'Previous year')
  await expect(workoutRows(page)).toHaveCount(7)
  await press(page, 'Show all 600')
  const list = page.getByTestId('all-workouts')
  await expect(list).toContainText(/^600 workouts, newest firstDecember\d+ workouts/)
  await expect(async () => {
    await page.mouse.move(200, 400)
    await page.mouse.wheel(0, 50_000)
    await expect(list.getByText('Mon 1 Jan').last()).toBeInViewport({ timeout: 1000 })
  }).toPass()
  expect(await list.getByRole('button').count()).toBeLessThan(40)
  const row = list.getByRole('button', { name: /Wed 3 Jan/ }).first()
  const place = await centreOf(row)
  await row.click()
  await press(page, 'Back')
  await expect(page.getByTestId('tap-shield')).toBeHidden()
  await expect(row).toBeInViewport()
  expect(await centreOf(row)).toEqual(place)
})

test('says when only time in bed was recorded, without the access hint', async ({ page }) => {
  await openWith(page, { sleep: [sleep('2025-03-03T23:00', '2025-03-04T07:00', 'inBed')] })
  await expect(page.getByText('Only time in bed was recorded')).toBeVisible()
  await openTab(page, 'Settings')
  await switchNamed(page, 'watch').waitFor()
  await openTab(page, 'Recap')
  await expect(page.getByText('Check Health access')).toBeHidden()
})

test('says when every source is excluded, and lists an excluded source that has aged out', async ({ page }) => {
  const excluded = JSON.stringify({ sources: [{ id: 'trail', name: 'Trail' }, { id: 'gone', name: 'Old band' }] })
  await openWith(page, { workouts: [workout('a', '2025-03-04T07:00', 30, app('Trail'))] }, { stored: { 'settings': '{"onboarded":true}', 'excluded-sources': excluded } })
  await expect(page.getByText('Every source is excluded')).toBeVisible()
  await expect(page.getByText('Check Health access')).toBeHidden()
  await press(page, 'Choose sources')
  await switchNamed(page, 'Old band').check()
  await switchNamed(page, 'Trail').check()
  await openTab(page, 'Recap')
  await expectFigure(page, 'workoutCount', '1', 'new')
})

test('Export starts at Recap\'s period and moves by itself', async ({ page }) => {
  await openWith(page, MIXED)
  await press(page, 'Previous week')
  await openTab(page, 'Export')
  await expect(page.getByTestId('export-text')).toContainText('Week of 24 Feb 2025')
  await choose(page, 'Month')
  await expect(page.getByTestId('export-text')).toContainText('February 2025')
  await press(page, 'Share')
  await expect(page.getByText('Sharing isn’t available here')).toBeVisible()
  await expect(page.getByTestId('export-text')).toBeVisible()
  await openTab(page, 'Recap')
  await expect(inView(page, 'period-title')).toHaveText('Week of 24 Feb')
})

for (const [width, height] of [[320, 568], [375, 667], [390, 844]]) {
  test(`the export's text is in view with Copy at ${width} × ${height}, also after choosing a question`, async ({ page }) => {
    await page.setViewportSize({ width, height })
    await openWith(page, MIXED)
    await openTab(page, 'Export')
    await expect(page.getByTestId('export-text')).toBeInViewport()
    await press(page, 'Question: None')
    await page.getByRole('radio').last().click()
    await expect(page.getByTestId('export-text')).toContainText('Question')
    await expect(page.getByTestId('export-text')).toBeInViewport()
  })
}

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
  await page.getByTestId('export-text').waitFor()
  await openTab(page, 'Recap')
  await press(page, 'Next week')
  await expectFigure(page, 'workoutCount', '2', /./)
  expect(await page.evaluate(() => window.calls)).toEqual([])
})

test('a bad preview file is named, and shows no numbers', async ({ page }) => {
  await page.addInitScript(() => Object.defineProperty(window, 'previewHealthData', { get: () => ({ sources: [] }), set: () => {} }))
  await openPreview(page)
  await expect(page.getByText('workouts must be a list')).toBeVisible()
  await expect(page.getByText('Couldn\'t read Health data')).toBeVisible()
})
