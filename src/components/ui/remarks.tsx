import { View } from 'react-native'

import { Label } from './label'

import type { ReactElement } from 'react'

/** Quiet lines that explain the figures near them. */
export function Remarks({ lines, centered }: { lines: string[], centered?: boolean }): ReactElement | null {
  const labels = lines.map(line => <Label key={line} look="fine" tone="muted" centered={centered}>{line}</Label>)
  return lines.length > 0 ? <View>{labels}</View> : null
}
