import { energy, sleep, steps } from '@test/builders'
import { daily, did, RUNS } from '@test/card-histories'
import { cardOf, expectWords, wordsOf } from '@test/card-shapes'
import range from 'lodash/range'

const [DAY, MONTH, YEAR] = ['day', 'month', 'year'].map(kind => ({ kind }))
const WALK = did('walking', '2025-03-04T12:00', 30, 2400, 100)
const run = (day, metres, clock = '07:00') => did('running', `2025-${day}T${clock}`, 60, metres)
const sameSteps = (from, days, value) => daily(steps, `2025-${from}T12:00`, range(days).map(() => value))

describe('a main sport', () => {
  it('leads with its distance and its longest, beside the totals of all workouts', async () => {
    await expectWords(
      { workouts: [...RUNS, WALK] },
      {},
      `
      Week of 3 Mar 2025 | 15.4 | km running ▼ 23% | 3 workouts ▲ 200% | 2:00 h | 1,000 kcal ▲ 25%
      | 10.00 km longest run | [1:00 h 0:30 0:30] | Running | 2× | 1:30 h | Walking | 1× · 2.4 km | 0:30 h
      | vs 24 Feb – 2 Mar 2025`,
    )
  })

  it('is not displaced by a timer left running, whose row has no time', async () => {
    const words = await wordsOf({ workouts: [...RUNS, did('walking', '2025-03-06T12:00', 1800, 2400)] })
    expect(words).toMatch(/15.4 \| km running .* 1:30 h ▼ 25% .* Walking \| 1× · 2.4 km \| vs/)
  })

  it('comes first among a day\'s workouts', async () => {
    const runs = ['07:00', '12:00', '18:00'].map(clock => run('03-03', 9000, clock))
    const workouts = [...runs, did('yoga', '2025-03-03T09:00', 70)]
    expect(await wordsOf({ workouts }, DAY)).toMatch(/^Mon 3 Mar 2025 \| Running \| 9.00 km/)
  })
})

it.each([
  [5, '[14.9 km in May]'],
  [6, '[Jan 10.9 Feb 11.9 Mar 12.9 Apr 13.9 May 14.9 Jun 15.9 Jul Aug Sep Oct Nov Dec km by month]'],
])('draws a year of one sport in %d months as %s', async (months, picture) => {
  const workouts = range(months).map(month => run(`0${month + 1}-10`, 10_900 + month * 1000))
  expect(await wordsOf({ workouts }, YEAR)).toContain(picture)
})

describe('a figure that names no sport has Recap\'s delta', () => {
  it('on a day of runs after a day with rides', async () => {
    const rides = ['10', '15'].map(hour => did('cycling', `2025-03-02T${hour}:00`, 60))
    const workouts = [run('03-02', 5000), ...rides, run('03-03', 5000), run('03-03', 5000, '18:00')]
    expect(await wordsOf({ workouts }, DAY)).toContain('2 workouts | ▼ 33%')
  })

  it('in a month of running after one with lifting', async () => {
    const workouts = [run('02-03', 5000), did('strengthTraining', '2025-02-04T07:00', 180), run('03-03', 6000)]
    expect(await wordsOf({ workouts }, MONTH)).toMatch(/km running ▲ 20% .* 1 run \| 1:00 h \| ▼ 75%/)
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

  it('leaves a month of runs the card of one sport, and stays in its time', async () => {
    const runs = [run('03-04', 5000), run('03-06', 8000)]
    const workouts = [...runs, did('other', '2025-03-10T12:00', 1)]
    const words = 'March 2025 | 13.0 | km running | 8.00 km | longest run | [5.0 8.0 km by day] | 2 runs | 2:01 h'
    await expectWords({ workouts }, MONTH, words)
    const marksOf = async records => (await cardOf(records, MONTH)).filter(shape => shape.kind === 'mark')
    expect(await marksOf({ workouts })).toEqual(await marksOf({ workouts: runs }))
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
