import { View } from 'react-native'

import { GAP } from '@/theme/metrics'
import { outlined, schemeStyles } from '@/theme/scheme'

import { Icon } from './icon'
import { Label } from './label'
import { Row } from './row'

import type { IconName } from './icon'
import type { ReactElement } from 'react'
import type { ViewProps } from 'react-native'

interface PanelProps extends ViewProps {
  title?: string
  icon?: IconName
  /** For rows that bring their own spacing. */
  ofRows?: boolean
}

const useStyles = schemeStyles(colors => ({
  panel: { ...outlined(colors), gap: GAP.m, padding: GAP.l },
  ofRows: { gap: 0, paddingVertical: GAP.xs },
}))

export function Panel({ title, icon, ofRows, style, children, ...props }: PanelProps): ReactElement {
  const styles = useStyles()
  const panelStyle = [styles.panel, ofRows && styles.ofRows, style]
  return (
    <View role={title ? 'region' : undefined} aria-label={title} style={panelStyle} {...props}>
      {title && (
        <Row>
          {icon && <Icon name={icon} size={20} tone="accent" />}
          <Label role="heading" variant="heading">{title}</Label>
        </Row>
      )}
      {children}
    </View>
  )
}
