import { forAnyRecap } from '@test/card-arbitraries'
import { cardOptions, COMBINATIONS } from '@test/cards'

import { barChartOf, barReadout, totalLine } from '../charts/bar-chart'
import { slotsOf, trainingCalendarOf } from '../charts/training-calendar'
import { deltaText } from '../deltas'
import { figureOf, typeFiguresOf } from '../figures'
import { amountText } from '../format/amounts'
import { sportOf } from '../format/sports'
import { workoutFigures } from '../format/workout-text'
import { longestWorkout } from '../longest-workout'
import { SECTION_TABLE } from '../sections'
import { cardContentOf } from './card'

// Reads each figure as a stranger would, by its words alone, and looks up the text that Recap has for those words.
// It formats no number itself.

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
  const workoutsOf = sport => recap.workouts.filter(workout => !sport || workout.activityType === typeOf(sport))
  const totalFor = figure => figureOf(recap, keyOf(WORKOUT_UNITS, figure), display)

  /** The arrow and the percentage of a chip such as "▲ 5 (29%)". */
  function chipOf({ delta }) {
    const [, arrow, percent] = deltaText(delta).match(/^([▲▼]) \S+ \((\d+%)\)$/) ?? []
    return options.showComparison && arrow ? `${arrow} ${percent.replace(/^0/, '<1')}` : undefined
  }

  const paired = (shown, meant) => [
    shown.map(({ value, delta }) => [value, delta]),
    meant.map(figure => [figure.current.value, chipOf(figure)]),
  ]

  /** A calendar by distance is Recap's with its sport chosen. Only a slot of slight sports may lack Recap's label. */
  function labels(calendar) {
    const marked = slotsOf(calendar).filter(slot => slot.trainings.length > 0)
    const sports = marked.flatMap(slot => slot.trainings.map(training => training.sport))
    const workouts = workoutsOf(calendar.measure === 'distance' && sports[0])
    const onRecap = slotsOf(trainingCalendarOf(recap, { workouts, showsSports: options.showTypes }, display))
    const isSlight = ({ sport }) => sport && ofType(typeOf(sport)).durationSec.raw.current < 300
    const meant = onRecap.filter(slot => marked.some(own => own.date === slot.date) || !slot.trainings.every(isSlight))
    seen.add(`calendar by ${calendar.measure}`)
    return [marked, meant].map(slots => slots.map(({ date, label }) => [date, label]))
  }

  function workouts({ sport, figures, longest, calendar }) {
    const meant = figures.map((figure) => {
      if (keyOf(WORKOUT_UNITS, figure))
        return totalFor(figure)
      seen.add(calendar.severalSports ? 'main sport' : `${recap.byType.length > 1 ? 'slight' : 'one'} sport`)
      return ofType(typeOf(sport))[/^(?:km|mi) /.test(figure.unit) ? 'distanceM' : 'count']
    })
    const inTable = SECTION_TABLE.workouts.figures.filter(key => isNonZero(figureOf(recap, key, display)))
    const onRecap = longest && longestWorkout(recap.workouts, display)
    return [
      paired(figures, meant),
      [meant.map(figure => figure.key).sort(), inTable.sort()],
      [longest, longest && { ...onRecap.amount, note: onRecap.name }],
      [longest && amountText(longest), longest && workoutFigures(onRecap.workout, display).Distance],
      labels(calendar),
    ]
  }

  /** Its figures are those of a row in Recap's list. A lone one that names no sport includes the slight ones. */
  function dayWorkout({ sport, figures }, isLone) {
    const keys = figures.map(figure => keyOf(WORKOUT_UNITS, figure) ?? 'workoutCount')
    const totals = keys.map(key => (
      sport?.word ? ofType(typeOf(sport))[FIELDS[key] ?? 'count'] : figureOf(recap, key, display)
    ))
    if (keys[0] === 'workoutCount')
      return [paired(figures, totals)]
    const sum = Object.fromEntries(totals.map(({ key, raw }) => [FIELDS[key], raw.current]))
    const rows = (isLone && !sport?.word ? [sum] : workoutsOf(sport)).map(one => workoutFigures(one, display))
    const texts = figures.map(amountText)
    return [
      [texts, rows.some(row => texts.every(text => Object.values(row).includes(text))) ? texts : rows],
      [figures.map(figure => figure.delta), totals.map(total => isLone ? chipOf(total) : undefined)],
    ]
  }

  function day({ workouts, totals }) {
    seen.add(totals.length > 0 ? 'day of several' : 'day of one')
    return [...workouts.flatMap(one => dayWorkout(one, totals.length === 0)), paired(totals, totals.map(totalFor))]
  }

  function sportRow({ sport, details: [times, distance], value }) {
    const { count, distanceM, durationSec } = ofType(typeOf(sport))
    seen.add(recap.timerCount > 0 ? 'timer' : 'several')
    return [[times, distance, value], [
      `${count.current.value}×`,
      distance && amountText(distanceM.current),
      isNonZero(durationSec) ? amountText(durationSec.current) : '',
    ]]
  }

  const inAll = key => totalLine(barChartOf(recap, key, display), display).split(' ')[0]

  function daily(shown) {
    const figure = figureOf(recap, keyOf(DAILY_UNITS, shown), display)
    const [now, before] = [recap, recap.previous].map(({ coverage }) => coverage[QUANTITIES[figure.key]] ?? {})
    const isCompared = !now.patchy && !before.patchy && figure.key !== 'nightsRecorded'
    seen.add(now.patchy ? 'gaps' : `${before.patchy ? '' : 'no '}gaps before`)
    return [[shown.value, shown.unit.match(/on (\d+) day/)?.[1], shown.delta], [
      ...now.patchy ? [inAll(figure.key), `${now.daysWithData}`] : [figure.current.value, undefined],
      isCompared ? chipOf(figure) : undefined,
    ]]
  }

  /** The callout of a patchy month is a total, which Recap has in that month's own view. */
  function barLabels({ key, bars, callout }) {
    const onRecap = barChartOf(recap, key, display)
    const drawn = [bars, onRecap.bars].map(list => list.map(({ value, label }) => [value, label]))
    if (!callout || /on \d+ days? in/.test(callout.caption))
      return [drawn]
    seen.add('callout')
    return [
      drawn,
      [callout.value, barReadout(onRecap, callout.index, display).value.split(' ')[0]],
      [bars[callout.index].value, Math.max(...onRecap.bars.map(bar => bar.value))],
    ]
  }

  return {
    workouts,
    day,
    types: ({ rows }) => options.showWorkouts ? rows.map(sportRow) : [],
    bars: ({ key, figures, total, chart }) => [
      ...figures.map(daily),
      [total?.value, total && inAll(key)],
      ...chart ? barLabels(chart) : [],
    ],
  }
}

it('gives every figure, delta and label the text that Recap has for it', async () => {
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
  expect([...seen].sort()).toEqual([
    ...['calendar by distance', 'calendar by duration', 'callout', 'day of one', 'day of several', 'gaps'],
    ...['gaps before', 'main sport', 'no gaps before', 'one sport', 'several', 'slight sport', 'timer'],
  ])
})
