import { Redirect } from 'expo-router'

import type { ReactElement } from 'react'

export function UnknownLinkScreen(): ReactElement {
  return <Redirect href="/" />
}
