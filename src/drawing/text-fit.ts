import sumBy from 'lodash/sumBy'

export interface SizedText {
  text: string
  size: number
}

/** Upper bounds for the widths of Inter's characters as they are drawn, medium or bold, in ems. */
const WIDTHS: [characters: string, ems: number][] = [
  [' \u00A0ijlI', 0.28],
  ['.,:·', 0.31],
  ['frt/', 0.39],
  ['1', 0.42],
  ['\u2002–', 0.5],
  ['7aceksvxyzFJL', 0.59],
  ['235689bdghnopquE', 0.63],
  ['04×<>≈±+BPRSTZ', 0.67],
  ['ACDGHKNOQUVXY', 0.77],
  ['w', 0.84],
  ['m', 0.9],
]
const EMS = new Map(WIDTHS.flatMap(([characters, ems]) => Array.from(characters, one => [one, ems] as const)))
const WIDEST = 1.04

/** Android draws text wider than it is measured. */
const SLACK = 1.03

/** Estimated and not measured, so that every phone makes the same choices before the first frame. */
export function widthOf(pieces: readonly SizedText[]): number {
  const emsOf = (text: string): number => sumBy(Array.from(text), character => EMS.get(character) ?? WIDEST)
  return sumBy(pieces, ({ text, size }) => emsOf(text) * size * SLACK)
}

/** Ends a text that is too wide with an ellipsis. */
export function shortened<Piece extends SizedText>(piece: Piece, width: number): Piece {
  const characters = Array.from(piece.text).slice(0, Math.ceil(width / piece.size * 4))
  let { text } = piece
  while (characters.pop() !== undefined && widthOf([{ ...piece, text }]) > width)
    text = `${characters.join('')}…`
  return { ...piece, text }
}
