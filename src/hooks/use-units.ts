import { useMoment } from '@/stores/moment'
import { useSettings } from '@/stores/settings'

import type { Units } from '@/core/types'

export function useUnits(): Units {
  const { distanceUnit, energyUnit, weekStart } = useSettings()
  return { distanceUnit, energyUnit, weekStart, hour12: useMoment(moment => moment.hour12) }
}
