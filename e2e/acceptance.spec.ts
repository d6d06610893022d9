import { setTimeout as delay } from 'node:timers/promises'

import { expect } from '@playwright/test'
import { app, sleep, steps, workout } from '@test/builders'

import { choose, downloadCard, openPreview, openTab, press, showSections } from '../scripts/lib/preview-page'
import {
  buttonNamed,
  expectFigure,
  exportStart,
  noteField,
  openWith,
  shortExport,
  switchNamed,
  test,
  workoutRows,
} from './preview'

test.use({ permissions: ['clipboard-read', 'clipboard-write'] })

const RUN = workout('run', '2025-03-04T07:00', 40, { distanceM: 8046.72, energyKcal: 500 })
const COPY = workout('copy', '2025-03-04T07:05', 35, { ...app('Trail'), distanceM: 7400 })

test('1. With no data, every section is empty and every delta a dash', async ({ page }) => {
  await openWith(page, {}, { stored: {} })
  await press(page, 'Allow Health access')
  for (const line of [
    'No workouts in this period',
    'No steps or daily energy found in this period',
    'No sleep recorded in this period',
    'Check Health access',
  ])
    await expect(page.getByText(line)).toBeVisible()
  await expect(page.getByRole('radio', { name: 'Week' })).toBeChecked()
  await expect(page.getByRole('img', { name: 'no comparison' })).toHaveText(Array.from({ length: 8 }).fill('—'))
})

test('2. One run this week and none last week is new', async ({ page }) => {
  await openWith(page, { workouts: [workout('a', '2025-03-04T07:00', 30)] })
  await expectFigure(page, 'workoutCount', '1', 'new')
  await expectFigure(page, 'totalDurationSec', '0:30 h', 'new')
})

test('3. A watch run and another app\'s copy count once', async ({ page }) => {
  await openWith(page, { workouts: [RUN, COPY] })
  await expectFigure(page, 'workoutCount', '1', 'new')
  await workoutRows(page).click()
  await expect(page.getByText('Merged duplicate from: Trail')).toBeVisible()
  await expect(page.getByTestId('dropped-record')).toContainText(/Trail.*0:35 h.*7\.40 km/)
})

test('4. Excluding the other app keeps the merged run and drops its own workouts', async ({ page }) => {
  await openWith(page, {
    workouts: [
      RUN,
      COPY,
      workout('ride', '2025-03-03T18:00', 60, { ...app('Trail'), activityType: 'cycling', distanceM: 20_000 }),
    ],
  })
  await expectFigure(page, 'totalDistanceM', '28.0 km', 'new')
  await openTab(page, 'Settings')
  await switchNamed(page, 'Trail').uncheck()
  await openTab(page, 'Recap')
  await expectFigure(page, 'workoutCount', '1', 'new')
  await expectFigure(page, 'totalDistanceM', '8.0 km', 'new')
  await expect(workoutRows(page)).toHaveText([/Running/])
})

test('5. On Wednesday the week is in progress and compares with Monday to the same time', async ({ page }) => {
  await openWith(page, {
    workouts: [RUN, workout('before', '2025-02-26T13:30', 20), workout('after', '2025-02-26T14:30', 90)],
    quantities: [
      steps('2025-02-26T09:00', 60, 3000),
      steps('2025-02-26T17:00', 60, 9000),
      steps('2025-03-03T09:00', 60, 6000),
    ],
  })
  await expect(page.getByText('in progress')).toBeVisible()
  await expect(page.getByText('vs 24–26 Feb, up to 14:00')).toBeVisible()
  await expect(buttonNamed(page, 'Next week')).toBeDisabled()
  await expectFigure(page, 'totalDurationSec', '0:40 h', '▲ 0:20 (100%)')
  await expectFigure(page, 'avgStepsPerDay', '2,000', '▲ 1,000 (100%)')
})

test('6. Eight hours in bed and seven asleep average 7:00 over one night', async ({ page }) => {
  await openWith(page, {
    sleep: [sleep('2025-03-03T23:00', '2025-03-04T07:00', 'inBed'), sleep('2025-03-03T23:30', '2025-03-04T06:30')],
  })
  await expectFigure(page, 'avgSleepSec', '7:00 h', 'new')
  await expectFigure(page, 'nightsRecorded', '1', 'new')
})

test('7. With Sleep off, neither the preview nor the PNG holds anything of it', async ({ context }) => {
  async function cardsFor(nights) {
    const page = await context.newPage()
    await openWith(page, { workouts: [RUN], quantities: [steps('2025-03-03T09:00', 60, 6000)], sleep: nights })
    await openTab(page, 'Share')
    await switchNamed(page, 'Sleep').check()
    await expect(page.getByTestId('card')).toContainText(nights.length > 0 ? /asleep/ : /steps/)
    const on = await downloadCard(page)
    await switchNamed(page, 'Sleep').uncheck()
    const spoken = await page.getByTestId('card').ariaSnapshot()
    return { on, spoken, off: await downloadCard(page) }
  }
  const long = await cardsFor([
    sleep('2025-03-03T22:00', '2025-03-04T07:00'),
    sleep('2025-02-24T22:00', '2025-02-25T07:00'),
  ])
  const short = await cardsFor([sleep('2025-03-05T02:00', '2025-03-05T06:00')])
  const none = await cardsFor([])
  expect(long.spoken).not.toMatch(/sleep|night/i)
  expect([short.spoken, none.spoken]).toEqual([long.spoken, long.spoken])
  expect([short.off.equals(long.off), none.off.equals(long.off), short.on.equals(long.on)]).toEqual([true, true, false])
})

test('8. With every section off, Share is disabled and no PNG leaves', async ({ page }) => {
  const downloads = []
  page.on('download', download => downloads.push(download))
  await openWith(page, { workouts: [RUN] })
  await openTab(page, 'Share')
  await showSections(page, [])
  await expect(buttonNamed(page, 'Share')).toBeDisabled()
  await expect(page.getByText('Turn on at least one section')).toBeVisible()
  await buttonNamed(page, 'Share').click({ force: true })
  await showSections(page, ['workouts'])
  await downloadCard(page)
  expect(downloads).toHaveLength(1)
})

test('9. The export shows the chosen parts, and Copy gives the same text', async ({ page }) => {
  await openWith(page, { workouts: [RUN] })
  await noteField(page).fill('Windy all week')
  await openTab(page, 'Export')
  await switchNamed(page, 'Include daily data').uncheck()
  await press(page, 'Question: None')
  await choose(page, 'How did my training go compared with last period?')
  const text = await shortExport(page)
  expect(text).toMatch(
    /^Period\n[\s\S]*\n\nNotes\n {4}Windy all week\n\nRetrospective results\n[\s\S]*\n\nQuestion\nHow did .*\?$/,
  )
  expect(text).not.toContain('Daily data')
  await press(page, 'Copy')
  await expect(page.getByText('Copied')).toBeVisible()
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(text)
})

test('10. Offline, Recap, Share and Export work, and no request leaves loopback', async ({ page, context }) => {
  const refused = []
  await context.route(
    url => url.hostname !== '127.0.0.1',
    (route) => {
      refused.push(route.request().url())
      return route.abort()
    },
  )
  await openPreview(page, { now: '2025-03-05T14:00:00+01:00' })
  await openTab(page, 'Share')
  const online = await downloadCard(page)
  // Slow fonts, so that whatever the launch has not waited for is cut off.
  await page.route('**/*.ttf', route => delay(1000).then(() => route.continue()))
  await page.reload()
  await page.getByTestId('card').waitFor()
  await context.setOffline(true)

  expect((await downloadCard(page)).equals(online)).toBe(true)
  await openTab(page, 'Recap')
  await choose(page, 'Month')
  await press(page, 'Previous month')
  await expectFigure(page, 'nightsRecorded', /^2\d$/, /./)
  await openTab(page, 'Export')
  await press(page, 'Copy')
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toContain('February 2025')
  expect(refused).toEqual([])
})

test('11. Miles convert the recap, the card and the export', async ({ page }) => {
  await openWith(page, { workouts: [RUN] })
  await openTab(page, 'Settings')
  await choose(page, 'mi')
  await choose(page, 'kJ')
  await openTab(page, 'Recap')
  await expectFigure(page, 'totalDistanceM', '5.0 mi', 'new')
  await expect(workoutRows(page)).toContainText(/5\.00\smi · 2,092\skJ/)
  await openTab(page, 'Share')
  await expect(page.getByTestId('card')).toContainText(/5\.0\s*mi running/)
  await openTab(page, 'Export')
  await expect(exportStart(page)).toContainText('Distance: 5.0 mi')
  await expect(exportStart(page)).not.toContainText('km')
})

test('12. A note is still there for its period after a restart', async ({ page }) => {
  await openWith(page, {})
  await noteField(page).fill('Rest week')
  await noteField(page).blur()
  await page.reload()
  await expect(noteField(page)).toHaveValue('Rest week')
  await press(page, 'Previous week')
  await expect(noteField(page)).toHaveValue('')
})
