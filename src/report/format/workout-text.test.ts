import { METRIC, recapOf, workout } from '@test/builders'
import { on, TRAIL } from '@test/copies'

import { detailRemarks, rowRemarks, timeAndDistance } from './workout-text'

async function keptA(workouts) {
  return (await recapOf({ workouts })).workouts.find(({ id }) => id === 'a')
}

it.each([
  [[], []],
  [[on('b', '07:00', 60, TRAIL)], []],
  [[on('b', '07:00', 61, TRAIL)], ['A dropped record lasted 1:01 h']],
  [[on('b', '07:03', 22 * 60, { ...TRAIL, distanceM: 11_000 })], []],
  [[on('b', '06:00', 120, { ...TRAIL, activityType: 'walking' })], ['Overlaps Walking, counted too']],
  [[on('b', '07:29:50', 20, { activityType: 'yoga' })], []],
  [[workout('b', '2025-03-03T18:00', 48 * 60, { activityType: 'yoga' })], []],
])('a row explains the records around it (%#)', async (others, remarks) => {
  expect(rowRemarks(await keptA([on('a', '07:00', 30), ...others]), METRIC)).toEqual(remarks)
})

it('says what became of the time of a timer left running', async () => {
  const timer = on('a', '07:00', 30 * 60)
  const recorded = 'The timer was left running and recorded 30:00 h, which is not counted'
  const alone = await keptA([timer])
  expect(rowRemarks(alone, METRIC)).toEqual(['Timer left running, time not counted'])
  expect(detailRemarks(alone, METRIC)).toEqual([recorded])

  const copied = await keptA([timer, on('b', '07:00', 29 * 60, { ...TRAIL, distanceM: 7000 })])
  expect(rowRemarks(copied, METRIC)).toEqual(['Timer left running, time not counted'])
  expect(detailRemarks(copied, METRIC)).toEqual([recorded, 'The distance is from the copy by Trail'])
})

it.each([[70, '0:01 h, 0.04 mi'], [7, '0:01 h']])('writes a walk of %d m in miles as "%s"', (distanceM, text) => {
  expect(timeAndDistance([{ durationSec: 60, distanceM }], { ...METRIC, distanceUnit: 'mi' }, 2)).toBe(text)
})
