import { at, workout } from '@test/builders'
import { launchApp, leaveAndReturn, settle, tap } from '@test/phone-app'
import { act, screen } from 'expo-router/testing-library'

import { DATA_KINDS } from '@/core/types'
import { setExcluded } from '@/stores/exclusions'

const RIDE = { workouts: [workout('a', '2025-03-04T07:00', 30, { activityType: 'cycling' })] }
const offer = () => screen.queryByRole('button', { name: /^See / })

async function returnAt(time) {
  jest.setSystemTime(at(time))
  await leaveAndReturn()
  await settle()
}

it.each([
  ['2025-03-10T06:00', 'See last week', 'Week of 3 Mar'],
  ['2025-04-01T06:00', 'See March', 'March'],
  ['2026-01-02T06:00', 'See your 2025', '2025'],
])('at %s, "%s" leads from the empty week to the period that just ended', async (time, label, title) => {
  await launchApp(RIDE)
  expect(offer()).toBeNull()
  await returnAt(time)
  expect(screen.getByText('in progress')).toBeOnTheScreen()
  await tap(label)
  expect(screen.getByTestId('period-title')).toHaveTextContent(title)
  expect(offer()).toBeNull()
})

it('costs no read', async () => {
  const reader = await launchApp(RIDE)
  async function callsAt(time) {
    await returnAt(time)
    reader.faults = jest.fn()
    await returnAt(time)
    return [offer() !== null, reader.faults.mock.calls.flat()]
  }
  const [offered, calls] = await callsAt('2025-03-10T06:00')
  expect([offered, await callsAt('2025-03-13T06:00')]).toEqual([true, [false, calls]])
})

it.each([
  ['is empty', reader => reader.faults = () => ({ outcome: 'empty' })],
  ['fails', reader => reader.faults = () => ({ outcome: 'throw' })],
  ['is refused', (reader) => {
    reader.access = { ...reader.access, refused: [...DATA_KINDS] }
    reader.getWorkouts = async () => []
  }],
  ['has every source off', () => act(() => setExcluded({ id: 'watch', name: 'Watch' }, true))],
])('is absent where the store %s', async (_, arrange) => {
  arrange(await launchApp(RIDE))
  await returnAt('2025-03-10T06:00')
  expect(offer()).toBeNull()
})
