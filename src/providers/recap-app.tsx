import { QueryClientProvider } from '@tanstack/react-query'
import { StatusBar } from 'expo-status-bar'
import { setBackgroundColorAsync } from 'expo-system-ui'
import noop from 'lodash/noop'
import { useEffect } from 'react'
import { useColorScheme, View } from 'react-native'

import { AppStack } from '@/components/shell/app-stack'
import { PreviewFrame } from '@/components/shell/preview-frame'
import { StorageProblemScreen } from '@/components/shell/storage-problem-screen'
import { ToastHost } from '@/components/shell/toast-host'
import { TapShield } from '@/components/ui/tap-shield'
import { healthCache } from '@/lib/health-cache'
import { storageProblem } from '@/lib/stored-json'
import { SCHEME_COLORS } from '@/theme/palette'
import { SchemeContext } from '@/theme/scheme-context'

import { useAppLifecycle } from './use-app-lifecycle'
import { useLaunched } from './use-launched'

import type { ReactElement } from 'react'

export function RecapApp(): ReactElement | null {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light'
  const { page } = SCHEME_COLORS[scheme]
  const launched = useLaunched()
  useAppLifecycle()

  useEffect(() => {
    setBackgroundColorAsync(page).catch(noop)
  }, [page])

  if (!launched)
    return null
  return (
    <QueryClientProvider client={healthCache}>
      <StatusBar style="auto" />
      <SchemeContext value={scheme}>
        <PreviewFrame>
          <View style={{ flex: 1 }}>
            {storageProblem ? <StorageProblemScreen problem={storageProblem} /> : <AppStack />}
            <TapShield />
            <ToastHost />
          </View>
        </PreviewFrame>
      </SchemeContext>
    </QueryClientProvider>
  )
}
