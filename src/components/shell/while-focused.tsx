import { useIsFocused } from 'expo-router'

import type { PropsWithChildren, ReactNode } from 'react'

/** Tabs stay mounted once opened. This keeps a hidden one from redrawing on every step that Recap takes. */
export function WhileFocused({ children }: PropsWithChildren): ReactNode {
  return useIsFocused() ? children : null
}
