import { View } from 'react-native'

import { Panel } from '@/components/ui/panel'
import { Remarks } from '@/components/ui/remarks'
import { useDisplaySettings } from '@/hooks/use-display-settings'
import { amountText } from '@/report/amounts'
import { lapsedTypes, typeFiguresOf } from '@/report/figures'
import { sportOf } from '@/report/sports'

import { TypeRow } from './type-row'

import type { SectionProps } from './section-props'
import type { ReactElement } from 'react'

export function TypeChart({ recap, section }: SectionProps): ReactElement {
  const display = useDisplaySettings()
  const lapsed = lapsedTypes(recap).map((type) => {
    const { previous, raw } = typeFiguresOf(recap, type, display).durationSec
    return `${sportOf(type).name}: none${raw.previous === null ? '' : `, was ${amountText(previous)}`}`
  })
  return (
    <Panel testID="type-breakdown" title={section.title} icon={section.icon}>
      {recap.byType.length > 0 && (
        <View>
          {recap.byType.map(({ activityType }, place) => (
            // eslint-disable-next-line react/no-array-index-key -- Refilling the rows is quicker than rebuilding them.
            <TypeRow key={place} recap={recap} type={activityType} />
          ))}
        </View>
      )}
      <Remarks lines={lapsed} />
    </Panel>
  )
}
