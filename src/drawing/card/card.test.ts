import { at, steps } from '@test/builders'
import { daily, DAYS, did, EVERYTHING, LIFTS, RUNS } from '@test/card-histories'
import { cardOf, contentOf, expectWords, iconsOf, wordsOf } from '@test/card-shapes'
import range from 'lodash/range'

import { DAY_MS } from '@/core/calendar'
import { PERIOD_KINDS } from '@/core/types'

import { glowOf, layOutCard } from './card'

describe('one sport', () => {
  it('with distance leads with it, in a year with its biggest month', async () => {
    await expectWords(
      { workouts: RUNS },
      { kind: 'year' },
      `
      2025 | 39.4 | km running | 20.00 km | longest run | [35.4 km in March]
      | 4 runs | 4:00 h | 1,949 kcal`,
    )
  })

  it('has one plain percentage after a thin month', async () => {
    await expectWords(
      { workouts: RUNS },
      { kind: 'month' },
      `
      March 2025 | 35.4 | km running ▲ 785% | 20.00 km | longest run | [20 10 5 km by day] | 3 runs
      | 3:30 h | 1,699 kcal | vs February 2025`,
    )
  })

  it('has its figures beside the hero above other sections', async () => {
    await expectWords(
      { workouts: RUNS, ...DAYS },
      {},
      `
      Week of 3 Mar 2025 | 15.4 | km running ▼ 23% | 2 runs | 1:30 h | 900 kcal
      | 10.00 km longest run | [10.0 km 5.4] | 12,000 steps/day ▲ 41% | 700 kcal/day | 6:00 h asleep ▼ 25%
      | 1 night | vs 24 Feb – 2 Mar 2025`,
    )
  })

  it('without distance leads with its count', async () => {
    await expectWords(
      { workouts: LIFTS },
      {},
      `
      Week of 3 Mar 2025 | 2 | strength workouts ▲ 100% | [0:48 1:02 h] | 1:50 h | 586 kcal
      | vs 24 Feb – 2 Mar 2025`,
    )
  })

  it('has a lone figure beside the hero, and two or more at the foot', async () => {
    const rides = kcal => ({ workouts: [3, 5].map(day => did('cycling', `2025-03-0${day}T07:00`, 60, null, kcal)) })
    await expectWords(rides(null), {}, 'Week of 3 Mar 2025 | 2 | rides | 2:00 h | [1:00 h 1:00]')
    await expectWords(rides(400), {}, 'Week of 3 Mar 2025 | 2 | rides | [1:00 h 1:00] | 2:00 h | 800 kcal')
  })

  it('has all of the time with Workouts off', async () => {
    await expectWords(
      { workouts: RUNS },
      { shown: ['types'] },
      `
      Week of 3 Mar 2025 | Running | 100% | of workout time`,
    )
  })

  it('is plain workouts by time with Type breakdown off', async () => {
    await expectWords(
      { workouts: RUNS },
      { shown: ['workouts'] },
      `
      Week of 3 Mar 2025 | 2 | workouts ▲ 100% | [1:00 h 0:30] | 1:30 h | 15.4 km | 900 kcal
      | vs 24 Feb – 2 Mar 2025`,
    )
  })

  it('compares with that sport alone', async () => {
    const workouts = [did('cycling', '2025-03-02T07:00', 120, 42_000), did('running', '2025-03-03T07:00', 50, 10_000)]
    await expectWords({ workouts }, { kind: 'day' }, 'Mon 3 Mar 2025 | Running | 10.00 km | 0:50 h')
    expect(await wordsOf({ workouts })).toContain('10.0 | km running | ')
  })
})

describe('no workouts', () => {
  it('has the total of the steps and the value of the tallest bar', async () => {
    await expectWords(
      DAYS,
      {},
      `
      Week of 3 Mar 2025 | 12,000 | steps a day ▲ 41% | 84,000 in all | 700 kcal/day | [13,500]
      | 6:00 h asleep ▼ 25% | 1 night | vs 24 Feb – 2 Mar 2025`,
    )
  })

  it('gives patchy steps and energy as totals with their days, and no delta', async () => {
    await expectWords(
      DAYS,
      { kind: 'year', shown: ['daily'] },
      `
      2025 | 143,500 | steps on 14 days | 9,800 kcal on 14 days`,
    )
  })

  it('leads with sleep where that is all', async () => {
    await expectWords(
      DAYS,
      { shown: ['sleep'] },
      `
      Week of 3 Mar 2025 | 6:00 | hours asleep a night ▼ 25% | 1 night | [6:00 h] | vs 24 Feb – 2 Mar 2025`,
    )
  })

  it('gives millions of steps in full, and no change against a year with gaps', async () => {
    const quantities = daily(
      steps,
      '2024-12-01T12:00',
      range(396).map(() => 10_604),
    )
    expect(await wordsOf({ quantities }, { kind: 'year' })).toMatch(
      /^2025 \| 10,604 \| steps a day \| 3,870,460 in all/,
    )
  })
})

describe('several sports', () => {
  it('have their rows between the calendar and the other sections', async () => {
    await expectWords(
      EVERYTHING,
      {},
      `
      Week of 3 Mar 2025 | 4 | workouts ▲ 100% | 3:20 h | 15.4 km | 1,486 kcal | [1:48 h 0:30 1:02]
      | Strength training | 2× | 1:50 h | Running | 2× · 15.4 km | 1:30 h | 12,000 steps/day ▲ 41%
      | 700 kcal/day | 6:00 h asleep ▼ 25% | 1 night | vs 24 Feb – 2 Mar 2025`,
    )
  })

  it('hold nothing of the period before with Comparison off', async () => {
    await expectWords(
      EVERYTHING,
      { kind: 'year', comparison: false },
      `
      2025 | 7 | workouts on 6 days | 7:30 h | 39.4 km | 3,120 kcal
      | [5:20 h in March] | Running | 4× · 39.4 km | 4:00 h
      | Strength training | 3× | 3:30 h | 143,500 steps on 14 days | 9,800 kcal on 14 days | 7:00 h asleep
      | 2 nights`,
    )
  })

  it('have only their shares with Workouts off', async () => {
    await expectWords(
      EVERYTHING,
      { shown: ['types'] },
      `
      Week of 3 Mar 2025 | Strength training | 55% | of workout time | Running | 45%`,
    )
  })

  const TYPES = `running cycling yoga golf swimming rowing tennis dance boxing hiking walking squash rugby soccer hockey
    sailing fishing fencing cricket curling bowling archery diving baseball climbing`.split(/\s+/)
  const many = count => TYPES.slice(0, count).map((type, place) => did(type, '2025-03-04T07:00', 50 - place))

  it('tell rowing from swimming', async () => {
    const workouts = [did('rowing', '2025-03-04T07:00', 40), did('swimming', '2025-03-04T09:00', 30)]
    const parts = (await cardOf({ workouts })).filter(shape => shape.height === 24)
    expect(parts.map(part => part.paint)).toEqual(['cardio', 'water'])
  })

  it('draw the shares to scale', async () => {
    const workouts = [30, 20, 10].map((minutes, place) => did(TYPES[place], '2025-03-04T07:00', minutes))
    const widths = (await cardOf({ workouts })).filter(shape => shape.height === 24).map(part => part.width)
    expect(widths.map(width => Math.round((width / widths[0]) * 50))).toEqual([50, 33, 17])
  })

  it.each([
    [4, /Yoga \| 1× \| 0:48 h \| Golf \| 1× \| 0:47 h \|/],
    [5, /Yoga \| 1× \| 0:48 h \| Golf and Swimming \| 2× \| 1:33 h \|/],
    [25, /Yoga \| 1× \| 0:48 h \| Golf, Swimming(, Rowing and 19| and 20) more \| 22× \| 13:23 h \|/],
  ])('give the top three of %d their rows on the fullest card, and the others one together', async (count, ending) => {
    for (const kind of ['week', 'month', 'year']) {
      const words = await wordsOf({ workouts: many(count), ...DAYS }, { kind })
      expect(words).toContain('Running | 1× | 0:50 h | Cycling | 1× | 0:49 h | Yoga')
      expect(words).toMatch(ending)
    }
  })

  it('stack a year\'s months in the order of the rows, with the others in grey and no bar of the shares', async () => {
    const shapes = await cardOf({ workouts: [...many(6), did('yoga', '2025-05-04T07:00', 100)] }, { kind: 'year' })
    const parts = shapes.filter(({ kind, paint, width }) => kind === 'mark' && paint !== 'line' && width > 60)
    expect(parts.map(part => part.paint)).toEqual(['mindAndBody', 'running', 'cycling', 'other', 'mindAndBody'])
    const [march, may] = [parts[3], parts[4]].map(top => parts[0].y + parts[0].height - top.y)
    expect(march / may).toBeCloseTo(2.85)
  })
})

it('says that a period is in progress, and what it is compared with', async () => {
  expect(await wordsOf(EVERYTHING, { now: '2025-03-05T14:05' })).toMatch(
    /^Week of 3 Mar 2025 \| in progress .* vs 24–26 Feb 2025, up to 14:05 \| Workout Recap$/,
  )
})

it.each([
  ['week', '2025-03-08T23:59', true],
  ['week', '2025-03-09T00:00', false],
  ['month', '2025-03-30T23:59', true],
  ['month', '2025-03-31T18:00', false],
  ['year', '2025-12-30T18:00', true],
  ['year', '2025-12-31T18:00', false],
])('calls a %s in progress at %s: %p', async (kind, now, isInProgress) => {
  expect((await wordsOf(EVERYTHING, { kind, now })).includes('in progress')).toBe(isInProgress)
})

it('still names the cutoff on a period\'s last day', async () => {
  expect(await wordsOf(EVERYTHING, { now: '2025-03-09T17:00' })).toContain('vs 24 Feb – 2 Mar 2025, up to 17:00')
})

describe('with limited history', () => {
  const from = date => ({ access: { readableFrom: at(date) } })

  it.each([
    ['2025-03-01', true, 'Data before 1 Mar 2025 is unavailable'],
    ['2025-03-04', true, 'Data before 4 Mar 2025 is unavailable'],
    ['2025-03-04', false, 'Data before 4 Mar 2025 is unavailable'],
  ])('from %s the picture has no delta, and says why (Comparison %p)', async (date, comparison, line) => {
    const words = await wordsOf(EVERYTHING, { ...from(date), comparison })
    expect(words).toContain(`| ${line} | Workout Recap`)
    expect(words).not.toMatch(/[▲▼]/)
  })

  it('that cuts only the period before, Comparison off gives the card of a whole history', async () => {
    const whole = await cardOf(EVERYTHING, { comparison: false })
    expect(await cardOf(EVERYTHING, { ...from('2025-03-01'), comparison: false })).toEqual(whole)
  })
})

it.each([
  [10_060, 'km running ▲ 1%'],
  [109_900, 'km running ▲ 999%'],
  [110_000, 'km running'],
  [10_000, 'km running'],
  [9990, 'km running'],
  [100, 'km running ▼ 99%'],
])('writes %d m after 10 km as "%s"', async (metres, words) => {
  const workouts = [did('running', '2025-02-25T07:00', 60, 10_000), did('running', '2025-03-04T07:00', 60, metres)]
  expect(await wordsOf({ workouts })).toContain(`| ${words} |`)
})

it('has no delta, and no footer, against an estimate', async () => {
  const quantities = range(10).map(day => steps(at('2025-02-24') + day * DAY_MS, 1439, 8000 + day * 500))
  const words = 'Week of 3 Mar 2025 | in progress | 12,000 | steps a day | 36,000 in all | [12,500]'
  await expectWords({ quantities }, { now: '2025-03-05T14:05' }, words)
})

it.each(PERIOD_KINDS)('shows the sports of a %s only with Type breakdown on', async (kind) => {
  const shown = await contentOf(EVERYTHING, { kind, shown: ['workouts', 'types'] })
  const hidden = await contentOf(EVERYTHING, { kind, shown: ['workouts'] })
  const paintsOf = content => [glowOf(content), ...layOutCard(content).map(shape => shape.paint)]
  expect(paintsOf(shown)).toEqual(expect.arrayContaining(['running', 'strength']))
  expect(paintsOf(hidden).filter(paint => ['running', 'strength'].includes(paint))).toEqual([])
  expect(iconsOf(layOutCard(hidden)).filter(name => name !== 'lightning-bolt')).toEqual([])
})
