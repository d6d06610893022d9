import { useEffect } from 'react'
import { AccessibilityInfo, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Label } from '@/components/ui/label'
import { useColors } from '@/hooks/use-colors'
import { useToast } from '@/stores/toast'
import { CORNER, GAP } from '@/theme/metrics'

import type { ReactElement } from 'react'

/** At the top, where neither the keyboard nor the button just pressed can be. */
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
      <View role="status" style={{ paddingHorizontal: GAP.l, paddingVertical: GAP.m, borderRadius: CORNER.panel, backgroundColor: colors.solid }}>
        <Label look="smallStrong" tone="onSolid" centered>{message}</Label>
      </View>
    </View>
  )
}
