import { expect } from '@playwright/test'
import { app, sleep, steps, workout } from '@test/builders'

import { choose, openTab, press } from '../scripts/lib/preview-page'
import { inView, openWith, setFault, switchNamed, test, WEDNESDAY } from './preview'

const RECORDS = {
  workouts: [
    workout('run', '2025-03-04T07:00', 40),
    workout('twin', '2025-03-03T07:00', 40, { sourceId: 'spare', sourceName: 'Watch' }),
    workout('old', '2023-05-01T07:00', 40, app('Ancient')),
  ],
  quantities: [steps('2025-03-04T09:00', 60, 4000)],
  sleep: [sleep('2025-03-04T00:00', '2025-03-04T06:00')],
}
const rows = page => page.getByTestId('settings').getByTestId('switch-row')
const placesOf = locator => locator.evaluateAll(nodes => nodes.map(node => node.getBoundingClientRect().y))

test('each source says what it supplies, and two of one name differ', async ({ page }) => {
  await openWith(page, RECORDS)
  await openTab(page, 'Settings')
  await expect(rows(page)).toHaveText(['phoneSteps', 'Watch (spare)Workouts', 'Watch (watch)Workouts, sleep'])
  await rows(page).first().click({ position: { x: 30, y: 20 } })
  await expect(switchNamed(page, 'phone')).not.toBeChecked()
  await openTab(page, 'Recap')
  await expect(page.getByText('1 source off')).toBeVisible()
})

test('nothing moves when the sources arrive, or when an old tracker joins them', async ({ page }) => {
  await openWith(page, RECORDS)
  await page.clock.pauseAt(WEDNESDAY)
  await setFault(page, { delayMs: 1000 })
  await openTab(page, 'Settings')
  const controls = page.getByRole('radio').or(page.getByRole('button'))
  await page.clock.runFor(100)
  await expect(page.getByRole('progressbar')).toBeVisible()
  const before = await placesOf(controls)
  await page.clock.resume()
  await expect(rows(page)).toHaveCount(3)
  expect(await placesOf(controls)).toEqual(before)

  const listed = await placesOf(rows(page))
  await openTab(page, 'Recap')
  await choose(page, 'Year')
  await press(page, 'Previous year')
  await openTab(page, 'Settings')
  await expect(rows(page).last()).toHaveText('AncientWorkouts')
  expect((await placesOf(rows(page))).slice(0, 3)).toEqual(listed)
})

test('on a Sunday, changing the week start keeps the week being viewed', async ({ page }) => {
  await openWith(page, RECORDS, { now: '2025-03-09T12:00:00+01:00' })
  for (const [day, title] of [['Sunday', 'Week of 2 Mar'], ['Monday', 'Week of 3 Mar']]) {
    await openTab(page, 'Settings')
    await choose(page, day)
    await openTab(page, 'Recap')
    await expect(inView(page, 'period-title')).toHaveText(title)
  }
})

test('Settings and Export keep their scroll position across a change of tab', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 })
  await openWith(page, RECORDS)
  for (const [tab, anchor] of [['Settings', rows(page).last()], ['Export', page.getByTestId('export-text')]]) {
    await openTab(page, tab)
    await anchor.waitFor()
    const [top] = await placesOf(anchor)
    await anchor.evaluate(node => node.scrollIntoView({ block: 'end' }))
    const scrolled = await placesOf(anchor)
    await openTab(page, 'Recap')
    await openTab(page, tab)
    expect([await placesOf(anchor), scrolled[0] < top]).toEqual([scrolled, true])
  }
})
