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
import { choiceAt, choiceEnding, shiftChoice, withKind } from '@/core/periods'
import { useDisplaySettings } from '@/hooks/use-display-settings'
import { comparedLine, periodTitle } from '@/report/format/period-text'
import { useMoment } from '@/stores/moment'
import { GAP, TOUCH_SIZE } from '@/theme/metrics'
import { schemeStyles, useColors } from '@/theme/scheme'

import { DateDialog } from './date-dialog'

import type { Period, PeriodKind } from '@/core/types'
import type { ChoiceChange } from '@/stores/selection'
import type { ReactElement } from 'react'

const KIND_NAMES = { day: 'Day', week: 'Week', month: 'Month', year: 'Year' }

interface PeriodPickerProps {
  period: Period
  /** Takes a change and not a choice, so that the controls need not be redrawn with each period. */
  onChange: (change: ChoiceChange) => void
}

/** The controls go by the selected period. The one on screen can lag behind it while it is read. */
interface ControlProps extends PeriodPickerProps {
  kind: PeriodKind
  isCurrent: boolean
}

const TO_TODAY: ChoiceChange = ({ kind }) => ({ kind, date: null })

const useStyles = schemeStyles(() => ({
  middle: { flex: 1 },
  title: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  stepper: { columnGap: GAP.xs, marginTop: GAP.xs },
  foot: { minHeight: TOUCH_SIZE, marginBottom: -GAP.s, paddingHorizontal: GAP.xs },
}))

function KindBar({ kind, onChange }: Pick<ControlProps, 'kind' | 'onChange'>): ReactElement {
  const choose = (chosen: PeriodKind): void => onChange((choice, context) => withKind(choice, chosen, context))
  return <ChoiceBar label="Period kind" names={KIND_NAMES} value={kind} onChange={choose} />
}

/** A year is only ever a few arrows away, so its title opens nothing. */
function Title({ period, onChange }: PeriodPickerProps): ReactElement {
  const styles = useStyles()
  const [choosing, setChoosing] = useState(false)
  const title = periodTitle(period, useMoment(moment => moment.now))
  const text = <Label testID="period-title" role="heading" variant="heading" centered maxScale={1.5}>{title}</Label>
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

function Stepper({ period, kind, isCurrent, onChange }: ControlProps): ReactElement {
  const styles = useStyles()
  const shift = (by: 1 | -1): void => onChange((choice, context) => shiftChoice(choice, by, context))
  return (
    <Row style={styles.stepper}>
      <IconButton label={`Previous ${kind}`} icon="chevron-left" onPress={() => shift(-1)} />
      <View style={styles.middle}><Title period={period} onChange={onChange} /></View>
      <IconButton label={`Next ${kind}`} icon="chevron-right" disabled={isCurrent} onPress={() => shift(1)} />
    </Row>
  )
}

export function PeriodPicker({ refreshing, ...props }: ControlProps & { refreshing: boolean }): ReactElement {
  const { period, kind, onChange } = props
  const colors = useColors()
  const compared = comparedLine(period, useMoment(moment => moment.now), useDisplaySettings())
  return (
    <View>
      <KindBar kind={kind} onChange={onChange} />
      <Stepper {...props} />
      <Row spread style={useStyles().foot}>
        <Label testID="compared-line" variant="small" tone="muted" maxScale={1.5}>{compared}</Label>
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
export function CompactPeriodPicker({ period, onChange }: PeriodPickerProps): ReactElement {
  const { kind, inProgress } = period
  const goToToday = (): void => onChange(TO_TODAY)
  return (
    <View>
      <Row>
        <View style={useStyles().middle}><KindBar kind={kind} onChange={onChange} /></View>
        <IconButton label="Today" icon="calendar-today" disabled={inProgress} onPress={goToToday} />
      </Row>
      <Stepper period={period} kind={kind} isCurrent={inProgress} onChange={onChange} />
    </View>
  )
}
