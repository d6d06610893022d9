import uniqBy from 'lodash/uniqBy'

import { periodOf } from '@/core/periods'
import { FakeHealthReader } from '@/health/fake/fake-health-reader'
import { loadRecap } from '@/health/load-recap'

export const METRIC = { distanceUnit: 'km', energyUnit: 'kcal', hour12: false, weekStart: 'mon' }
export const WATCH = { sourceId: 'watch', sourceName: 'Watch', isFromWatch: true }

/** A time such as `2025-03-04T07:00` is local, so a test means the same in every zone. */
export function at(time) {
  return typeof time === 'number' ? time : Date.parse(time.length === 10 ? `${time}T00:00` : time)
}

function span(from, minutes) {
  return { start: at(from), end: at(from) + minutes * 60_000 }
}

export function app(name) {
  return { sourceId: name.toLowerCase(), sourceName: name, isFromWatch: false }
}

export function workout(id, from, minutes, fields = {}) {
  return {
    id,
    activityType: 'running',
    ...span(from, minutes),
    durationSec: minutes * 60,
    distanceM: null,
    energyKcal: null,
    ...WATCH,
    ...fields,
  }
}

export function steps(from, minutes, value, sourceId = 'phone') {
  return { kind: 'steps', ...span(from, minutes), value, sourceId }
}

export function energy(from, minutes, value, sourceId = 'watch') {
  return { ...steps(from, minutes, value, sourceId), kind: 'activeEnergy' }
}

export function sleep(from, to, stage = 'asleepCore', sourceId = 'watch') {
  return { start: at(from), end: at(to), stage, sourceId }
}

/** The watch ranks first for steps and energy, then the other sources as they appear. */
export function historyOf({ workouts = [], quantities = [], sleep = [] } = {}) {
  const writers = [...workouts, ...quantities, ...sleep].map(row => ({
    id: row.sourceId,
    name: row.sourceName ?? row.sourceId,
  }))
  return {
    sources: uniqBy([...writers.filter(({ id }) => id === 'watch'), ...writers], 'id'),
    workouts,
    quantities,
    sleep,
  }
}

export const LATER = '2025-12-01T12:00'

export function recapFrom(
  reader,
  { kind = 'week', date = '2025-03-03', now = LATER, weekStart = 'mon', excluded = [] } = {},
) {
  return loadRecap(reader, { period: periodOf({ kind, date }, { now: at(now), weekStart }), excluded })
}

/** By default, the completed week of Monday 3 March 2025. */
export function recapOf(records, ask = {}) {
  const reader = new FakeHealthReader(records.sources ? records : historyOf(records), () => at(ask.now ?? LATER))
  reader.access = { ...reader.access, ...ask.access }
  return recapFrom(reader, ask)
}

export function keptOf(recap) {
  return Object.fromEntries(recap.workouts.map(({ id, mergedFrom }) => [id, mergedFrom]))
}
