// Draws the README's pictures from the sample history.
import { cardScene } from './lib/card-scenes'
import { saveSheet } from './lib/picture-sheet'
import { choose, downloadCard, openPreview, openTab, press, withPreview } from './lib/preview-page'

const NOW = '2026-10-25T20:30:00+01:00'

void withPreview(async (newPage) => {
  const light = await newPage({ deviceScaleFactor: 2 })
  const dark = await newPage({ deviceScaleFactor: 2, colorScheme: 'dark' })
  for (const page of [light, dark])
    await openPreview(page, { now: NOW })
  await choose(dark, 'Year')
  await dark.getByRole('slider', { name: 'Time (h) by month' }).click({ position: { x: 100, y: 75 } })
  await choose(light, 'Month')
  await light.getByRole('region', { name: 'Sleep' }).waitFor()
  const screens = [await light.screenshot(), await dark.screenshot()]

  await openTab(light, 'Share')
  await choose(light, 'Dark')
  screens.push(await light.screenshot())
  const cards = [await downloadCard(light)]
  await choose(light, 'Day')
  await press(light, 'Previous day')
  await light.getByTestId('card').getByText('Sat 24 Oct 2026').waitFor()
  await choose(light, 'Dark')
  const day = await downloadCard(light)

  const runner = await newPage()
  await openPreview(runner, cardScene('main-sport', 'year'))
  await choose(runner, 'Year')
  await press(runner, 'Previous year')
  await openTab(runner, 'Share')
  cards.push(await downloadCard(runner), day)

  const sheet = await newPage()
  await saveSheet(sheet, { pictures: screens, columns: 3, width: 390, path: 'docs/pictures/screens.png' })
  await saveSheet(sheet, { pictures: cards, columns: 3, width: 480, path: 'docs/pictures/cards.png' })
})
