import { app, workout } from './builders'

export const TRAIL = app('Trail')
export const CLUB = app('Club')
export const on = (id, clock, minutes, fields) => workout(id, `2025-03-04T${clock}`, minutes, fields)
export const OTHER = { activityType: 'other' }
export const MULTISPORT = { activityType: 'multisport' }
export function legs(source) {
  return [
    ['s', '08:00', 28, 'swimming'],
    ['b', '08:31', 70, 'cycling'],
    ['r', '09:43', 47, 'running'],
  ].map(([id, clock, minutes, activityType]) => on(id, clock, minutes, { ...source, activityType }))
}
