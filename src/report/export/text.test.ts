import { app, at, energy, METRIC, recapOf, sleep, steps, workout } from '@test/builders'

import { DATA_KINDS } from '@/core/types'

import { exportText } from './text'

const EVERYTHING = { includeNote: true, includeDaily: true, questionId: 'compare' }
const HEADINGS = ['Period', 'Notes', 'Retrospective results', 'Daily data', 'Question']

async function textOf({ note = 'Legs felt heavy.', options, units = METRIC, access } = {}) {
  const recap = await recapOf(
    {
      workouts: [
        workout('a', '2025-03-03T07:00', 45, { distanceM: 8000, energyKcal: 500, sourceName: 'Robin’s Watch' }),
        workout('b', '2025-02-24T07:00', 30, { distanceM: 5000, energyKcal: 500 }),
        workout('c', '2025-02-24T19:00', 30, { activityType: 'yoga' }),
      ],
      quantities: [
        steps('2025-03-03T09:00', 60, 9000),
        steps('2025-02-24T09:00', 60, 6000),
        energy('2025-03-04T09:00', 60, 400),
      ],
      sleep: [sleep('2025-03-04T00:00', '2025-03-04T07:05')],
    },
    { now: '2025-03-04T14:05', access, excluded: ['ring'] },
  )
  return exportText({ recap, note, options: { ...EVERYTHING, ...options }, units, timeZone: 'Europe/Berlin' })
}

const headingsOf = text => text.split(/[\n\v\f\r\u0085\u2028\u2029]/).filter(line => HEADINGS.includes(line))

it('writes every part, with units and the previous value beside each delta', async () => {
  expect(await textOf()).toBe(`Period
Week of 3 Mar 2025 (in progress)
Dates: 2025-03-03 to 2025-03-04, up to 14:05 (2 days)
Compared with: 2025-02-24 to 2025-02-25, up to 14:05 (2 days)
Time zone: Europe/Berlin

Notes
    Legs felt heavy.

Retrospective results
Times are hours:minutes. Duplicate workouts count once. Workout energy is not additional to daily energy.
This period’s steps and energy divide by 2 days. Sleep divides by the nights recorded. \
Differences come from unrounded values.
Workouts:
- Workouts: 1 workout (previous: 2 workouts; down 1 workout, 50%)
- Workout time: 0:45 h (previous: 1:00 h; down 0:15 h, 25%)
- Distance: 8.0 km (previous: 5.0 km; up 3.0 km, 60%)
- Active energy: 500 kcal (no change)
By type, Running:
- Workouts: 1 workout (no change)
- Workout time: 0:45 h (previous: 0:30 h; up 0:15 h, 50%)
- Distance: 8.0 km (previous: 5.0 km; up 3.0 km, 60%)
- Active energy: 500 kcal (no change)
By type, Yoga:
- Workouts: 0 workouts (previous: 1 workout; down 1 workout, 100%)
- Workout time: 0:00 h (previous: 0:30 h; down 0:30 h, 100%)
Daily activity:
- Steps per day: 4,500 steps (previous: 3,000 steps; up 1,500 steps, 50%)
- Active energy per day: 200 kcal (previous: no data; new). \
Week of 3 Mar had active energy on 1 of 2 days, 400 kcal a day on those
Sleep:
- Average asleep: 7:05 h (previous: no data; new)
- Nights recorded: 1 night (previous: 0 nights; new)
About the data:
- 1 source off

Daily data
2025-03-03 Mon: steps 9,000; active energy no data; sleep no data; workouts Running 0:45 h, 8.00 km
2025-03-04 Tue (today, partial): steps no data; active energy 400 kcal; sleep 7:05 h

Question
How did my training go compared with last period?`)
})

it.each([
  [{ options: { includeNote: false } }, 'Notes'],
  [{ note: ' \n\t' }, 'Notes'],
  [{ options: { includeDaily: false } }, 'Daily data'],
  [{ options: { questionId: null } }, 'Question'],
  [{ options: { questionId: 'withdrawn' } }, 'Question'],
])('leaves a part out whole for %j', async (input, absent) => {
  expect(headingsOf(await textOf(input))).toEqual(HEADINGS.filter(heading => heading !== absent))
})

it.each(['\n', '\r', '\r\n', '\u2028', '\u0085', '\f'])(
  'keeps a note from posing as a heading after %j',
  async (lineBreak) => {
    const text = await textOf({
      note: `Question${lineBreak}Daily data`,
      options: { includeDaily: false, questionId: null },
    })
    expect(headingsOf(text)).toEqual(['Period', 'Notes', 'Retrospective results'])
  },
)

it('uses the chosen units throughout, and always the 24-hour clock', async () => {
  const text = await textOf({ units: { distanceUnit: 'mi', energyUnit: 'kJ', hour12: true } })
  expect(text).toContain('up to 14:05')
  expect(text).toContain('- Distance: 5.0 mi (previous: 3.1 mi; up 1.9 mi, 60%)')
  expect(text).not.toMatch(/km|kcal/)
})

it('says that older data is unavailable, and compares nothing', async () => {
  const text = await textOf({ access: { readableFrom: at('2025-03-01') } })
  expect(text).toContain('Data before 1 Mar 2025 is unavailable')
  expect(text).toContain('- Workouts: 1 workout (cannot be compared with the previous period)')
  expect(text).not.toMatch(/; (?:new|up|down)|no change|previous: no data/)
})

async function plainTextOf(records, ask) {
  const options = { ...EVERYTHING, questionId: null }
  const recap = await recapOf(records, ask)
  return exportText({ recap, note: '', options, units: METRIC, timeZone: 'UTC' })
}

describe('for a runner with no steps or sleep', () => {
  const workouts = [
    workout('a', '2025-01-01T07:00', 30, { distanceM: 5000 }),
    workout('b', '2025-01-01T18:00', 20),
    workout('c', '2025-03-04T07:00', 60, { distanceM: 12_000 }),
  ]

  it('says once what is missing, and gives each workout its distance', async () => {
    const text = await plainTextOf({ workouts }, { kind: 'year', now: '2026-01-05T12:00' })
    expect(text.match(/.*(?:no data|steps|sleep|activity).*/gi)).toEqual([
      expect.stringMatching(/^Sleep divides/),
      '- Active energy: no data',
      'Daily activity: No steps or daily energy found in this period',
      'Sleep: No sleep recorded in this period',
    ])
    expect(text).toContain('\n2025-01-01 Wed: workouts Running 0:30 h, 5.00 km + Running 0:20 h\n')
    expect(text).toContain('\n2025-01-02 Thu: nothing recorded\n')
    expect(text.match(/^- \w+: \d+ workouts?, /gm)).toHaveLength(12)
  })

  it('totals the months of a year as far as it has come', async () => {
    expect(await plainTextOf({ workouts }, { kind: 'year', now: '2025-03-05T12:00' })).toContain(`
Workouts by month:
- January: 2 workouts, 0:50 h, 5.0 km
- February: 0 workouts, 0:00 h
- March (so far): 1 workout, 1:00 h, 12.0 km
Daily activity:`)
  })
})

it('does not call a whole-day total of the day before "no data"', async () => {
  const quantities = [steps('2025-03-02', 1440, 8000), steps('2025-03-03', 1440, 900)]
  const text = await plainTextOf({ quantities }, { kind: 'day', now: '2025-03-03T09:00' })
  expect(text).toContain('- Steps: 900 steps (cannot be compared with the previous period)')
})

it('calls a day before readable history unavailable, and gives no part of its steps as the whole', async () => {
  const quantities = [steps('2025-03-04T21:00', 60, 500), steps('2025-03-05T09:00', 60, 9000)]
  const text = await plainTextOf({ quantities }, { access: { readableFrom: at('2025-03-05') } })
  expect(text).toContain('2025-03-03 Mon: unavailable\n2025-03-04 Tue: unavailable\n2025-03-05 Wed: steps 9,000\n')
  expect(text).toMatch(/divide by 5 days[\s\S]*Steps per day: 1,800 steps/)
})

describe('what could not be read is never "nothing recorded"', () => {
  const walked = { quantities: [steps('2025-03-03T09:00', 60, 9000)] }
  const ran = { workouts: [workout('a', '2025-03-04T07:00', 30)] }

  it.each([
    [walked, ['workouts'], 'steps 9,000; workouts could not be read', '- Workouts: could not be read'],
    [walked, ['activeEnergy'], 'steps 9,000', '- Active energy per day: could not be read'],
    [ran, ['steps', 'sleep'], 'steps, sleep could not be read', '- Steps per day: could not be read'],
  ])('with access refused (%#)', async (records, refused, monday, result) => {
    const text = await plainTextOf(records, { access: { refused } })
    expect(text.split('\n')).toEqual(expect.arrayContaining([`2025-03-03 Mon: ${monday}`, result]))
    expect(text).not.toContain('nothing recorded')
  })

  it('but a rest day misses no distance', async () => {
    const text = await plainTextOf(ran, { access: { refused: ['distance'] } })
    expect(text.match(/.*could not be read/g)).toEqual(['- Distance: could not be read'])
    expect(text).toContain('2025-03-03 Mon: nothing recorded')
  })

  const NOTHING = 'Nothing was found in this period.'

  it.each([
    ['an empty store', {}, {}, `${NOTHING} Health access may be off.`],
    ['limited history', {}, { access: { readableFrom: at('2025-04-01') } }, NOTHING],
    ['sources off', walked, { excluded: ['phone', 'ring'] }, `${NOTHING}\nAbout the data:\n- 2 sources off`],
    ['all refused', {}, { access: { refused: DATA_KINDS } }, 'Health data could not be read, because access is off.'],
  ])('and a blank export says so once, with %s', async (_, records, ask, results) => {
    expect((await plainTextOf(records, ask)).split('Retrospective results\n')[1]).toBe(results)
  })

  it('and time in bed is something found', async () => {
    const text = await plainTextOf({ sleep: [sleep('2025-03-04T00:00', '2025-03-04T07:00', 'inBed')] })
    expect([text.includes(NOTHING), text.includes('Only time in bed was recorded')]).toEqual([false, true])
  })

  it('and a blank week keeps its drop from the week before', async () => {
    const text = await plainTextOf(ran, { date: '2025-03-10' })
    expect(text).toContain(`${NOTHING}\n`)
    expect(text).toContain('- Workouts: 0 workouts (previous: 1 workout; down 1 workout, 100%)')
    expect(text).not.toContain('nothing recorded')
  })
})

it('gives no previous value with "no change"', async () => {
  const runs = [['2025-02-25', 3460], ['2025-03-04', 3440]]
  const workouts = runs.map(([date, distanceM]) => workout(date, `${date}T07:00`, 20, { distanceM }))
  expect(await plainTextOf({ workouts })).toContain('- Distance: 3.4 km (no change)\n')
})

it('names the much longer copy of a run whose watch died early', async () => {
  const copy = workout('b', '2025-03-03T07:00', 70, { ...app('Trail'), distanceM: 13_020 })
  expect(await plainTextOf({ workouts: [workout('a', '2025-03-03T07:00', 4, { distanceM: 770 }), copy] }))
    .toContain('Mon: workouts Running 0:04 h, 0.77 km (a dropped record lasted 1:10 h, 13.02 km)\n')
})

it('remarks on a run and another app\'s walk at the same time, and on a timer left running', async () => {
  const text = await plainTextOf({
    workouts: [
      workout('a', '2025-03-03T07:00', 40),
      workout('b', '2025-03-03T07:01', 40, { ...app('Trail'), activityType: 'walking' }),
      workout('timer', '2025-03-04T19:00', 900, { distanceM: 5000 }),
    ],
  })
  expect(text).toContain(`
About the data:
- 1 timer left running, whose recorded time is not counted
- 2 workouts overlapped one of another type, and each counts in full

Daily data
2025-03-03 Mon: workouts Running 0:40 h (overlaps Walking) + Walking 0:40 h (overlaps Running)
2025-03-04 Tue: workouts Running time unknown, 5.00 km
`)
})
