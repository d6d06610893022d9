import type { PropsWithChildren, ReactNode } from 'react'

/** Only the browser preview has a frame. */
export function PreviewFrame({ children }: PropsWithChildren): ReactNode {
  return children
}
