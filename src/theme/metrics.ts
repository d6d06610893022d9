/** A 4-point grid. */
export const GAP = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 } as const
export const CORNER = { inner: 12, panel: 16, pill: 999 } as const
export const TOUCH_SIZE = 44
export const TAB_BAR_HEIGHT = 58
export const WIDEST_PHONE = 430

/** In pixels of the shared image. */
export const CARD_SIZE = { width: 1080, height: 1350 } as const
