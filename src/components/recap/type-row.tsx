import { StyleSheet, View } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { Label } from '@/components/ui/label'
import { LevelBar } from '@/components/ui/level-bar'
import { Row } from '@/components/ui/row'
import { Tappable } from '@/components/ui/tappable'
import { typeIcon, typeLabel } from '@/core/activity-types'
import { useColors } from '@/hooks/use-colors'
import { deltaInWords } from '@/report/deltas'
import { amountText } from '@/report/measures'
import { setTypeFilter } from '@/stores/selection'
import { GAP } from '@/theme/metrics'

import { DeltaChip } from './delta-chip'

import type { Period } from '@/core/types'
import type { Figure } from '@/report/figures'
import type { ReactElement } from 'react'

interface TypeRowProps {
  type: string
  time: Figure
  /** The bar's length, from 0 to 1. */
  length: number
  /** The type that the list is narrowed to. */
  listed: string | null
  period: Period
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingTop: GAP.m },
  name: { flexGrow: 1 },
  bar: { width: '70%', paddingVertical: GAP.xs },
})

export function TypeRow({ type, time, length, listed, period }: TypeRowProps): ReactElement {
  const colors = useColors()
  const chosen = type === listed
  return (
    <Tappable
      role="checkbox"
      checked={chosen}
      label={`${typeLabel(type)}, ${amountText(time.current)}, ${deltaInWords(time.delta)}`}
      onPress={() => setTypeFilter(chosen ? null : type, period)}
      style={styles.row}
    >
      <Row wrap>
        <Icon name={chosen ? 'check-circle' : typeIcon(type)} size={18} tone={chosen ? 'accent' : 'muted'} />
        <Label look="smallStrong" tone={chosen ? 'accent' : 'ink'} style={styles.name}>{typeLabel(type)}</Label>
        <DeltaChip delta={time.delta} />
      </Row>
      <Row wrap spread>
        <View style={styles.bar}>
          <LevelBar length={length} height={8} color={listed === null || chosen ? colors.bar : colors.faint} track={colors.inset} />
        </View>
        <Label look="smallStrong" tabular>{amountText(time.current)}</Label>
      </Row>
    </Tappable>
  )
}
