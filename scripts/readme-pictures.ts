// Draws the README's pictures from the sample history.
import { saveSheet } from './lib/picture-sheet'
import { choose, downloadCard, openPreview, openTab, showSections, withPreview } from './lib/preview-page'

const NOW = '2026-10-25T20:30:00+01:00'

void withPreview(async (newPage) => {
  const light = await newPage({ deviceScaleFactor: 2 })
  const dark = await newPage({ deviceScaleFactor: 2, colorScheme: 'dark' })
  for (const page of [light, dark])
    await openPreview(page, { now: NOW })
  await choose(dark, 'Year')
  await dark.getByRole('slider').first().click()
  await choose(light, 'Month')
  await light.getByRole('region', { name: 'Sleep' }).waitFor()
  const screens = [await light.screenshot(), await dark.screenshot()]

  await openTab(light, 'Share')
  await choose(light, 'Dark')
  screens.push(await light.screenshot())
  const cards = [await downloadCard(light)]
  await choose(light, 'Light')
  await choose(light, 'Year')
  await showSections(light, ['workouts', 'types'])
  cards.push(await downloadCard(light))
  await choose(light, 'Dark')
  await choose(light, 'Week')
  await showSections(light, ['workouts', 'daily'])
  cards.push(await downloadCard(light))

  const sheet = await newPage()
  await saveSheet(sheet, { pictures: screens, columns: 3, width: 390, path: 'docs/pictures/screens.png' })
  await saveSheet(sheet, { pictures: cards, columns: 3, width: 480, path: 'docs/pictures/cards.png' })
})
