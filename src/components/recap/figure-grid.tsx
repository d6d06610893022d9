import { StyleSheet, View } from 'react-native'

import { Label } from '@/components/ui/label'
import { useSingleColumn } from '@/hooks/use-single-column'
import { hasAmount } from '@/report/figures'
import { amountText } from '@/report/measures'
import { GAP } from '@/theme/metrics'

import { DeltaChip } from './delta-chip'

import type { Figure } from '@/report/figures'
import type { ReactElement } from 'react'
import type { ViewStyle } from 'react-native'

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: GAP.m },
  // The second column has the longer labels.
  first: { width: '48%' },
  second: { width: '52%' },
  tile: { alignItems: 'flex-start', gap: 2 },
  wide: { width: '100%' },
})

interface TileProps {
  figure: Figure
  look: 'title' | 'heading'
  testID: string
  width: ViewStyle
}

function FigureTile({ figure: { label, current: { value, unit }, previous, delta, raw }, look, testID, width }: TileProps): ReactElement {
  return (
    <View testID={testID} style={[styles.tile, width]}>
      <Label look="fine" tone="muted">{label}</Label>
      <Label look={look} tabular maxScale={1.6}>
        {value}
        {unit !== '' && <Label look="smallStrong" tone="muted">{` ${unit}`}</Label>}
      </Label>
      <DeltaChip delta={delta} />
      {raw.previous !== null && hasAmount({ raw }) && <Label look="fine" tone="muted" tabular>{`was ${amountText(previous)}`}</Label>}
    </View>
  )
}

/** Each figure with its delta and what it was. The tiles' test ids are `idPrefix` and the figure's key. */
export function FigureGrid({ figures, look = 'title', idPrefix = '' }: { figures: Figure[], look?: TileProps['look'], idPrefix?: string }): ReactElement {
  const widths = useSingleColumn() ? [styles.wide] : [styles.first, styles.second]
  return (
    <View style={styles.grid}>
      {figures.map((figure, place) => <FigureTile key={figure.key} figure={figure} look={look} testID={idPrefix + figure.key} width={widths[place % widths.length]} />)}
    </View>
  )
}
