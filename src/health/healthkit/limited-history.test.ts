import { at, steps, workout } from '@test/builders'
import { iphone } from '@test/phone-readers'

import { dailyInstants, HOUR_MS } from '@/core/calendar'
import { figureOf } from '@/report/figures'
import { historyLine } from '@/report/format/period-text'

const NOW = '2025-12-31T20:00'
const YEAR = { kind: 'year', date: '2025-01-01' }

/** Two years with 10,000 steps and a run on every day. */
function phoneLimitedTo(limits) {
  const mornings = dailyInstants(at('2024-01-01'), 731, 9)
  const phone = iphone({
    quantities: mornings.map(morning => steps(morning, 60, 10_000)),
    workouts: mornings.map(morning => workout(`w${morning}`, morning + HOUR_MS, 30)),
  }, NOW)
  phone.native.limits = limits
  return phone
}

const PAST_30_DAYS = { StepCount: at('2025-12-01T20:00'), Workout: at('2025-12-01T20:00') }
const deltaKind = (recap, key) => figureOf(recap, key, {}).delta.kind

it('gives a Year of 10,000 steps a day over its readable days, the history line and no delta', async () => {
  const recap = await phoneLimitedTo(PAST_30_DAYS).recap(YEAR)
  expect(recap).toMatchObject({ avgStepsPerDay: 10_000, coverage: { steps: { days: 29 } } })
  expect(historyLine(recap)).toContain('3 Dec 2025')
  expect(deltaKind(recap, 'avgStepsPerDay')).toBe('none')
})

it('does not call a month of workouts new, and still compares two readable weeks', async () => {
  const phone = phoneLimitedTo(PAST_30_DAYS)
  expect(deltaKind(await phone.recap({ kind: 'month', date: '2025-12-01' }), 'workoutCount')).toBe('none')
  const week = await phone.recap({ kind: 'week', date: '2025-12-22' })
  expect([historyLine(week), week.previous.workoutCount, week.previous.status.workoutCount]).toEqual([null, 7, 'known'])
})

it.each([
  ['no type is limited', {}, null],
  ['only a type that is never queried is', { DistanceSwimming: at('2025-12-29T08:00') }, null],
  ['only energy is', { ActiveEnergyBurned: at('2025-12-01T08:00') }, at('2025-12-02')],
  ['the limit is a midnight', { StepCount: at('2025-12-01') }, at('2025-12-02')],
  ['the limit is the start of a night', { StepCount: at('2025-12-01T18:00') }, at('2025-12-02')],
  ['the limit is just after that', { StepCount: at('2025-12-01T18:00') + 1 }, at('2025-12-03')],
  ['types differ', { Workout: at('2025-11-01T08:00'), SleepAnalysis: at('2025-12-05T08:00') }, at('2025-12-06')],
])('starts at the first day that every type has whole, with its night, when %s', async (_, limits, readableFrom) => {
  expect((await phoneLimitedTo(limits).recap()).access.readableFrom).toBe(readableFrom)
})

it('learns a limit that is chosen on a sheet which the read itself brought up', async () => {
  const phone = phoneLimitedTo(PAST_30_DAYS)
  phone.native.sheet = new Promise(resolve => setTimeout(resolve))
  expect((await phone.recap(YEAR)).avgStepsPerDay).toBe(10_000)
})

it('fails, and does not assume a whole history, when the limits cannot be read', async () => {
  const phone = phoneLimitedTo(PAST_30_DAYS)
  phone.native.locked = ['getLimitDates']
  await expect(phone.recap(YEAR)).rejects.toThrow('inaccessible')
})
