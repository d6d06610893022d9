import { View } from 'react-native'

import { Label } from '@/components/ui/label'
import { previewHistory } from '@/health/fake/preview-history'
import { WIDEST_PHONE } from '@/theme/metrics'
import { schemeStyles } from '@/theme/scheme'

import type { PropsWithChildren, ReactNode } from 'react'

const useStyles = schemeStyles(colors => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.track },
  phone: { flex: 1, width: '100%', maxWidth: WIDEST_PHONE, overflow: 'hidden' },
  banner: { padding: 2, backgroundColor: colors.accentWash },
}))

/** Holds the app to a phone's width, and says that its data is not the visitor's. */
export function PreviewFrame({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles()
  return (
    <View style={styles.window}>
      <View style={styles.phone}>
        <View style={styles.banner}>
          <Label variant="fine" tone="accent" centered maxScale={1}>{previewHistory.problem ?? 'Sample data'}</Label>
        </View>
        {children}
      </View>
    </View>
  )
}
