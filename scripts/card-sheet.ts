// Saves a period's card in every combination of sections, each as shared and all on one sheet, under out/cards/.
import { mkdir, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { parseArgs } from 'node:util'

import compact from 'lodash/compact'
import upperFirst from 'lodash/upperFirst'

import { MINUTE_MS } from '@/core/calendar'
import { isFuture, periodOf, shiftChoice } from '@/core/periods'
import { PERIOD_KINDS } from '@/core/types'

import { dateOf, exitWith, oneOf, readHistory } from './lib/arguments'
import { CARD_COMBINATIONS } from './lib/card-combinations'
import { cardScene, SCENES } from './lib/card-scenes'
import { saveSheet } from './lib/picture-sheet'
import { choose, downloadCard, openPreview, openTab, press, showSections, withPreview } from './lib/preview-page'

import type { PeriodChoice } from '@/core/periods'
import type { Page } from '@playwright/test'

/** A past period is reached with one tap, from the last minute of the period after it. */
function clockFor(choice: PeriodChoice, now: number): { now: number, past: boolean } {
  const context = { now, weekStart: 'mon' } as const
  if (isFuture(choice, context))
    throw new Error(`the ${choice.kind} of ${choice.date} is in the future`)
  const next = periodOf(shiftChoice(choice, 1, context), context)
  return { now: Math.min(now, next.end - MINUTE_MS), past: !periodOf(choice, context).inProgress }
}

/** A combination whose sections are all empty has no card. */
async function saveCards(page: Page, folder: string): Promise<Buffer[]> {
  await mkdir(folder, { recursive: true })
  const pictures: Buffer[] = []
  for (const sections of CARD_COMBINATIONS) {
    await showSections(page, sections)
    if (await page.getByTestId('card').count() === 0)
      continue
    const png = await downloadCard(page)
    pictures.push(png)
    await writeFile(`${folder}/${sections.join('-')}.png`, png)
  }
  return pictures
}

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      'scene': { type: 'string', default: 'sample' },
      'file': { type: 'string' },
      'kind': { type: 'string', default: 'week' },
      'date': { type: 'string' },
      'theme': { type: 'string', default: 'light' },
      'no-comparison': { type: 'boolean', default: false },
    },
  })
  const kind = oneOf('kind', values.kind, PERIOD_KINDS)
  const theme = oneOf('theme', values.theme, ['light', 'dark'])
  const setup = values.file === undefined
    ? cardScene(oneOf('scene', values.scene, SCENES), kind)
    : { history: readHistory(values.file), now: new Date().toISOString() }
  const date = values.date === undefined ? null : dateOf(values.date)
  const { now, past } = clockFor({ kind, date }, Date.parse(setup.now))
  const folder = `out/cards/${compact([path.parse(values.file ?? values.scene).name, kind, date, theme]).join('-')}`

  await withPreview(async (newPage) => {
    const page = await newPage({ timezoneId: new Intl.DateTimeFormat().resolvedOptions().timeZone })
    await openPreview(page, { ...setup, now: new Date(now).toISOString() })
    await choose(page, upperFirst(kind))
    if (past)
      await press(page, `Previous ${kind}`)
    await openTab(page, 'Share')
    await page.getByTestId('card').or(page.getByTestId('card-room').getByRole('status')).waitFor()
    await choose(page, upperFirst(theme))
    await page.getByRole('switch', { name: 'Comparison' }).setChecked(!values['no-comparison'])

    const pictures = await saveCards(page, folder)
    if (pictures.length === 0)
      throw new Error(`nothing was recorded in that ${kind}, so it has no card`)
    await saveSheet(await newPage(), { pictures, columns: 5, width: 360, path: `${folder}.png` })
    console.log(`${folder}.png`)
  })
}

main().catch(exitWith('cards'))
