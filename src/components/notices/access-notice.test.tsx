import { at, workout } from '@test/builders'
import { launchApp, leaveAndReturn, settle, tap } from '@test/phone-app'
import { android } from '@test/phone-readers'
import { behaveAs, readFrom } from '@test/phone-store'
import { screen } from 'expo-router/testing-library'

import { DATA_KINDS } from '@/core/types'
import { OPEN_ACCESS } from '@/health/health-reader'
import { platformStore } from '@/health/platform-store'

const RUN = { workouts: [workout('a', '2025-03-04T07:00', 30)] }
const REFUSED = { refused: [...DATA_KINDS] }

/** Makes the system's prompt end with `access`. */
function answerWith(reader, access, fault) {
  const prompts = jest.fn(() => void (reader.access = access))
  reader.faults = call => call === 'requestRead' ? prompts() ?? fault : undefined
  return prompts
}

beforeEach(() => {
  behaveAs('android')
  platformStore.openAccessSettings.mockClear()
})

it.each([
  [REFUSED, 'Health access is off'],
  [{ refused: ['sleep'] }, 'Some access is off'],
  [{ readableFrom: at('2025-03-01') }, 'Data before 1 Mar 2025 is unavailable'],
])('asks again for %j, and clears without the settings once that is allowed', async (access, title) => {
  answerWith(await launchApp(RUN, { access }), OPEN_ACCESS)
  expect(screen.getByText(title)).toBeOnTheScreen()
  await tap('Allow access')
  await settle()
  expect(screen.queryByText(title)).toBeNull()
  expect(platformStore.openAccessSettings).not.toHaveBeenCalled()
})

it.each([
  ['changes nothing', undefined],
  ['fails', { outcome: 'throw' }],
])('offers the settings, and says where to look, when asking %s', async (_, fault) => {
  const reader = await launchApp(RUN, { access: REFUSED })
  const prompts = answerWith(reader, { ...reader.access }, fault)
  await tap('Allow access')
  expect(platformStore.openAccessSettings).not.toHaveBeenCalled()
  expect(screen.getByText(/In Health Connect, tap App permissions/)).toBeOnTheScreen()
  await tap('Open Health settings')
  expect(prompts).toHaveBeenCalledTimes(1)
  expect(platformStore.openAccessSettings.mock.calls).toEqual([[reader.access]])
})

it('names what is refused, and clears on return from the settings', async () => {
  const reader = await launchApp(RUN, { access: { refused: ['distance', 'sleep'] } })
  expect(screen.getByText(/not allowed to read this data: distance, sleep/)).toBeOnTheScreen()
  reader.access = OPEN_ACCESS
  await leaveAndReturn()
  expect(screen.queryByText('Some access is off')).toBeNull()
})

it('asks once while the prompt is up', async () => {
  await launchApp()
  const dialog = jest.fn(() => new Promise(resolve => setTimeout(resolve, 5000, [])))
  await readFrom(android(RUN, '2025-03-05T14:00', { granted: [], dialog }))
  await tap('Allow access')
  await settle(2000)
  await tap('Allow access')
  expect(dialog).toHaveBeenCalledTimes(1)
})

it('leads to Health Connect, and asks once that is installed', async () => {
  const reader = await launchApp(RUN, { access: { ...REFUSED, store: 'missing' } })
  const prompts = answerWith(reader, OPEN_ACCESS)
  await tap('Get Health Connect')
  expect([prompts.mock.calls.length, platformStore.openAccessSettings.mock.calls.length]).toEqual([0, 1])

  reader.access = { ...OPEN_ACCESS, ...REFUSED }
  await leaveAndReturn()
  await settle(2000)
  await tap('Allow access')
  await settle()
  expect(prompts).toHaveBeenCalledTimes(1)
  expect(screen.queryByText('Health access is off')).toBeNull()
})

it('goes straight to the settings where the store reveals no refusal', async () => {
  behaveAs('ios')
  const prompts = answerWith(await launchApp(), OPEN_ACCESS)
  await settle()
  await tap('Open Health settings')
  expect([prompts.mock.calls.length, platformStore.openAccessSettings.mock.calls.length]).toEqual([0, 1])
})
