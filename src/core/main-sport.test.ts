import { mainSportWorkouts } from './main-sport'

const of = activityType => (durationSec, distanceM = 5000) => ({ activityType, durationSec, distanceM })
const [run, walk, lift, other] = ['running', 'walking', 'strengthTraining', 'other'].map(of)

it.each([
  ['no workouts', [], 0],
  ['exactly two thirds of the time', [run(1200), walk(1500), run(1800)], 2],
  ['a second less', [run(1199), walk(1500), run(1800)], 0],
  ['runs of which only half have a distance', [run(1800), run(1800, null), walk(60)], 0],
  ['a sport that covers no ground', [lift(9000), run(600)], 0],
  ['workouts of no named sport', [other(9000), run(600)], 0],
  ['a run beside walks without a time', [run(600), walk(null), walk(null)], 1],
  ['one sport without a time', [run(null)], 1],
  ['two sports without a time', [run(null), walk(null)], 0],
])('finds the main sport of %s', (_, workouts, runs) => {
  expect(mainSportWorkouts(workouts).map(workout => workout.activityType).join()).toBe(
    Array.from({ length: runs }).fill('running').join(),
  )
})
