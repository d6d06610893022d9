export function placeCaret(field: HTMLTextAreaElement, start: number, end: number): void {
  field.setSelectionRange(start, end)
}
