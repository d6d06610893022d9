import { addMonths } from 'date-fns/addMonths'
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval'
import { endOfYear } from 'date-fns/endOfYear'
import { format } from 'date-fns/format'
import { getDaysInMonth } from 'date-fns/getDaysInMonth'
import { startOfMonth } from 'date-fns/startOfMonth'
import { startOfYear } from 'date-fns/startOfYear'
import { useState } from 'react'
import { View } from 'react-native'

import { Dialog } from '@/components/ui/dialog'
import { IconButton } from '@/components/ui/icon-button'
import { Label } from '@/components/ui/label'
import { Panel } from '@/components/ui/panel'
import { PillButton } from '@/components/ui/pill-button'
import { Row } from '@/components/ui/row'
import { Tappable } from '@/components/ui/tappable'
import { dailyInstants } from '@/core/calendar'
import { placeInWeek } from '@/core/periods'
import { schemeStyles } from '@/hooks/use-colors'
import { usePeriodContext } from '@/hooks/use-period-context'
import { weekdayInitials } from '@/report/period-text'
import { CORNER, GAP, TOUCH_SIZE } from '@/theme/metrics'

import type { Period } from '@/core/types'
import type { ReactElement } from 'react'

const GRID_WIDTH = 7 * TOUCH_SIZE

const useStyles = schemeStyles(colors => ({
  panel: { paddingHorizontal: GAP.xs },
  // As tall as the longest month, so that the arrows and Cancel stay where they are.
  grid: { width: GRID_WIDTH, height: 7 * TOUCH_SIZE - GAP.xl, flexDirection: 'row', flexWrap: 'wrap', alignContent: 'flex-start' },
  day: { width: TOUCH_SIZE, justifyContent: 'center', borderRadius: CORNER.pill },
  month: { width: '33.33%', height: '25%', justifyContent: 'center', borderRadius: CORNER.panel },
  weekday: { width: TOUCH_SIZE, height: TOUCH_SIZE - GAP.xl },
  shown: { backgroundColor: colors.accentWash },
}))

interface GridProps {
  /** The start of the year or the month that is laid out. */
  start: number
  period: Period
  onPick: (date: number) => void
}

function MonthGrid({ start, period, onPick }: GridProps): ReactElement {
  const styles = useStyles()
  const { now } = usePeriodContext()
  return (
    <View style={styles.grid}>
      {eachMonthOfInterval({ start, end: endOfYear(start) }).map(Number).map(month => (
        <Tappable key={month} once label={format(month, 'MMMM yyyy')} disabled={month > now} onPress={() => onPick(month)} style={[styles.month, month === startOfMonth(period.start).getTime() && styles.shown]}>
          <Label look="strong" centered maxScale={1.5}>{format(month, 'MMM')}</Label>
        </Tappable>
      ))}
    </View>
  )
}

function DayGrid({ start, period, onPick }: GridProps): ReactElement {
  const styles = useStyles()
  const { now, weekStart } = usePeriodContext()
  return (
    <View style={styles.grid}>
      <Row aria-hidden gap={0}>
        {weekdayInitials(weekStart).map(({ weekday, initial }) => <Label key={weekday} look="fine" tone="muted" centered maxScale={1} style={styles.weekday}>{initial}</Label>)}
      </Row>
      <View style={{ width: placeInWeek(start, weekStart) * TOUCH_SIZE }} />
      {dailyInstants(start, getDaysInMonth(start)).map((date, index) => (
        <Tappable key={date} label={format(date, 'EEEE d MMMM yyyy')} disabled={date > now} onPress={() => onPick(date)} style={[styles.day, date >= period.start && date < period.end && styles.shown]}>
          <Label look="strong" centered tabular maxScale={1.25}>{index + 1}</Label>
        </Tappable>
      ))}
    </View>
  )
}

/** A month first, and then a day unless the period is a month. */
export function DateDialog({ period, onClose }: { period: Period, onClose: (date: number | null) => void }): ReactElement {
  const { now } = usePeriodContext()
  const [page, setPage] = useState<{ unit: 'year' | 'month', start: number }>(() => ({ unit: 'year', start: startOfYear(period.start).getTime() }))
  const { unit, start } = page
  const turned = (by: number): number => startOfMonth(addMonths(start, unit === 'year' ? 12 * by : by)).getTime()

  return (
    <Dialog label="Choose a date" onClose={() => onClose(null)}>
      <Panel style={useStyles().panel}>
        <Row spread>
          <IconButton label={`Earlier ${unit}`} icon="chevron-left" onPress={() => setPage({ unit, start: turned(-1) })} />
          <Label role="heading" look="heading" maxScale={1.25}>{format(start, unit === 'year' ? 'yyyy' : 'MMMM yyyy')}</Label>
          <IconButton label={`Later ${unit}`} icon="chevron-right" disabled={turned(1) > now} onPress={() => setPage({ unit, start: turned(1) })} />
        </Row>
        {unit === 'year'
          ? <MonthGrid start={start} period={period} onPick={month => period.kind === 'month' ? onClose(month) : setPage({ unit: 'month', start: month })} />
          : <DayGrid start={start} period={period} onPick={onClose} />}
        <PillButton label="Cancel" onPress={() => onClose(null)} />
      </Panel>
    </Dialog>
  )
}
