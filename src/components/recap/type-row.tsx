import { View } from 'react-native'

import { IconBadge } from '@/components/ui/icon-badge'
import { Label } from '@/components/ui/label'
import { Row } from '@/components/ui/row'
import { Tappable } from '@/components/ui/tappable'
import { schemeStyles, useColors } from '@/hooks/use-colors'
import { useUnits } from '@/hooks/use-units'
import { deltaInWords } from '@/report/deltas'
import { hasAmount, typeFiguresOf } from '@/report/figures'
import { amountText, withNoun } from '@/report/measures'
import { sportOf } from '@/report/sports'
import { setTypeFilter } from '@/stores/selection'
import { CORNER, GAP } from '@/theme/metrics'

import { DeltaChip } from './delta-chip'
import { FigureGrid } from './figure-grid'
import { LevelBar } from './level-bar'

import type { RecapResult } from '@/core/types'
import type { ReactElement } from 'react'

const useStyles = schemeStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP.m, paddingVertical: GAP.s },
  text: { flex: 1, gap: 2 },
  figures: { marginBottom: GAP.s, padding: GAP.m, borderRadius: CORNER.inner, borderWidth: 1, borderColor: colors.grid },
}))

/** Choosing a type opens all its figures, and narrows the calendar and the list to it. */
export function TypeRow({ recap, type, chosen }: { recap: RecapResult, type: string, chosen: boolean }): ReactElement {
  const colors = useColors()
  const styles = useStyles()
  const { name, icon, family } = sportOf(type)
  const figures = typeFiguresOf(recap, type, useUnits())
  const { count, durationSec: time, distanceM: distance } = figures
  const amounts = [withNoun(count.current, count.noun), ...distance.raw.current ? [distance.current] : []].map(amountText)

  return (
    <>
      <Tappable
        role="checkbox"
        checked={chosen}
        label={[name, amountText(time.current), deltaInWords(time.delta), ...amounts].join(', ')}
        onPress={() => setTypeFilter(chosen ? null : type, recap.period)}
        style={styles.row}
      >
        <IconBadge name={chosen ? 'check' : icon} paint={family} />
        <View style={styles.text}>
          <Row wrap spread>
            <Label look="smallStrong">{name}</Label>
            <Label look="smallStrong" tabular>{amountText(time.current)}</Label>
          </Row>
          <LevelBar length={(time.raw.current ?? 0) / (recap.byType.at(0)?.durationSec || 1)} color={colors[family]} />
          <Row wrap spread>
            <Label look="fine" tone="muted" tabular>{amounts.join(' · ')}</Label>
            <DeltaChip delta={time.delta} />
          </Row>
        </View>
      </Tappable>
      {chosen && <View style={styles.figures}><FigureGrid look="heading" idPrefix="type-" figures={Object.values(figures).filter(hasAmount)} /></View>}
    </>
  )
}
