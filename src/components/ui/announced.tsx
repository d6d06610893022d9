import { View } from 'react-native'

import type { ReactElement, ReactNode } from 'react'

/** TalkBack says an alert or a status only if it has `aria-live`, which a View passes on and a Text does not. */
export function Announced({ role, children }: { role: 'alert' | 'status', children: ReactNode }): ReactElement {
  return <View role={role} aria-live={role === 'alert' ? 'assertive' : 'polite'}>{children}</View>
}
