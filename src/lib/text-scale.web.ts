/** The browser's font size setting stands in for a phone's system text size. */
export const MANUAL_TEXT_SCALE = Number.parseFloat(getComputedStyle(document.documentElement).fontSize) / 16
