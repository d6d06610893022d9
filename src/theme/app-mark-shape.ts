/** The app's mark on a 100 × 100 grid, drawn with round strokes: three bars inside an arrow that turns back. */
export const MARK_STROKES = [
  { path: 'M22.5 38A30 30 0 1 1 20.8 57M20 24.5V39H34.5', width: 6.5 },
  { path: 'M39 61V54M50.5 61V47M62 61V40', width: 7 },
]
