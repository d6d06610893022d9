import { RecapNotices } from '@/components/notices/recap-notices'

import { ActivityChart } from './activity-chart'
import { FigureSection } from './figure-section'
import { LatestWorkouts } from './latest-workouts'
import { TypeChart } from './type-chart'

import type { RecapResult } from '@/core/types'
import type { ReactElement } from 'react'

export function RecapSections({ recap }: { recap: RecapResult }): ReactElement {
  return (
    <>
      <RecapNotices recap={recap} />
      <FigureSection recap={recap} section="workouts"><TypeChart recap={recap} /></FigureSection>
      {recap.workoutCount > 0 && <LatestWorkouts recap={recap} />}
      <FigureSection recap={recap} section="daily"><ActivityChart recap={recap} /></FigureSection>
      <FigureSection recap={recap} section="sleep" />
    </>
  )
}
