import { at } from '@test/builders'

import { noteKeyOf } from './notes'
import { periodOf } from './periods'

it.each([
  ['mon', {}, 'week:2025-03-03'],
  ['mon', { 'week:2025-03-02': 'Sunday’s' }, 'week:2025-03-02'],
  ['sun', { 'week:2025-03-03': 'Monday’s' }, 'week:2025-03-03'],
  ['sun', { 'week:2025-03-03': 'Monday’s', 'week:2025-03-02': 'Sunday’s' }, 'week:2025-03-02'],
  ['sun', { 'week:2025-03-03': 'Monday’s', 'week:2025-03-02': '' }, 'week:2025-03-02'],
  ['sun', { 'week:2025-02-24': 'Shares one day', 'day:2025-03-03': 'A day’s' }, 'week:2025-03-02'],
])('a week from %s, among %j, shows the note of %s', (weekStart, texts, key) => {
  expect(noteKeyOf(periodOf({ kind: 'week', date: '2025-03-05' }, { now: at('2025-06-01'), weekStart }), texts)).toBe(
    key,
  )
})
