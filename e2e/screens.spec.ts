import { expect } from '@playwright/test'
import { at } from '@test/builders'
import upperFirst from 'lodash/upperFirst'

import { PERIOD_KINDS } from '@/core/types'
import { sampleHistory } from '@/health/fake/sample-history'

import { cardScene, SAMPLE_NOW } from '../scripts/lib/card-scenes'
import { choose, downloadCard, openPreview, openTab, press } from '../scripts/lib/preview-page'
import { exportStart, noteField, setTextSize, storedEntries, switchNamed, test } from './preview'
import { findTextFaults } from './text-faults'

/** Goes from first launch through every screen, and calls `look` on each once it has its data. */
async function walkScreens(page, look) {
  await look('Onboarding')
  await press(page, 'Allow Health access')
  for (const kind of ['Day', 'Week', 'Month', 'Year']) {
    await choose(page, kind)
    await page.getByTestId('avgStepsPerDay').waitFor()
    await look(`Recap ${kind}`)
  }
  await page.getByRole('checkbox').first().check()
  await page.getByRole('slider').first().click()
  await look('Recap with a type and a date chosen')
  await page.getByRole('button', { name: /^Show all/ }).click()
  await page.getByTestId('all-workouts').getByRole('button').first().waitFor()
  await look('Workout list')
  await press(page, 'Back')
  await page.getByRole('button', { name: /duplicates merged/ }).click()
  // By key, since a quick tap near the last one would count as half of a double tap.
  await page.getByTestId('all-workouts').getByRole('button', { name: /, / }).first().press('Enter')
  await page.getByText('Merged duplicate from').waitFor()
  await look('Workout Detail')
  await page.goBack()
  await page.goBack()
  for (const [tab, content] of [
    ['Share', page.getByTestId('card')],
    ['Export', exportStart(page)],
    ['Settings', page.getByRole('switch').first()],
  ]) {
    await openTab(page, tab)
    await content.waitFor()
    await look(tab)
    if (tab === 'Export') {
      await press(page, 'Question: None')
      await look('Export questions')
      await choose(page, 'What would be a realistic training goal for next period?')
      await look('Export with a question')
    }
  }
}

/** Runs in the page. */
function findControlFaults() {
  const roles = ['button', 'switch', 'radio', 'checkbox', 'tab', 'img', 'slider'].map(role => `[role="${role}"]`)
  return [...document.querySelectorAll([...roles, 'textarea', '[tabindex="0"]'].join())]
    .filter(node => node.checkVisibility() && !node.closest('[aria-hidden="true"]'))
    .flatMap((node) => {
      const { width, height } = (node.closest('[data-testid="switch-row"]') ?? node).getBoundingClientRect()
      const label = node.getAttribute('aria-label')
      return [
        ...(label && (node.role || node.matches('textarea')) ? [] : [`no role or label: ${node.textContent}`]),
        ...(node.role === 'img' || Math.min(width, height) >= 43.9 ? [] : [`under 44 points: ${label}`]),
      ]
    })
}

const AWKWARD_NAMES = [
  `Robin’s ${'VeryLongUnbrokenName'.repeat(8)} of a watch`,
  'ساعة ليلى الذكية للتمارين الرياضية',
  '🏃🏽‍♀️🔥💪'.repeat(14),
  '\u202Edesrever',
]

function withAwkwardNames(history) {
  const sources = history.sources.map((source, index) => ({ ...source, name: AWKWARD_NAMES[index] }))
  return {
    ...history,
    sources,
    workouts: history.workouts.map(workout => ({
      ...workout,
      sourceName: sources.find(({ id }) => id === workout.sourceId).name,
    })),
  }
}

for (const [width, textPercent] of [
  [320, 100],
  [390, 100],
  [320, 200],
  [390, 200],
]) {
  test(`every screen holds at ${width} points and ${textPercent}% text, with odd source names`, async ({ page }) => {
    await page.setViewportSize({ width, height: 700 })
    await setTextSize(page, textPercent)
    await openPreview(page, { now: SAMPLE_NOW, stored: {}, history: withAwkwardNames(sampleHistory(at(SAMPLE_NOW))) })
    await expect(page.getByText('Sample data')).toBeVisible()
    await expect(page.getByText('Read-only')).toHaveCSS('font-size', `${(16 * textPercent) / 100}px`)
    await walkScreens(page, async (screen) => {
      await expect.poll(() => page.evaluate(findControlFaults), screen).toEqual([])
      // The content of the screen's scroll view, since that passes under the bars.
      const content = await page.evaluateHandle(() =>
        [...document.querySelectorAll('div')].findLast(
          node =>
            node.checkVisibility()
            && !node.closest('[aria-hidden="true"]')
            && /auto|scroll/.test(getComputedStyle(node).overflowY),
        ),
      )
      await expect
        .poll(
          () =>
            content.evaluate(findTextFaults, {
              frames:
                '[role="region"], [role="button"], [role="radio"], [data-testid="switch-row"], [data-testid="card"]',
              mayShorten: true,
              scrolls: true,
            }),
          screen,
        )
        .toEqual([])
    })
  })
}

for (const [width, textPercent, columns] of [[375, 100, 2], [375, 112.5, 1], [320, 100, 1], [430, 112.5, 2]]) {
  test(`no word breaks beside iOS's wide switch at ${width} points and ${textPercent}% text`, async ({ page }) => {
    await page.setViewportSize({ width, height: 700 })
    await setTextSize(page, textPercent)
    await openPreview(page, { now: SAMPLE_NOW, path: '/share' })
    await page.addStyleTag({ content: 'div:has(> [role="switch"]) { width: 65px !important }' })
    const rows = page.getByTestId('switch-row')
    const lefts = () => rows.evaluateAll(nodes => new Set(nodes.map(node => node.getBoundingClientRect().x)).size)
    await expect.poll(lefts).toBe(columns)
    const linesPerWord = await rows.locator('[dir]').evaluateAll(labels => labels.flatMap(({ firstChild: text }) => (
      Array.from(text.data.matchAll(/\S+/g), (word) => {
        const range = document.createRange()
        range.setStart(text, word.index)
        range.setEnd(text, word.index + word[0].length)
        return range.getClientRects().length
      })
    )))
    expect(linesPerWord).toEqual([1, 1, 1, 1, 1, 1, 1])
  })
}

for (const kind of PERIOD_KINDS) {
  test(`corrupt nine-digit values stay inside Recap's tiles in a ${kind}`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 700 })
    await openPreview(page, cardScene('corrupt', kind))
    await choose(page, upperFirst(kind))
    await expect(page.getByTestId('totalEnergyKcal')).toContainText('2,999,999,997')
    for (const region of await page.getByRole('region').all()) {
      expect(
        await region.evaluate(findTextFaults, {
          frames: '[data-testid^="total"], [data-testid^="avg"]',
          mayShorten: true,
        }),
      ).toEqual([])
    }
  })
}

test('after every screen, storage holds choices and the note but no health figure, and nothing was logged', async ({
  page,
  context,
}) => {
  const logged = []
  page.on('console', message => logged.push(message.text()))
  page.on('pageerror', error => logged.push(error.message))
  await openPreview(page, { now: SAMPLE_NOW, stored: {} })
  await walkScreens(page, async (screen) => {
    if (screen === 'Recap Week')
      await noteField(page).fill('A note')
    if (screen === 'Share')
      await downloadCard(page).then(() => choose(page, 'Dark'))
    if (screen === 'Export')
      await switchNamed(page, 'Include note').uncheck()
  })
  await switchNamed(page, 'Trailmate').uncheck()

  expect(await storedEntries(page)).toEqual({
    'format-version': '1',
    'settings': '{"weekStart":"mon","distanceUnit":"km","energyUnit":"kcal","onboarded":true}',
    'card-options':
      '{"showWorkouts":true,"showTypes":true,"showDaily":true,"showSleep":true,"showComparison":true,"theme":"dark"}',
    'export-options': '{"includeNote":false,"includeDaily":true,"questionId":"goal"}',
    'excluded-sources': '{"sources":[{"id":"sample.trailmate","name":"Trailmate"}]}',
    'note:week:2026-10-12': '{"text":"A note","updatedAt":"2026-10-16T12:05:00.000Z"}',
  })
  expect(
    await page.evaluate(async () => [
      sessionStorage.length,
      (await indexedDB.databases()).length,
      (await caches.keys()).length,
    ]),
  ).toEqual([0, 0, 0])
  expect([await context.cookies(), logged]).toEqual([[], []])
})
