import { forAnyRecap } from '@test/card-arbitraries'
import { cardOptions, COMBINATIONS } from '@test/cards'

import { amountText, formatAmount } from '@/report/amounts'
import { cardContentOf } from '@/report/card-content'
import { figureOf, typeFiguresOf } from '@/report/figures'
import { SECTION_TABLE } from '@/report/sections'
import { sportOf } from '@/report/sports'

// Reads each figure as a stranger would, by its words alone, and looks up what Recap says for those words.

const WORKOUT_UNITS = {
  workoutCount: /^workouts?(?: on \d+ days)?$/,
  totalDurationSec: /^h$/,
  totalDistanceM: /^(?:km|mi)$/,
  totalEnergyKcal: /^k(?:cal|J)$/,
}
const DAILY_UNITS = { avgStepsPerDay: /^step/, avgEnergyPerDay: /^k/, avgSleepSec: /asleep/, nightsRecorded: /^night/ }
const FIELDS = { totalDurationSec: 'durationSec', totalDistanceM: 'distanceM', totalEnergyKcal: 'energyKcal' }
const QUANTITIES = { avgStepsPerDay: 'steps', avgEnergyPerDay: 'activeEnergy' }

const keyOf = (units, { unit }) => Object.keys(units).find(key => units[key].test(unit))
const isNonZero = ({ current }) => /[1-9]/.test(current.value)

function pairsOf({ recap, display, options }, seen) {
  const ofType = type => typeFiguresOf(recap, type, display)
  const typeOf = ({ name }) => recap.byType.find(type => sportOf(type.activityType).name === name).activityType

  /** One workout's distance is that of its row. A total from 100 on is Recap's without the decimal. */
  function written(raw, dimension, count) {
    return dimension === 'distance' && count === 1
      ? formatAmount(raw, dimension, display, 2).value
      : formatAmount(raw, dimension, display).value.replace(/(?<=\d{3})\.\d$/, '')
  }

  function changeOf({ delta: { kind, percent }, raw, dimension }, count) {
    if (percent >= 300)
      return `was ${written(raw.previous, dimension, count)}`
    const fresh = recap.period.kind === 'day' ? undefined : '▲ new'
    return { up: `▲ ${percent || '<1'}%`, down: `▼ ${percent || '<1'}%`, same: '±0%', new: fresh }[kind]
  }

  /** What the card has, and what it should have. Only the first of figures that are all new says so. */
  function paired(shown, meant) {
    const allNew = meant.every(({ delta }) => delta.kind === 'new')
    return [
      shown.map(({ value, change }) => [value, change?.text]),
      meant.map(({ count = recap.workoutCount, ...figure }, place) => [
        written(figure.raw.current, figure.dimension, count),
        options.showComparison && !(allNew && place > 0) ? changeOf(figure, count) : undefined,
      ]),
    ]
  }

  const bare = (figure, current) => ({ ...figure, raw: { current }, delta: { kind: 'none' } })
  const totalFor = figure => figureOf(recap, keyOf(WORKOUT_UNITS, figure), display)

  function calendar({ sport, figures, longest }) {
    const own = sport && recap.workouts.filter(workout => workout.activityType === typeOf(sport))
    const meant = figures.map((figure) => {
      if (keyOf(WORKOUT_UNITS, figure))
        return totalFor(figure)
      seen.add(recap.byType.length > 1 ? 'main sport' : 'one sport')
      const { count, distanceM } = ofType(typeOf(sport))
      return { .../^(?:km|mi) /.test(figure.unit) ? distanceM : count, count: own.length }
    })
    const inTable = SECTION_TABLE.workouts.figures.filter(key => isNonZero(figureOf(recap, key, display)))
    return [
      paired(figures, meant),
      [meant.map(figure => figure.key).sort(), inTable.sort()],
      [longest?.value, longest && written(Math.max(...own.map(workout => workout.distanceM)), 'distance', 1)],
    ]
  }

  function dayWorkout({ sport, figures }) {
    const keys = figures.map(figure => keyOf(WORKOUT_UNITS, figure) ?? 'workoutCount')
    const totals = keys.map(key => (
      sport?.word ? ofType(typeOf(sport))[FIELDS[key] ?? 'count'] : figureOf(recap, key, display)
    ))
    if (recap.workoutCount === 1 || keys[0] === 'workoutCount')
      return paired(figures, totals)
    const candidates = recap.workouts
      .filter(workout => !sport || workout.activityType === typeOf(sport))
      .map(workout => paired(figures, totals.map(total => ({ ...bare(total, workout[FIELDS[total.key]]), count: 1 }))))
    return candidates.find(([shown, meant]) => `${shown}` === `${meant}`) ?? candidates[0]
  }

  function day({ workouts, totals }) {
    seen.add(totals.length > 0 ? 'day of several' : 'day of one')
    return [...workouts.map(dayWorkout), paired(totals, totals.map(totalFor))]
  }

  function sportRow({ sport, details: [times, distance], value, change }) {
    const { count, distanceM, durationSec } = ofType(typeOf(sport))
    const compares = options.showComparison && recap.previous.workoutCount > 0 && isNonZero(durationSec)
    seen.add(recap.timerCount > 0 ? 'timer' : 'several')
    return [[times, distance?.split(' ')[0], value, change?.text], [
      `${count.current.value}×`,
      distance && written(distanceM.raw.current, 'distance', count.raw.current),
      isNonZero(durationSec) ? amountText(durationSec.current) : '',
      compares ? changeOf(durationSec) : undefined,
    ]]
  }

  function dailyFor(shown) {
    const figure = figureOf(recap, keyOf(DAILY_UNITS, shown), display)
    const [now, before] = [recap, recap.previous].map(({ coverage }) => coverage[QUANTITIES[figure.key]])
    expect(shown.unit.match(/on (\d+) day/)?.[1]).toBe(now?.patchy ? `${now.daysWithData}` : undefined)
    if (!now?.patchy && !before?.patchy)
      return figure
    seen.add(now.patchy ? 'gaps' : 'gaps before')
    return bare(figure, now.patchy ? now.total : figure.raw.current)
  }

  return {
    calendar,
    day,
    mix: ({ rows }) => options.showWorkouts ? rows.map(sportRow) : [],
    bars: ({ figures }) => [paired(figures, figures.map(dailyFor))],
  }
}

it('gives every figure the value and the delta that Recap has for it', async () => {
  const seen = new Set()
  await forAnyRecap(200, (recap, display, comparison) => {
    for (const shown of COMBINATIONS) {
      const options = cardOptions(shown, comparison)
      const read = pairsOf({ recap, display, options }, seen)
      const sections = cardContentOf(recap, options, display)?.sections ?? []
      const pairs = sections.flatMap(section => read[section.kind](section))
      expect([shown, pairs.map(([actual]) => actual)]).toEqual([shown, pairs.map(([, meant]) => meant)])
    }
  })
  expect([...seen].sort()).toEqual(
    ['day of one', 'day of several', 'gaps', 'gaps before', 'main sport', 'one sport', 'several', 'timer'],
  )
})
