import { workout } from '@test/builders'

import { longestOf, measureOf } from './measure'

const slow = workout('slow', '2025-03-03T07:00', 90, { distanceM: 9000 })
const far = workout('far', '2025-03-04T07:00', 60, { distanceM: 12_000 })
const indoors = workout('indoors', '2025-03-05T07:00', 100)
const as = activityType => run => ({ ...run, activityType })

it.each([
  ['runs with distances', [slow, far], 'distance', 'far'],
  ['runs of which most have one', [slow, far, indoors], 'distance', 'far'],
  ['runs of which only half have one', [far, indoors], 'duration', 'indoors'],
  ['two sports', [slow, as('cycling')(far)], 'duration', 'slow'],
  ['a sport that covers no ground', [slow, far].map(as('yoga')), 'duration', 'slow'],
  ['a game', [slow, far].map(as('badminton')), 'duration', 'slow'],
  ['no named sport', [slow, far].map(as('other')), 'duration', 'slow'],
  ['no workouts', [], 'duration', undefined],
])('%s', (_, workouts, measure, longest) => {
  expect([measureOf(workouts), longestOf(workouts)?.id]).toEqual([measure, longest])
})
