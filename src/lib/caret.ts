import type { TextInput } from 'react-native'

export function placeCaret(field: TextInput, start: number, end: number): void {
  field.setSelection(start, end)
}
