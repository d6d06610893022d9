import { DAYS, did, EVERYTHING, LIFTS, RUNS } from '@test/card-histories'
import { cardOf, expectWords, wordsOf } from '@test/card-shapes'
import range from 'lodash/range'

const DAY = { kind: 'day' }

it('shows a lone workout large, and tells its energy from the day\'s', async () => {
  await expectWords(
    { workouts: RUNS, ...DAYS },
    DAY,
    `
    Mon 3 Mar 2025 | Running | 10.00 km ▼ 50% | 1:00 h | 600 kcal | 10,500 steps ▲ 5%
    | 700 kcal all day | 6:00 h asleep ▼ 25% | vs Sun 2 Mar 2025`,
  )
})

it('shows each of two workouts, and their totals', async () => {
  await expectWords(
    { workouts: [...RUNS, ...LIFTS] },
    DAY,
    `
    Mon 3 Mar 2025 | Running | 10.00 km | 1:00 h | 600 kcal | Strength training | 0:48 h | 286 kcal
    | 2 workouts ▲ 100% | 1:48 h | 886 kcal | vs Sun 2 Mar 2025`,
  )
})

it('names no sport with Type breakdown off', async () => {
  await expectWords(
    EVERYTHING,
    { ...DAY, shown: ['workouts'], comparison: false },
    `
    Mon 3 Mar 2025 | Workout | 1:00 h | 10.00 km | 600 kcal | Workout | 0:48 h | 286 kcal | 2 workouts | 1:48 h
    | 886 kcal`,
  )
})

it('counts the workouts past what fits', async () => {
  const workouts = range(7).map(place => did('walking', `2025-03-03T1${place}:00`, 10 + place))
  await expectWords(
    { workouts },
    DAY,
    `
    Mon 3 Mar 2025 | Walking | 0:16 h | Walking | 0:15 h | Walking | 0:14 h | +4 more | 7 walks | 1:31 h`,
  )
})

it('counts the workouts that have no figure among the rest', async () => {
  const slips = ['10', '11'].map(hour => did('cycling', `2025-03-03T${hour}:00`, 0.1))
  const workouts = [did('running', '2025-03-03T07:00', 30, 5000), did('yoga', '2025-03-03T08:00', 20), ...slips]
  const words = 'Mon 3 Mar 2025 | Running | 5.00 km | 0:30 h | Yoga | 0:20 h | +2 more | 4 workouts | 0:50 h'
  await expectWords({ workouts }, DAY, words)
})

it('gives two runs and a yoga session the card of three swims with Type breakdown off', async () => {
  const cardWith = (...types) => cardOf(
    { workouts: types.map((type, at) => did(type, `2025-03-03T1${at * 2}:00`, 50 - at * 10, 5000 - at * 1000)) },
    { ...DAY, shown: ['workouts'] },
  )
  const swims = await cardWith('swimming', 'swimming', 'swimming')
  expect(await cardWith('running', 'running', 'yoga')).toEqual(swims)
  expect(await cardWith('running', 'yoga', 'running')).toEqual(swims)
})

it('gives each sport a place before any has a second', async () => {
  const walks = [1, 2, 3].map(place => did('walking', `2025-03-03T1${place * 2}:00`, 50 + place, 3000))
  const workouts = [...walks, did('running', '2025-03-03T07:00', 45, 8000)]
  expect(await wordsOf({ workouts }, DAY))
    .toContain('0:53 h | Running | 8.00 km | 0:45 h | Walking | 3.00 km | 0:52 h')
})

it('without workouts stands beside the day before', async () => {
  await expectWords(
    DAYS,
    DAY,
    `
    Mon 3 Mar 2025 | 10,500 | steps ▲ 5% | 700 kcal active | [Sun Mon 10,000] | 6:00 h asleep ▼ 25%
    | vs Sun 2 Mar 2025`,
  )
})

it('has no day before with Comparison off', async () => {
  await expectWords(
    DAYS,
    { ...DAY, comparison: false },
    `
    Mon 3 Mar 2025 | 10,500 | steps | 700 kcal active | 6:00 h asleep`,
  )
})

it('is never in progress or new', async () => {
  const today = { ...DAY, date: '2025-03-05', now: '2025-03-05T14:05' }
  await expectWords({ workouts: RUNS }, today, 'Wed 5 Mar 2025 | Running | 5.40 km | 0:30 h | 300 kcal')
})
