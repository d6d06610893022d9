import { StyleSheet, View } from 'react-native'

import { Label } from '@/components/ui/label'
import { useSingleColumn } from '@/hooks/use-single-column'
import { hasAmount } from '@/report/figures'
import { amountText } from '@/report/measures'
import { GAP } from '@/theme/metrics'

import { DeltaChip } from './delta-chip'

import type { Figure } from '@/report/figures'
import type { ReactElement } from 'react'

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: GAP.m },
  // The second column has the longer labels.
  first: { width: '48%' },
  second: { width: '52%' },
  tile: { alignItems: 'flex-start', gap: 2 },
  wide: { width: '100%' },
})

/** Each figure with its delta and what it was. The tiles' test ids are `idPrefix` and the figure's key. */
export function FigureGrid({ figures, look = 'title', idPrefix = '' }: { figures: Figure[], look?: 'title' | 'heading', idPrefix?: string }): ReactElement {
  const singleColumn = useSingleColumn()
  return (
    <View style={styles.grid}>
      {figures.map(({ key, label, current, previous, delta, raw }, place) => (
        <View key={key} testID={idPrefix + key} style={[styles.tile, singleColumn ? styles.wide : [styles.first, styles.second][place % 2]]}>
          <Label look="fine" tone="muted">{label}</Label>
          <Label look={look} tabular maxScale={1.6}>
            {current.value}
            {current.unit !== '' && <Label look="smallStrong" tone="muted">{` ${current.unit}`}</Label>}
          </Label>
          <DeltaChip delta={delta} />
          {raw.previous !== null && hasAmount({ raw }) && <Label look="fine" tone="muted" tabular>{`was ${amountText(previous)}`}</Label>}
        </View>
      ))}
    </View>
  )
}
