import { addMonths } from 'date-fns/addMonths'
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval'
import { endOfYear } from 'date-fns/endOfYear'
import { format } from 'date-fns/format'
import { getDaysInMonth } from 'date-fns/getDaysInMonth'
import { startOfMonth } from 'date-fns/startOfMonth'
import { startOfYear } from 'date-fns/startOfYear'
import range from 'lodash/range'
import { useState } from 'react'
import { View } from 'react-native'

import { Dialog } from '@/components/ui/dialog'
import { Icon } from '@/components/ui/icon'
import { IconButton } from '@/components/ui/icon-button'
import { Label } from '@/components/ui/label'
import { Panel } from '@/components/ui/panel'
import { PillButton } from '@/components/ui/pill-button'
import { Row } from '@/components/ui/row'
import { Tappable } from '@/components/ui/tappable'
import { dailyInstants } from '@/core/calendar'
import { placeInWeek } from '@/core/periods'
import { usePeriodContext } from '@/hooks/use-period-context'
import { weekdayInitials } from '@/report/format/period-text'
import { CORNER, GAP, TOUCH_SIZE } from '@/theme/metrics'
import { schemeStyles } from '@/theme/scheme'

import type { Period } from '@/core/types'
import type { ReactElement } from 'react'

const useStyles = schemeStyles(colors => ({
  // On the narrowest phone, seven days of 44 points need the whole width.
  panel: { width: '100%', maxWidth: 352, paddingHorizontal: GAP.xs },
  controls: { marginHorizontal: GAP.m },
  title: { flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  // As tall as the longest month, so that the arrows and Cancel stay where they are.
  grid: { height: 7 * TOUCH_SIZE - GAP.xl, flexDirection: 'row', flexWrap: 'wrap', alignContent: 'flex-start' },
  day: { width: '14.28%', justifyContent: 'center', borderRadius: CORNER.pill },
  month: { width: '33.33%', height: '25%', justifyContent: 'center', borderRadius: CORNER.panel },
  weekday: { width: '14.28%', height: TOUCH_SIZE - GAP.xl },
  shown: { backgroundColor: colors.accentWash },
}))

interface GridProps {
  /** The start of the year or the month that is laid out. */
  start: number
  period: Period
  onPick: (date: number) => void
}

function MonthGrid({ start, period, onPick }: GridProps): ReactElement[] {
  const styles = useStyles()
  const { now } = usePeriodContext()
  return eachMonthOfInterval({ start, end: endOfYear(start) }).map(Number).map(month => (
    <Tappable
      key={month}
      preventDoubleTap
      label={format(month, 'MMMM yyyy')}
      disabled={month > now}
      onPress={() => onPick(month)}
      style={[styles.month, month === startOfMonth(period.start).getTime() && styles.shown]}
    >
      <Label variant="strong" centered maxScale={1.5}>{format(month, 'MMM')}</Label>
    </Tappable>
  ))
}

function DayGrid({ start, period, onPick }: GridProps): ReactElement {
  const styles = useStyles()
  const { now, weekStart } = usePeriodContext()
  return (
    <>
      {weekdayInitials(weekStart).map(({ weekday, initial }) => (
        <Label key={weekday} aria-hidden variant="fine" tone="muted" centered maxScale={1} style={styles.weekday}>
          {initial}
        </Label>
      ))}
      {range(placeInWeek(start, weekStart)).map(blank => <View key={blank} style={styles.day} />)}
      {dailyInstants(start, getDaysInMonth(start)).map((date, index) => (
        <Tappable
          key={date}
          preventDoubleTap
          label={format(date, 'EEEE d MMMM yyyy')}
          disabled={date > now}
          onPress={() => onPick(date)}
          style={[styles.day, date >= period.start && date < period.end && styles.shown]}
        >
          <Label variant="strong" centered tabular maxScale={1.25}>{index + 1}</Label>
        </Tappable>
      ))}
    </>
  )
}

interface DateDialogProps {
  period: Period
  onClose: (date: number | null) => void
}

/** A month first, and then a day unless the period is a month. */
export function DateDialog({ period, onClose }: DateDialogProps): ReactElement {
  const styles = useStyles()
  const { now } = usePeriodContext()
  const [month, setMonth] = useState(() => startOfMonth(period.start).getTime())
  const [showsDays, setShowsDays] = useState(false)
  const unit = showsDays ? 'month' : 'year'
  const start = showsDays ? month : startOfYear(month).getTime()
  const turned = (by: number): number => startOfMonth(addMonths(start, showsDays ? by : 12 * by)).getTime()
  const title = format(start, showsDays ? 'MMM yyyy' : 'yyyy')
  const heading = <Label role="heading" variant="heading" maxScale={1.25}>{title}</Label>

  function openMonth(picked: number): void {
    setMonth(picked)
    setShowsDays(true)
  }

  return (
    <Dialog label="Choose a date" onClose={() => onClose(null)}>
      <Panel style={styles.panel}>
        <Row spread style={styles.controls}>
          <IconButton label={`Earlier ${unit}`} icon="chevron-left" onPress={() => setMonth(turned(-1))} />
          {showsDays
            ? (
                <Tappable label={`${title}. Choose a month`} onPress={() => setShowsDays(false)} style={styles.title}>
                  {heading}
                  <Icon name="menu-up" tone="muted" />
                </Tappable>
              )
            : heading}
          <IconButton
            label={`Later ${unit}`}
            icon="chevron-right"
            disabled={turned(1) > now}
            onPress={() => setMonth(turned(1))}
          />
        </Row>
        <View style={styles.grid}>
          {showsDays
            ? <DayGrid start={start} period={period} onPick={onClose} />
            : <MonthGrid start={start} period={period} onPick={period.kind === 'month' ? onClose : openMonth} />}
        </View>
        <View style={styles.controls}><PillButton label="Cancel" onPress={() => onClose(null)} /></View>
      </Panel>
    </Dialog>
  )
}
