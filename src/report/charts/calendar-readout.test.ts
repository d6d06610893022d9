import { METRIC, recapOf, workout } from '@test/builders'

import { calendarReadout, calendarSummary } from './calendar-readout'
import { trainingCalendarOf } from './training-calendar'

const RECORDS = [
  workout('a', '2025-03-03T07:00', 60, { distanceM: 10_400 }),
  workout('b', '2025-03-05T07:00', 2, { distanceM: 400 }),
  workout('c', '2025-03-03T18:00', 30, { activityType: 'yoga' }),
  workout('timer', '2025-03-07T18:00', 900, { distanceM: 5000 }),
]

async function readoutsOf(kind, type = null) {
  const recap = await recapOf({ workouts: RECORDS }, { kind })
  const workouts = recap.workouts.filter(one => one.activityType === (type ?? one.activityType))
  const calendar = trainingCalendarOf(recap, { workouts, showsSports: true }, METRIC)
  return {
    summary: calendarSummary(calendar, { type, workouts }, METRIC),
    at: index => calendarReadout(calendar, index, { type, workouts }, METRIC),
  }
}

it('reads a year by the month', async () => {
  const { at, summary } = await readoutsOf('year')
  expect(summary).toEqual({ name: 'Time (h) by month', value: 'Trained on 3 days' })
  expect(at(2)).toMatchObject({ name: 'March', value: '4 workouts, 1:32 h, 15.8 km', opens: { label: 'Open Mar' } })
  expect(at(0).value).toBe('No workout')
})

it('reads a day of several sports with its total first, and a timer left running without a time', async () => {
  const { at } = await readoutsOf('week')
  expect(at(0).value.replace(/\s/g, ' ')).toBe('1:30 h in all: Running 1:00 h, Yoga 0:30 h')
  expect(at(2)).toMatchObject({ name: 'Wed 5 Mar', value: 'Running 0:02 h, 0.4 km' })
  expect(at(4).value).toBe('Running time unknown, 5.0 km')
})

it('names the chosen type, also on a day that has only other workouts', async () => {
  const { at, summary } = await readoutsOf('week', 'yoga')
  expect([summary.name, at(2).value]).toEqual(['Yoga (h)', 'No yoga'])
  expect((await readoutsOf('week', 'running')).summary.name).toBe('Running (km)')
})
