import noop from 'lodash/noop'
import { useState } from 'react'
import { ActivityIndicator, View } from 'react-native'
import Svg, { Path, Rect } from 'react-native-svg'

import { DISCLAIMER } from '@/components/settings/privacy-statement'
import { IconBadge } from '@/components/ui/icon-badge'
import { Label } from '@/components/ui/label'
import { Page } from '@/components/ui/page'
import { PillButton } from '@/components/ui/pill-button'
import { Row } from '@/components/ui/row'
import { ScrollBody } from '@/components/ui/scroll-body'
import { platformStore } from '@/health/platform-store'
import { renewMoment } from '@/stores/moment'
import { useSettings } from '@/stores/settings'
import { MARK_STROKES } from '@/theme/app-mark-shape'
import { GAP } from '@/theme/metrics'
import { BRAND } from '@/theme/palette'
import { schemeStyles, useColors } from '@/theme/scheme'

import type { IconName } from '@/components/ui/icon'
import type { ReactElement } from 'react'

interface Point {
  icon: IconName
  title: string
  text: string
}

const POINTS: Point[] = [
  {
    icon: 'eye-outline',
    title: 'Read-only',
    text: 'It reads workouts, steps, active energy, distance and sleep, and never changes them.',
  },
  {
    icon: 'cellphone-lock',
    title: 'On this phone only',
    text: 'It needs no account and no internet. Nothing leaves the app until you tap Share or Copy.',
  },
  {
    icon: 'call-merge',
    title: 'Counted once',
    text: 'A workout or a night that two apps recorded is never added twice.',
  },
]

const useStyles = schemeStyles(() => ({
  body: { justifyContent: 'center', gap: GAP.xl, paddingHorizontal: GAP.xl },
  head: { gap: GAP.s },
  point: { alignItems: 'flex-start', columnGap: GAP.l },
  text: { flex: 1 },
  centered: { justifyContent: 'center' },
}))

const PEN = { fill: 'none', stroke: BRAND.mark, strokeLinecap: 'round', strokeLinejoin: 'round' } as const

function AppMark({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={24} fill={BRAND.ground} />
      {MARK_STROKES.map(({ path, width }) => <Path key={path} d={path} strokeWidth={width} {...PEN} />)}
    </Svg>
  )
}

function historyPoints(): Point[] {
  const text = platformStore.historyHint
  return text ? [{ icon: 'history', title: 'How far back it looks', text }] : []
}

function goOn(): void {
  useSettings.setState({ onboarded: true })
}

const WAITING = 'Waiting for Health access'

/** The system's prompt has no time limit, and a store that hangs looks the same, so the user can go on without it. */
function AccessWait({ onSkip }: { onSkip: () => void }): ReactElement {
  const colors = useColors()
  return (
    <>
      <Row style={useStyles().centered}>
        <ActivityIndicator aria-label={WAITING} color={colors.bar} />
        <Label variant="small" tone="muted">{`${WAITING}…`}</Label>
      </Row>
      <PillButton label="Continue to Recap" onPress={onSkip} />
    </>
  )
}

export function OnboardingScreen(): ReactElement {
  const styles = useStyles()
  const [asking, setAsking] = useState(false)

  /** Whatever the answer, Recap comes next: it explains a refusal or a failure, and offers the way out. */
  async function allowAccess(): Promise<void> {
    setAsking(true)
    await platformStore.reader.requestRead().catch(noop)
    renewMoment()
    goOn()
  }

  const footer = (
    <>
      {asking && <AccessWait onSkip={goOn} />}
      <PillButton primary label="Allow Health access" disabled={asking} onPress={allowAccess} />
    </>
  )
  return (
    <Page outsideTabs footer={footer}>
      <ScrollBody contentContainerStyle={styles.body}>
        <AppMark size={72} />
        <View style={styles.head}>
          <Label role="heading" variant="title">Workout Recap</Label>
          <Label tone="muted">Look back on any day, week, month or year, next to the one before.</Label>
        </View>
        {[...POINTS, ...historyPoints()].map(({ icon, title, text }) => (
          <Row key={title} style={styles.point}>
            <IconBadge name={icon} />
            <View style={styles.text}>
              <Label variant="strong">{title}</Label>
              <Label variant="small" tone="muted">{text}</Label>
            </View>
          </Row>
        ))}
        <Label variant="small" tone="muted">{DISCLAIMER}</Label>
      </ScrollBody>
    </Page>
  )
}
