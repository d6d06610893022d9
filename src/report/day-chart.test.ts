import { energy, METRIC, recapOf, steps } from '@test/builders'

import { dayChartOf, leadingActivity } from './day-chart'

const records = () => ({ quantities: [steps('2025-03-02T09:00', 60, 3000), steps('2025-03-03T09:00', 60, 12_000), steps('2025-03-05T09:00', 60, 6000)] })
const chartOf = async ask => dayChartOf(await recapOf(records(), ask), 'steps', METRIC)

it('gives a week seven places, the days to come included', async () => {
  const chart = await chartOf({ now: '2025-03-05T14:00' })
  expect(chart.bars.map(bar => bar.height)).toEqual([1, null, 0.5, null, null, null, null])
  expect([chart.axis, chart.summary]).toEqual([['12k', '6k'], 'Steps per day. Highest: 12,000, Mon 3 Mar.'])
})

it('stands a day beside the day before', async () => {
  expect((await chartOf({ kind: 'day' })).bars).toEqual([{ height: 0.25, tick: '2 Mar' }, { height: 1, tick: '3 Mar' }])
})

it('gives a year each month\'s average over its elapsed days', async () => {
  const chart = await chartOf({ kind: 'year', now: '2025-03-07T14:00' })
  expect([chart.bars.length, chart.axis[0], chart.bars[2].height]).toEqual([12, '3k', 1])
})

it('charts energy, in the user\'s unit, when there are no steps', async () => {
  const recap = await recapOf({ quantities: [energy('2025-03-03T09:00', 60, 500)] })
  expect(dayChartOf(recap, leadingActivity(recap), { ...METRIC, energyUnit: 'kJ' })).toMatchObject({ caption: 'Active energy (kJ) per day', axis: ['2.4k', '1.2k'] })
})
