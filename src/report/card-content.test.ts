import { arbitraryHistory } from '@test/arbitraries'
import { at, METRIC, recapOf, sleep, steps, workout } from '@test/builders'
import fc from 'fast-check'
import pick from 'lodash/pick'
import range from 'lodash/range'

import { PERIOD_KINDS } from '@/core/types'

import { CARD_SWITCHES, cardContentOf } from './card-content'
import { SECTION_FIGURES } from './sections'

const SECTIONS = Object.keys(CARD_SWITCHES)
const COMBINATIONS = range(1, 16).map(bits => SECTIONS.filter((_, bit) => bits & (1 << bit)))
const FIELDS = { ...SECTION_FIGURES, types: ['byType'] }
const DAILY_FIELDS = { workouts: [], types: [], daily: ['steps', 'energyKcal'], sleep: ['sleepSec'] }

function contentOf(recap, shown) {
  return cardContentOf(recap, { ...Object.fromEntries(SECTIONS.map(id => [CARD_SWITCHES[id], shown.includes(id)])), theme: 'light' }, METRIC)
}

/** `recap` with the hidden sections' fields from `other`, and its workout records too, with their sources and times. */
function withHiddenFrom(other, recap, hidden) {
  const fields = hidden.flatMap(id => FIELDS[id])
  const swap = (own, theirs) => ({ ...own, ...pick(theirs, fields), status: { ...own.status, ...pick(theirs.status, fields) } })
  return {
    ...swap(recap, other),
    previous: swap(recap.previous, other.previous),
    workouts: other.workouts.map(kept => ({ ...kept, sourceName: 'Robin’s Watch' })),
    daily: recap.daily.map((day, index) => ({ ...day, ...pick(other.daily[index], hidden.flatMap(id => DAILY_FIELDS[id])) })),
    onlyInBed: hidden.includes('sleep') ? !recap.onlyInBed : recap.onlyInBed,
    access: { ...recap.access, refused: other.access.refused },
    note: 'Private',
  }
}

const history = arbitraryHistory('2025-02-23', 16)

it('is the same in all 15 combinations, whatever the hidden sections, a note or a source name hold', async () => {
  const refused = fc.subarray(['workouts', 'steps', 'sleep'])
  await fc.assert(fc.asyncProperty(history, history, fc.tuple(fc.constantFrom(...PERIOD_KINDS), refused), async (first, second, [kind, refused]) => {
    const ask = { kind, now: '2025-03-08T14:00' }
    const [recap, other] = await Promise.all([recapOf(first, ask), recapOf(second, { ...ask, access: { refused } })])
    for (const shown of COMBINATIONS)
      expect(contentOf(withHiddenFrom(other, recap, SECTIONS.filter(id => !shown.includes(id))), shown)).toEqual(contentOf(recap, shown))
  }), { numRuns: 25 })
})

it('with Workouts off, is the same when every duration is scaled by one factor', async () => {
  await fc.assert(fc.asyncProperty(history, fc.double({ min: 0.01, max: 100, noNaN: true }), async (records, factor) => {
    const recap = await recapOf(records)
    const scale = summary => ({ ...summary, totalDurationSec: summary.totalDurationSec * factor, byType: summary.byType.map(type => ({ ...type, durationSec: type.durationSec * factor })) })
    for (const shown of COMBINATIONS.filter(ids => !ids.includes('workouts')))
      expect(contentOf({ ...scale(recap), previous: scale(recap.previous) }, shown)).toEqual(contentOf(recap, shown))
  }), { numRuns: 25 })
})

describe('with five types', () => {
  const recap = ask => recapOf({
    workouts: ['running', 'cycling', 'yoga', 'golf', 'tennis'].map((activityType, index) => workout(activityType, '2025-03-04T07:00', 50 - index * 10, { activityType })),
    quantities: [steps('2025-03-04T09:00', 60, 7000)],
    sleep: [sleep('2025-03-04T00:00', '2025-03-04T07:00')],
  }, ask)
  const rowsOf = content => content.sections.flatMap(section => section.rows).map(row => `${row.label} ${row.value} ${row.delta.kind}`)

  it('keeps four rows, or three on a full card, and groups the rest', async () => {
    expect(rowsOf(contentOf(await recap(), ['workouts', 'types']))).toEqual(['Running 0:50 h new', 'Cycling 0:40 h new', 'Yoga 0:30 h new', '2 more types 0:30 h new'])
    expect(rowsOf(contentOf(await recap(), SECTIONS))).toEqual(['Running 0:50 h new', 'Cycling 0:40 h new', '3 more types 1:00 h new'])
  })

  it('shows only shares with Workouts off', async () => {
    expect(rowsOf(contentOf(await recap(), ['types']))).toEqual(['Running 33% none', 'Cycling 27% none', 'Yoga 20% none', '2 more types 20% none'])
  })

  it('names no sport with Type breakdown off', async () => {
    expect(JSON.stringify(contentOf(await recap(), ['workouts', 'daily', 'sleep']))).not.toMatch(/running|cycling|yoga|golf|tennis/i)
  })

  it.each([['workouts', '2:30'], ['types', '33'], ['daily', '1,000'], ['sleep', '7:00']])('leads with %s when that comes first', async (first, value) => {
    expect(contentOf(await recap(), SECTIONS.slice(SECTIONS.indexOf(first))).sections[0].lead.current.value).toBe(value)
  })

  it('says that older data is unavailable, and is never "new", beyond readable history', async () => {
    const content = contentOf(await recap({ access: { readableFrom: at('2025-03-01') } }), SECTIONS)
    expect([content.title, content.footnote]).toEqual(['Week of 3 Mar 2025', 'Data before 1 Mar 2025 is unavailable'])
    expect(JSON.stringify(content)).not.toContain('"new"')
  })
})
