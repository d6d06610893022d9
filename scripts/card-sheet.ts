// Saves the 15 combinations of a card, each as shared and all on one contact sheet, under out/cards/.
import { mkdir, writeFile } from 'node:fs/promises'
import { parseArgs } from 'node:util'

import upperFirst from 'lodash/upperFirst'

import { PERIOD_KINDS } from '@/core/types'

import { oneOf } from './lib/arguments'
import { CARD_COMBINATIONS } from './lib/card-combinations'
import { cardScene, SCENES } from './lib/card-scenes'
import { saveSheet } from './lib/picture-sheet'
import { choose, downloadCard, openPreview, openTab, showSections, withPreview } from './lib/preview-page'

const { values } = parseArgs({
  options: {
    scene: { type: 'string', default: 'sample' },
    kind: { type: 'string', default: 'week' },
    theme: { type: 'string', default: 'light' },
  },
})
const scene = oneOf('scene', values.scene, SCENES)
const kind = oneOf('kind', values.kind, PERIOD_KINDS)
const theme = oneOf('theme', values.theme, ['light', 'dark'])
const folder = `out/cards/${scene}-${kind}-${theme}`

void withPreview(async (newPage) => {
  await mkdir(folder, { recursive: true })
  const page = await newPage()
  await openPreview(page, cardScene(scene, kind))
  await choose(page, upperFirst(kind))
  await openTab(page, 'Share')
  await choose(page, upperFirst(theme))

  const pictures: Buffer[] = []
  for (const sections of CARD_COMBINATIONS) {
    await showSections(page, sections)
    const png = await downloadCard(page)
    pictures.push(png)
    await writeFile(`${folder}/${sections.join('-')}.png`, png)
  }
  await saveSheet(await newPage(), { pictures, columns: 5, width: 360, path: `${folder}.png` })
  console.log(`${folder}.png`)
})
