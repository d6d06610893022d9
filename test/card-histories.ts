import range from 'lodash/range'

import { at, energy, sleep, steps, workout } from './builders'

export function did(activityType, time, minutes, distanceM = null, energyKcal = null) {
  return workout(activityType + time, time, minutes, { activityType, distanceM, energyKcal })
}

export const daily = (build, from, values) => values.map((value, day) => build(at(from) + day * 86_400_000, 60, value))

export const RUNS = [
  did('running', '2025-03-03T07:00', 60, 10_000, 600),
  did('running', '2025-03-05T07:00', 30, 5400, 300),
  did('running', '2025-03-02T07:00', 120, 20_000, 799),
  did('running', '2025-02-04T07:00', 30, 4000, 250),
  did('running', '2024-06-01T07:00', 240, 39_300, 1949),
]
export const LIFTS = [
  did('strengthTraining', '2025-03-03T18:00', 48, null, 286),
  did('strengthTraining', '2025-03-06T18:00', 62, null, 300),
  did('strengthTraining', '2025-02-25T18:00', 100, null, 585),
]
export const DAYS = {
  quantities: [
    ...daily(
      steps,
      '2025-02-24T09:00',
      range(14).map(day => 7000 + day * 500),
    ),
    ...daily(
      energy,
      '2025-02-24T09:00',
      range(14).map(() => 700),
    ),
  ],
  sleep: [sleep('2025-03-03T00:00', '2025-03-03T06:00'), sleep('2025-03-02T00:00', '2025-03-02T08:00')],
}
export const EVERYTHING = { workouts: [...RUNS, ...LIFTS], ...DAYS }
