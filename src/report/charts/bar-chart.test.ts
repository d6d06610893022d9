import { at, energy, METRIC, recapOf, sleep, steps } from '@test/builders'

import { isoDate } from '@/core/calendar'

import { barChartOf, barReadout, totalLine } from './bar-chart'

function records() {
  return {
    quantities: [
      steps('2025-03-02T09:00', 60, 3000),
      steps('2025-03-03T09:00', 60, 12_000),
      steps('2025-03-05T09:00', 60, 6000),
    ],
  }
}
const chartOf = async ask => barChartOf(await recapOf(records(), ask), 'avgStepsPerDay', METRIC)

function said(chart, index, units = METRIC) {
  const { name, value, opens } = barReadout(chart, index, units)
  return [name, value, opens && `${opens.kind} ${isoDate(opens.date)}`]
}

it('gives a week seven places, the days to come included', async () => {
  const chart = await chartOf({ now: '2025-03-05T14:00' })
  expect(chart.bars.map(bar => bar.value)).toEqual([12_000, null, 6000, null, null, null, null])
  expect(chart.bars.map(bar => bar.counted)).toEqual([true, true, true, false, false, false, false])
  expect([chart.axis, said(chart, 0), said(chart, 1)]).toEqual([
    { top: 12_000, labels: ['12k', '6k'] },
    ['Mon 3 Mar', '12,000 steps', 'day 2025-03-03'],
    ['Tue 4 Mar', 'No data', 'day 2025-03-04'],
  ])
})

it('stands a day beside the day before, and says where that is cut', async () => {
  const chart = await chartOf({ kind: 'day', now: '2025-03-03T09:30' })
  expect([said(chart, 0), said(chart, 1)]).toEqual([
    ['Sun 2 Mar, up to 09:30', '1,500 steps', 'day 2025-03-02'],
    ['Mon 3 Mar', '12,000 steps', undefined],
  ])
  expect(said(await chartOf({ kind: 'day' }), 0)).toEqual(['Sun 2 Mar', '3,000 steps', 'day 2025-03-02'])
})

it('gives a year each month\'s average over its elapsed days, and opens the month', async () => {
  const chart = await chartOf({ kind: 'year', now: '2025-03-07T14:00' })
  expect([chart.bars.filter(bar => bar.counted).length, chart.bars.length, said(chart, 2)]).toEqual([
    3,
    12,
    ['March', '3,000 steps/day', 'month 2025-03-01'],
  ])
})

it('charts energy in the user\'s unit, and sleep in hours', async () => {
  const recap = await recapOf({
    quantities: [energy('2025-03-03T09:00', 60, 500)],
    sleep: [sleep('2025-03-03T00:00', '2025-03-03T07:30')],
  })
  const units = { ...METRIC, energyUnit: 'kJ' }
  const [burnt, slept] = ['avgEnergyPerDay', 'avgSleepSec'].map(key => barChartOf(recap, key, units))
  expect([burnt.caption, burnt.axis.labels, said(burnt, 0, units)[1]]).toEqual([
    'Energy (kJ) by day',
    ['2.4k', '1.2k'],
    '2,092 kJ active',
  ])
  expect([slept.axis, said(slept, 0)[1]]).toEqual([{ top: 8 * 3600, labels: ['8', '4'] }, '7:30 h asleep'])
})

it('has no chart for a day whose day before has nothing to compare', async () => {
  expect(await chartOf({ kind: 'day', date: '2025-03-05' })).toBeNull()
})

it('gives the period\'s total', async () => {
  const chart = await chartOf({ kind: 'month' })
  expect(totalLine(chart, METRIC)).toBe('21,000 steps in all')
})

it('leaves a day that is only partly readable out of the bars and the total, as the average does', async () => {
  const chart = await chartOf({ access: { readableFrom: at('2025-03-04') } })
  expect([chart.bars[0].value, totalLine(chart, METRIC)]).toEqual([null, '6,000 steps in all'])
})
