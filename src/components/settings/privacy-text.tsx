import { Label } from '@/components/ui/label'

import { DISCLAIMER, PRIVACY_TEXT } from './privacy-statement'

import type { ReactElement } from 'react'

export function PrivacyText(): ReactElement {
  return (
    <>
      {PRIVACY_TEXT.map(paragraph => <Label key={paragraph} look="small" tone="muted">{paragraph}</Label>)}
      <Label look="smallStrong">{DISCLAIMER}</Label>
    </>
  )
}
