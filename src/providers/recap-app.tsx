import { QueryClientProvider } from '@tanstack/react-query'
import { StatusBar } from 'expo-status-bar'
import { setBackgroundColorAsync } from 'expo-system-ui'
import noop from 'lodash/noop'
import { useEffect } from 'react'
import { useColorScheme, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'

import { AppStack } from '@/components/shell/app-stack'
import { StorageProblemScreen } from '@/components/shell/fault-screens'
import { PreviewFrame } from '@/components/shell/preview-frame'
import { ToastHost } from '@/components/shell/toast-host'
import { noteTouch } from '@/lib/double-tap'
import { healthCache } from '@/lib/health-cache'
import { storageProblem } from '@/lib/stored-json'
import { SCHEME_COLORS } from '@/theme/palette'
import { SchemeContext, schemeStyles } from '@/theme/scheme'

import { useAppLifecycle } from './use-app-lifecycle'
import { useLaunched } from './use-launched'

import type { ReactElement } from 'react'

const useStyles = schemeStyles(() => ({ fill: { flex: 1 } }))

export function RecapApp(): ReactElement | null {
  const { fill } = useStyles()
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
          <GestureHandlerRootView>
            <View onStartShouldSetResponderCapture={noteTouch} style={fill}>
              {storageProblem ? <StorageProblemScreen problem={storageProblem} /> : <AppStack />}
              <ToastHost />
            </View>
          </GestureHandlerRootView>
        </PreviewFrame>
      </SchemeContext>
    </QueryClientProvider>
  )
}
