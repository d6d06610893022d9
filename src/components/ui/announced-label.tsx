import { useAnnouncement } from '@/hooks/use-announcement'

import { Label } from './label'

import type { ComponentProps, ReactElement } from 'react'

type AnnouncedLabelProps = ComponentProps<typeof Label> & { role: 'alert' | 'status', children: string }

/** A label that a screen reader speaks as it appears. */
export function AnnouncedLabel(props: AnnouncedLabelProps): ReactElement {
  useAnnouncement(props.children)
  return <Label {...props} />
}
