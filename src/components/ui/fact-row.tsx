import { Label } from './label'
import { Row } from './row'

import type { ReactElement } from 'react'

export function FactRow({ name, value }: { name: string, value: string }): ReactElement {
  return (
    <Row spread wrap>
      <Label variant="small" tone="muted">{name}</Label>
      <Label variant="smallStrong">{value}</Label>
    </Row>
  )
}
