import { createContext } from 'react'

import type { Scheme } from '@/core/types'

/** The system's scheme, read once at the root so that each label need not subscribe to it. */
export const SchemeContext = createContext<Scheme>('light')
