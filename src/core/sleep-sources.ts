import sortBy from 'lodash/sortBy'
import sumBy from 'lodash/sumBy'

import { shiftDays } from './calendar'
import { nightsIn, sleepsOf } from './sleep'

import type { NightWindow } from './sleep'
import type { SleepSample, SleepSource } from './types'

/** The first night starts the evening before, and a sleep that is under way then can be a day old. */
const LEAD_DAYS = 3

/** The sources with time asleep in a window, by name. */
export function sleepSourcesIn(window: NightWindow, samples: readonly SleepSample[]): SleepSource[] {
  const from = shiftDays(window.start, -LEAD_DAYS)
  const bySource = new Map<string, SleepSample[]>()
  for (let index = 0; index < samples.length; index++) {
    const sample = samples[index]
    if (sample.end <= from)
      continue
    const own = bySource.get(sample.sourceId)
    if (own)
      own.push(sample)
    else
      bySource.set(sample.sourceId, [sample])
  }

  const sources = [...bySource].flatMap(([id, own]) => {
    const nights = nightsIn(window, sleepsOf(own)).filter(night => night.length > 0)
    const avgSleepSec = sumBy(nights, night => sumBy(night, sleep => sleep.asleepSec)) / nights.length
    return nights.length > 0 ? { id, name: own[0].sourceName ?? id, avgSleepSec, nightsRecorded: nights.length } : []
  })
  return sortBy(sources, ['name', 'id'])
}
