import { DAY_MS } from '@/core/calendar'
import { isAsleep } from '@/core/sleep'
import { lengthOf, mergeSpans, subtractSpans, uncoveredMs } from '@/core/spans'

import { isValidSpan } from '../record-checks'
import { originOf, spanOf } from './native-api'
import { isIncluded, sourceOf } from './origins'

import type { NativeRecord } from './native-api'
import type { SleepSample, SleepStage, Span } from '@/core/types'

/** By code. 0 is unknown, 3 is out of bed and 7 is awake in bed. */
const STAGES: Partial<Record<number, SleepStage>> = {
  1: 'awake',
  2: 'asleepUnspecified',
  3: 'awake',
  4: 'asleepCore',
  5: 'asleepDeep',
  6: 'asleepREM',
  7: 'inBed',
}

interface SleepSession extends Span {
  sourceId: string
  sourceName: string
  stages: SleepSample[]
}

function toSleepSession(record: NativeRecord<'SleepSession'>): SleepSession {
  const { sourceId, sourceName } = sourceOf(originOf(record))
  const stages: SleepSample[] = []
  let endTime = ''
  let end = Number.NaN
  for (const part of record.stages ?? []) {
    const stage = STAGES[part.stage]
    // Parsing is most of this reader's work, and a stage mostly starts where the last one ended.
    const start = part.startTime === endTime ? end : Date.parse(part.startTime)
    endTime = part.endTime
    end = Date.parse(endTime)
    if (stage)
      stages.push({ start, end, stage, sourceId, sourceName })
  }
  return { ...spanOf(record), sourceId, sourceName, stages: stages.filter(isValidSpan) }
}

function isStaged(session: SleepSession): boolean {
  return session.stages.some(isAsleep)
}

function isHalfCovered(session: Span, spans: Span[]): boolean {
  return uncoveredMs(session, spans) <= lengthOf(session) / 2
}

/**
 * A session with no asleep stage counts as asleep, less its waking stages and the time that staged sessions cover.
 * Where they cover half of it or more, they saw the same night better, and it does not count.
 * Nor does a session of over a day, or one that is mostly time in bed, whose gaps are no sleep either.
 */
export function toSleepSamples(records: NativeRecord<'SleepSession'>[], excluded: readonly string[]): SleepSample[] {
  const included = records.filter(record => isIncluded(originOf(record), excluded))
  const sessions = included.map(toSleepSession).filter(isValidSpan)
  const staged = mergeSpans(sessions.filter(isStaged))
  return sessions.flatMap((session) => {
    const { sourceId, sourceName, stages } = session
    if (isStaged(session) || lengthOf(session) > DAY_MS || isHalfCovered(session, staged))
      return stages
    if (isHalfCovered(session, mergeSpans(stages.filter(({ stage }) => stage === 'inBed'))))
      return stages
    const waking = mergeSpans(stages)
    const asleep = subtractSpans(session, staged).flatMap(part => subtractSpans(part, waking))
    return stages.concat(asleep.map(span => ({ ...span, stage: 'asleepUnspecified', sourceId, sourceName })))
  })
}
