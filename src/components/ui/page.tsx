import { KeyboardAvoidingView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { GAP } from '@/theme/metrics'
import { schemeStyles } from '@/theme/scheme'

import { AnnouncedLabel } from './announced-label'
import { IconButton } from './icon-button'
import { Label } from './label'
import { Row } from './row'

import type { ReactElement, ReactNode } from 'react'

interface PageProps {
  title?: string
  /** A screen without the tab bar keeps clear of the home bar by itself. */
  outsideTabs?: boolean
  onBack?: () => void
  /** Stays in view under the content. */
  footer?: ReactNode
  /** Says why the footer's button is off. */
  hint?: string | null
  children: ReactNode
}

const useStyles = schemeStyles(colors => ({
  page: { flex: 1, backgroundColor: colors.page },
  head: { columnGap: GAP.m, paddingHorizontal: GAP.l, paddingTop: GAP.m, paddingBottom: GAP.xs },
  footer: { gap: GAP.s, paddingHorizontal: GAP.l, paddingVertical: GAP.s },
}))

export function Page({ title, onBack, outsideTabs = !!onBack, footer, hint, children }: PageProps): ReactElement {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View style={[styles.page, { paddingTop: insets.top, paddingBottom: outsideTabs ? insets.bottom : 0 }]}>
        {title && (
          <Row style={styles.head}>
            {onBack && <IconButton preventDoubleTap label="Back" icon="chevron-left" onPress={onBack} />}
            <Label role="heading" variant={onBack ? 'heading' : 'title'} maxScale={1.4}>{title}</Label>
          </Row>
        )}
        {children}
        {footer && (
          <View style={styles.footer}>
            {hint && (
              <AnnouncedLabel role="status" variant="small" tone="muted" centered maxScale={1.5}>{hint}</AnnouncedLabel>
            )}
            {footer}
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  )
}
