import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Label } from '@/components/ui/label'
import { useToast } from '@/stores/toast'
import { CORNER, GAP, TAB_BAR_HEIGHT } from '@/theme/metrics'
import { schemeStyles } from '@/theme/scheme'

import type { ReactElement } from 'react'

const SLIDE_MS = 200
/** The room of a page's footer, whose buttons stay in view. */
const FOOTER_HEIGHT = 68

const useStyles = schemeStyles(colors => ({
  toast: {
    position: 'absolute',
    left: GAP.l,
    right: GAP.l,
    padding: GAP.l,
    borderRadius: CORNER.inner,
    backgroundColor: colors.solid,
    pointerEvents: 'none',
  },
}))

/** Reanimated leaves out the motion under Reduce Motion. */
export function ToastHost(): ReactElement | null {
  const styles = useStyles()
  const bottom = useSafeAreaInsets().bottom + TAB_BAR_HEIGHT + FOOTER_HEIGHT
  const message = useToast(toast => toast.message)

  useEffect(() => {
    if (message)
      AccessibilityInfo.announceForAccessibility(message)
  }, [message])

  if (!message)
    return null
  return (
    <Animated.View
      role="status"
      entering={FadeInDown.duration(SLIDE_MS)}
      exiting={FadeOut.duration(SLIDE_MS)}
      style={[styles.toast, { bottom }]}
    >
      <Label variant="smallStrong" tone="onSolid">{message}</Label>
    </Animated.View>
  )
}
