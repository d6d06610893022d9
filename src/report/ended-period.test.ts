import { at } from '@test/builders'

import { isoDate } from '@/core/calendar'

import { endedPeriodLink } from './ended-period'

it.each([
  ['2027-01-01T00:00', 'mon', 'See your 2026: year of 2026-12-31'],
  ['2027-01-14T23:59', 'mon', 'See your 2026: year of 2026-12-31'],
  ['2027-01-15T00:00', 'mon', null],
  ['2027-02-01T08:00', 'mon', 'See January: month of 2027-01-31'],
  ['2027-02-03T23:59', 'mon', 'See January: month of 2027-01-31'],
  ['2027-02-04T00:00', 'mon', null],
  ['2027-02-07T12:00', 'mon', null],
  ['2027-02-09T23:59', 'mon', 'See last week: week of 2027-02-07'],
  ['2027-02-10T00:00', 'mon', null],
  ['2027-02-07T12:00', 'sun', 'See last week: week of 2027-02-06'],
  ['2027-02-09T12:00', 'sun', null],
])('at %s, with weeks from %s, offers %p', (now, weekStart, expected) => {
  const link = endedPeriodLink({ now: at(now), weekStart })
  expect(link && `${link.label}: ${link.kind} of ${isoDate(link.date)}`).toBe(expected)
})
