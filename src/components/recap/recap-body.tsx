import { useDeferredValue } from 'react'
import { StyleSheet, View } from 'react-native'

import { PendingRead } from '@/components/notices/pending-read'
import { RecapNotices } from '@/components/notices/recap-notices'
import { Panel } from '@/components/ui/panel'
import { periodKey } from '@/core/periods'
import { SECTIONS } from '@/report/sections'
import { GAP } from '@/theme/metrics'

import { NotePanel } from './note-panel'
import { SectionPanel } from './section-panel'

import type { OpenPeriod } from './chart-inspector'
import type { RecapRead } from '@/hooks/queries/use-recap'
import type { ReactElement } from 'react'

interface BodyProps {
  read: RecapRead
  onOpen: OpenPeriod
}

const [FIRST_SECTION, ...LOWER_SECTIONS] = SECTIONS

const styles = StyleSheet.create({
  lower: { gap: GAP.m },
})

function LowerPanels({ read: { period, state: { data: recap } }, onOpen }: BodyProps): ReactElement {
  return (
    <>
      {recap && LOWER_SECTIONS.map(section => <SectionPanel key={section.id} recap={recap} section={section} onOpen={onOpen} />)}
      <NotePanel key={periodKey(period)} period={period} />
    </>
  )
}

/** Where the first panel fills the screen, those under it are drawn in a later frame. Until then a blank panel covers them, so that periods never mix. */
export function RecapBody({ read, onOpen }: BodyProps): ReactElement {
  const recap = read.state.data
  const deferred = useDeferredValue(read)
  const lower = recap && recap.workoutCount > 0 && recap.period.kind !== 'day' ? deferred : read
  const outdated = lower.basis !== read.basis || periodKey(lower.period) !== periodKey(read.period)
  return (
    <>
      {recap ? <RecapNotices recap={recap} /> : <PendingRead state={read.state} />}
      {recap && <SectionPanel recap={recap} section={FIRST_SECTION} onOpen={onOpen} />}
      <View>
        <View collapsable={false} aria-hidden={outdated} style={styles.lower}>
          <LowerPanels read={lower} onOpen={onOpen} />
        </View>
        {outdated && <Panel style={StyleSheet.absoluteFill} />}
      </View>
    </>
  )
}
