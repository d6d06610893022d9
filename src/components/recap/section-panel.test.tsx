import { app, sleep, steps, workout } from '@test/builders'
import { launchApp, settle, tap } from '@test/phone-app'
import { fireEvent, screen, within } from 'expo-router/testing-library'

const WALK = { activityType: 'walking' }
const rowsOf = list => within(screen.getByTestId(list)).getAllByRole('button', { name: /, / })
const readout = () => screen.getAllByTestId('chart-readout')[0]

function stepThroughChart(steps) {
  for (let step = 0; step < steps; step++)
    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } })
}

describe('the type filter', () => {
  beforeEach(() => launchApp({
    workouts: [
      workout('a', '2025-03-03T07:00', 60, WALK),
      workout('b', '2025-03-04T07:00', 30, { distanceM: 5000 }),
      workout('c', '2025-02-04T07:00', 30, { distanceM: 6000 }),
      workout('d', '2025-02-05T07:00', 60, WALK),
      workout('e', '2025-01-05T07:00', 60, WALK),
    ],
  }))

  it('stays named, with its unit, on a day that has only walks', async () => {
    await tap(/^Running/, 'checkbox')
    stepThroughChart(1)
    expect(readout()).toHaveTextContent('Running (km)Mon 3 Mar · No running')
  })

  it('follows into a month and through the arrows, and lapses in a month without that type', async () => {
    await tap('Year', 'radio')
    await tap(/^Running/, 'checkbox')
    stepThroughChart(2)
    const captions = []
    for (const name of ['Open Feb', 'Next month', 'Previous month', 'Previous month', 'Next month']) {
      await tap(name)
      captions.push([screen.getByRole('adjustable').props['aria-label'], rowsOf('workout-list').length])
    }
    const running = ['Running (km)', 1]
    expect(captions).toEqual([running, running, running, ['Time (h) by day', 1], ['Time (h) by day', 2]])
  })
})

it.each([
  ['2 duplicates merged', /^Running, Mon 3 Mar, 07:00, 0:30 h, a$/],
  ['1 timer left running', /^Running, Tue 4 Mar, 19:00, 5\.00 km, Watch, Timer left running, time not counted$/],
])('"%s" follows the type filter, and opens those workouts', async (line, row) => {
  await launchApp({
    workouts: [
      ...['a', 'b', 'c'].map(id => workout(id, '2025-03-03T07:00', 30, app(id))),
      workout('walk', '2025-03-04T07:00', 30, WALK),
      ...['d', 'e'].map(id => workout(id, '2025-03-03T19:00', 660, { ...app(id), activityType: 'yoga' })),
      workout('timer', '2025-03-04T19:00', 900, { distanceM: 5000 }),
    ],
  })
  await tap(/^Walking/, 'checkbox')
  expect(screen.queryByText(/duplicates? merged|timers? left running/)).toBeNull()
  await tap(/^Running/, 'checkbox')
  await tap(`${line}, Running only`)
  await settle()
  expect(rowsOf('all-workouts').map(one => one.props.accessibilityLabel)).toEqual([expect.stringMatching(row)])
})

it('gives no previous value with "no change"', async () => {
  const run = (date, minutes, distanceM) => workout(date, `${date}T07:00`, minutes, { distanceM })
  await launchApp({ workouts: [run('2025-02-25', 30, 3460), run('2025-03-04', 20, 3440)] })
  expect(screen.getByTestId('totalDistanceM')).toHaveTextContent('Distance3.4 kmno change')
  expect(screen.getByTestId('totalDurationSec')).toHaveTextContent('Workout time0:20 h▼ 0:10 (33%)was 0:30 h')
  expect(screen.getByTestId('type-breakdown')).toHaveTextContent(/Running1 workout · 3\.4 km0:20 h▼ 0:10 \(33%\)$/)
})

it('has a timer for the longest run where it went farthest', async () => {
  const timer = workout('timer', '2025-03-03T19:00', 720, { distanceM: 10_000 })
  await launchApp({ workouts: [timer, workout('run', '2025-03-05T07:00', 30, { distanceM: 5000 })] })
  expect(screen.getByText('Longest run: 10.00 km')).toBeOnTheScreen()
})

it('calls a dropped timer one in the workout\'s detail, and no other copy', async () => {
  const copies = [['Ring', 55], ['Trail', 50]].map(([id, minutes]) => workout(id, '2025-03-03T19:01', minutes, app(id)))
  await launchApp({ workouts: [workout('watch', '2025-03-03T19:00', 720, { distanceM: 10_000 }), ...copies] })
  await tap(/^Running, Mon 3 Mar/)
  const [sound, timer] = screen.getAllByTestId('dropped-record')
  expect(timer).toHaveTextContent(/^SourceWatch.*The timer was left running/)
  expect(sound).not.toHaveTextContent(/timer/)
})

it('lists a day\'s night and its nap', async () => {
  const sleeps = [sleep('2025-03-04T23:10', '2025-03-05T07:20'), sleep('2025-03-05T13:00', '2025-03-05T13:25')]
  await launchApp({ sleep: sleeps })
  expect(screen.queryByText('0:25 h asleep')).toBeNull()
  await tap('Day', 'radio')
  expect(screen.getByLabelText('Sleep')).toHaveTextContent(/Tue 23:10 – 07:208:10 h asleep13:00 – 13:250:25 h asleep/)
})

it.each([
  ['a main sport', 96, 'Longest run: 8.30 km'],
  ['none', 200, 'Longest: 3:20 h'],
])('with %s, names the longest workout', async (_, minutesLifted, line) => {
  const run = (day, minutes, distanceM) => workout(day, `2025-03-0${day}T07:00`, minutes, { distanceM })
  const lift = workout('lift', '2025-03-03T12:00', minutesLifted, { activityType: 'strengthTraining' })
  await launchApp({ workouts: [run('3', 90, null), run('4', 50, 8300), run('5', 60, 5000), lift] })
  expect(screen.getByText(line)).toBeOnTheScreen()
})

it.each([[[], false], [['activeEnergy'], true]])('with %p refused, energy has a tile: %p', async (refused, hasTile) => {
  await launchApp({ quantities: [steps('2025-03-03T09:00', 60, 4000)] }, { access: { refused } })
  expect(screen.getByTestId('avgStepsPerDay')).toBeOnTheScreen()
  expect(screen.queryByTestId('avgEnergyPerDay') !== null).toBe(hasTile)
})

it('gives the count of a type whose only workout last week lasted seconds', async () => {
  await launchApp({ workouts: [workout('a', '2025-02-25T07:00', 0.1, { activityType: 'other' })] })
  expect(screen.getByText('Other: none, was 1 workout')).toBeOnTheScreen()
})
