import { arbitraryHistory } from '@test/arbitraries'
import { at, METRIC, recapOf, sleep, steps, workout } from '@test/builders'
import { cardOptions, COMBINATIONS, SECTION_IDS } from '@test/cards'
import fc from 'fast-check'
import pick from 'lodash/pick'

import { PERIOD_KINDS } from '@/core/types'

import { SECTIONS } from '../sections'
import { cardContentOf } from './card'

const FIGURES = Object.fromEntries(SECTIONS.map(({ id, figures }) => [id, figures]))
const FIELDS = { ...FIGURES, types: ['byType'], daily: [...FIGURES.daily, 'coverage'] }
const DAILY_FIELDS = { workouts: [], types: [], daily: ['steps', 'energyKcal'], sleep: ['sleepSec'] }

const contentOf = (recap, ...options) => cardContentOf(recap, cardOptions(...options), METRIC)
const without = id => COMBINATIONS.filter(ids => !ids.includes(id))

/** `recap` with the hidden sections' fields from `other`, and other source names. */
function withHiddenFrom(other, recap, hidden) {
  const fields = hidden.flatMap(id => FIELDS[id])
  const swap = (own, theirs) => ({
    ...own,
    ...pick(theirs, fields),
    status: { ...own.status, ...pick(theirs.status, fields) },
  })
  return {
    ...swap(recap, other),
    previous: swap(recap.previous, other.previous),
    workouts: (hidden.includes('workouts') ? other : recap).workouts.map(own => ({
      ...own,
      sourceName: 'Robin’s Watch',
    })),
    daily: recap.daily.map((day, index) => ({
      ...day,
      ...pick(
        other.daily[index],
        hidden.flatMap(id => DAILY_FIELDS[id]),
      ),
    })),
    onlyInBed: !recap.onlyInBed,
    sleepSources: ['Robin’s Ring'],
    access: { ...recap.access, refused: other.access.refused },
    note: 'Private',
  }
}

const history = arbitraryHistory('2025-02-23', 16)
const anyRecap = fc
  .tuple(history, fc.constantFrom(...PERIOD_KINDS))
  .map(([records, kind]) => recapOf(records, { kind, now: '2025-03-08T14:00' }))

async function holdsFor(combinations, change) {
  await fc.assert(
    fc.asyncProperty(anyRecap, async (reading) => {
      const recap = await reading
      for (const shown of combinations) expect(contentOf(change(recap), shown)).toEqual(contentOf(recap, shown))
    }),
    { numRuns: 15 },
  )
}

it('is the same in all 15 combinations, whatever the hidden sections, a note or a source name hold', async () => {
  const refused = fc.subarray(['workouts', 'steps', 'sleep'])
  await fc.assert(
    fc.asyncProperty(
      history,
      history,
      fc.tuple(fc.constantFrom(...PERIOD_KINDS), refused),
      async (first, second, [kind, refused]) => {
        const ask = { kind, now: '2025-03-08T14:00' }
        const [recap, other] = await Promise.all([
          recapOf(first, ask),
          recapOf(second, { ...ask, access: { refused } }),
        ])
        for (const shown of COMBINATIONS) {
          expect(
            contentOf(
              withHiddenFrom(
                other,
                recap,
                SECTION_IDS.filter(id => !shown.includes(id)),
              ),
              shown,
            ),
          ).toEqual(contentOf(recap, shown))
        }
      },
    ),
    { numRuns: 25 },
  )
})

it('with Workouts off, is the same when every duration is tripled', async () => {
  const scale = summary => ({
    ...summary,
    totalDurationSec: summary.totalDurationSec * 3,
    byType: summary.byType.map(type => ({ ...type, durationSec: type.durationSec * 3 })),
  })
  await holdsFor(without('workouts'), recap => ({ ...scale(recap), previous: scale(recap.previous) }))
})

it('with Workouts off, is the same when every workout moves to the first day', async () => {
  await holdsFor(without('workouts'), recap => ({
    ...recap,
    workouts: recap.workouts.map(own => ({ ...own, start: recap.period.start })),
  }))
})

it('with Type breakdown off, is the same when every workout becomes a swim', async () => {
  await holdsFor(without('types'), recap => ({
    ...recap,
    workouts: recap.workouts.map(own => ({ ...own, activityType: 'swimming' })),
  }))
})

it('with Type breakdown off, is the same for one sport, a main sport and neither', async () => {
  for (const kind of PERIOD_KINDS) {
    const cards = await Promise.all(
      [
        ['running', 'running'],
        ['yoga', 'yoga'],
        ['yoga', 'running'],
        ['running', 'yoga'],
      ].map(async (types) => {
        const workouts = types.map((activityType, place) =>
          workout(`w${place}`, `2025-03-03T1${place}:00`, 10 + place * 40, { activityType, distanceM: 5000 }),
        )
        return contentOf(await recapOf({ workouts }, { kind }), ['workouts'])
      }),
    )
    expect(cards).toEqual(cards.map(() => cards[0]))
  }
})

it('with Comparison off, is the same whatever the previous period holds', async () => {
  await fc.assert(
    fc.asyncProperty(anyRecap, anyRecap, async (first, second) => {
      const [recap, { previous }] = await Promise.all([first, second])
      for (const shown of COMBINATIONS)
        expect(contentOf({ ...recap, previous }, shown, false)).toEqual(contentOf(recap, shown, false))
    }),
    { numRuns: 20 },
  )
})

it('is the same when a day\'s workouts swap their times of day', async () => {
  const day = (first, second) =>
    recapOf(
      { workouts: [workout('a', first, 30), workout('b', second, 30, { activityType: 'yoga' })] },
      { kind: 'day' },
    )
  const week = (first, second) =>
    recapOf({ workouts: [workout('a', first, 30), workout('b', second, 30, { activityType: 'yoga' })] })
  for (const read of [day, week]) {
    expect(contentOf(await read('2025-03-03T07:00', '2025-03-03T19:00'), SECTION_IDS)).toEqual(
      contentOf(await read('2025-03-03T19:00', '2025-03-03T07:00'), SECTION_IDS),
    )
  }
})

it('leaves an empty section off, exactly as if it were hidden', async () => {
  const recap = await recapOf({
    workouts: [workout('old', '2025-02-25T07:00', 30)],
    quantities: [steps('2025-03-04T09:00', 60, 7000)],
    sleep: [sleep('2025-03-04T00:00', '2025-03-04T07:00', 'inBed')],
  })
  expect(contentOf(recap, SECTION_IDS)).toEqual(contentOf(recap, ['daily']))
  expect(contentOf(recap, ['workouts', 'types', 'sleep'])).toBeNull()
})

it('says that older data is unavailable, and is never "new", beyond readable history', async () => {
  const content = contentOf(
    await recapOf({ workouts: [workout('a', '2025-03-04T07:00', 30)] }, { access: { readableFrom: at('2025-03-01') } }),
    SECTION_IDS,
  )
  expect([content.title, content.historyNote]).toEqual(['Week of 3 Mar 2025', 'Data before 1 Mar 2025 is unavailable'])
  expect(JSON.stringify(content)).not.toContain('"new"')
})
