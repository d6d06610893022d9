import { useMoment } from '@/stores/moment'
import { useSettings } from '@/stores/settings'

import type { DisplaySettings } from '@/core/types'

export function useDisplaySettings(): DisplaySettings {
  const { distanceUnit, energyUnit, weekStart } = useSettings()
  return { distanceUnit, energyUnit, weekStart, hour12: useMoment(moment => moment.hour12) }
}
