import * as z from 'zod/mini'
import { create } from 'zustand'

import { isBlankNote } from '@/core/notes'
import { keyValue } from '@/lib/key-value'
import { readJson, writeJson } from '@/lib/stored-json'

import { showToast } from './toast'

const PREFIX = 'note:'
const schema = z.object({ text: z.string() })

function storedPeriodKeys(): string[] {
  return keyValue.keys().filter(key => key.startsWith(PREFIX)).map(key => key.slice(PREFIX.length))
}

function storedTexts(): Record<string, string> {
  return Object.fromEntries(storedPeriodKeys().map(key => [key, readJson(PREFIX + key, schema, { missing: { text: '' } }).text]))
}

const useNoteTexts = create(storedTexts)

/** The periods whose text is newer than what is stored. One stays here until its write succeeds. */
const unsaved = new Set<string>()

export function useNote(periodKey: string): string {
  return useNoteTexts(texts => texts[periodKey] ?? '')
}

export function editNote(periodKey: string, text: string): void {
  unsaved.add(periodKey)
  useNoteTexts.setState({ [periodKey]: text })
}

export function saveNotes(): void {
  for (const periodKey of unsaved) {
    const text = useNoteTexts.getState()[periodKey]
    if (writeJson(PREFIX + periodKey, isBlankNote(text) ? null : { text, updatedAt: new Date().toISOString() }))
      unsaved.delete(periodKey)
  }
  if (unsaved.size > 0)
    showToast('Couldn’t save your note. The text is still here.')
}

export function resetNotes(): void {
  const removed = storedPeriodKeys().map(periodKey => writeJson(PREFIX + periodKey, null))
  unsaved.clear()
  useNoteTexts.setState(storedTexts(), true)
  showToast(removed.includes(false) ? 'Couldn’t delete every note. Try again.' : 'Notes deleted')
}
