import { mainSportWorkouts, withoutSlightSports } from './main-sport'
import { totalsByType } from './type-totals'

const of = activityType => (durationSec, distanceM = 5000) => ({ activityType, durationSec, distanceM })
const [run, walk, lift, other] = ['running', 'walking', 'strengthTraining', 'other'].map(of)

it.each([
  ['no workouts', [], 0],
  ['exactly two thirds of the time', [run(1200), lift(1500), run(1800)], 2],
  ['a second less', [run(1199), lift(1500), run(1800)], 0],
  ['two thirds but for a slight sport', [run(3000), lift(1500), other(200, null)], 1],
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

it.each([
  ['slow walks beside farther runs', [walk(90_000, 66_000), run(40_000, 113_000)], 'running'],
  ['a short walk beside a run without a time', [walk(600, 800), run(null, 10_000)], 'running'],
  ['walks beside runs that went as far', [walk(9000, 6000), run(2000, 6000)], 'walking'],
  ['walks beside a farther ride', [walk(9000, 10_000), of('cycling')(4000, 30_000)], 'walking'],
  ['farther runs beside as much lifting', [walk(9000, 6000), run(4000, 12_000), lift(4000)], undefined],
  ['farther runs beside long rides', [walk(9000, 6000), run(2000, 7000), of('cycling')(4000)], 'cycling'],
])('leaves walking out where running went farther: %s', (_, workouts, type) => {
  expect(mainSportWorkouts(workouts)).toEqual(workouts.filter(workout => workout.activityType === type))
})

it.each([
  ['under five minutes and under 1 km', [run(1800), other(299, 999)], 1],
  ['of five minutes', [run(1800), other(300, null)], 2],
  ['of 1 km', [run(1800), other(60, 1000)], 2],
  ['whose workouts add up to five minutes', [run(1800), other(150, null), other(150, null)], 3],
  ['as slight as the only other', [run(60, 100), other(30, null)], 2],
])('leaves a sport out only where it is slight: one %s', (_, workouts, count) => {
  expect(withoutSlightSports(totalsByType(workouts))).toEqual(totalsByType(workouts.slice(0, count)))
})
