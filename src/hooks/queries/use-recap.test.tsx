import { QueryClientProvider } from '@tanstack/react-query'
import { at, workout } from '@test/builders'
import { launchApp, leaveAndReturn, settle, tap } from '@test/phone-app'
import { act, renderHook, screen } from 'expo-router/testing-library'

import { healthCache } from '@/lib/health-cache'
import { renewMoment } from '@/stores/moment'
import { THIS_WEEK } from '@/stores/selection'

import { useRecap } from './use-recap'

const RUN = { workouts: [workout('a', '2025-03-04T07:00', 30)] }

it.each([['Recap', '/'], ['the list', '/workouts']])('keeps %s up through two returns in one read', async (_, url) => {
  const reader = await launchApp(RUN, { url })
  const row = () => screen.queryByRole('button', { name: /^Running, Tue/ })
  const before = row()
  expect(before).toBeOnTheScreen()
  reader.faults = () => ({ delayMs: 5000 })
  await leaveAndReturn()
  await leaveAndReturn()
  const isStillMounted = row() === before
  expect(isStillMounted).toBe(true)
  await settle(5000)
  expect(before).toBeOnTheScreen()
})

it('reads only the new week on a return after the old one has ended', async () => {
  const reader = await launchApp(RUN)
  reader.faults = jest.fn()
  jest.setSystemTime(at('2025-03-11T08:00'))
  await leaveAndReturn()
  expect(reader.faults.mock.calls.filter(([call]) => call === 'getWorkouts')).toHaveLength(1)
})

it('reads once for a tab that was out of view during a return', async () => {
  const reader = await launchApp(RUN)
  await tap('Settings')
  await tap('Recap')
  await leaveAndReturn()
  reader.faults = jest.fn()
  await tap('Settings')
  expect(reader.faults.mock.calls).toEqual([['listSources']])
})

it('counts only failures in a row', async () => {
  const reader = await launchApp(RUN)
  const counts = []
  const fail = () => ({ outcome: 'throw' })
  const retry = () => tap('Retry')
  for (const [faults, read] of [[fail, leaveAndReturn], [fail, retry], [() => {}, retry], [fail, leaveAndReturn]]) {
    reader.faults = faults
    await read()
    await settle(1000)
    counts.push(screen.queryByText(/The health store failed/)?.props.children.split('The')[0])
  }
  expect(counts).toEqual(['', 'Failed 2 times. ', undefined, ''])
})

describe('a screen that is out of view while a read fails', () => {
  async function hiddenDuringFailure(choice) {
    const reader = await launchApp(RUN)
    const wrapper = ({ children }) => <QueryClientProvider client={healthCache}>{children}</QueryClientProvider>
    const hook = renderHook(inView => useRecap(choice, inView).state.status, { wrapper, initialProps: true })
    await settle()
    expect(hook.result.current).toBe('ready')
    hook.rerender(false)
    for (const outcome of ['throw', 'hang']) {
      reader.faults = () => ({ outcome })
      act(() => renewMoment())
      await settle()
    }
    hook.rerender(true)
    return hook.result.current
  }

  it('does not bring back that period\'s earlier figures', async () => {
    expect(await hiddenDuringFailure(THIS_WEEK)).toBe('loading')
  })

  it('nor those of another period, which the new moment dropped', async () => {
    expect(await hiddenDuringFailure({ kind: 'month', date: null })).toBe('loading')
  })
})
