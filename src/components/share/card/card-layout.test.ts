import { energy, METRIC, recapOf, sleep, steps, workout } from '@test/builders'
import { cardOptions, COMBINATIONS, SECTION_IDS } from '@test/cards'

import { widthOf } from '@/components/charts/text-fit'
import { PERIOD_KINDS } from '@/core/types'
import { cardContentOf } from '@/report/card-content'

import { glowOf, layOutCard } from './card-layout'

const RECORDS = {
  workouts: [
    workout('run', '2025-03-03T07:00', 60, { distanceM: 10_000, energyKcal: 600 }),
    workout('gym', '2025-03-03T18:00', 30, { activityType: 'strengthTraining', energyKcal: 200 }),
    workout('jog', '2025-03-05T07:00', 30, { distanceM: 5000, energyKcal: 300 }),
    workout('sunday', '2025-03-02T07:00', 120, { distanceM: 20_000, energyKcal: 799 }),
    workout('february', '2025-02-04T07:00', 15, { activityType: 'strengthTraining' }),
    workout('last year', '2024-06-01T07:00', 60, { activityType: 'swimming', distanceM: 2000, energyKcal: 400 }),
  ],
  quantities: [steps('2025-03-03T09:00', 60, 14_000), steps('2025-03-02T09:00', 60, 7000), energy('2025-03-03T09:00', 60, 700)],
  sleep: [sleep('2025-03-03T00:00', '2025-03-03T06:00'), sleep('2025-03-02T00:00', '2025-03-02T08:00')],
}
const LATER = '2026-06-01T12:00'

async function contentOf(ask, shown = SECTION_IDS, records = RECORDS) {
  return cardContentOf(await recapOf(records, { now: LATER, ...ask }), cardOptions(shown), METRIC)
}

const cardOf = async (...args) => layOutCard(await contentOf(...args))
const textOf = line => line.runs.map(run => run.text).join('').replace(/\s/g, ' ')
const wordsOf = shapes => shapes.filter(shape => shape.kind === 'line' && !shape.decorative).map(textOf)
const marksOf = (shapes, paint) => shapes.filter(shape => shape.kind === 'mark' && shape.paint === paint)
const iconsOf = shapes => shapes.filter(shape => shape.kind === 'icon').map(icon => icon.name)

it.each([
  ['day', `Mon 3 Mar 2025 | 10.0 | km ▼ 50% | 1:30 h ▼ 25% | 2 workouts ▲ 100% | 800 kcal ▲ 1 | 1:00 h | 10.0 km | 0:30 h
    | Running | 1× · 10.0 km | 1:00 h | ▼ 50% | Strength training | 1× | 0:30 h | new
    | 14,000 steps ▲ 100% | 700 kcal new | 6:00 h asleep ▼ 25% | vs Sun 2 Mar 2025 | Workout Recap`],
  ['week', `Week of 3 Mar 2025 | 3 | workouts ▲ 200% | 2:00 h no change | 15.0 km ▼ 25% | 1,100 kcal ▲ 38%
    | Running | 2× · 15.0 km | 1:30 h | ▼ 25% | Strength training | 1× | 0:30 h | new
    | 2,000 steps/day ▲ 100% | 100 kcal/day new | 6:00 h asleep ▼ 25% | 1 night no change | vs 24 Feb – 2 Mar 2025 | Workout Recap`],
  ['month', `March 2025 | 4 | workouts ▲ 300% | 4:00 h ▲ 1,500% | 35.0 km new | 1,899 kcal new
    | Running | 3× · 35.0 km | 3:30 h | new | Strength training | 1× | 0:30 h | ▲ 100%
    | 677 steps/day new | 23 kcal/day | 7:00 h asleep new | 2 nights | vs February 2025 | Workout Recap`],
  ['year', `2025 | 5 | workouts ▲ 400% | 4:15 h ▲ 325% | 35.0 km ▲ 1,650% | 1,899 kcal ▲ 375%
    | Running | 3× · 35.0 km | 3:30 h | new | Strength training | 2× | 0:45 h | new
    | 58 steps/day new | 2 kcal/day | 7:00 h asleep new | 2 nights | vs 2024 | Workout Recap`],
])('says all of this, and no more, about a %s', async (kind, words) => {
  expect(wordsOf(await cardOf({ kind }))).toEqual(words.split(/\s+\| /))
})

it('says that a period is in progress, and what it is compared with', async () => {
  const words = wordsOf(await cardOf({ now: '2025-03-05T14:05' }))
  expect([...words.slice(0, 2), words.at(-2)]).toEqual(['Week of 3 Mar 2025', 'in progress', 'vs 24–26 Feb 2025, up to 14:05'])
})

it('says "new" once in each section of a first period', async () => {
  expect(wordsOf(await cardOf({ kind: 'year', date: '2024-01-01' })).filter(words => words.includes('new'))).toEqual(['workout new', 'new'])
})

it('highlights rises, and leaves drops quiet', async () => {
  const runs = (await cardOf({})).flatMap(shape => shape.runs ?? [])
  const paintsOf = sign => [...new Set(runs.filter(run => run.text.includes(sign)).map(run => run.paint))]
  expect([paintsOf('▲'), paintsOf('▼')]).toEqual([['soft'], ['muted']])
})

it.each([
  [['types', 'sleep'], {}, ['75%', 'of workout time', 'Running', '75%', 'Strength training', '25%']],
  [['daily', 'sleep'], {}, ['2,000', 'steps/day ▲ 100%', '100 kcal/day new']],
  [['sleep'], {}, ['6:00', 'hours asleep ▼ 25%', '1 night no change']],
  [['workouts'], { kind: 'day', date: '2025-02-04' }, ['0:15', 'hours new', '1 workout']],
  [['sleep', 'daily'], { date: '2025-02-04' }, ['Nothing to show for this week', 'Workout Recap']],
])('with %j in %j, leads with the first figure that it has', async (shown, ask, words) => {
  expect(wordsOf(await cardOf(ask, shown)).slice(1, words.length + 1)).toEqual(words)
})

it('draws the mix to scale, names the first types and gives the rest as icons', async () => {
  const workouts = ['running', 'cycling', 'yoga', 'golf', 'swimming'].map((activityType, index) => workout(activityType, '2025-03-04T07:00', 50 - index * 10, { activityType }))
  const shapes = await cardOf({}, SECTION_IDS, { ...RECORDS, workouts })
  const widths = shapes.filter(shape => shape.kind === 'mark' && shape.height === 26).map(part => part.width)
  expect(widths.map(width => Math.round(width / widths[2] * 20))).toEqual([33, 27, 20, 13, 7])
  expect(wordsOf(shapes)).toEqual(expect.arrayContaining(['Running', 'Cycling', 'Yoga', '2 more']))
  expect(iconsOf(shapes).slice(-5)).toEqual(['run', 'bike', 'yoga', 'golf', 'swim'])
})

it('draws a day under the day before, in its own colour and to scale', async () => {
  const shapes = await cardOf({ kind: 'day' }, ['daily'])
  const [[before], [today]] = [marksOf(shapes, 'faint'), marksOf(shapes, 'bar')]
  expect([today.width / before.width, today.y > before.y]).toEqual([2, true])
})

it.each(PERIOD_KINDS)('tells the sports of a %s only with Type breakdown on', async (kind) => {
  const [told, untold] = await Promise.all([['workouts', 'types'], ['workouts']].map(shown => contentOf({ kind }, shown)))
  const paintsOf = content => [glowOf(content), ...layOutCard(content).map(shape => shape.paint)]
  expect(paintsOf(told)).toEqual(expect.arrayContaining(['running', 'strength']))
  expect(paintsOf(untold).filter(paint => ['running', 'strength'].includes(paint))).toEqual([])
  expect(iconsOf(layOutCard(untold)).filter(name => name !== 'lightning-bolt')).toEqual([])
})

it('draws a fifth section too', async () => {
  const content = await contentOf({})
  const extra = { ...content.sections[3], figures: [{ value: '58', unit: 'bpm', delta: { kind: 'none' } }] }
  expect(wordsOf(layOutCard({ ...content, sections: [...content.sections, extra] }))).toEqual(expect.arrayContaining(['Running', '6:00 h asleep ▼ 25%', '58 bpm']))
})

it.each(PERIOD_KINDS)('gives every text of a %s more room than it needs, a long name included', async (kind) => {
  const records = { ...RECORDS, workouts: [...RECORDS.workouts, workout('long', '2025-03-03T12:00', 200, { activityType: 'w'.repeat(300) })] }
  for (const shown of COMBINATIONS) {
    const lines = (await cardOf({ kind }, shown, records)).filter(shape => shape.kind === 'line')
    expect(lines.filter(line => widthOf(line.runs) > line.width + 0.01 || line.runs.some(run => run.size < 33)).map(textOf)).toEqual([])
  }
})
