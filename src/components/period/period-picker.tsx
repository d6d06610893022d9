import { useState } from 'react'
import { ActivityIndicator, View } from 'react-native'

import { Chip } from '@/components/ui/chip'
import { ChoiceBar } from '@/components/ui/choice-bar'
import { Icon } from '@/components/ui/icon'
import { IconButton } from '@/components/ui/icon-button'
import { Label } from '@/components/ui/label'
import { Row } from '@/components/ui/row'
import { Tappable } from '@/components/ui/tappable'
import { TextButton } from '@/components/ui/text-button'
import { choiceAt, choiceEnding, periodOf, shiftChoice, withKind } from '@/core/periods'
import { schemeStyles, useColors } from '@/hooks/use-colors'
import { useDisplaySettings } from '@/hooks/use-display-settings'
import { usePeriodContext } from '@/hooks/use-period-context'
import { comparedLine, periodTitle } from '@/report/period-text'
import { useMoment } from '@/stores/moment'
import { GAP, TOUCH_SIZE } from '@/theme/metrics'

import { DateDialog } from './date-dialog'

import type { PeriodChoice } from '@/core/periods'
import type { Period } from '@/core/types'
import type { ChoiceChange } from '@/stores/selection'
import type { ReactElement } from 'react'

const KIND_NAMES = { day: 'Day', week: 'Week', month: 'Month', year: 'Year' }

interface PeriodPickerProps {
  /** What the controls go by. */
  choice: PeriodChoice
  /** The period on screen, which can lag behind the choice while that is read. */
  period: Period
  /** Takes a change and not a choice, so that the controls need not be redrawn with each period. */
  onChange: (change: ChoiceChange) => void
}

const TO_TODAY: ChoiceChange = ({ kind }) => ({ kind, date: null })

const useStyles = schemeStyles(() => ({
  middle: { flex: 1 },
  title: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  stepper: { columnGap: GAP.xs, marginTop: GAP.xs },
  foot: { minHeight: TOUCH_SIZE, marginBottom: -GAP.s, paddingHorizontal: GAP.xs },
}))

function useIsCurrent(choice: PeriodChoice): boolean {
  return periodOf(choice, usePeriodContext()).inProgress
}

function KindBar({ choice: { kind }, onChange }: PeriodPickerProps): ReactElement {
  const choose = (chosen: Period['kind']): void => onChange((choice, context) => withKind(choice, chosen, context))
  return <ChoiceBar label="Period kind" names={KIND_NAMES} value={kind} onChange={choose} />
}

/** A year is only ever a few arrows away, so its title opens nothing. */
function Title({ period, onChange }: PeriodPickerProps): ReactElement {
  const styles = useStyles()
  const [choosing, setChoosing] = useState(false)
  const title = periodTitle(period, useMoment(moment => moment.now))
  const text = <Label testID="period-title" role="heading" look="heading" centered maxScale={1.5}>{title}</Label>
  const open = (): void => setChoosing(true)

  function close(date: number | null): void {
    setChoosing(false)
    // For a day or a week, the user has picked the very day.
    if (date !== null)
      onChange(({ kind }, context) => (kind === 'month' ? choiceEnding : choiceAt)(kind, date, context))
  }

  if (period.kind === 'year')
    return text
  return (
    <>
      <Tappable preventDoubleTap label={`${title}. Choose a date`} onPress={open} style={styles.title}>
        {text}
        <Icon name="menu-down" tone="muted" />
      </Tappable>
      {choosing && <DateDialog period={period} onClose={close} />}
    </>
  )
}

function Stepper(props: PeriodPickerProps): ReactElement {
  const { choice: { kind }, onChange } = props
  const isCurrent = useIsCurrent(props.choice)
  const styles = useStyles()
  const shift = (by: 1 | -1): void => onChange((choice, context) => shiftChoice(choice, by, context))
  return (
    <Row style={styles.stepper}>
      <IconButton label={`Previous ${kind}`} icon="chevron-left" onPress={() => shift(-1)} />
      <View style={styles.middle}><Title {...props} /></View>
      <IconButton label={`Next ${kind}`} icon="chevron-right" disabled={isCurrent} onPress={() => shift(1)} />
    </Row>
  )
}

export function PeriodPicker({ refreshing, ...props }: PeriodPickerProps & { refreshing: boolean }): ReactElement {
  const { period, onChange } = props
  const colors = useColors()
  const compared = comparedLine(period, useMoment(moment => moment.now), useDisplaySettings())
  return (
    <View>
      <KindBar {...props} />
      <Stepper {...props} />
      <Row spread style={useStyles().foot}>
        <Label testID="compared-line" look="small" tone="muted" maxScale={1.5}>{compared}</Label>
        {refreshing && <ActivityIndicator aria-label="Refreshing" color={colors.muted} />}
        <View>
          {period.inProgress
            ? <Chip highlighted text="in progress" label="in progress" />
            : <TextButton label="Today" icon="calendar-today" onPress={() => onChange(TO_TODAY)} />}
        </View>
      </Row>
    </View>
  )
}

/** For above a card or an export, which say themselves what they compare with. */
export function CompactPeriodPicker(props: PeriodPickerProps): ReactElement {
  const { choice, onChange } = props
  const goToToday = (): void => onChange(TO_TODAY)
  return (
    <View>
      <Row>
        <View style={useStyles().middle}><KindBar {...props} /></View>
        <IconButton label="Today" icon="calendar-today" disabled={useIsCurrent(choice)} onPress={goToToday} />
      </Row>
      <Stepper {...props} />
    </View>
  )
}
