export const NOTE_LIMIT = 2000

/** Counts code points, so that a character outside the basic plane is one, not two. */
export function noteLength(text: string): number {
  return Array.from(text).length
}

export function isBlankNote(text: string): boolean {
  return text.trim() === ''
}
