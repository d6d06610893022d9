import { View } from 'react-native'

import { schemeStyles } from '@/hooks/use-colors'
import { CORNER, GAP } from '@/theme/metrics'

import { Icon } from './icon'
import { Label } from './label'
import { Row } from './row'

import type { IconName } from './icon'
import type { ReactElement } from 'react'
import type { ViewProps } from 'react-native'

interface PanelProps extends ViewProps {
  title?: string
  icon?: IconName
}

const useStyles = schemeStyles(colors => ({
  panel: { gap: GAP.m, padding: GAP.l, borderRadius: CORNER.panel, borderWidth: 1, borderColor: colors.line, backgroundColor: colors.panel },
}))

export function Panel({ title, icon, style, children, ...props }: PanelProps): ReactElement {
  const styles = useStyles()
  return (
    <View role={title ? 'region' : undefined} aria-label={title} style={[styles.panel, style]} {...props}>
      {title && (
        <Row>
          {icon && <Icon name={icon} size={20} tone="accent" />}
          <Label role="heading" look="heading">{title}</Label>
        </Row>
      )}
      {children}
    </View>
  )
}
