import uniqueId from 'lodash/uniqueId'

export const CARD_FILE_PREFIX = 'workout-recap'

/** Receiving apps cache pictures by address, so an old name could bring back a section that is now hidden. */
export function newCardFileName(): string {
  return `${CARD_FILE_PREFIX}-${Date.now()}-${uniqueId()}.png`
}
