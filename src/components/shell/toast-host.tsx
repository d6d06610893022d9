import { useEffect } from 'react'
import { AccessibilityInfo, View } from 'react-native'
import Animated, { FadeOut, SlideInUp } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Label } from '@/components/ui/label'
import { useColors } from '@/hooks/use-colors'
import { useToast } from '@/stores/toast'
import { CORNER, GAP } from '@/theme/metrics'

import type { ReactElement } from 'react'

const SLIDE_MS = 200

/** At the top, where neither the keyboard nor the button just pressed can be. Reanimated leaves out the motion under Reduce Motion. */
export function ToastHost(): ReactElement | null {
  const colors = useColors()
  const { top } = useSafeAreaInsets()
  const message = useToast(toast => toast.message)

  useEffect(() => {
    if (message)
      AccessibilityInfo.announceForAccessibility(message)
  }, [message])

  if (!message)
    return null
  return (
    <View style={{ position: 'absolute', top: top + GAP.m, left: GAP.l, right: GAP.l, alignItems: 'center', pointerEvents: 'none' }}>
      <Animated.View role="status" entering={SlideInUp.duration(SLIDE_MS)} exiting={FadeOut.duration(SLIDE_MS)} style={{ paddingHorizontal: GAP.l, paddingVertical: GAP.m, borderRadius: CORNER.panel, backgroundColor: colors.solid }}>
        <Label look="smallStrong" tone="onSolid" centered>{message}</Label>
      </Animated.View>
    </View>
  )
}
