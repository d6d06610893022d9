// Draws the README's pictures from the sample history.
import { saveSheet } from './lib/picture-sheet'
import { choose, downloadCard, openPreview, openTab, showSections, withPreview } from './lib/preview-page'

const NOW = '2026-10-25T20:30:00+01:00'

void withPreview(async (newPage) => {
  const light = await newPage({ deviceScaleFactor: 2 })
  const dark = await newPage({ deviceScaleFactor: 2, colorScheme: 'dark' })
  for (const page of [light, dark]) {
    await openPreview(page, { now: NOW })
    await choose(page, 'Month')
    await page.getByTestId('workoutCount').waitFor()
  }
  await dark.getByRole('region', { name: 'Note' }).scrollIntoViewIfNeeded()
  const screens = [await light.screenshot(), await dark.screenshot()]

  await openTab(light, 'Share')
  await light.getByTestId('card').waitFor()
  screens.push(await light.screenshot())
  const cards = [await downloadCard(light)]
  await showSections(light, ['workouts', 'daily'])
  await choose(light, 'Dark')
  cards.push(await downloadCard(light))

  const sheet = await newPage()
  await saveSheet(sheet, { pictures: screens, columns: 3, width: 390, path: 'docs/pictures/screens.png' })
  await saveSheet(sheet, { pictures: cards, columns: 2, width: 540, path: 'docs/pictures/cards.png' })
})
