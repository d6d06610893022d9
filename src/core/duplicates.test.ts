import { arbitraryHistory, shuffled } from '@test/arbitraries'
import { keptOf, recapOf, workout } from '@test/builders'
import { CLUB, legs, MULTISPORT, on, OTHER, TRAIL } from '@test/copies'
import fc from 'fast-check'
import orderBy from 'lodash/orderBy'
import range from 'lodash/range'

import { areDuplicates, asMatched } from './duplicates'
import { mergeDuplicates } from './merge-duplicates'
import { isTimerLeftRunning } from './timers'

it.each([
  [
    'the watch wins over longer copies',
    [on('b', '07:05', 35, TRAIL), on('a', '07:00', 40), on('c', '06:58', 47, CLUB)],
    { a: ['b', 'c'] },
  ],
  ['a watch that died early still wins', [on('a', '07:00', 10), on('b', '07:00', 60, TRAIL)], { a: ['b'] }],
  ['of two watches the longer wins', [on('a', '07:00', 30), on('b', '07:00', 31)], { b: ['a'] }],
  [
    'longer means more active time',
    [on('a', '07:00', 90, { ...CLUB, durationSec: 2400 }), on('b', '07:00', 50, TRAIL)],
    { b: ['a'] },
  ],
  ['equals go by start', [on('a', '07:01', 30, TRAIL), on('b', '07:00', 30, CLUB)], { b: ['a'] }],
  [
    'copies from one source go by id',
    ['c', 'a', 'd', 'b'].map(id => on(id, '18:00', 30, TRAIL)),
    { a: ['b', 'c', 'd'] },
  ],
  ['exactly half merges', [on('a', '07:00', 40), on('b', '07:20', 40, TRAIL)], { a: ['b'] }],
  ['a second under half does not', [on('a', '07:00', 40), on('b', '07:20:01', 40, TRAIL)], { a: [], b: [] }],
  [
    'a chain keeps both ends',
    [on('a', '07:00', 40), on('b', '07:20', 40, TRAIL), on('c', '07:40', 40, CLUB)],
    { a: ['b'], c: [] },
  ],
  [
    'a copy of two goes to the better',
    [on('a', '07:00', 30), on('b', '07:30', 40), on('c', '07:00', 70, TRAIL)],
    { a: [], b: ['c'] },
  ],
  [
    'zero length never merges',
    [on('a', '07:00', 40), on('b', '07:10', 0, TRAIL), on('c', '07:10', 0, TRAIL)],
    { a: [], b: [], c: [] },
  ],
  [
    'a run inside a walk stays',
    [on('a', '09:00', 120, { activityType: 'walking' }), on('b', '09:30', 30, CLUB)],
    { a: [], b: [] },
  ],
  [
    '"other" merges into another source\'s named type, though it is longer',
    [on('a', '07:00', 35, TRAIL), on('b', '06:58', 40, { ...CLUB, ...OTHER })],
    { a: ['b'] },
  ],
  ['a watch\'s "other" still wins', [on('a', '07:00', 35, TRAIL), on('b', '07:00', 30, OTHER)], { b: ['a'] }],
  [
    '"other" from the same source is another workout',
    [on('a', '07:00', 40), on('b', '07:00', 40, OTHER)],
    { a: [], b: [] },
  ],
  [
    'a run that fills half of an "other" merges',
    [on('a', '07:00', 30), on('b', '07:00', 60, { ...CLUB, ...OTHER })],
    { a: ['b'] },
  ],
  [
    'a run inside a longer "other" stays',
    [on('a', '07:00', 30), on('b', '07:00', 61, { ...CLUB, ...OTHER })],
    { a: [], b: [] },
  ],
  [
    'two of "other" match as any one type does',
    [on('a', '07:00', 10, OTHER), on('b', '07:00', 60, { ...CLUB, ...OTHER })],
    { a: ['b'] },
  ],
  ['a triathlon takes an app\'s legs', [on('t', '08:00', 150, MULTISPORT), ...legs(TRAIL)], { t: ['b', 'r', 's'] }],
  [
    'a watch\'s legs take another app\'s triathlon',
    [on('t', '08:00', 150, { ...TRAIL, ...MULTISPORT }), ...legs({})],
    { b: ['t'], r: [], s: [] },
  ],
  [
    'a timer left running hides no run, and its own copy merges',
    [on('a', '06:00', 3000), on('b', '06:01', 2990, TRAIL), on('c', '07:00', 30, TRAIL)],
    { a: ['b'], c: [] },
  ],
  [
    'nor does a timer left paused',
    [on('a', '06:00', 3000, { durationSec: 600 }), on('b', '07:00', 30, TRAIL)],
    { a: [], b: [] },
  ],
  [
    'a copy that was paused, and ended two days later, merges',
    [on('a', '18:10', 33), on('b', '18:10', 2300, { ...TRAIL, durationSec: 1920 })],
    { a: ['b'] },
  ],
  [
    'so does the copy of a watch\'s record that was',
    [on('a', '18:10', 2300, { durationSec: 1980 }), on('b', '18:12', 30, TRAIL)],
    { a: ['b'] },
  ],
  [
    'and such a copy typed "other", since longer goes by duration',
    [on('a', '18:10', 33), on('b', '18:10', 2300, { ...TRAIL, ...OTHER, durationSec: 1920 })],
    { a: ['b'] },
  ],
  [
    'a run of exactly 24 hours is no such timer',
    [on('a', '06:00', 1440, { distanceM: 150_000 }), workout('b', '2025-03-05T05:30', 30, TRAIL)],
    { a: ['b'] },
  ],
])('%s', async (_, workouts, kept) => {
  expect(keptOf(await recapOf({ workouts }))).toEqual(kept)
})

it.each([
  ['traditionalStrengthTraining', 'functionalStrengthTraining', 'strengthTraining'],
  ['crossTraining', 'mixedCardio', 'mixedCardio'],
  ['downhillSkiing', 'snowboarding', 'snowSports'],
  ['stairs', 'stairClimbing', 'stairClimbing'],
  ['indoorCycling', 'cyclingOutdoor', 'cycling'],
  ['outdoorRun', 'runningTreadmill', 'running'],
  ['RUNNING', 'Running', 'running'],
  ['traditionalstrengthtraining', 'STRENGTHTRAINING', 'strengthTraining'],
  ['INDOORCYCLING', 'cycling', 'cycling'],
  [' running ', 'Indoor Running', 'running'],
  [' Padel', 'padel\t', 'padel'],
  ['p\u00E9tanque', 'pe\u0301tanque', 'p\u00E9tanque'],
  [' ', 'other', 'other'],
  ['Padel', 'PADEL', 'padel'],
  ['constructor', 'constructor', 'constructor'],
])('%s and %s are one type', async (first, second, activityType) => {
  const recap = await recapOf({
    workouts: [on('a', '07:00', 40, { activityType: first }), on('b', '07:00', 40, { ...TRAIL, activityType: second })],
  })
  expect(recap.byType).toMatchObject([{ activityType, count: 1 }])
})

it('promotes the other copy when the watch is excluded', async () => {
  const recap = await recapOf(
    { workouts: [on('a', '07:00', 40, { distanceM: 8000 }), on('b', '07:05', 35, { ...TRAIL, distanceM: 7400 })] },
    { excluded: ['watch'] },
  )
  expect([keptOf(recap), recap.totalDistanceM]).toEqual([{ b: [] }, 7400])
})

it('merges before cutting, so a copy across the week\'s edge counts nowhere', async () => {
  const before = await recapOf({
    workouts: [workout('a', '2025-03-02T23:58', 42), workout('b', '2025-03-03T00:01', 39, TRAIL)],
  })
  expect([before.workoutCount, before.previous.workoutCount]).toEqual([0, 1])
  const after = await recapOf({
    workouts: [workout('a', '2025-03-10T00:01', 39), workout('b', '2025-03-09T23:58', 42, TRAIL)],
  })
  expect(after.workoutCount).toBe(0)
})

it('merges a chain in which each record outranks the one before', () => {
  const chain = range(20_000).map(index => ({
    ...workout(`w${index}`, index * 1_200_000, 40),
    durationSec: 2000 + index / 100,
  }))
  expect(mergeDuplicates(chain)).toHaveLength(10_000)
})

describe('for any workouts', () => {
  const match = (a, b) => areDuplicates(asMatched(a), asMatched(b))
  const workouts = arbitraryHistory('2025-03-03', 3).map(history => history.workouts)

  it('the input\'s order never matters', () => {
    fc.assert(
      fc.property(
        workouts.chain(list => fc.tuple(fc.constant(list), shuffled(list))),
        ([list, reordered]) => {
          expect(mergeDuplicates(reordered)).toEqual(mergeDuplicates(list))
        },
      ),
    )
  })

  it('the result is that of going down the ranking', () => {
    fc.assert(
      fc.property(workouts, (list) => {
        const kept = []
        for (const record of orderBy(
          list,
          [isTimerLeftRunning, 'isFromWatch', record => record.activityType === 'other', 'durationSec', 'start', 'id'],
          ['asc', 'desc', 'asc', 'desc', 'asc', 'asc'],
        )) {
          const original = kept.find(better => match(better, record))
          if (original)
            original.mergedFrom = [...original.mergedFrom, record.id].sort()
          else kept.push({ ...record, mergedFrom: [] })
        }
        expect(keptOf({ workouts: mergeDuplicates(list) })).toEqual(keptOf({ workouts: kept }))
      }),
    )
  })

  it('no two kept are duplicates, and every record is kept or dropped into its duplicate', () => {
    fc.assert(
      fc.property(workouts, (list) => {
        const asRecorded = best => ({ ...best, ...list.find(({ id }) => id === best.id) })
        const kept = mergeDuplicates(list).map(asRecorded)
        expect(kept.filter(a => kept.some(b => a !== b && match(a, b)))).toEqual([])
        expect(kept.every(best => best.duplicates.every(copy => match(best, copy)))).toBe(true)
        expect(kept.flatMap(best => [best.id, ...best.mergedFrom]).sort()).toEqual(list.map(({ id }) => id).sort())
      }),
    )
  })
})
