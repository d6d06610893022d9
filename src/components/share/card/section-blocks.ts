import clamp from 'lodash/clamp'

import { drawBars } from '@/components/charts/draw-bars'
import { drawCalendar } from '@/components/charts/draw-calendar'
import { after, below, bold, CAP_HEIGHT, centeredIn, disc, iconIn } from '@/components/charts/drawing'
import { countOf } from '@/report/amounts'
import { trainedDays } from '@/report/training-calendar'

import { figureLines, FINE, lineOf, sizeToFit, widest } from './card-text'
import { dayGroups, drawSportName } from './draw-day'
import { columnWidth, headlineBlock, stripBlock } from './draw-headline'
import { mixBlock } from './draw-mix'
import { columnsOf, leastHeight } from './stack'

import type { Block } from './stack'
import type { Box, Run, Shape, Size } from '@/components/charts/drawing'
import type { BarChart } from '@/report/bar-chart'
import type { BarsSection, CardSection } from '@/report/card-content'
import type { CalendarSection, MixSection } from '@/report/card-workouts'
import type { Sport } from '@/report/sports'

const CALENDAR_HEIGHTS = { day: [0, 0], week: [300, 660], month: [410, 700], year: [440, 620] }
/** Of the headline, where it stands to the left of the calendar. */
const COLUMN = { least: 350, most: 440 }
const GAP = 48
const LINE_PITCH = 48
const SMALL_FIGURE_SIZE = 60
const SMALL_BARS = { least: 72, most: 190 }

function calendarBlock({ calendar }: CalendarSection): Block {
  const [least, most] = CALENDAR_HEIGHTS[calendar.kind]
  const text = `Training calendar: workouts on ${countOf(trainedDays(calendar), 'day')}`
  const draw = (box: Box): Shape[] => [
    { kind: 'alt', ...box, text },
    ...drawCalendar(calendar, { box, textSize: FINE }).shapes,
  ]
  return { least, most, yields: true, draw }
}

function besideCalendar(section: CalendarSection): Block {
  const [hero, ...under] = section.figures
  const width = clamp(columnWidth({ hero, under }), COLUMN.least, COLUMN.most)
  const headline = headlineBlock({ hero, under }, width)
  const draw = (box: Box): Shape[] => [
    ...headline.draw(centeredIn({ ...box, width }, { width, height: Math.min(box.height, headline.most) })),
    ...calendarBlock(section).draw(after(box, width + GAP / 2)),
  ]
  return { least: 440, most: 560, draw }
}

/** The fewer groups there are under the calendar, the more room its figures get. */
function calendarGroups(section: CalendarSection, groupsUnder: number, width: number): Block[][] {
  const { sport, longest, calendar, figures: [hero, ...others] } = section
  if (groupsUnder > 1 && calendar.kind !== 'year')
    return [[besideCalendar(section)]]
  if (groupsUnder > 0) {
    const beside = longest ? [...others, { ...longest, unit: `${longest.unit} longest` }] : others
    return [[headlineBlock({ hero, sport, beside }, width), calendarBlock(section)]]
  }
  const headline = headlineBlock({ hero, sport, beside: longest && [{ ...longest, note: 'longest' }] }, width)
  return [[headline, calendarBlock(section)], ...others.length > 0 ? [[stripBlock(others)]] : []]
}

/** All that Type breakdown alone can say of one sport is its name. */
function sportBlock({ name, icon, family }: Sport): Block {
  function draw(box: Box): Shape[] {
    const size = sizeToFit(trial => [bold(name, trial)], 150, box.width)
    const picture = { ...box, height: box.height - size - GAP }
    return [
      disc(picture, picture.height, family),
      iconIn(picture, icon, Math.round(picture.height * 0.6)),
      lineOf(bold(name, size), box, box.y + box.height - size * 0.2, 'center'),
    ]
  }
  return { least: 420, most: 740, draw }
}

/** The top sport is the headline, so the rows begin with the second. */
function mixGroup({ rows }: MixSection, width: number): Block[] {
  const [{ sport, value }, ...others] = rows
  if (others.length === 0)
    return [sportBlock(sport)]
  return [
    { least: 80, most: 120, draw: box => drawSportName(sport, box) },
    headlineBlock({ hero: { value, unit: 'of workout time' } }, width),
    mixBlock(rows, others),
  ]
}

function drawChart(chart: BarChart, box: Box, labels: 'none' | 'dates' | 'callout'): Shape[] {
  return [{ kind: 'alt', ...box, text: chart.caption }, ...drawBars(chart, { box, textSize: FINE, labels }).shapes]
}

function barsGroup({ figures: [hero, ...others], total, chart }: BarsSection, width: number): Block[] {
  const headline = headlineBlock({ hero, under: total ? [total, ...others] : others }, width)
  if (!chart)
    return [headline]
  const [least, most] = chart.kind === 'day' ? [160, 220] : [280, 640]
  return [headline, { least, most, yields: true, draw: box => drawChart(chart, box, 'callout') }]
}

function linesAt({ figures: [first, ...others] }: BarsSection, size: number): Run[][] {
  return [...figureLines([first], size), ...figureLines(others, FINE)]
}

/**
 * Sections that do not lead stand side by side, each with its figures over small bars. A day has no such bars. The
 * row is as tall for one section as for two, so that hiding one moves nothing above it.
 */
function smallSectionsBlock(sections: BarsSection[], withBars: boolean): Block {
  const most = SMALL_FIGURE_SIZE
  const charts = sections.map(({ chart }) => withBars && chart?.kind !== 'day' ? chart : null)
  const lineCount = Math.max(...sections.map(section => linesAt(section, FINE).length))
  const textHeight = most * CAP_HEIGHT + (lineCount - 1) * LINE_PITCH

  function draw(box: Box): Shape[] {
    const columns = columnsOf(sections.map(section => widest(linesAt(section, FINE * 1.3))), box, GAP)
    const sizes = sections.map((own, at) => sizeToFit(size => linesAt(own, size).slice(0, 1), most, columns[at].width))
    return columns.flatMap((column, at) => {
      const lines = linesAt(sections[at], Math.min(...sizes))
        .map((runs, row) => lineOf(runs, column, box.y + most * CAP_HEIGHT + row * LINE_PITCH))
      const [chart, plot] = [charts[at], below(column, textHeight + GAP / 2)]
      return chart ? [...lines, ...drawChart(chart, plot, plot.height > 150 ? 'dates' : 'none')] : lines
    })
  }
  const bars = charts.some(Boolean) ? SMALL_BARS : { least: 0, most: 0 }
  return { least: textHeight + bars.least, most: textHeight + bars.most, draw }
}

function leadGroups(lead: CardSection, groupsUnder: number, width: number): Block[][] {
  switch (lead.kind) {
    case 'calendar': return calendarGroups(lead, groupsUnder, width)
    case 'day': return dayGroups(lead)
    case 'mix': return [mixGroup(lead, width)]
    case 'bars': return [barsGroup(lead, width)]
  }
}

/** The first section has the hero and the large picture. The mix gets a row of its own, and the others share one. */
export function groupsOf([lead, ...later]: CardSection[], { width, height }: Size): Block[][] {
  const mixes = later.filter(section => section.kind === 'mix').map(mix => [mixBlock(mix.rows)])
  const small = later.filter(section => section.kind === 'bars')
  if (small.length === 0)
    return [...leadGroups(lead, mixes.length, width), ...mixes]
  const above = [...leadGroups(lead, mixes.length + 1, width), ...mixes]
  const withBars = [...above, [smallSectionsBlock(small, true)]]
  return leastHeight(withBars) <= height ? withBars : [...above, [smallSectionsBlock(small, false)]]
}
