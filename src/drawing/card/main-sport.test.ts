import { DAYS, did, RUNS } from '@test/card-histories'
import { cardOf, contentOf, expectWords, linesOf, textOf, wordsOf } from '@test/card-shapes'
import range from 'lodash/range'

import { glowOf } from './card'

const [DAY, MONTH, YEAR] = ['day', 'month', 'year'].map(kind => ({ kind }))
const WALK = did('walking', '2025-03-04T12:00', 30, 2400, 100)
const OTHERS = ['yoga', 'strengthTraining', 'tennis', 'rowing'].map(type => did(type, '2025-03-20T12:00', 20))
function inMarch(type, minutes, metres) {
  return metres.map((distance, at) => did(type, `2025-03-${String(at + 1).padStart(2, '0')}T07:00`, minutes, distance))
}

it('has only its own figures and bars, and the other sports as rows', async () => {
  await expectWords({ workouts: [...RUNS, WALK] }, {}, `
    Week of 3 Mar 2025 | 15.4 | km running ▼ 23% | 2 runs | 1:30 h | 900 kcal | 10.00 km longest run | [10.0 km 5.4]
    | Walking | 1× · 2.4 km | 0:30 h | vs 24 Feb – 2 Mar 2025`)
})

it('has only its own colour, and a rule in place of the bar of shares', async () => {
  const records = { workouts: [...RUNS, WALK] }
  const paints = (await cardOf(records)).filter(shape => shape.kind === 'mark').map(mark => mark.paint)
  expect(paints.filter(paint => paint !== 'faint')).toEqual(['running', 'running', 'line'])
  expect(glowOf(await contentOf(records))).toBe('running')
})

it('is not displaced by a timer left running, whose row has no time', async () => {
  const words = await wordsOf({ workouts: [...RUNS, did('walking', '2025-03-06T12:00', 1800, 2400)] })
  expect(words).toMatch(/15.4 \| km running .* 1:30 h .* Walking \| 1× · 2.4 km \| vs/)
})

it('is not buried by walks that took longer and went less far', async () => {
  const walks = range(10, 30).map(day => did('walking', `2025-03-${day}T12:00`, 45, 1500))
  expect(await wordsOf({ workouts: [...RUNS, ...walks] }, MONTH))
    .toMatch(/^March 2025 \| 35.4 \| km running .* Walking \| 20× · 30.0 km \| 15:00 h/)
})

it('gives a slight sport no row', async () => {
  const slip = did('cycling', '2025-03-04T18:00', 2, 300)
  expect(await cardOf({ workouts: [...RUNS, WALK, slip] })).toEqual(await cardOf({ workouts: [...RUNS, WALK] }))
})

it('names its workouts where it has no noun for them', async () => {
  const workouts = [...inMarch('rowing', 60, [8000, 9000]), WALK]
  expect(await wordsOf({ workouts }, MONTH)).toContain('17.0 | km rowing | 2 rowing workouts | 2:00 h')
})

it('has month bars in a year, where alone it has dots', async () => {
  const runs = range(1, 8).map(month => did('running', `2025-0${month}-10T07:00`, 60, month * 1000))
  expect(await wordsOf({ workouts: runs }, YEAR)).toContain('km by month]')
  expect(await wordsOf({ workouts: [...runs, WALK] }, YEAR)).toContain('[7.0 km in July] | Walking')
})

it('comes first on a day, whose card is of all workouts', async () => {
  const runs = ['07', '12', '18'].map(hour => did('running', `2025-03-03T${hour}:00`, 60, 9000))
  const workouts = [...runs, did('yoga', '2025-03-03T09:00', 70)]
  expect(await wordsOf({ workouts }, DAY)).toMatch(/^Mon 3 Mar 2025 \| Running \| 9.00 km .* Yoga .* 4 workouts/)
})

it.each([
  ['running', [5000, 42_195, 12_000], ['5', '42', '12']],
  ['cycling', [30_000, 208_000, 100_000], ['30', '208', '100']],
  ['swimming', [800, 4400, 2000], ['0.8', '4.4', '2.0']],
])('%s keeps its numbers and their sizes in a month of six weeks with all on', async (type, metres, labels) => {
  const shapes = await cardOf({ workouts: [...inMarch(type, 120, metres), ...OTHERS], ...DAYS }, MONTH)
  const numbers = linesOf(shapes).filter(line => line.pieces[0].paint === 'onMark')
  expect(numbers.map(textOf)).toEqual(labels)
  const family = { swimming: 'water' }[type] ?? type
  const [short, long, middle] = shapes.filter(shape => shape.kind === 'mark' && shape.paint === family)
  expect(Math.min(short.height, long.height)).toBeGreaterThan(40)
  expect([middle.width - short.width, long.width - middle.width].every(gain => gain > 10)).toBe(true)
})
