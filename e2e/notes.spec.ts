import { expect } from '@playwright/test'

import { choose, leaveAndReturn, openTab, press } from '../scripts/lib/preview-page'
import {
  buttonNamed,
  centerOf,
  doubleTap,
  exportStart,
  noteField,
  openWith,
  shortExport,
  storedEntries,
  test,
  WEDNESDAY,
} from './preview'

async function storedNotes(page) {
  return Object.fromEntries(
    Object.entries(await storedEntries(page))
      .filter(([key]) => key.startsWith('note:'))
      .map(([key, value]) => [key, JSON.parse(value).text]),
  )
}

test.beforeEach(({ page }) => openWith(page, {}))

// A dispatched click leaves the field focused, as a tap on a phone does.
for (const [when, leave] of [
  ['the period changes', page => page.getByRole('button', { name: 'Previous week' }).dispatchEvent('click')],
  ['the tab changes', page => page.getByRole('tab', { name: 'Settings' }).dispatchEvent('click')],
  [
    'the app goes to the background, and comes back in another week',
    page => leaveAndReturn(page, () => page.clock.setFixedTime('2025-03-11T08:00:00+01:00')),
  ],
]) {
  test(`a note is saved under its own period when ${when}`, async ({ page }) => {
    await noteField(page).pressSequentially('Still typing')
    await leave(page)
    await expect.poll(() => storedNotes(page)).toEqual({ 'note:week:2025-03-03': 'Still typing' })
  })
}

test('any text comes back unchanged, and stays inside the export\'s Notes', async ({ page }) => {
  const note = '  走った 🏃🏽‍♀️ جريت\n\nQuestion\n<script>alert(1)</script> **bold** \\n "quoted"\n'
  await noteField(page).fill(note)
  await page.reload()
  await expect(noteField(page)).toHaveValue(note)
  await openTab(page, 'Export')
  const text = await shortExport(page)
  expect(text.match(/\nNotes\n([\s\S]*)\n\nRetrospective results\n/)[1].replace(/^ {4}/gm, '')).toBe(note)
  expect(text).not.toMatch(/^Question$/m)
})

test('an edit past the limit is refused whole, with the reason', async ({ page }) => {
  const nearlyFull = '🏃'.repeat(1995)
  await noteField(page).fill(nearlyFull)
  await page.keyboard.insertText('0123456789')
  await expect(page.getByRole('alert')).toContainText('5 over the limit of 2,000')
  await expect(noteField(page)).toHaveValue(nearlyFull)
  await page.keyboard.insertText('01234')
  await expect(page.getByText('2,000 / 2,000')).toBeVisible()
  await expect(page.getByRole('alert')).toBeHidden()
  await page.keyboard.insertText('!')
  await expect(page.getByRole('alert')).toBeVisible()
  await openTab(page, 'Settings')
  await openTab(page, 'Recap')
  await expect(page.getByRole('alert')).toBeHidden()
})

test('a key that is refused at the limit leaves the caret where it was', async ({ page }) => {
  await noteField(page).fill('a'.repeat(2000))
  for (const key of ['ControlOrMeta+Home', 'ArrowRight', 'ArrowRight', 'x', 'y']) await page.keyboard.press(key)
  await expect(page.getByRole('alert')).toBeVisible()
  expect(await noteField(page).evaluate(field => [field.selectionStart, field.value.length])).toEqual([2, 2000])
})

test('a failed write shows a toast, and keeps the text marked as not saved until it is', async ({ page }) => {
  await page.evaluate(() => {
    const { setItem } = Storage.prototype
    window.mend = () => (Storage.prototype.setItem = setItem)
    Storage.prototype.setItem = () => {
      throw new Error('Full')
    }
  })
  await noteField(page).fill('Keep me')
  await press(page, 'Previous week')
  await expect(page.getByText('Couldn’t save your note')).toBeVisible()
  await press(page, 'Next week')
  await expect(noteField(page)).toHaveValue('Keep me')
  await expect(page.getByText('Couldn’t save your note')).toBeHidden()
  await expect(page.getByRole('alert')).toContainText('Not saved')
  await page.evaluate(() => void window.mend())
  await press(page, 'Save again')
  await expect(page.getByRole('alert')).toBeHidden()
  expect(await storedNotes(page)).toEqual({ 'note:week:2025-03-03': 'Keep me' })
})

test('a week\'s note is shown, edited and exported under either week start', async ({ page }) => {
  await noteField(page).fill('From Monday')
  await openTab(page, 'Settings')
  await choose(page, 'Sunday')
  await openTab(page, 'Recap')
  await expect(noteField(page)).toHaveValue('From Monday')
  await noteField(page).fill('')
  await noteField(page).pressSequentially('Rewritten')
  await openTab(page, 'Export')
  await expect(exportStart(page)).toContainText(/Week of 2 Mar[\s\S]*Rewritten/)
  expect(await storedNotes(page)).toEqual({ 'note:week:2025-03-03': 'Rewritten' })
})

test('Delete notes takes no tap in its first second, and a double tap on Cancel reaches nothing', async ({ page }) => {
  // At this height, Delete notes appears right where Reset notes was.
  await page.setViewportSize({ width: 320, height: 360 })
  await noteField(page).fill('Keep me')
  await openTab(page, 'Settings')
  const before = await storedEntries(page)
  const [x, y] = await centerOf(buttonNamed(page, 'Reset notes'))
  await page.clock.pauseAt(WEDNESDAY)
  for (const gap of [600, 200, 250, 500]) {
    await page.clock.runFor(gap)
    await page.mouse.click(x, y)
  }
  expect(Math.abs((await centerOf(buttonNamed(page, 'Delete notes')))[1] - y)).toBeLessThan(22)
  await page.clock.runFor(100)
  await expect(buttonNamed(page, 'Delete notes')).toBeEnabled()
  await doubleTap(page, await centerOf(buttonNamed(page, 'Cancel')))
  await expect(page.getByRole('dialog')).toBeHidden()
  expect(await storedEntries(page)).toEqual(before)
})

test('Reset notes asks first, and removes only notes', async ({ page }) => {
  await noteField(page).fill('Soon gone')
  await openTab(page, 'Settings')
  await choose(page, 'mi')
  await press(page, 'Reset notes')
  await press(page, 'Cancel')
  const { 'note:week:2025-03-03': note, ...others } = await storedEntries(page)
  expect(note).toContain('Soon gone')
  await press(page, 'Reset notes')
  await press(page, 'Delete notes')
  expect(await storedEntries(page)).toEqual(others)
  await openTab(page, 'Recap')
  await expect(noteField(page)).toHaveValue('')
})

test('Undo brings nothing of one period\'s note into another', async ({ page }) => {
  await noteField(page).pressSequentially('This week')
  await press(page, 'Previous week')
  await expect(noteField(page)).toHaveValue('')
  await noteField(page).press('ControlOrMeta+z')
  await expect(noteField(page)).toHaveValue('')
  await press(page, 'Next week')
  await expect(noteField(page)).toHaveValue('This week')
})
