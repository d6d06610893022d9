import { StyleSheet, View } from 'react-native'

import { Label } from '@/components/ui/label'

import { DeltaChip } from './delta-chip'

import type { Figure } from '@/report/figures'
import type { ReactElement } from 'react'

const styles = StyleSheet.create({
  tile: { width: '49%', alignItems: 'flex-start', gap: 2 },
  wide: { width: '100%' },
  // Keeps the numbers of a row level when one label wraps.
  label: { flexGrow: 1 },
})

export function FigureTile({ figure: { label, current, delta }, wide, testID }: { figure: Figure, wide: boolean, testID: string }): ReactElement {
  return (
    <View testID={testID} style={[styles.tile, wide && styles.wide]}>
      <Label look="fine" tone="muted" style={styles.label}>{label}</Label>
      <Label look="title" tabular maxScale={1.6}>
        {current.value}
        {current.unit !== '' && <Label look="smallStrong" tone="muted">{` ${current.unit}`}</Label>}
      </Label>
      <DeltaChip delta={delta} />
    </View>
  )
}
