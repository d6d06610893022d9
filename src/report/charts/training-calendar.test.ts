import { METRIC, recapOf, workout } from '@test/builders'

import { slotsOf, trainingCalendarOf } from './training-calendar'

const RUNS = [
  workout('a', '2025-03-03T07:00', 60, { distanceM: 10_400 }),
  workout('b', '2025-03-05T07:00', 2, { distanceM: 400 }),
  workout('c', '2025-04-01T07:00', 200, { distanceM: 42_195 }),
]
const runsOf = (...metres) => metres.map((distanceM, at) => workout(`r${at}`, `2025-03-0${3 + at}`, 60, { distanceM }))
const YOGA = workout('d', '2025-03-03T18:00', 30, { activityType: 'yoga' })

async function calendarOf(records, kind, showsSports = true) {
  const recap = await recapOf({ workouts: records }, { kind, now: '2025-05-10T12:00' })
  const shown = { workouts: recap.workouts, showsSports }
  const calendar = trainingCalendarOf(recap, shown, METRIC)
  return {
    labels: slotsOf(calendar).map(slot => slot.label).filter(Boolean),
    counted: slotsOf(calendar).map(slot => slot.counted),
  }
}

it.each([
  ['week', RUNS, true, ['10.4', '0.4']],
  ['month', RUNS, true, ['10', '0.4']],
  ['year', RUNS, true, ['10.8', '42.2']],
  ['week', runsOf(15_270, 9950, 102_360), true, ['15.3', '10.0', '102.4']],
  ['month', runsOf(15_270, 9950, 20_500, 750), true, ['15', '10', '21', '1']],
  ['month', runsOf(9940, 750), true, ['9.9', '0.8']],
  ['year', RUNS, false, ['1:02', '3:20']],
  ['year', [...RUNS, YOGA], true, ['1:32', '3:20']],
])('labels a %s in its measure (%#)', async (kind, workouts, showsSports, labels) => {
  expect((await calendarOf(workouts, kind, showsSports)).labels).toEqual(labels)
})

it('counts a year by the month, as far as it has come', async () => {
  const { counted } = await calendarOf([...RUNS, YOGA], 'year')
  expect([counted.length, counted.indexOf(false)]).toEqual([12, 5])
})
