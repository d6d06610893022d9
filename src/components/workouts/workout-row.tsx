import { View } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { IconBadge } from '@/components/ui/icon-badge'
import { Label } from '@/components/ui/label'
import { Tappable } from '@/components/ui/tappable'
import { useDisplaySettings } from '@/hooks/use-display-settings'
import { DASH } from '@/report/format/amounts'
import { dayName, formatClock } from '@/report/format/period-text'
import { sportOf } from '@/report/format/sports'
import { rowRemarks, workoutFigures } from '@/report/format/workout-text'
import { GAP } from '@/theme/metrics'
import { schemeStyles } from '@/theme/scheme'

import { openWorkout } from './routes'

import type { KeptWorkout, RecapResult } from '@/core/types'
import type { ReactElement } from 'react'

const useStyles = schemeStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.m,
    paddingVertical: GAP.s,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  text: { flex: 1 },
  name: { marginRight: GAP.xl },
  chevron: { position: 'absolute', top: 2, right: 0 },
}))

export function WorkoutRow({ workout, recap }: { workout: KeptWorkout, recap: RecapResult }): ReactElement {
  const styles = useStyles()
  const display = useDisplaySettings()
  const { name, icon, family } = sportOf(workout.activityType)
  const date = `${dayName(workout.start)}, ${formatClock(workout.start, display)}`
  const figures = Object.values(workoutFigures(workout, display)).filter(figure => figure !== DASH)
  const remarks = rowRemarks(workout, display)

  return (
    <Tappable
      preventDoubleTap
      label={[name, date, ...figures, workout.sourceName, ...remarks].join(', ')}
      onPress={() => openWorkout(workout, recap.period)}
      style={styles.row}
    >
      <IconBadge name={icon} paint={family} />
      <View style={styles.text}>
        <Label variant="strong" style={styles.name}>{name}</Label>
        <Icon name="chevron-right" size={18} tone="muted" style={styles.chevron} />
        <Label variant="small" tabular>{figures.map(figure => figure.replace(' ', '\u00A0')).join(' · ')}</Label>
        <Label variant="fine" tone="muted" numberOfLines={2}>{`${date} · ${workout.sourceName}`}</Label>
        {remarks.length > 0 && <Label variant="fine" tone="muted">{remarks.join(' · ')}</Label>}
      </View>
    </Tappable>
  )
}
