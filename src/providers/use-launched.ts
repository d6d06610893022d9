import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import { loadAsync } from 'expo-font'
import { hide, preventAutoHideAsync } from 'expo-splash-screen'
import { useEffect, useState } from 'react'

import { preloadCardFonts, removeCardFiles } from '@/lib/card-image'
import { logFailure } from '@/lib/failure-log'
import { FONT_FILES } from '@/theme/fonts'

preventAutoHideAsync().catch(logFailure('preventAutoHideAsync'))

/** A failure of either step is no reason to keep the app shut. */
async function prepareLaunch(): Promise<void> {
  await loadAsync({ ...FONT_FILES, ...MaterialCommunityIcons.font })
    .then(preloadCardFonts)
    .catch(logFailure('Loading the fonts'))
  await removeCardFiles().catch(logFailure('removeCardFiles'))
}

/** False, with the splash screen up, until a card can be both drawn and captured. */
export function useLaunched(): boolean {
  const [launched, setLaunched] = useState(false)
  useEffect(() => {
    if (launched)
      hide()
    else
      void prepareLaunch().then(() => setLaunched(true))
  }, [launched])
  return launched
}
