import { View } from 'react-native'

import { Panel } from '@/components/ui/panel'
import { Remarks } from '@/components/ui/remarks'
import { useDisplaySettings } from '@/hooks/use-display-settings'
import { lapsedTypes, typeFiguresOf } from '@/report/figures'
import { amountText, inShownUnits, withNoun } from '@/report/format/amounts'
import { sportOf } from '@/report/format/sports'

import { TypeRow } from './type-row'

import type { SectionProps } from './section-props'
import type { RecapResult, Units } from '@/core/types'
import type { ReactElement } from 'react'

/** A time that would read as zero gives way to the count. */
function lapsedLine(recap: RecapResult, type: string, units: Units): string {
  const { count, durationSec: time } = typeFiguresOf(recap, type, units)
  const { previous, raw, noun } = inShownUnits(time.raw.previous ?? 0, 'duration', units) > 0 ? time : count
  return `${sportOf(type).name}: none${raw.previous === null ? '' : `, was ${amountText(withNoun(previous, noun))}`}`
}

export function TypeBreakdown({ recap, section }: SectionProps): ReactElement {
  const display = useDisplaySettings()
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
      <Remarks lines={lapsedTypes(recap).map(type => lapsedLine(recap, type, display))} />
    </Panel>
  )
}
