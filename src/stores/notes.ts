import * as z from 'zod/mini'
import { create } from 'zustand'

import { isWorthStoring, noteKeyOf } from '@/core/notes'
import { readJson, storedKeys, writeJson } from '@/lib/stored-json'

import { hideToast, showError, showToast } from './toast'

import type { Period } from '@/core/types'

const PREFIX = 'note:'
/** An edit is stored this soon, in case the app dies with the field in focus. */
const SAVE_WITHIN_MS = 700
const SAVE_FAILED = 'Couldn’t save your note. The text is still here.'
const schema = z.object({ text: z.string() })

function storedPeriodKeys(): string[] {
  return storedKeys().filter(key => key.startsWith(PREFIX)).map(key => key.slice(PREFIX.length))
}

function storedTexts(): Record<string, string> {
  const textOf = (key: string): string => readJson(PREFIX + key, schema, { missing: { text: '' } }).text
  return Object.fromEntries(storedPeriodKeys().map(key => [key, textOf(key)]))
}

const useNoteTexts = create(storedTexts)

/** The periods whose text is newer than what is stored. One stays here until its write succeeds. */
const unsaved = new Set<string>()

/** Those of them whose last write failed. */
const useFailedKeys = create<string[]>(() => [])

let pendingSave: ReturnType<typeof setTimeout> | undefined

export function useNoteKey(period: Period): string {
  return useNoteTexts(texts => noteKeyOf(period, texts))
}

export function useNote(periodKey: string): string {
  return useNoteTexts(texts => texts[periodKey] ?? '')
}

export function useNoteFailed(periodKey: string): boolean {
  return useFailedKeys(keys => keys.includes(periodKey))
}

export function saveNotes(): void {
  clearTimeout(pendingSave)
  pendingSave = undefined
  for (const periodKey of unsaved) {
    const text = useNoteTexts.getState()[periodKey]
    const note = isWorthStoring(periodKey, text) ? { text, updatedAt: new Date().toISOString() } : null
    if (writeJson(PREFIX + periodKey, note))
      unsaved.delete(periodKey)
  }
  useFailedKeys.setState([...unsaved], true)
  if (unsaved.size > 0)
    showError(SAVE_FAILED)
  else
    hideToast(SAVE_FAILED)
}

export function editNote(periodKey: string, text: string): void {
  unsaved.add(periodKey)
  useNoteTexts.setState({ [periodKey]: text })
  pendingSave ??= setTimeout(saveNotes, SAVE_WITHIN_MS)
}

export function resetNotes(): void {
  const removed = storedPeriodKeys().map(periodKey => writeJson(PREFIX + periodKey, null))
  unsaved.clear()
  useFailedKeys.setState([], true)
  useNoteTexts.setState(storedTexts(), true)
  if (removed.includes(false))
    showError('Couldn’t delete every note. Try again.')
  else
    showToast('Notes deleted')
}
