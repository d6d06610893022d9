import { energy, sleep, steps } from '@test/builders'
import { daily, did } from '@test/card-histories'
import { cardOf, expectWords, wordsOf } from '@test/card-shapes'
import range from 'lodash/range'

const [DAY, MONTH, YEAR] = ['day', 'month', 'year'].map(kind => ({ kind }))
const run = (day, metres, clock = '07:00') => did('running', `2025-${day}T${clock}`, 60, metres)
const sameSteps = (from, days, value) => daily(steps, `2025-${from}T12:00`, range(days).map(() => value))

it.each([
  [5, '[14.9 km in May]'],
  [6, '[Jan 10.9 Feb 11.9 Mar 12.9 Apr 13.9 May 14.9 Jun 15.9 Jul Aug Sep Oct Nov Dec km by month]'],
])('draws a year of one sport in %d months as %s', async (months, picture) => {
  const workouts = range(months).map(month => run(`0${month + 1}-10`, 10_900 + month * 1000))
  expect(await wordsOf({ workouts }, YEAR)).toContain(picture)
})

describe('a delta', () => {
  const rides = ['10', '15'].map(hour => did('cycling', `2025-03-02T${hour}:00`, 60))
  const before = [run('03-02', 5000), ...rides]

  it.each([
    ['running', 'running', '2 runs ▲ 100%'],
    ['running', 'yoga', '2 workouts ▼ 33%'],
    ['other', 'other', '2 workouts ▼ 33%'],
  ])('of %s and %s, after a run and two rides, is "%s"', async (first, second, words) => {
    const workouts = [...before, did(first, '2025-03-03T07:00', 60), did(second, '2025-03-03T18:00', 60)]
    expect(await wordsOf({ workouts }, DAY)).toContain(words)
  })
})

it.each([
  [[run('03-03', 499_500), run('03-04', 500_000)], YEAR, /^2025 \| 999.5 \| km running .*\[999.5 km in March\]/],
  [[run('03-03', 9950)], DAY, /Running \| 9.95 km/],
  [[run('03-03', 9950)], {}, /10.0 \| km running .*\[10.0 km\]/],
  [[run('03-03', 9950), run('03-04', 20_990)], MONTH, /20.99 km \| longest run \| \[10 21 km by day\]/],
  [[did('swimming', '2025-03-03T07:00', 20, 750)], DAY, /Swimming \| 0.75 km/],
])('rounds a distance to the nearest (%#)', async (workouts, ask, words) => {
  expect(await wordsOf({ workouts }, ask)).toMatch(words)
})

describe('a workout of a few seconds', () => {
  const slip = did('cycling', '2025-03-03T12:00', 0.1)

  it('is only counted, and has no place beside another sport', async () => {
    await expectWords({ workouts: [slip] }, DAY, 'Mon 3 Mar 2025 | Cycling | 1 ride')
    const workouts = [slip, run('03-03', 5000), did('cycling', '2025-02-25T12:00', 60)]
    await expectWords({ workouts }, DAY, 'Mon 3 Mar 2025 | Running | 5.00 km | 1:00 h')
  })

  it('leaves a month of runs the card of those runs', async () => {
    const runs = [run('03-04', 5000), run('03-06', 8000)]
    const workouts = [...runs, did('other', '2025-03-10T12:00', 1)]
    const words = 'March 2025 | 13.0 | km running | 8.00 km | longest run | [5.0 8.0 km by day] | 2 runs | 2:00 h'
    await expectWords({ workouts }, MONTH, words)
    expect(await cardOf({ workouts }, MONTH)).toEqual(await cardOf({ workouts: runs }, MONTH))
  })
})

describe('a walk of four minutes', () => {
  const walk = did('walking', '2025-03-04T12:00', 4, 300)
  const lift = did('strengthTraining', '2025-03-03T18:00', 60)

  it('gives a week of lifting no distance', async () => {
    const workouts = [run('02-25', 15_000), lift, walk]
    await expectWords({ workouts }, {}, 'Week of 3 Mar 2025 | 1 | strength workout | 1:00 h | [1:00 h]')
  })

  it('has its row and its bar on a card of all workouts', async () => {
    await expectWords({ workouts: [run('03-05', 9000), lift, walk] }, {}, `
      Week of 3 Mar 2025 | 3 | workouts | 2:04 h | 9.3 km | [1:00 h 0:04 1:00] | Running | 1× · 9.0 km | 1:00 h
      | Strength training | 1× | 1:00 h | Walking | 1× · 0.3 km | 0:04 h`)
  })
})

it('leaves a day\'s energy off where it is below that of the workouts on the card', async () => {
  const workouts = [did('running', '2025-03-03T07:00', 30, 5000, 355)]
  const records = { workouts, quantities: [energy('2025-03-03T12:00', 60, 21)] }
  await expectWords(records, DAY, 'Mon 3 Mar 2025 | Running | 5.00 km | 0:30 h | 355 kcal')
  await expectWords(records, { ...DAY, shown: ['daily'] }, 'Mon 3 Mar 2025 | 21 | kcal active')
})

describe('gaps', () => {
  it.each([
    ['11-01', 61, '381,860 | steps on 61 days | [6,260 a day in November]'],
    ['12-12', 20, '125,200 | steps on 20 days | [125,200 on 20 days in December]'],
  ])('never dilute the steps of a phone in use since %s', async (from, days, words) => {
    await expectWords({ quantities: sameSteps(from, days, 6260) }, YEAR, `2025 | ${words}`)
  })

  it('do not include an early morning without steps', async () => {
    const words = await wordsOf({ quantities: sameSteps('02-24', 9, 6000) }, { now: '2025-03-05T07:00' })
    expect(words).toContain('4,000 | steps a day | 12,000 in all')
  })

  it.each([
    [9, '24 nights | Workout Recap'],
    [10, '25 nights | [8:36 h a night in October]'],
  ])('with %d nights in October, give %s', async (count, callout) => {
    const nights = (month, nights, until) => (
      range(10, 10 + nights).map(day => sleep(`2025-${month}-${day}T00:00`, `2025-${month}-${day}T${until}`))
    )
    const records = { sleep: [...nights(10, count, '08:36'), ...nights(11, 15, '07:00')] }
    expect(await wordsOf(records, YEAR)).toContain(callout)
  })
})
