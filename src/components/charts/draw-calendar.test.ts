import { METRIC, recapOf, workout } from '@test/builders'

import { trainingCalendarOf } from '@/report/training-calendar'

import { drawCalendar } from './draw-calendar'

const WORKOUTS = [
  workout('run', '2025-03-03T07:00', 60),
  workout('gym', '2025-03-03T18:00', 30, { activityType: 'strengthTraining' }),
  workout('swim', '2025-03-05T23:30', 45, { activityType: 'swimming' }),
]

/** What is drawn in each day's cell, on Thursday 6 March. */
async function drawn(kind, { width = 700, weekStart = 'mon' } = {}) {
  const recap = await recapOf({ workouts: WORKOUTS }, { kind, now: '2025-03-06T12:00', weekStart })
  const { shapes, cells } = drawCalendar(trainingCalendarOf(recap, recap.workouts, true, { ...METRIC, weekStart }), { box: { x: 0, y: 0, width, height: 600 }, textSize: 20 })
  return cells.map((cell) => {
    const holds = ({ x, y, width = 0, height = 0 }) => Math.abs(x + width / 2 - cell.x - cell.width / 2) < cell.width / 2 && Math.abs(y + height / 2 - cell.y - cell.height / 2) < cell.height / 2
    const own = shapes.filter(shape => shape.kind !== 'line' && holds(shape))
    return { ...cell, marks: own.filter(shape => shape.kind === 'mark'), look: own.map(shape => shape.name ?? [shape.paint, shape.form].join(' ').trim()).join(', ') }
  })
}

const looksOf = days => days.map(day => day.look)

it('gives a week a bar for each training day, as tall as its time, and tells rest days from days to come', async () => {
  const days = await drawn('week')
  expect(looksOf(days)).toEqual(['running, run, strength, dumbbell', 'faint', 'water, swim', 'faint', 'grid outline', 'grid outline', 'grid outline'])
  const heightOf = ({ marks }) => marks[0].y + marks[0].height - marks.at(-1).y
  expect(heightOf(days[0]) / heightOf(days[2])).toBeCloseTo(2)
})

it.each([
  [700, ['inset', 'running, run, strength, dumbbell', 'inset', 'water, swim', 'inset', 'grid outline']],
  [280, ['faint', 'running, strength rightHalf, run', 'faint', 'water, swim', 'faint', 'grid outline']],
])('shows both of a day\'s sports in a month that is %s wide', async (width, looks) => {
  expect(looksOf(await drawn('month', { width })).slice(1, 7)).toEqual(looks)
})

it.each([['mon', 5, 6], ['sun', 6, 6]])('starts March 2025 under its weekday when weeks start on %s', async (weekStart, column, rows) => {
  const days = await drawn('month', { weekStart })
  expect([days[0].x, new Set(days.map(day => day.y)).size]).toEqual([column * 100, rows])
})

it('gives a year a dot for every day, and a row for every month', async () => {
  const days = await drawn('year')
  expect([days.filter(day => day.marks.length > 0).length, new Set(days.map(day => day.y)).size]).toEqual([365, 12])
  expect(looksOf(days).slice(61, 66)).toEqual(['running, strength rightHalf', 'faint', 'water', 'faint', 'grid outline'])
})
