import { expect } from '@playwright/test'
import { app, sleep, steps, workout } from '@test/builders'

import { choose, leaveAndReturn, openTab, press } from '../scripts/lib/preview-page'
import { exportStart, inView, openWith, setFault, switchNamed, test, WEDNESDAY } from './preview'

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
  await rows(page)
    .first()
    .click({ position: { x: 30, y: 20 } })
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
  for (const [day, title] of [
    ['Sunday', 'Week of 2 Mar'],
    ['Monday', 'Week of 3 Mar'],
  ]) {
    await openTab(page, 'Settings')
    await choose(page, day)
    await openTab(page, 'Recap')
    await expect(inView(page, 'period-title')).toHaveText(title)
  }
})

test('on a Sunday, going from a Sunday start to Monday and back returns to the new week', async ({ page }) => {
  await openWith(page, RECORDS, {
    now: '2025-03-09T12:00:00+01:00',
    stored: { settings: '{"onboarded":true,"weekStart":"sun"}' },
  })
  await openTab(page, 'Settings')
  await choose(page, 'Monday')
  await choose(page, 'Sunday')
  await openTab(page, 'Recap')
  await expect(inView(page, 'period-title')).toHaveText('Week of 9 Mar')
})

test('the first source is in view at 320 × 568, and About is one row away', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 })
  await openWith(page, RECORDS)
  await openTab(page, 'Settings')
  await expect(rows(page).first()).toBeInViewport({ ratio: 0.99 })
  await press(page, 'About and privacy')
  await expect(page.getByRole('region', { name: /^Workout Recap \d/ })).toContainText('not a medical device')
})

test('an excluded source can be switched on while the read hangs, and no row claims what was not read', async ({
  page,
}) => {
  const stored = { 'settings': '{"onboarded":true}', 'excluded-sources': '{"sources":[{"id":"phone","name":"Phone"}]}' }
  await openWith(page, RECORDS, { stored })
  await page.getByTestId('workoutCount').waitFor()
  await setFault(page, { outcome: 'hang' })
  await openTab(page, 'Settings')
  await switchNamed(page, 'Phone').check()
  for (const [outcome, texts] of [
    ['throw', ['PhoneNot read yet']],
    ['empty', ['PhoneNo recent data found']],
  ]) {
    await setFault(page, { outcome })
    await leaveAndReturn(page)
    await expect(rows(page)).toHaveText(texts)
    await expect(page.getByText('No source was found')).toBeHidden()
  }
})

test('Settings and Export keep their scroll position across a change of tab', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 })
  await openWith(page, RECORDS)
  for (const [tab, anchor] of [
    ['Settings', rows(page).last()],
    ['Export', exportStart(page)],
  ]) {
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
