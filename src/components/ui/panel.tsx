import { View } from 'react-native'

import { schemeStyles } from '@/hooks/use-colors'
import { GAP } from '@/theme/metrics'
import { outlined } from '@/theme/outlined'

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
  const look = [styles.panel, ofRows && styles.ofRows, style]
  return (
    <View role={title ? 'region' : undefined} aria-label={title} style={look} {...props}>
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
