import { at, METRIC, recapOf, sleep, steps, workout } from '@test/builders'

import { deltaText } from './deltas'
import { figureOf, lapsedTypes, typeFiguresOf } from './figures'
import { amountText } from './format/amounts'
import { emptyLineOf } from './sections'

const show = ({ current, delta }) => [amountText(current), deltaText(delta)]
const shown = (recap, key) => show(figureOf(recap, key, METRIC))

function lastWeek() {
  return {
    workouts: [workout('old', '2025-02-25T07:00', 30, { distanceM: 5000, energyKcal: 300 })],
    quantities: [steps('2025-02-25T09:00', 60, 7000)],
    sleep: [sleep('2025-02-25T00:00', '2025-02-25T07:00')],
  }
}

it('shows an empty week as a drop where zero is a fact, and as a dash where nothing was recorded', async () => {
  const recap = await recapOf(lastWeek())
  expect(shown(recap, 'totalDistanceM')).toEqual(['0.0 km', '▼ 5.0 (100%)'])
  expect(shown(recap, 'nightsRecorded')).toEqual(['0', '▼ 1 (100%)'])
  expect(shown(recap, 'avgSleepSec')).toEqual(['—', '—'])
  expect(shown(recap, 'avgStepsPerDay')).toEqual(['—', '—'])
  expect(show(typeFiguresOf(recap, 'running', METRIC).durationSec)).toEqual(['0:00 h', '▼ 0:30 (100%)'])
})

it('shows a dash and no delta when the workouts all lack a figure', async () => {
  const recap = await recapOf({
    workouts: [...lastWeek().workouts, workout('new', '2025-03-04T07:00', 30, { distanceM: 0 })],
  })
  expect(shown(recap, 'totalEnergyKcal')).toEqual(['—', '—'])
  expect(shown(recap, 'totalDistanceM')).toEqual(['—', '—'])
  expect(show(typeFiguresOf(recap, 'running', METRIC).distanceM)).toEqual(['—', '—'])
  expect(show(typeFiguresOf(recap, 'running', METRIC).energyKcal)).toEqual(['—', '—'])
})

it('never shows a refused type as zero', async () => {
  const recap = await recapOf({}, { access: { refused: ['sleep', 'workouts'] } })
  expect([shown(recap, 'nightsRecorded'), shown(recap, 'workoutCount')]).toEqual([
    ['—', '—'],
    ['—', '—'],
  ])
  expect(['sleep', 'types', 'daily'].map(section => emptyLineOf(recap, section))).toEqual([
    'No access to sleep',
    'No access to workouts',
    'No steps or daily energy found in this period',
  ])
})

it('shows no delta, and no zero, beyond readable history', async () => {
  const access = { readableFrom: at('2025-03-01') }
  expect(
    shown(await recapOf({ workouts: [workout('a', '2025-03-04T07:00', 30)] }, { access }), 'workoutCount'),
  ).toEqual(['1', '—'])
  const older = await recapOf({}, { access, date: '2025-02-10' })
  expect([...shown(older, 'workoutCount'), emptyLineOf(older, 'workouts')]).toEqual([
    '—',
    '—',
    'Older data is unavailable',
  ])
})

it('shows a week of lifting as a true 0 km, and still lists last week\'s running', async () => {
  const recap = await recapOf({
    workouts: [...lastWeek().workouts, workout('gym', '2025-03-04T07:00', 30, { activityType: 'strengthTraining' })],
  })
  expect([shown(recap, 'totalDistanceM'), lapsedTypes(recap)]).toEqual([['0.0 km', '▼ 5.0 (100%)'], ['running']])
})

it('reads a day as a day', async () => {
  const recap = await recapOf({}, { kind: 'day' })
  expect(['avgStepsPerDay', 'avgEnergyPerDay', 'avgSleepSec'].map(key => figureOf(recap, key, METRIC).label)).toEqual([
    'Steps',
    'Active energy',
    'Time asleep',
  ])
})

describe('with one record of steps for each whole day, at 09:00', () => {
  const quantities = [
    steps('2025-02-24', 1440, 10_000),
    steps('2025-02-25', 1440, 10_000),
    steps('2025-03-03', 1440, 10_000),
    steps('2025-03-04', 1440, 1000),
  ]
  const figure = async kind =>
    figureOf(await recapOf({ quantities }, { kind, date: null, now: '2025-03-04T09:00' }), 'avgStepsPerDay', METRIC)

  it('compares a day with nothing', async () => {
    expect(await figure('day')).toMatchObject({
      current: { value: '1,000' },
      raw: { previous: null },
      delta: { kind: 'none' },
    })
  })

  it('marks a week\'s delta as an estimate', async () => {
    const week = await figure('week')
    expect([...show(week), week.previous.value]).toEqual(['5,500', '≈ ▼ 1,375 (20%)', '≈6,875'])
  })
})
