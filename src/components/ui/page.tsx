import { KeyboardAvoidingView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useColors } from '@/hooks/use-colors'
import { goBack } from '@/lib/navigation'
import { GAP } from '@/theme/metrics'

import { IconButton } from './icon-button'
import { Label } from './label'
import { Row } from './row'

import type { ReactElement, ReactNode } from 'react'

interface PageProps {
  title?: string
  /** A screen without the tab bar keeps clear of the home bar by itself. */
  outsideTabs?: boolean
  /** Adds a way back, which also works when a link opened the screen. */
  back?: boolean
  /** Stays in view under the content. */
  footer?: ReactNode
  /** Says why the footer's button is off. */
  hint?: string | null
  children: ReactNode
}

export function Page({ title, back, outsideTabs = back, footer, hint, children }: PageProps): ReactElement {
  const colors = useColors()
  const insets = useSafeAreaInsets()
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: colors.page }}>
      <View style={{ flex: 1, paddingTop: insets.top, paddingBottom: outsideTabs ? insets.bottom : 0 }}>
        {title && (
          <Row gap={GAP.m} style={{ paddingHorizontal: GAP.l, paddingTop: GAP.m, paddingBottom: GAP.xs }}>
            {back && <IconButton once label="Back" icon="chevron-left" onPress={goBack} />}
            <Label role="heading" look={back ? 'heading' : 'title'} maxScale={1.4}>{title}</Label>
          </Row>
        )}
        {children}
        {footer && (
          <View style={{ gap: GAP.s, paddingHorizontal: GAP.l, paddingVertical: GAP.m }}>
            {hint && <Label role="status" look="small" tone="muted" centered maxScale={1.5}>{hint}</Label>}
            {footer}
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  )
}
