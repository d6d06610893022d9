import { expect } from '@playwright/test'
import { app, workout } from '@test/builders'
import range from 'lodash/range'

import { seededRandom } from '@/health/fake/seeded-random'
import { READ_TIMEOUT_MS } from '@/health/read-guard'

import { choose, leaveAndReturn, openTab, press } from '../scripts/lib/preview-page'
import {
  buttonNamed,
  expectFigure,
  inView,
  openWith,
  setFault,
  storedEntries,
  switchNamed,
  test,
  WEDNESDAY,
  workoutRows,
} from './preview'

const RUN = { workouts: [workout('a', '2025-03-04T07:00', 30)] }
const FAILED = 'Couldn\'t read Health data'

test('a failed read shows Retry and no numbers, logs nothing, and Retry recovers', async ({ page }) => {
  const logged = []
  page.on('console', message => logged.push(message.text()))
  await openWith(page, RUN)
  await setFault(page, { outcome: 'throw' })
  await choose(page, 'Month')
  await expect(page.getByText(FAILED)).toBeVisible()
  await expect(page.getByTestId('workoutCount')).toBeHidden()
  await buttonNamed(page, 'Retry').press('Enter')
  await expect(page.getByRole('alert')).toContainText('Failed 2 times.')
  await setFault(page, undefined)
  await press(page, 'Retry')
  await expectFigure(page, 'workoutCount', '1', 'new')
  expect(logged).toEqual([])
})

test('a hang shows the spinner and ends in Retry', async ({ page }) => {
  await page.clock.install({ time: WEDNESDAY })
  await openWith(page, RUN, { now: undefined })
  await setFault(page, { outcome: 'hang' })
  await choose(page, 'Year')
  await expect(page.getByRole('progressbar')).toBeVisible()
  await page.clock.fastForward(READ_TIMEOUT_MS)
  await expect(buttonNamed(page, 'Retry')).toBeVisible()
})

test('midnight in the background gives the new period on return', async ({ page }) => {
  await openWith(page, RUN, { now: '2025-03-09T23:58:00+01:00' })
  await expectFigure(page, 'workoutCount', '1', 'new')
  await leaveAndReturn(page, () => page.clock.setFixedTime('2025-03-10T00:02:00+01:00'))
  await expect(inView(page, 'period-title')).toHaveText('Week of 10 Mar')
  await expect(page.getByTestId('compared-line')).toHaveText('vs Mon 3 Mar, up to 00:02')
  await expectFigure(page, 'workoutCount', '0', '—')
})

test.describe('with the zone set by the test', () => {
  test.use({ timezoneId: async ({ server: _ }, provide) => provide(undefined) })

  test('a change of zone in the background gives that zone\'s day on return', async ({ page, context }) => {
    const session = await context.newCDPSession(page)
    await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Europe/Berlin' })
    await openWith(page, { workouts: [workout('a', '2025-03-04T20:00', 30)] }, { now: '2025-03-05T02:00:00+01:00' })
    await choose(page, 'Day')
    await expectFigure(page, 'workoutCount', '0', '—')
    await leaveAndReturn(page, () => session.send('Emulation.setTimezoneOverride', { timezoneId: 'America/New_York' }))
    await expect(inView(page, 'period-title')).toHaveText('Tue 4 Mar')
    await expect(page.getByTestId('compared-line')).toHaveText('vs Mon 3 Mar, up to 20:00')
    await expectFigure(page, 'workoutCount', '1', 'new')
  })
})

test('a link to an unknown workout shows a way back', async ({ page }) => {
  await openWith(page, RUN, { path: '/workout/unknown' })
  await expect(page.getByText('Workout not found')).toBeVisible()
  await press(page, 'Back to Recap')
  await expectFigure(page, 'workoutCount', '1', 'new')
})

for (const place of ['Recap', 'Export', 'Workout Detail']) {
  test(`a render error in ${place} shows a way back`, async ({ page }) => {
    await openWith(page, RUN)
    await (place === 'Workout Detail' ? workoutRows(page).click() : openTab(page, place))
    // Dates that cannot be formatted.
    await page.evaluate((place) => {
      const reader = window.previewHealthReader
      const { getWorkouts, access } = reader
      window.mend = () => Object.assign(reader, { getWorkouts, access })
      if (place === 'Workout Detail') {
        reader.getWorkouts = async (...range) =>
          (await getWorkouts.apply(reader, range)).map(found => ({ ...found, end: 1e20 }))
      }
      else {
        reader.access = { ...access, readableFrom: 1e20 }
      }
    }, place)
    await leaveAndReturn(page)
    await expect(page.getByRole('heading', { name: 'Something went wrong' })).toBeVisible()
    await page.evaluate(() => window.mend())
    await press(page, 'Back to Recap')
    await expect(page.getByRole('tab', { name: 'Recap' })).toHaveAttribute('aria-selected', 'true')
    await expectFigure(page, 'workoutCount', '1', 'new')
  })
}

// Each week's workout time is its Monday's day of the month in minutes, and the other app adds an hour.
const SIGNED_WEEKS = {
  workouts: range(60).flatMap((weeksBack) => {
    const monday = new Date(2025, 2, 3 - 7 * weeksBack, 7)
    return [
      workout(`w${weeksBack}`, monday.getTime(), monday.getDate()),
      workout(`x${weeksBack}`, monday.getTime() + 7_200_000, 60, app('Extra')),
    ]
  }),
}

/** Runs in the page: makes reads fail, hang and overtake each other, and checks every state on the way. */
function watchUnderFaults(faults) {
  let calls = 0
  window.previewHealthReader.faults = call => (call === 'listSources' ? undefined : faults[calls++ % faults.length])
  window.seen = { Recap: 0, types: 0, card: 0, export: 0, wrong: [] }
  const textOf = id =>
    [...document.querySelectorAll(`[data-testid="${id}"]:not([aria-hidden="true"] *)`)].map(node => node.textContent)[0]
  const titled = id => textOf(id) && `${textOf('period-title')} ${textOf(id)}`
  new MutationObserver(() => {
    const hours = localStorage.getItem('workout-recap\\excluded-sources')?.includes('extra') ? 0 : 1
    const views = {
      Recap: titled('totalDurationSec'),
      types: titled('type-breakdown'),
      card: textOf('card'),
      export: textOf('export-text-0'),
    }
    for (const [view, text] of Object.entries(views).filter(([, text]) => text)) {
      const [, day, time] = text.match(/Week of (\d+) [\s\S]*?(\d:\d\d) h/)
      window.seen[view]++
      if (time !== `${hours}:${day.padStart(2, '0')}`)
        window.seen.wrong.push(`${view}: ${text}`)
    }
  }).observe(document.body, { subtree: true, childList: true, characterData: true })
}

const FRAME_MS = 16

for (const seed of [1, 2]) {
  test(`a random walk under faults never mixes periods or shows an excluded source (seed ${seed})`, async ({
    page,
  }) => {
    const random = seededRandom(seed)
    const pick = list => list[Math.floor(random.between(0, list.length))]
    await openWith(page, SIGNED_WEEKS)
    // From here only the walk moves the clock, so a seed gives one order of events on a quick machine and a slow one.
    await page.clock.pauseAt(WEDNESDAY)
    await page.evaluate(
      watchUnderFaults,
      range(997).map(() => ({
        delayMs: random.chance(0.2) ? Math.round(random.between(1, 250)) : 0,
        outcome: random.chance(0.04) ? pick(['throw', 'hang']) : undefined,
      })),
    )

    const tapIfAble = name =>
      page.getByRole('button', { name, exact: true, disabled: false }).evaluateAll(buttons => buttons[0]?.click())
    const moves = [
      ...['Previous week', 'Previous week', 'Previous week', 'Next week', 'Next week', 'Retry'].map(
        name => () => tapIfAble(name),
      ),
      ...['Recap', 'Recap', 'Share', 'Export'].map(name => () => openTab(page, name)),
      () => leaveAndReturn(page),
      () => page.clock.runFor(260),
      async () => {
        await openTab(page, 'Settings')
        await page.clock.runFor(FRAME_MS)
        await switchNamed(page, 'Extra').click()
        await openTab(page, pick(['Recap', 'Share', 'Export']))
      },
    ]
    for (let step = 0; step < 160; step++) {
      await pick(moves)()
      await page.clock.runFor(FRAME_MS)
    }

    const { wrong, ...checks } = await page.evaluate(() => window.seen)
    expect(wrong).toEqual([])
    expect(Math.min(...Object.values(checks))).toBeGreaterThan(0)
  })
}

test('before onboarding, Back on the privacy screen leads to onboarding', async ({ page }) => {
  await openWith(page, RUN, { stored: {}, path: '/privacy' })
  await press(page, 'Back')
  await expect(buttonNamed(page, 'Allow Health access')).toBeVisible()
})

test('storage of a newer format is named, and left as it is', async ({ page }) => {
  const stored = { 'format-version': '2', 'settings': '{"onboarded":"yes"}' }
  await openWith(page, RUN, { stored })
  await expect(page.getByText('stored by a newer version')).toBeVisible()
  expect(await storedEntries(page)).toEqual(stored)
})

test('storage that throws at launch shows the crash screen, and Try again recovers', async ({ page }) => {
  await openWith(page, RUN)
  await page.addInitScript(() => {
    if (window.name === '') {
      window.name = 'failed once'
      Storage.prototype.getItem = () => {
        throw new Error('Locked')
      }
    }
  })
  await page.reload()
  await expect(page.getByRole('heading', { name: 'Something went wrong' })).toBeVisible()
  await press(page, 'Try again')
  await expectFigure(page, 'workoutCount', '1', 'new')
})

test('a clipboard that refuses the text does not say "Copied"', async ({ page }) => {
  await openWith(page, RUN)
  await page.evaluate(() => void (navigator.clipboard.writeText = () => Promise.reject(new Error('Denied'))))
  await openTab(page, 'Export')
  await press(page, 'Copy')
  await expect(page.getByText('Couldn’t copy')).toBeVisible()
})
