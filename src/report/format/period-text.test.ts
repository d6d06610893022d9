import { at } from '@test/builders'

import { periodOf } from '@/core/periods'

import { comparedLine, periodTitle } from './period-text'

it.each([
  ['week', null, '2025-03-05T14:05', 'Week of 3 Mar', 'vs 24–26 Feb, up to 14:05'],
  ['week', null, '2025-03-03T00:00', 'Week of 3 Mar', 'vs Mon 24 Feb, up to 00:00'],
  ['week', '2025-03-03', '2025-06-01T12:00', 'Week of 3 Mar', 'vs 24 Feb – 2 Mar'],
  ['week', '2025-03-03', '2026-06-01T12:00', 'Week of 3 Mar 2025', 'vs 24 Feb – 2 Mar 2025'],
  ['week', null, '2025-01-08T14:05', 'Week of 6 Jan', 'vs 30 Dec 2024 – 1 Jan 2025, up to 14:05'],
  ['day', '2025-03-03', '2025-06-01T12:00', 'Mon 3 Mar', 'vs Sun 2 Mar'],
  ['month', null, '2025-03-31T12:00', 'March', 'vs February'],
  ['month', null, '2025-01-06T09:00', 'January', 'vs 1–6 Dec 2024, up to 09:00'],
  ['year', '2024-05-05', '2025-03-05T14:05', '2024', 'vs 2023'],
  ['year', null, '2025-03-01T08:00', '2025', 'vs 1 Jan – 29 Feb 2024, up to 08:00'],
])('names the %s of %s at %s', (kind, date, time, title, line) => {
  const now = at(time)
  const period = periodOf({ kind, date }, { now, weekStart: 'mon' })
  expect([periodTitle(period, now), comparedLine(period, now, { hour12: false })]).toEqual([title, line])
})
