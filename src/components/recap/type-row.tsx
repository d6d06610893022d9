import { View } from 'react-native'
import Svg, { Rect } from 'react-native-svg'

import { IconBadge } from '@/components/ui/icon-badge'
import { Label } from '@/components/ui/label'
import { Row } from '@/components/ui/row'
import { Tappable } from '@/components/ui/tappable'
import { useDisplaySettings } from '@/hooks/use-display-settings'
import { deltaInWords } from '@/report/deltas'
import { hasAmount, isWorthShowing, typeFiguresOf } from '@/report/figures'
import { amountText, withNoun } from '@/report/format/amounts'
import { sportOf } from '@/report/format/sports'
import { toggleType, useTypeFilter } from '@/stores/type-filter'
import { CORNER, GAP } from '@/theme/metrics'
import { outlined, schemeStyles, useColors } from '@/theme/scheme'

import { DeltaChip } from './delta-chip'
import { FigureGrid } from './figure-grid'

import type { RecapResult } from '@/core/types'
import type { ReactElement } from 'react'

const useStyles = schemeStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP.m, paddingVertical: GAP.s },
  text: { flex: 1, gap: 2 },
  figures: { ...outlined(colors, CORNER.inner), marginBottom: GAP.s, padding: GAP.m, borderColor: colors.grid },
}))

const BAR_HEIGHT = 6
const SHORTEST_PERCENT = 2.5

/** One horizontal bar on its track. `length` is from 0 to 1. */
function LevelBar({ length, color }: { length: number, color: string }): ReactElement {
  const shape = { height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 }
  return (
    <Svg width="100%" height={BAR_HEIGHT}>
      <Rect width="100%" {...shape} fill={useColors().inset} />
      <Rect width={`${Math.max(length * 100, SHORTEST_PERCENT)}%`} {...shape} fill={color} />
    </Svg>
  )
}

/** Choosing a type opens all its figures, and narrows the calendar and the list to it. */
export function TypeRow({ recap, type }: { recap: RecapResult, type: string }): ReactElement {
  const colors = useColors()
  const styles = useStyles()
  const chosen = useTypeFilter(filter => filter.type === type)
  const opened = useTypeFilter(filter => filter.opened.includes(type))
  const { name, icon, family } = sportOf(type)
  const display = useDisplaySettings()
  const figures = typeFiguresOf(recap, type, display)
  const { count, durationSec: time, distanceM: distance } = figures
  const counted = amountText(withNoun(count.current, count.noun))
  const amounts = isWorthShowing(distance, display) ? [counted, amountText(distance.current)] : [counted]
  const length = (time.raw.current ?? 0) / (recap.byType[0].durationSec || 1)

  return (
    <>
      <Tappable
        role="checkbox"
        checked={chosen}
        label={[name, amountText(time.current), deltaInWords(time.delta), ...amounts].join(', ')}
        onPress={() => toggleType(type)}
        style={styles.row}
      >
        <IconBadge name={chosen ? 'check' : icon} paint={family} />
        <View style={styles.text}>
          <Row wrap spread>
            <Label variant="smallStrong">{name}</Label>
            <Label variant="fine" tone="muted" tabular>{amounts.join(' · ')}</Label>
          </Row>
          {recap.byType.length > 1 && <LevelBar length={length} color={colors[family]} />}
          <Row wrap>
            <Label variant="smallStrong" tabular>{amountText(time.current)}</Label>
            <DeltaChip delta={time.delta} />
          </Row>
        </View>
      </Tappable>
      {opened && (
        <View style={styles.figures}>
          <FigureGrid variant="heading" idPrefix={`${type}-`} figures={Object.values(figures).filter(hasAmount)} />
        </View>
      )}
    </>
  )
}
