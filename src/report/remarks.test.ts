import { at, energy, METRIC, recapOf, sleep, steps, workout } from '@test/builders'
import range from 'lodash/range'

import { shiftDays } from '@/core/calendar'

import { exclusionRemark, overlapRemark, previousTimerRemark, sleepRemarks, timerRemark } from './remarks'
import { remarksOf, SECTION_TABLE } from './sections'
import { subsetOf } from './workout-subsets'

const activityRemarks = (recap, units) => remarksOf(recap, SECTION_TABLE.daily, units)

function namedIds(recap, id) {
  const { name, workouts } = subsetOf({ type: null, workouts: recap.workouts }, id)
  return [workouts.map(one => one.id), name]
}

it('says nothing where nothing applies', async () => {
  const recap = await recapOf(
    { workouts: [workout('a', '2025-03-03T07:00', 30)], quantities: [steps('2025-03-03T09:00', 60, 100)] },
    { kind: 'day' },
  )
  expect([activityRemarks(recap, METRIC), sleepRemarks(recap, METRIC)]).toEqual([[], []])
  for (const remark of [timerRemark, previousTimerRemark, overlapRemark, exclusionRemark])
    expect(remark(recap)).toBeNull()
})

it('counts the duplicates of this period and the sources that are off', async () => {
  const copies = day => ['a', 'b', 'c'].map(id => workout(id + day, `${day}T07:00`, 30))
  const workouts = [...copies('2025-03-04'), ...copies('2025-02-25'), workout('lone', '2025-03-05T07:00', 30)]
  const recap = await recapOf({ workouts }, { excluded: ['ring', 'band'] })
  expect(namedIds(recap, 'merged')).toEqual([['a2025-03-04'], '2 duplicates merged'])
  expect(exclusionRemark(recap)).toBe('2 sources off')
})

it('counts the timers that were left running in either period', async () => {
  const workouts = [workout('timer', '2025-03-04T07:00', 96 * 60), workout('day', '2025-03-03T06:00', 10 * 60)]
  const [week, next] = [await recapOf({ workouts }), await recapOf({ workouts }, { date: '2025-03-10' })]
  expect(namedIds(week, 'timers')).toEqual([['timer'], '1 timer left running'])
  expect(timerRemark(week)).toBe('1 timer left running, whose recorded time is not counted')
  expect(previousTimerRemark(next)).toBe('The week before had 1 timer left running')
})

describe('patchy steps and energy', () => {
  const walks = (from, days, count) => range(days).map(day => steps(shiftDays(at(from), day, at(from)), 60, count))
  const remarksOf = async (quantities, ask) => activityRemarks(await recapOf({ quantities }, ask), METRIC)

  it('get their average over the days with data', async () => {
    expect(await remarksOf(walks('2023-11-06T09:00', 56, 6260), { kind: 'year', date: '2023-01-01' }))
      .toEqual(['2023 had steps on 56 of 365 days, 6,260 a day on those'])
  })

  it('name the year of a month before New Year', async () => {
    expect(await remarksOf(walks('2024-12-24T09:00', 39, 6650), { kind: 'month', date: '2025-01-01' }))
      .toEqual(['December 2024 had steps on 8 of 31 days, 6,650 a day on those'])
  })

  it('are not 357 days of 366', async () => {
    expect(await remarksOf(walks('2024-01-01T09:00', 357, 9000), { kind: 'year', date: '2024-01-01' })).toEqual([])
  })

  it('name only a period that is patchy, out of the days that can be read', async () => {
    const quantities = [
      ...walks('2025-02-24T09:00', 9, 100),
      steps('2025-03-08T09:00', 60, 400),
      energy('2025-02-25T09:00', 60, 100),
    ]
    expect(await remarksOf(quantities)).toEqual([
      'Week of 3 Mar had steps on 3 of 7 days, 200 a day on those',
      'Week of 24 Feb had active energy on 1 of 7 days, 100 kcal a day on those',
    ])
    expect(await remarksOf(quantities, { access: { readableFrom: at('2025-03-06') } }))
      .toEqual(['Week of 3 Mar had steps on 1 of 4 days, 400 a day on those'])
  })
})

it.each([
  ['day', '2025-03-03', '2025-03-02', 'Sun 2 Mar'],
  ['week', '2025-03-03', '2025-02-24', 'Mon 24 Feb'],
  ['month', '2025-03-01', '2025-02-01', 'Sat 1 Feb'],
  ['year', '2025-01-01', '2024-01-01', 'Mon 1 Jan 2024'],
])('on the first day of a %s, names the compared date that has only a total', async (kind, date, compared, name) => {
  const recap = await recapOf({ quantities: [steps(compared, 1440, 8000)] }, { kind, date, now: `${date}T09:00` })
  expect(activityRemarks(recap, METRIC))
    .toEqual([`${name} has only a total for the whole day, so today is not compared yet`])
})

describe('the sources of sleep', () => {
  const samples = [
    sleep('2025-03-04T00:00', '2025-03-04T07:00'),
    sleep('2025-03-05T00:00', '2025-03-05T06:00'),
    sleep('2025-03-04T03:00', '2025-03-04T08:00', 'asleepUnspecified', 'ring'),
    sleep('2025-03-04T00:00', '2025-03-04T07:00', 'inBed', 'phone'),
    sleep('2025-03-02T00:00', '2025-03-02T07:00', 'asleepCore', 'last week'),
    sleep('2025-03-09T22:00', '2025-03-10T07:00', 'asleepCore', 'next week'),
  ]
  const ONCE = 'Overlapping time counts once'

  it.each([
    ['each have their own average', {}, ['From ring: 5:00 h, 1 night', 'From watch: 6:30 h, 2 nights', ONCE]],
    ['have a time for a day', { kind: 'day', date: '2025-03-04' }, ['From ring: 5:00 h', 'From watch: 7:00 h', ONCE]],
    ['are only named where there is one', { excluded: ['ring'] }, ['From watch']],
  ])('%s', async (_, ask, lines) => {
    expect(sleepRemarks(await recapOf({ sleep: samples }, ask), METRIC)).toEqual(lines)
  })
})
