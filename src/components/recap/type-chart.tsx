import { View } from 'react-native'

import { Glyph } from '@/components/ui/glyph'
import { Label } from '@/components/ui/label'
import { LevelBar } from '@/components/ui/level-bar'
import { Row } from '@/components/ui/row'
import { Tappable } from '@/components/ui/tappable'
import { typeIcon, typeLabel } from '@/core/activity-types'
import { deltaInWords } from '@/core/deltas'
import { typeFigureOf } from '@/core/figures'
import { amountText } from '@/core/measures'
import { useColors } from '@/hooks/use-colors'
import { useListedType } from '@/hooks/use-listed-workouts'
import { listType } from '@/stores/selection'
import { useUnits } from '@/stores/settings'
import { GAP } from '@/theme/metrics'

import { DeltaChip } from './delta-chip'

import type { RecapResult } from '@/core/types'
import type { ReactElement } from 'react'

export function TypeChart({ recap }: { recap: RecapResult }): ReactElement {
  const colors = useColors()
  const units = useUnits()
  const listed = useListedType(recap)
  const longest = recap.byType[0].durationSec || 1

  return (
    <View role="group" aria-label="Time by type" style={{ marginTop: GAP.xs, paddingTop: GAP.m, borderTopWidth: 1, borderColor: colors.line }}>
      <Label look="fine" tone="muted">Time by type · tap one to filter the list</Label>
      {recap.byType.map(({ activityType, durationSec }) => {
        const { current, delta } = typeFigureOf(recap, [activityType], 'durationSec', units)
        const chosen = activityType === listed
        return (
          <Tappable
            key={activityType}
            role="checkbox"
            checked={chosen}
            label={`${typeLabel(activityType)}, ${amountText(current)}, ${deltaInWords(delta)}`}
            onPress={() => listType(chosen ? null : activityType)}
            style={{ gap: 6, paddingTop: GAP.m }}
          >
            <Row spread wrap>
              <Row gap={6} style={{ flexShrink: 1 }}>
                <Glyph name={chosen ? 'check-circle' : typeIcon(activityType)} size={18} tone={chosen ? 'accent' : 'muted'} />
                <Label look="smallStrong" tone={chosen ? 'accent' : 'ink'}>{typeLabel(activityType)}</Label>
              </Row>
              <Row wrap style={{ flexShrink: 1 }}>
                <Label look="smallStrong" tabular>{amountText(current)}</Label>
                <DeltaChip delta={delta} />
              </Row>
            </Row>
            <LevelBar length={durationSec / longest} height={8} color={listed === null || chosen ? colors.bar : colors.faint} track={colors.inset} />
          </Tappable>
        )
      })}
    </View>
  )
}
