import { at, energy, METRIC, recapOf, sleep, steps, workout } from '@test/builders'
import { linesOf, textOf } from '@test/card-shapes'
import { cardOptions, COMBINATIONS } from '@test/cards'
import fc from 'fast-check'
import range from 'lodash/range'

import { CAP_HEIGHT } from '@/components/charts/drawing'
import { widthOf } from '@/components/charts/text-fit'
import { DAY_MS, HOUR_MS } from '@/core/calendar'
import { periodOf, previousWindow } from '@/core/periods'
import { PERIOD_KINDS } from '@/core/types'
import { cardContentOf } from '@/report/card-content'
import { CARD_SIZE } from '@/theme/card-size'

import { layOutCard } from './card-layout'

const CORRUPT = 999_999_999
const TYPES = ['running', 'strengthTraining', 'australianFootball', 'other', 'cycling', 'yoga', 'w'.repeat(80)]
/** The endless name, and what follows the unit of a corrupt average. */
const MAY_BE_CUT = /ww…|^[\d,]{9,} k(?:cal|J)\/day,/
const amounts = (...usual) => fc.constantFrom(...usual, ...usual, 0.2, 12, CORRUPT)

/** One period's records: none, a few or many, of one sport or several, each figure from tiny to corrupt. */
const recordsOfPeriod = fc.record({
  sports: fc.shuffledSubarray(TYPES, { minLength: 1 }),
  oneSport: fc.boolean(),
  workouts: fc.array(
    fc.record({
      place: fc.nat(99),
      durationSec: amounts(0, 1800, 5000, 345_600),
      distanceM: fc.option(amounts(5000, 42_195, 180_000), { freq: 3 }),
      energyKcal: fc.option(amounts(90, 700), { freq: 3 }),
    }),
    { maxLength: 14 },
  ),
  everyDays: fc.constantFrom(1, 1, 3, 40),
  stepsADay: fc.option(amounts(900, 12_000), { freq: 3 }),
  energyADay: fc.option(amounts(450), { freq: 3 }),
  hoursAsleep: fc.option(fc.constantFrom(0.001, 7.2, 12), { freq: 3 }),
})

function recordsIn({ start, end }, { sports, oneSport, workouts, everyDays, stepsADay, energyADay, hoursAsleep }) {
  const days = range(start + 2 * HOUR_MS, end, everyDays * DAY_MS)
  return {
    workouts: workouts.map(({ place, ...figures }, index) =>
      workout(`${start} ${index}`, start + ((end - start) * place) / 100, 5, {
        ...figures,
        activityType: sports[oneSport ? 0 : index % sports.length],
      }),
    ),
    quantities: [
      [steps, stepsADay],
      [energy, energyADay],
    ].flatMap(([build, value]) => (value ? days.map(day => build(day, 60, value)) : [])),
    sleep: hoursAsleep ? days.map(day => sleep(day, day + hoursAsleep * HOUR_MS)) : [],
  }
}

/** A month of six rows, and a week after one that spans two years, each ended or in progress. */
const ask = fc
  .record({
    kind: fc.constantFrom(...PERIOD_KINDS),
    date: fc.constantFrom('2025-03-31', '2025-01-08'),
    ended: fc.boolean(),
  })
  .map(({ kind, date, ended }) => ({ kind, date, now: ended ? '2026-06-01T12:00' : `${date}T21:05` }))

const units = fc.constantFrom(METRIC, { distanceUnit: 'mi', energyUnit: 'kJ', hour12: true, weekStart: 'mon' })

function inkOf(line) {
  const width = widthOf(line.runs)
  const size = Math.max(...line.runs.map(run => run.size))
  const left = line.x + (line.width - width) * ({ center: 0.5, right: 1 }[line.align] ?? 0)
  return {
    text: textOf(line),
    left,
    right: left + width,
    top: line.baseline - size * CAP_HEIGHT,
    bottom: line.baseline,
  }
}

function crosses(a, b) {
  const across = Math.min(a.right, b.right) - Math.max(a.left, b.left)
  return across > 1 && Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > -4
}

function faultsOf(content) {
  const lines = linesOf(layOutCard(content))
  const inks = lines.map(inkOf)
  const texts = inks.map(ink => ink.text)
  const [lead] = content.sections
  const soleSport = lead.kind === 'mix' ? lead.rows[0].sport : lead.sport
  const names = lines.filter(line => line.runs[0].text === soleSport?.name)
  const leaves = ink => !(ink.left >= 20 && ink.right <= CARD_SIZE.width - 20 && ink.bottom < CARD_SIZE.height - 20)
  const compares = lines.some(line => line.runs.some(run => run.isDelta))
  return Object.entries({
    'repeats its headline': names.slice(lead.kind === 'mix' ? 1 : 0).map(textOf),
    'zero distance': texts.filter(text => /(?:^|\s)0(?:\.0)?(?: km| mi|$)/.test(text)),
    'huge percentage': texts.filter(text => Number(text.match(/([\d,]+)%/)?.[1].replaceAll(',', '')) > 299),
    'no number': texts.filter(text => /NaN|Infinity|undefined/.test(text)),
    'cut short': texts.filter(text => text.includes('…') && !MAY_BE_CUT.test(text)),
    'small': lines.filter(line => line.runs.some(run => run.size < 34)).map(textOf),
    'wider than its box': lines.filter(line => widthOf(line.runs) > line.width + 0.1).map(textOf),
    'leaves the card': inks.filter(leaves).map(ink => ink.text),
    'overlaps': inks.flatMap((a, place) =>
      inks
        .slice(0, place)
        .filter(b => crosses(a, b))
        .map(b => [a.text, b.text]),
    ),
    'footer': texts.some(text => text.startsWith('vs ')) === compares ? [] : texts,
  }).filter(([, found]) => found.length > 0)
}

it('no card of a sparse or lopsided history repeats itself, misleads, overlaps or overflows', async () => {
  const periods = fc.tuple(recordsOfPeriod, recordsOfPeriod)
  await fc.assert(
    fc.asyncProperty(ask, periods, units, fc.boolean(), async (asked, periods, units, comparison) => {
      const period = periodOf(asked, { now: at(asked.now), weekStart: 'mon' })
      const before = recordsIn(previousWindow(period), periods[0])
      const now = recordsIn({ start: period.start, end: period.elapsedEnd }, periods[1])
      const records = Object.fromEntries(Object.keys(now).map(list => [list, [...before[list], ...now[list]]]))
      const recap = await recapOf(records, asked)
      for (const shown of COMBINATIONS) {
        const content = cardContentOf(recap, cardOptions(shown, comparison), units)
        expect([shown, content ? faultsOf(content) : []]).toEqual([shown, []])
      }
    }),
    { numRuns: 300, seed: 17 },
  )
})
