import { View } from 'react-native'

import { Chip } from '@/components/ui/chip'
import { ChoiceBar } from '@/components/ui/choice-bar'
import { IconButton } from '@/components/ui/icon-button'
import { Label } from '@/components/ui/label'
import { Row } from '@/components/ui/row'
import { shiftChoice } from '@/core/periods'
import { usePeriodContext } from '@/hooks/use-period-context'
import { periodTitle } from '@/report/period-text'
import { GAP } from '@/theme/metrics'

import type { Period } from '@/core/types'
import type { ChoiceChange } from '@/stores/selection'
import type { ReactElement } from 'react'

const KIND_NAMES = { day: 'Day', week: 'Week', month: 'Month', year: 'Year' }

interface PeriodPickerProps {
  period: Period
  /** Takes a change and not a choice, so that the controls need not be redrawn with each step. */
  onChange: (change: ChoiceChange) => void
}

export function PeriodPicker({ period, onChange }: PeriodPickerProps): ReactElement {
  const context = usePeriodContext()
  return (
    <View style={{ gap: GAP.m }}>
      <ChoiceBar label="Period kind" names={KIND_NAMES} value={period.kind} onChange={kind => onChange(choice => ({ ...choice, kind }))} />
      <Row style={{ minHeight: 48 }}>
        <IconButton label={`Previous ${period.kind}`} icon="chevron-left" onPress={() => onChange(choice => shiftChoice(choice, -1, context))} />
        <View style={{ flex: 1, alignItems: 'center', gap: 2 }}>
          <Label testID="period-title" role="heading" look="heading" centered maxScale={1.5}>{periodTitle(period, context.now)}</Label>
          {period.inProgress && <Chip highlighted text="in progress" label="in progress" />}
        </View>
        <IconButton label={`Next ${period.kind}`} icon="chevron-right" disabled={period.inProgress} onPress={() => onChange(choice => shiftChoice(choice, 1, context))} />
      </Row>
    </View>
  )
}
