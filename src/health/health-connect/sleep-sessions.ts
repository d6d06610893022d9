import { isAsleep } from '@/core/sleep'
import { lengthOf, mergeSpans, subtractSpans, uncoveredMs } from '@/core/spans'

import { isValidSpan } from '../record-checks'
import { originOf, spanOf } from './native-api'
import { isKept, sourceOf } from './origins'

import type { NativeRecord } from './native-api'
import type { SleepSample, SleepStage, Span } from '@/core/types'

/** By code. 0 is unknown, 3 is out of bed and 7 is awake in bed. */
const STAGES: (SleepStage | undefined)[] = [undefined, 'awake', 'asleepUnspecified', 'awake', 'asleepCore', 'asleepDeep', 'asleepREM', 'inBed']

interface Session extends Span {
  sourceId: string
  stages: SleepSample[]
}

function toSession(record: NativeRecord<'SleepSession'>): Session {
  const sourceId = sourceOf(originOf(record)).id
  const stages: SleepSample[] = []
  for (const part of record.stages ?? []) {
    const stage = STAGES[part.stage]
    const { start, end } = spanOf(part)
    if (stage)
      stages.push({ start, end, stage, sourceId })
  }
  return { ...spanOf(record), sourceId, stages: stages.filter(isValidSpan) }
}

function isStaged(session: Session): boolean {
  return session.stages.some(isAsleep)
}

/** A session with no asleep stage counts as asleep less its waking stages, unless a staged session covers any of it. */
export function toSleepSamples(records: NativeRecord<'SleepSession'>[], excluded: readonly string[]): SleepSample[] {
  const sessions = records.filter(record => isKept(originOf(record), excluded)).map(toSession).filter(isValidSpan)
  const staged = mergeSpans(sessions, isStaged)
  return sessions.flatMap((session) => {
    if (isStaged(session) || uncoveredMs(session, staged) < lengthOf(session))
      return session.stages
    const asleep = subtractSpans(session, mergeSpans(session.stages))
    return [...session.stages, ...asleep.map((span): SleepSample => ({ ...span, stage: 'asleepUnspecified', sourceId: session.sourceId }))]
  })
}
