import { at, METRIC, recapOf, sleep, steps, workout } from '@test/builders'

import { deltaForms } from './deltas'
import { figureOf, typeFigureOf } from './figures'
import { amountText } from './measures'
import { emptyLineOf } from './sections'

const show = ({ current, delta }) => [amountText(current), deltaForms(delta)[0]]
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
  expect(shown(recap, 'totalDistanceM')).toEqual(['0.0 km', '▼ 5.0 km · 100%'])
  expect(shown(recap, 'nightsRecorded')).toEqual(['0', '▼ 1 · 100%'])
  expect(shown(recap, 'avgSleepSec')).toEqual(['—', '—'])
  expect(shown(recap, 'avgStepsPerDay')).toEqual(['—', '—'])
  expect(show(typeFigureOf(recap, ['running'], 'durationSec', METRIC))).toEqual(['0:00 h', '▼ 0:30 h · 100%'])
})

it('shows a dash and no delta when the workouts all lack a figure', async () => {
  const recap = await recapOf({ workouts: [...lastWeek().workouts, workout('new', '2025-03-04T07:00', 30, { distanceM: 0 })] })
  expect([shown(recap, 'totalDistanceM'), shown(recap, 'totalEnergyKcal')]).toEqual([['—', '—'], ['—', '—']])
  expect(show(typeFigureOf(recap, ['running'], 'energyKcal', METRIC))).toEqual(['—', '—'])
})

it('never shows a refused type as zero', async () => {
  const recap = await recapOf({}, { access: { refused: ['sleep', 'workouts'] } })
  expect([shown(recap, 'nightsRecorded'), shown(recap, 'workoutCount')]).toEqual([['—', '—'], ['—', '—']])
  expect(['sleep', 'types', 'daily'].map(section => emptyLineOf(recap, section))).toEqual(['No access to sleep', 'No access to workouts', 'No activity recorded in this period'])
})

it('shows no delta, and no zero, beyond readable history', async () => {
  const access = { readableFrom: at('2025-03-01') }
  expect(shown(await recapOf({ workouts: [workout('a', '2025-03-04T07:00', 30)] }, { access }), 'workoutCount')).toEqual(['1', '—'])
  const older = await recapOf({}, { access, date: '2025-02-10' })
  expect([...shown(older, 'workoutCount'), emptyLineOf(older, 'workouts')]).toEqual(['—', '—', 'Older data is unavailable'])
})
