import { View } from 'react-native'

import { Panel } from '@/components/ui/panel'
import { useListedWorkouts } from '@/components/workouts/use-listed-workouts'
import { listedTypes } from '@/report/figures'

import { TypeRow } from './type-row'

import type { SectionProps } from './section-panel'
import type { ReactElement } from 'react'

export function TypeChart({ recap, section }: SectionProps): ReactElement | null {
  const { type: chosen } = useListedWorkouts(recap)
  const types = listedTypes(recap)
  if (types.length === 0)
    return null
  return (
    <Panel testID="type-breakdown" title={section.title} icon={section.icon}>
      <View>
        {types.map((type, place) => (
          // eslint-disable-next-line react/no-array-index-key -- Another period refills the rows, which is quicker than rebuilding them.
          <TypeRow key={place} recap={recap} type={type} chosen={type === chosen} />
        ))}
      </View>
    </Panel>
  )
}
