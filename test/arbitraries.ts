import fc from 'fast-check'

import { SLEEP_STAGES } from '@/core/types'

import { app, at, energy, historyOf, sleep, steps, WATCH, workout } from './builders'

const QUARTER_HOUR = 900_000

/** Records on a quarter-hour grid, so that exact ties and touching edges are common. */
export function arbitraryHistory(from, days) {
  const start = fc.integer({ min: 0, max: days * 96 }).map(slot => at(from) + slot * QUARTER_HOUR)
  const minutes = fc.integer({ min: 0, max: 40 }).map(quarters => quarters * 15)
  const amount = fc.option(fc.integer({ min: 1, max: 20_000 }))
  const sourceId = fc.constantFrom('watch', 'phone', 'ring')
  const list = row => fc.array(row, { maxLength: 40, size: 'max' })

  const record = fc.record({
    shift: fc.integer({ min: 0, max: 8 }),
    minutes,
    active: fc.constantFrom(1, 0.5),
    activityType: fc.constantFrom('running', 'running', 'cycling', 'yoga', 'rowing', 'other', 'multisport'),
    source: fc.constantFrom(WATCH, app('Phone'), app('Ring')),
    distanceM: amount,
    energyKcal: amount,
  })
  const workouts = list(fc.tuple(start, fc.array(record, { minLength: 1, maxLength: 4 }))).map(groups =>
    groups.flatMap(([time, records], group) =>
      records.map(({ shift, minutes, active, source, ...fields }, index) =>
        workout(`w${group}-${index}`, time + shift * QUARTER_HOUR, minutes, {
          ...fields,
          ...source,
          durationSec: minutes * 60 * active,
        }),
      ),
    ),
  )

  return fc
    .record({
      workouts,
      quantities: list(
        fc
          .tuple(fc.constantFrom(steps, energy), start, minutes, fc.nat(9000), sourceId)
          .map(([build, ...fields]) => build(...fields)),
      ),
      sleep: list(
        fc
          .tuple(start, minutes, fc.constantFrom(...SLEEP_STAGES), sourceId)
          .map(([time, length, ...fields]) => sleep(time, time + length * 60_000, ...fields)),
      ),
    })
    .map(historyOf)
}

export function shuffled(list) {
  return fc.shuffledSubarray(list, { minLength: list.length })
}
