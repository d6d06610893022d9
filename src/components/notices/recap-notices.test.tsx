import { steps, workout } from '@test/builders'
import { launchApp, settle } from '@test/phone-app'
import { android, iphone } from '@test/phone-readers'
import { behaveAs, readFrom } from '@test/phone-store'
import { screen } from 'expo-router/testing-library'

const NOW = '2025-03-05T14:00'
const SYNC = /fitness app must be set to sync with Health Connect/
const CHECK = /access may be off/
const REFUSED = /access is off/
const runOn = date => ({ workouts: [workout('a', `${date}T07:00`, 30)] })

it.each([
  ['android', 'an empty store', () => android({}, NOW), [SYNC]],
  ['android', 'only steps', () => android({ quantities: [steps('2025-03-04T09:00', 60, 900)] }, NOW), [SYNC]],
  ['android', 'a workout over a year ago', () => android(runOn('2024-02-01'), NOW), [SYNC]],
  ['android', 'a workout months ago', () => android(runOn('2024-06-01'), NOW), []],
  ['android', 'only workouts allowed', () => android({}, NOW, { granted: ['ExerciseSession'] }), [SYNC, REFUSED]],
  ['android', 'workouts refused', () => android({}, NOW, { granted: ['Steps'] }), [REFUSED]],
  ['ios', 'an empty store', () => iphone({}, NOW), [CHECK]],
])('on %s with %s, names the cause that is possible', async (platform, _, newPhone, shown) => {
  behaveAs(platform)
  await launchApp()
  await readFrom(newPhone())
  await settle()
  expect([SYNC, CHECK, REFUSED].filter(text => screen.queryByText(text))).toEqual(shown)
})
