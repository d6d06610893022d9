import { View } from 'react-native'

import { Label } from '@/components/ui/label'
import { useSingleColumn } from '@/hooks/use-text-scale'
import { hasAmount } from '@/report/figures'
import { amountText } from '@/report/format/amounts'
import { GAP } from '@/theme/metrics'
import { schemeStyles } from '@/theme/scheme'

import { DeltaChip } from './delta-chip'

import type { Figure } from '@/report/figures'
import type { ReactElement } from 'react'

/** A longer number, which only a corrupt record gives, needs the panel's whole width. */
const LONGEST_PAIRED_VALUE = '1,234:05'.length

const useStyles = schemeStyles(() => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: GAP.m },
  tile: { alignItems: 'flex-start', gap: 2 },
  // The second column has the longer labels.
  first: { width: '48%' },
  second: { width: '52%' },
  wide: { width: '100%' },
}))

interface FigureGridProps {
  figures: Figure[]
  variant?: 'title' | 'heading'
  /** A tile's test id is this and the figure's key. */
  idPrefix?: string
}

/** Each figure with its delta and what it was. */
export function FigureGrid({ figures, variant = 'title', idPrefix = '' }: FigureGridProps): ReactElement {
  const styles = useStyles()
  const values = figures.flatMap(({ current, previous }) => [current.value, previous.value])
  const singleColumn = useSingleColumn() || values.some(value => value.length > LONGEST_PAIRED_VALUE)
  const widths = singleColumn ? [styles.wide] : [styles.first, styles.second]
  return (
    <View style={styles.grid}>
      {figures.map(({ key, label, current, previous, delta, raw }, place) => (
        <View key={key} testID={idPrefix + key} style={[styles.tile, widths[place % widths.length]]}>
          <Label variant="fine" tone="muted">{label}</Label>
          <Label variant={variant} tabular maxScale={1.6}>
            {current.value}
            {current.unit !== '' && <Label variant="smallStrong" tone="muted">{` ${current.unit}`}</Label>}
          </Label>
          <DeltaChip delta={delta} />
          {raw.previous !== null && hasAmount({ raw }) && delta.kind !== 'new' && delta.kind !== 'same' && (
            <Label variant="fine" tone="muted" tabular>{`was ${amountText(previous)}`}</Label>
          )}
        </View>
      ))}
    </View>
  )
}
