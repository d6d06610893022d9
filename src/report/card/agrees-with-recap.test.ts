import { forAnyRecap } from '@test/card-arbitraries'
import { cardOptions, COMBINATIONS } from '@test/cards'
import sumBy from 'lodash/sumBy'

import { barChartOf, barReadout, totalLine } from '../charts/bar-chart'
import { slotsOf, trainingCalendarOf } from '../charts/training-calendar'
import { deltaText } from '../deltas'
import { figureOf, TOTAL_KEYS, typeFiguresOf } from '../figures'
import { amountText } from '../format/amounts'
import { sportOf } from '../format/sports'
import { workoutFigures } from '../format/workout-text'
import { longestWorkout } from '../longest-workout'
import { cardContentOf } from './card'

// Reads each figure as a stranger would, by its words alone, and looks up the text that Recap has for those words.
// It formats no number itself.

const WORKOUT_UNITS = { durationSec: /^h$/, distanceM: /^(?:km|mi)\b/, energyKcal: /^k(?:cal|J)$/, count: /./ }
const DAILY_UNITS = { avgStepsPerDay: /^step/, avgEnergyPerDay: /^k/, avgSleepSec: /asleep/, nightsRecorded: /^night/ }
const QUANTITIES = { avgStepsPerDay: 'steps', avgEnergyPerDay: 'activeEnergy' }

const keyOf = (units, { unit }) => Object.keys(units).find(key => units[key].test(unit))
const isNonZero = ({ current }) => /[1-9]/.test(current.value)

function pairsOf({ recap, display, options }, seen) {
  const ofType = type => typeFiguresOf(recap, type, display)
  const typeOf = ({ name }) => recap.byType.find(type => sportOf(type.activityType).name === name).activityType
  const workoutsOf = sport => recap.workouts.filter(workout => !sport || workout.activityType === typeOf(sport))
  const onRecap = (sport, field) => sport ? ofType(typeOf(sport))[field] : figureOf(recap, TOTAL_KEYS[field], display)
  const meantBy = (figures, sport) => figures.map(figure => onRecap(sport, keyOf(WORKOUT_UNITS, figure)))
  const namesNoSport = ({ unit }) => unit.startsWith('workout')

  /** The arrow and the percentage of a chip such as "▲ 5 (29%)". */
  function chipOf({ delta }) {
    const [, arrow, percent] = deltaText(delta).match(/^([▲▼]) \S+ \(([1-9]\d*%)\)$/) ?? []
    return options.showComparison && arrow ? `${arrow} ${percent}` : undefined
  }

  const paired = (shown, meant) => [
    shown.map(({ value, delta }) => [value, delta]),
    meant.map((figure, place) => [figure.current.value, place === 0 ? chipOf(figure) : undefined]),
  ]

  /** It is Recap's, with the card's sport chosen. */
  function labels(calendar, sport) {
    const meant = trainingCalendarOf(recap, { workouts: workoutsOf(sport), showsSports: options.showTypes }, display)
    seen.add(`calendar by ${calendar.measure}`)
    return [calendar, meant].map(one => slotsOf(one).map(({ label, trainings }) => [label, trainings.length > 0]))
  }

  function workouts({ sport, figures, longest, calendar }, [, next]) {
    const meant = meantBy(figures, sport)
    const all = Object.keys(TOTAL_KEYS).map(field => onRecap(sport, field)).filter(isNonZero)
    const longestOnRecap = longest && longestWorkout(recap.workouts, display)
    if (sport)
      seen.add(next?.kind === 'types' ? 'main sport' : `${recap.byType.length > 1 ? 'slight' : 'one'} sport`)
    return [
      paired(figures, meant),
      [figures.some(namesNoSport), !sport],
      [meant.map(figure => figure.key).sort(), all.map(figure => figure.key).sort()],
      [longest, longest && { ...longestOnRecap.amount, note: longestOnRecap.name }],
      [longest && amountText(longest), longest && workoutFigures(longestOnRecap.workout, display).Distance],
      labels(calendar, sport),
    ]
  }

  /** Its figures are those of a row in Recap's list. */
  function dayWorkout({ sport, figures }, isLone) {
    const totals = meantBy(figures, sport?.word && sport)
    if (totals[0].key === 'workoutCount')
      return [paired(figures, totals)]
    const rows = workoutsOf(sport).map(one => workoutFigures(one, display))
    const texts = figures.map(amountText)
    return [
      [texts, rows.some(row => texts.every(text => Object.values(row).includes(text))) ? texts : rows],
      [figures.map(figure => figure.delta), totals.map((total, at) => isLone && at === 0 ? chipOf(total) : undefined)],
    ]
  }

  function day({ workouts, totals, count }) {
    if (totals.length === 0) {
      seen.add('day of one')
      return dayWorkout(workouts[0], true)
    }
    const sport = !namesNoSport(totals[0]) && workouts[0].sport
    seen.add(sport ? 'day of one sport' : 'day of several')
    const own = workouts.flatMap(one => dayWorkout(one, false))
    return [...own, paired(totals, meantBy(totals, sport)), [count, workoutsOf(sport).length]]
  }

  function sportRow({ sports: [sport], details: [times, distance], value }) {
    const { count, distanceM, durationSec } = ofType(typeOf(sport))
    seen.add(recap.timerCount > 0 ? 'timer' : 'several')
    return [[times, distance, value], [
      `${count.current.value}×`,
      isNonZero(distanceM) ? amountText(distanceM.current) : undefined,
      isNonZero(durationSec) ? amountText(durationSec.current) : '',
    ]]
  }

  /** On a card of all workouts, the rows add up to the count. */
  function types({ rows }, [lead]) {
    const counted = sumBy(rows, row => Number.parseInt(row.details[0]))
    const sums = lead.sport ? [] : [[counted, recap.workoutCount]]
    return options.showWorkouts ? [...rows.filter(row => row.sports.length === 1).map(sportRow), ...sums] : []
  }

  const inAll = key => totalLine(barChartOf(recap, key, display), display).split(' ')[0]

  function daily(shown, place) {
    const figure = figureOf(recap, keyOf(DAILY_UNITS, shown), display)
    const [now, before] = [recap, recap.previous].map(({ coverage }) => coverage[QUANTITIES[figure.key]] ?? {})
    const isCompared = !now.patchy && !before.patchy && place === 0
    seen.add(now.patchy ? 'gaps' : `${before.patchy ? '' : 'no '}gaps before`)
    return [[shown.value, shown.unit.match(/on (\d+) day/)?.[1], shown.delta], [
      ...now.patchy ? [inAll(figure.key), `${now.daysWithData}`] : [figure.current.value, undefined],
      isCompared ? chipOf(figure) : undefined,
    ]]
  }

  /** The callout of a patchy month is a total, which Recap has in that month's own view. */
  function barLabels({ key, bars, callout }) {
    const meant = barChartOf(recap, key, display)
    const drawn = [bars, meant.bars].map(list => list.map(({ value, label }) => [value, label]))
    if (!callout || /on \d+ days? in/.test(callout.caption))
      return [drawn]
    seen.add('callout')
    return [
      drawn,
      [callout.value, barReadout(meant, callout.index, display).value.split(' ')[0]],
      [bars[callout.index].value, Math.max(...meant.bars.map(bar => bar.value))],
    ]
  }

  return {
    workouts,
    day,
    types,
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
      const pairs = sections.flatMap(section => read[section.kind](section, sections))
      expect([shown, pairs.map(([actual]) => actual)]).toEqual([shown, pairs.map(([, meant]) => meant)])
    }
  })
  expect([...seen].sort()).toEqual([
    ...['calendar by distance', 'calendar by duration', 'callout', 'day of one', 'day of one sport', 'day of several'],
    ...['gaps', 'gaps before', 'main sport', 'no gaps before', 'one sport', 'several', 'slight sport', 'timer'],
  ])
})
