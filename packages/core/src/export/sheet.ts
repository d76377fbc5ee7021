/** All that a printed sheet says, already in the reader's words. Every string is plain text. */
export interface Sheet {
  /** The relative's name. */
  name: string
  /** What sort of sheet it is, such as "Medication list". */
  title: string
  subtitles: string[]
  /** When it was printed. */
  dateline: string
  blocks: SheetBlock[]
  footnote?: string
  largeType?: boolean
}

/** One table of a sheet. The export holds the same blocks. */
export interface SheetBlock {
  heading?: string
  /** Warnings that something is not recorded, or may be missing. */
  gaps?: string[]
  /** `percent` is the column's share of the table's width. */
  columns: { label?: string; percent: number }[]
  /** A row whose first cell is empty continues the row above, with no rule between them. */
  rows: SheetCell[][]
  /** `boxed` draws a heavy frame around it. `twoAbreast` sets the second half of its rows beside the first. */
  look?: 'boxed' | 'twoAbreast'
  /** JPEGs as `data:` URIs, printed under the table at about the size of a wallet card. */
  pictures?: { uri: string; caption: string }[]
}

export interface SheetCell {
  text: string
  /** Smaller words under the text. */
  detail?: string
  /** What a reader must not miss, such as a disputed dose. It is printed in a frame. */
  warning?: string
}
