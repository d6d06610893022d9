/** How much the app itself must enlarge text. A phone applies the system's text size unasked. */
export const MANUAL_TEXT_SCALE: number = 1
