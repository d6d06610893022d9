import { at } from '@test/builders'
import fc from 'fast-check'

import { daysOf, isoDate } from './calendar'
import {
  currentWindow,
  isFuture,
  periodKey,
  periodOf,
  previousWindow,
  shiftChoice,
  withKind,
  withWeekStart,
} from './periods'
import { PERIOD_KINDS } from './types'

function current(kind, now, weekStart = 'mon') {
  return periodOf({ kind, date: null }, { now: at(now), weekStart })
}

describe('periodOf', () => {
  it.each([
    ['day', 'mon', '2025-03-05', '2025-03-06'],
    ['week', 'mon', '2025-03-03', '2025-03-10'],
    ['week', 'sun', '2025-03-02', '2025-03-09'],
    ['month', 'mon', '2025-03-01', '2025-04-01'],
    ['year', 'mon', '2025-01-01', '2026-01-01'],
  ])('bounds a %s (weeks from %s)', (kind, weekStart, start, end) => {
    expect(current(kind, '2025-03-05T14:00', weekStart)).toEqual({
      kind,
      start: at(start),
      end: at(end),
      inProgress: true,
      elapsedEnd: at('2025-03-05T14:00'),
    })
  })

  it('is complete from the instant of its end', () => {
    expect(periodOf({ kind: 'week', date: '2025-03-03' }, { now: at('2025-03-10'), weekStart: 'mon' })).toMatchObject({
      inProgress: false,
      elapsedEnd: at('2025-03-10'),
    })
  })

  it('gives the current period for a date that lies ahead', () => {
    const context = { now: at('2025-03-09T23:00'), weekStart: 'mon' }
    expect(isFuture({ kind: 'week', date: '2025-03-10' }, context)).toBe(true)
    expect(isFuture({ kind: 'month', date: '2025-03-10' }, context)).toBe(false)
    expect(periodKey(periodOf({ kind: 'week', date: '2025-03-10' }, context))).toBe('week:2025-03-03')
  })

  it('starts a day that has no midnight at 01:00, and the next at 00:00', () => {
    setTimeZone('America/Santiago')
    const day = current('day', '2025-09-07T12:00')
    expect([day.start, day.end]).toEqual([at('2025-09-07T01:00-03:00'), at('2025-09-08T00:00-03:00')])
    expect(previousWindow(current('week', '2025-09-07T12:00', 'sun')).start).toBe(at('2025-08-31T00:00-04:00'))
  })
})

describe('previousWindow', () => {
  it.each([
    ['week', '2025-03-05T14:05', '2025-02-24', '2025-02-26T14:05', 3],
    ['day', '2025-03-05T00:00', '2025-03-04', '2025-03-04T00:00', 1],
    ['month', '2025-03-28T12:00', '2025-02-01', '2025-02-28T12:00', 28],
    ['month', '2025-03-31T12:00', '2025-02-01', '2025-03-01T00:00', 28],
    ['year', '2025-03-01T08:00', '2024-01-01', '2024-02-29T08:00', 60],
    ['year', '2024-12-31T08:00', '2023-01-01', '2024-01-01T00:00', 365],
  ])('cuts the %s before %s', (kind, now, start, end, days) => {
    expect(previousWindow(current(kind, now))).toEqual({ start: at(start), end: at(end), days })
  })

  it.each([
    ['the same clock time across a change', 'Europe/Berlin', '2025-04-09T23:30+02:00', '2025-04-02T23:30+02:00'],
    ['a skipped time moved on by the gap', 'Europe/Berlin', '2025-04-06T02:30+02:00', '2025-03-30T03:30+02:00'],
    ['the first of a repeated time', 'Europe/Berlin', '2025-11-02T02:30+01:00', '2025-10-26T02:30+02:00'],
    ['a half-hour gap', 'Australia/Lord_Howe', '2025-10-12T02:10+11:00', '2025-10-05T02:40+11:00'],
  ])('ends at %s', (_, zone, now, end) => {
    setTimeZone(zone)
    expect(previousWindow(current('week', now, 'sun')).end).toBe(at(end))
  })
})

describe('shiftChoice', () => {
  const now = fc.integer({ min: Date.UTC(2019, 0), max: Date.UTC(2030, 0) })

  it('walks periods that touch, and comes back to following today', () => {
    fc.assert(
      fc.property(now, fc.constantFrom(...PERIOD_KINDS), fc.constantFrom('mon', 'sun'), (now, kind, weekStart) => {
        const context = { now, weekStart }
        let choice = { kind, date: null }
        for (let step = 0; step < 15; step++) {
          const later = periodOf(choice, context)
          choice = shiftChoice(choice, -1, context)
          const earlier = periodOf(choice, context)
          expect([earlier.start, earlier.end]).toEqual([previousWindow(later).start, later.start])
          expect(new Set(daysOf(earlier).map(day => isoDate(day.start))).size).toBe(currentWindow(earlier).days)
        }
        for (let step = 0; step < 15; step++) choice = shiftChoice(choice, 1, context)
        expect(choice).toEqual({ kind, date: null })
      }),
      { numRuns: 25 },
    )
  })
})

it.each([
  ['2025-03-09T12:00', null, 'mon', 'sun', '2025-03-02'],
  ['2025-06-01T12:00', '2025-03-09', 'mon', 'sun', '2025-03-02'],
  ['2025-06-01T12:00', '2025-03-02', 'sun', 'mon', '2025-03-03'],
  ['2025-03-05T12:00', null, 'sun', 'mon', '2025-03-03'],
  ['2025-03-09T12:00', null, 'sun', 'mon', '2025-03-03'],
])('at %s, the week of %s from %s becomes the one from %s %s', (time, date, before, weekStart, start) => {
  const now = at(time)
  expect(
    periodOf(withWeekStart({ kind: 'week', date }, weekStart, { now, weekStart: before }), { now, weekStart }).start,
  ).toBe(at(start))
})

it('comes back to the week that it showed when the week start is changed and changed back', () => {
  const now = fc.integer({ min: at('2025-03-01'), max: at('2025-03-15') })
  const starts = fc.constantFrom(['mon', 'sun'], ['sun', 'mon'])
  fc.assert(
    fc.property(now, starts, fc.constantFrom(null, '2025-02-22'), (now, [first, second], date) => {
      const context = { now, weekStart: first }
      const choice = { kind: 'week', date }
      const back = withWeekStart(withWeekStart(choice, second, context), first, { now, weekStart: second })
      expect([periodOf(back, context), back.date === null]).toEqual([periodOf(choice, context), date === null])
    }),
  )
})

describe('on 6 January', () => {
  const context = { now: at('2025-01-06T12:00'), weekStart: 'mon' }
  const back = kind => shiftChoice({ kind, date: null }, -1, context)

  it.each([
    ['year', 'month', 'month:2024-12-01'],
    ['month', 'day', 'day:2024-12-31'],
    ['week', 'day', 'day:2025-01-05'],
  ])('last %s and then %s opens %s', (from, kind, key) => {
    expect(periodKey(periodOf(withKind(back(from), kind, context), context))).toBe(key)
  })

  it('yesterday and then Month follows the clock again', () => {
    expect(withKind(back('day'), 'month', context)).toEqual({ kind: 'month', date: null })
  })
})
