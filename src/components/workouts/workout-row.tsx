import { router } from 'expo-router'
import { View } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { IconBadge } from '@/components/ui/icon-badge'
import { Label } from '@/components/ui/label'
import { Tappable } from '@/components/ui/tappable'
import { typeIcon, typeLabel } from '@/core/activity-types'
import { schemeStyles } from '@/hooks/use-colors'
import { formatDate } from '@/report/period-text'
import { workoutFigures } from '@/report/workout-text'
import { useUnits } from '@/stores/settings'
import { GAP } from '@/theme/metrics'

import type { KeptWorkout } from '@/core/types'
import type { ReactElement } from 'react'

const useStyles = schemeStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP.m, paddingVertical: GAP.s },
  ruled: { borderTopWidth: 1, borderColor: colors.line },
  text: { flex: 1 },
  name: { marginRight: GAP.xl },
  chevron: { position: 'absolute', top: 2, right: 0 },
}))

export function WorkoutRow({ workout, first }: { workout: KeptWorkout, first: boolean }): ReactElement {
  const styles = useStyles()
  const name = typeLabel(workout.activityType)
  // The period's title carries the year.
  const date = formatDate(workout.start, 'EEE d MMM', workout.start)
  const figures = Object.values(workoutFigures(workout, useUnits()))
  const merged = workout.duplicates.length > 0

  return (
    <Tappable
      label={[name, date, ...figures, workout.sourceName, ...merged ? ['merged'] : []].join(', ')}
      onPress={() => router.push({ pathname: '/workout/[id]', params: { id: workout.id } })}
      style={[styles.row, !first && styles.ruled]}
    >
      <IconBadge name={typeIcon(workout.activityType)} />
      <View style={styles.text}>
        <Label look="strong" style={styles.name}>{name}</Label>
        <Icon name="chevron-right" size={18} tone="muted" style={styles.chevron} />
        <Label look="small" tabular>{figures.map(figure => figure.replace(' ', '\u00A0')).join(' · ')}</Label>
        <Label look="fine" tone="muted" numberOfLines={2}>{`${date}${merged ? ' · merged' : ''} · ${workout.sourceName}`}</Label>
      </View>
    </Tappable>
  )
}
