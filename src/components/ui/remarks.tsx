import { View } from 'react-native'

import { GAP } from '@/theme/metrics'
import { schemeStyles } from '@/theme/scheme'

import { Label } from './label'

import type { ReactElement } from 'react'

const useStyles = schemeStyles(() => ({ lines: { gap: GAP.xs } }))

/** Quiet lines that explain the figures near them. */
export function Remarks({ lines, centered }: { lines: string[], centered?: boolean }): ReactElement | null {
  const styles = useStyles()
  const labels = lines.map((line, place) => (
    // eslint-disable-next-line react/no-array-index-key -- Refilling the lines is quicker than rebuilding them.
    <Label key={place} variant="fine" tone="muted" centered={centered}>{line}</Label>
  ))
  return lines.length > 0 ? <View style={styles.lines}>{labels}</View> : null
}
