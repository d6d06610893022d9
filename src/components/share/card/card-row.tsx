import { Row } from '@/components/ui/row'

import { px } from './card-context'

import type { ComponentProps, ReactElement } from 'react'

/** A row whose texts share a baseline, with its gap in pixels of the image. */
export function CardRow({ gap = 16, style, ...props }: ComponentProps<typeof Row>): ReactElement {
  return <Row gap={px(gap)} style={[{ alignItems: 'baseline' }, style]} {...props} />
}
