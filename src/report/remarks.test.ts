import { app, at, energy, METRIC, recapOf, sleep, steps, workout } from '@test/builders'

import { activityRemarks, exclusionRemark, sleepRemarks, workoutRemarks } from './remarks'
import { rowRemarks } from './workout-text'

const TRAIL = app('Trail')

it('says nothing where nothing applies', async () => {
  const recap = await recapOf(
    { workouts: [workout('a', '2025-03-03T07:00', 30)], quantities: [steps('2025-03-03T09:00', 60, 100)] },
    { kind: 'day' },
  )
  expect([
    workoutRemarks(recap),
    activityRemarks(recap),
    sleepRemarks(recap),
    exclusionRemark(recap),
    rowRemarks(recap.workouts[0], recap.workouts, METRIC),
  ]).toEqual([[], [], [], null, []])
})

it('counts the duplicates of this period and the sources that are off', async () => {
  const copies = day => ['a', 'b', 'c'].map(id => workout(id + day, `${day}T07:00`, 30))
  const recap = await recapOf(
    { workouts: [...copies('2025-03-04'), ...copies('2025-02-25')] },
    { excluded: ['ring', 'band'] },
  )
  expect([workoutRemarks(recap), exclusionRemark(recap)]).toEqual([['2 duplicates merged'], '2 sources off'])
})

it('counts the days with data in both periods, out of those that can be read', async () => {
  const quantities = [
    steps('2025-03-03T09:00', 60, 100),
    steps('2025-03-08T09:00', 60, 100),
    steps('2025-02-25T09:00', 60, 100),
    energy('2025-02-25T09:00', 60, 100),
  ]
  expect(activityRemarks(await recapOf({ quantities }))).toEqual([
    'Steps on 2 of 7 days (previous: 1 of 7)',
    'Active energy on 0 of 7 days (previous: 1 of 7)',
  ])
  expect(activityRemarks(await recapOf({ quantities }, { access: { readableFrom: at('2025-03-06') } }))).toEqual([
    'Steps on 1 of 4 days',
  ])
})

it('names the sources of the nights that count, and no others', async () => {
  const recap = await recapOf({
    sleep: [
      sleep('2025-03-04T00:00', '2025-03-04T07:00'),
      sleep('2025-03-04T01:00', '2025-03-04T06:00', 'asleepUnspecified', 'ring'),
      sleep('2025-03-04T00:00', '2025-03-04T07:00', 'inBed', 'phone'),
      sleep('2025-03-02T00:00', '2025-03-02T07:00', 'asleepCore', 'last week'),
      sleep('2025-03-09T22:00', '2025-03-10T07:00', 'asleepCore', 'next week'),
    ],
  })
  expect(sleepRemarks(recap)).toEqual(['From ring, watch. Overlapping time counts once.'])
})

it.each([
  [[workout('b', '2025-03-04T07:00', 60, TRAIL)], ['2 records merged']],
  [[workout('b', '2025-03-04T07:00', 61, TRAIL)], ['2 records merged', 'A dropped record lasted 1:01 h']],
  [[workout('b', '2025-03-04T06:00', 120, { ...TRAIL, activityType: 'walking' })], ['Overlaps Walking, counted too']],
  [[workout('b', '2025-03-04T07:29:50', 20, { activityType: 'yoga' })], []],
])('a row explains the records around it (%#)', async (others, remarks) => {
  const { workouts } = await recapOf({ workouts: [workout('a', '2025-03-04T07:00', 30), ...others] })
  expect(
    rowRemarks(
      workouts.find(({ id }) => id === 'a'),
      workouts,
      METRIC,
    ),
  ).toEqual(remarks)
})

it('counts a timer that was left running, and says so for either period', async () => {
  const workouts = [workout('timer', '2025-03-04T07:00', 96 * 60), workout('day', '2025-02-25T07:00', 24 * 60)]
  const [week, next] = [await recapOf({ workouts }), await recapOf({ workouts }, { date: '2025-03-10' })]
  expect([week.totalDurationSec, workoutRemarks(week)]).toEqual([96 * 3600, ['1 workout ran for over 24 hours']])
  expect(workoutRemarks(next)).toEqual(['1 workout of the week before ran for over 24 hours'])
})
