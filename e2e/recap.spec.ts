import { expect } from '@playwright/test'
import { app, at, sleep, workout } from '@test/builders'
import range from 'lodash/range'

import { choose, openPreview, openTab, press } from '../scripts/lib/preview-page'
import { expectFigure, openWith, switchNamed, test, workoutRows } from './preview'

const MIXED = { workouts: [workout('run', '2025-03-04T07:00', 40), workout('yoga', '2025-03-03T07:00', 20, { activityType: 'yoga' }), workout('old', '2025-02-25T07:00', 20, { activityType: 'golf' })] }

test('a type filters only the list, until the period changes', async ({ page }) => {
  await openWith(page, MIXED)
  await page.getByRole('checkbox', { name: /^Yoga, 0:20 h, new/ }).check()
  await expect(workoutRows(page)).toHaveText([/Yoga/])
  await expectFigure(page, 'workoutCount', '2', '▲ 1 · 100%')
  await choose(page, 'Year')
  await expect(workoutRows(page)).toHaveCount(3)
})

test('600 workouts do not bury the other sections, and their list mounts only the rows in view', async ({ page }) => {
  await openWith(page, { workouts: range(600).map(index => workout(`w${index}`, at('2024-01-01T07:00') + index * 14 * 3_600_000, 30)) })
  await choose(page, 'Year')
  await press(page, 'Previous year')
  await expect(workoutRows(page)).toHaveCount(7)
  await press(page, 'Show all 600')
  const list = page.getByTestId('all-workouts')
  await expect(async () => {
    await page.mouse.move(200, 400)
    await page.mouse.wheel(0, 50_000)
    await expect(list.getByText('Mon 1 Jan').last()).toBeInViewport({ timeout: 1000 })
  }).toPass()
  expect(await list.getByRole('button').count()).toBeLessThan(40)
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

test('the week start moves the week at once', async ({ page }) => {
  await openWith(page, MIXED)
  await openTab(page, 'Settings')
  await choose(page, 'Sunday')
  await openTab(page, 'Recap')
  await expect(page.getByTestId('period-title')).toHaveText('Week of 2 Mar')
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
  await expect(page.getByTestId('period-title')).toHaveText('Week of 24 Feb')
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

test('Share, Export, a change of units and a step back read nothing', async ({ page }) => {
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
