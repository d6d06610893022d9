import { Label } from './label'
import { Row } from './row'

import type { ReactElement } from 'react'

export function FactRow({ name, value }: { name: string, value: string }): ReactElement {
  return (
    <Row spread wrap>
      <Label look="small" tone="muted">{name}</Label>
      <Label look="smallStrong">{value}</Label>
    </Row>
  )
}
