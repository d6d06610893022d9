import { CORNER, GAP } from '@/theme/metrics'
import { schemeStyles } from '@/theme/scheme'

import { Label } from './label'

import type { ReactElement } from 'react'

interface ChipProps {
  text: string
  /** What a screen reader says in its place. */
  label: string
  highlighted?: boolean
}

const useStyles = schemeStyles(colors => ({
  chip: { paddingHorizontal: GAP.s, paddingVertical: 3, borderRadius: CORNER.inner, backgroundColor: colors.inset },
  highlighted: { backgroundColor: colors.accentWash },
}))

export function Chip({ text, label, highlighted }: ChipProps): ReactElement {
  const styles = useStyles()
  const tone = highlighted ? 'accent' : 'muted'
  const style = [styles.chip, highlighted && styles.highlighted]
  return <Label accessible role="img" aria-label={label} variant="fine" tone={tone} tabular style={style}>{text}</Label>
}
