import { useState } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'

import { Chip } from '@/components/ui/chip'
import { ChoiceBar } from '@/components/ui/choice-bar'
import { Icon } from '@/components/ui/icon'
import { IconButton } from '@/components/ui/icon-button'
import { Label } from '@/components/ui/label'
import { Row } from '@/components/ui/row'
import { Tappable } from '@/components/ui/tappable'
import { TextButton } from '@/components/ui/text-button'
import { choiceAt, shiftChoice } from '@/core/periods'
import { useColors } from '@/hooks/use-colors'
import { usePeriodContext } from '@/hooks/use-period-context'
import { useSingleColumn } from '@/hooks/use-single-column'
import { useUnits } from '@/hooks/use-units'
import { comparedLine, periodTitle } from '@/report/period-text'
import { GAP, TOUCH_SIZE } from '@/theme/metrics'

import { DateDialog } from './date-dialog'

import type { Period } from '@/core/types'
import type { ChoiceChange } from '@/stores/selection'
import type { ReactElement, ReactNode } from 'react'

const KIND_NAMES = { day: 'Day', week: 'Week', month: 'Month', year: 'Year' }

interface PeriodPickerProps {
  period: Period
  /** Takes a change and not a choice, so that the controls need not be redrawn with each period. */
  onChange: (change: ChoiceChange) => void
}

const styles = StyleSheet.create({
  middle: { flex: 1 },
  title: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  stepper: { marginTop: GAP.s },
  foot: { minHeight: TOUCH_SIZE, marginBottom: -GAP.s, paddingHorizontal: GAP.xs },
})

function KindBar({ period: { kind }, onChange }: PeriodPickerProps): ReactElement {
  return <ChoiceBar label="Period kind" names={KIND_NAMES} value={kind} onChange={chosen => onChange(choice => ({ ...choice, kind: chosen }))} />
}

function Stepper({ period: { kind, inProgress }, onChange, children }: PeriodPickerProps & { children: ReactNode }): ReactElement {
  const context = usePeriodContext()
  return (
    <Row gap={GAP.xs}>
      <IconButton label={`Previous ${kind}`} icon="chevron-left" onPress={() => onChange(choice => shiftChoice(choice, -1, context))} />
      <View style={styles.middle}>{children}</View>
      <IconButton label={`Next ${kind}`} icon="chevron-right" disabled={inProgress} onPress={() => onChange(choice => shiftChoice(choice, 1, context))} />
    </Row>
  )
}

/** A year is only ever a few arrows away, so its title opens nothing. */
function Title({ period, onChange }: PeriodPickerProps): ReactElement {
  const context = usePeriodContext()
  const [choosing, setChoosing] = useState(false)
  const title = periodTitle(period, context.now)
  const text = <Label testID="period-title" role="heading" look="heading" centered maxScale={1.5}>{title}</Label>

  function close(date: number | null): void {
    setChoosing(false)
    if (date !== null)
      onChange(({ kind }) => choiceAt(kind, date, context))
  }

  if (period.kind === 'year')
    return text
  return (
    <>
      <Tappable once label={`${title}. Choose a date`} onPress={() => setChoosing(true)} style={styles.title}>
        {text}
        <Icon name="menu-down" tone="muted" />
      </Tappable>
      {choosing && <DateDialog period={period} onClose={close} />}
    </>
  )
}

export function PeriodPicker({ refreshing, ...props }: PeriodPickerProps & { refreshing?: boolean }): ReactElement {
  const { period, onChange } = props
  const { now } = usePeriodContext()
  const colors = useColors()
  return (
    <View>
      <KindBar {...props} />
      <View style={styles.stepper}><Stepper {...props}><Title {...props} /></Stepper></View>
      <Row spread style={styles.foot}>
        <Label testID="compared-line" look="small" tone="muted" maxScale={1.5}>{comparedLine(period, now, useUnits())}</Label>
        {refreshing && <ActivityIndicator aria-label="Refreshing" color={colors.muted} />}
        <View>
          {period.inProgress
            ? <Chip highlighted text="in progress" label="in progress" />
            : <TextButton label="Today" icon="page-last" onPress={() => onChange(({ kind }) => ({ kind, date: null }))} />}
        </View>
      </Row>
    </View>
  )
}

/** One row, for above a card that names the period itself. Large text needs the full picker's room. */
export function CompactPeriodPicker(props: PeriodPickerProps): ReactElement {
  return useSingleColumn() ? <PeriodPicker {...props} /> : <Stepper {...props}><KindBar {...props} /></Stepper>
}
