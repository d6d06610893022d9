/** React puts a refused edit's text back only after its effects have run. */
export function placeCaret(field: HTMLTextAreaElement, start: number, end: number): void {
  queueMicrotask(() => field.setSelectionRange(start, end))
}
