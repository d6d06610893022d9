import { METRIC, recapOf, workout } from '@test/builders'

import { trainingCalendarOf } from '@/report/charts/training-calendar'

import { drawCalendar } from './training-calendar'

function on(day, clock, minutes, activityType = 'running', distanceM = null) {
  return workout(`${day} ${clock}`, `2025-${day}T${clock}`, minutes, { activityType, distanceM })
}

const MIXED = [
  on('03-02', '07:00', 1),
  on('03-03', '07:00', 60),
  ...['running', 'yoga', 'swimming'].map((type, place) => on('03-04', `1${place}:00`, 10, type)),
  on('03-05', '07:00', 180, 'cycling'),
  on('03-05', '18:00', 60, 'strengthTraining'),
]
const RUNS = [
  on('01-05', '07:00', 300, 'running', 20_000),
  on('03-03', '07:00', 90, 'running', 5000),
  on('03-05', '07:00', 60, 'running', 20_000),
]

const textOf = line => line.pieces[0].text
const middleOf = ({ x, y, baseline, width = 0, height = 0 }) => [x + width / 2, baseline ?? y + height / 2]

/** What is drawn in each slot's cell, on Thursday 6 March. */
async function drawn(kind, workouts = MIXED, { height = 600, weekStart = 'mon' } = {}) {
  const recap = await recapOf({ workouts }, { kind, now: '2025-03-06T12:00', weekStart })
  const calendar = trainingCalendarOf(recap, { workouts: recap.workouts, showsSports: true }, { ...METRIC, weekStart })
  const { shapes, cells } = drawCalendar(calendar, { box: { x: 0, y: 0, width: 700, height }, textSize: 20 })
  return cells.map((cell) => {
    const own = shapes.filter((shape) => {
      const [x, y] = middleOf(shape)
      return x > cell.x && x < cell.x + cell.width && y > cell.y && y < cell.y + cell.height
    })
    const [marks, lines, icons] = ['mark', 'line', 'icon'].map(kind => own.filter(shape => shape.kind === kind))
    const paints = marks.map(mark => [mark.paint, mark.form].join(' ').trim())
    return { ...cell, marks, lines, paints, texts: lines.map(textOf), icons: icons.map(icon => icon.name) }
  })
}

describe('a week', () => {
  const bottomOf = ({ marks }) => marks[0].y + marks[0].height
  const heightOf = day => bottomOf(day) - day.marks.at(-1).y

  it('stands each day\'s bar on one line, exactly as tall as its time', async () => {
    const [hour, threeShort, fourHours] = await drawn('week')
    expect(heightOf(threeShort) / heightOf(hour)).toBeCloseTo(0.5)
    expect(heightOf(fourHours) / heightOf(hour)).toBeCloseTo(4)
    expect(fourHours.marks[0].height / heightOf(fourHours)).toBeCloseTo(0.75)
    expect(bottomOf(fourHours)).toBeCloseTo(bottomOf(hour))
  })

  it('has an icon only on a part with room for it, and tells rest days from days to come', async () => {
    const days = await drawn('week', MIXED, { height: 400 })
    expect(days.map(day => day.icons)).toEqual([['run'], [], ['bike', 'dumbbell'], [], [], [], []])
    expect(days.slice(1, 5).map(day => day.paints.join())).toEqual([
      'running,water,mindAndBody',
      'cycling,strength',
      'faint',
      'grid outline',
    ])
  })

  it('of one sport goes by distance, with amounts and no icons', async () => {
    const [short, , far] = await drawn('week', RUNS)
    expect(heightOf(far) / heightOf(short)).toBeCloseTo(4)
    expect([short.texts, far.texts, far.icons]).toEqual([['M', '5.0'], ['W', '20.0'], []])
  })
})

describe('a month', () => {
  it('gives a longer day a larger disc, whatever its number of sports', async () => {
    const days = (await drawn('month')).slice(0, 5)
    const [rest, minute, hour, halfHour, fourHours] = days.map(day => day.marks[0].height)
    expect([rest < minute, minute < halfHour, halfHour < hour, hour < fourHours]).toEqual([true, true, true, true])
    expect(minute / fourHours).toBeLessThan(0.4)
    expect([days[4].paints, days[4].icons]).toEqual([['cycling', 'strength rightHalf'], ['bike']])
  })

  it('of one sport has the amounts in its discs', async () => {
    const days = (await drawn('month', RUNS)).filter(day => day.paints[0] === 'running')
    expect(days.map(day => [day.texts, day.icons])).toEqual([
      [['5'], []],
      [['20'], []],
    ])
    expect(days[0].marks[0].height).toBeLessThan(days[1].marks[0].height)
  })

  it.each([
    ['mon', 5],
    ['sun', 6],
  ])('starts under its weekday when weeks start on %s', async (weekStart, column) => {
    const days = await drawn('month', MIXED, { weekStart })
    expect([days[0].x, new Set(days.map(day => day.y)).size]).toEqual([column * 100, 6])
  })
})

describe('a year', () => {
  it('has a row for each month, with its name, its days and its total, and the biggest in bold', async () => {
    const months = await drawn('year', RUNS)
    expect(months.slice(0, 4).map(month => month.texts)).toEqual([['Jan', '20.0'], ['Feb'], ['Mar', '25.0'], ['Apr']])
    expect(months.map(month => month.marks.length)).toEqual([31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31])
    expect(
      months
        .flatMap(month => month.lines)
        .filter(line => line.pieces[0].bold)
        .map(textOf),
    ).toEqual(['Mar', '25.0'])
  })

  it('gives a longer day a larger dot', async () => {
    const { marks, paints } = (await drawn('year', RUNS))[2]
    expect(paints.slice(2, 7)).toEqual(['running', 'faint', 'running', 'faint', 'grid'])
    expect([marks[3].height < marks[2].height, marks[2].height < marks[4].height]).toEqual([true, true])
  })
})
