/** In pixels of the shared image. */
export const CARD_SIZE = { width: 1080, height: 1350 } as const
