import uniqueId from 'lodash/uniqueId'

export const CARD_FILE_PREFIX = 'workout-recap'

/** Receiving apps cache pictures by address, so under an old name a card could show a section that has since been hidden. */
export function newCardFileName(): string {
  return `${CARD_FILE_PREFIX}-${Date.now()}-${uniqueId()}.png`
}
