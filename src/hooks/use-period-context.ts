import { useMoment } from '@/stores/moment'
import { useSettings } from '@/stores/settings'

import type { PeriodContext } from '@/core/periods'
import type { Moment } from '@/stores/moment'

/** A new object with each moment, so that whatever is derived from it follows a change of time zone too. */
export function usePeriodContext(): PeriodContext & Moment {
  const moment = useMoment()
  const weekStart = useSettings(settings => settings.weekStart)
  return { ...moment, weekStart }
}
