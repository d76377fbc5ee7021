import type { Item } from '../items'
import type { Sheet, SheetBlock } from './sheet'

/** All that an export says, already in the reader's words. Every string is plain text. */
export interface Report {
  title: string
  /** At the top of every page, so that a loose sheet says whose it is. */
  heading: string
  subtitles: string[]
  /** A small JPEG in base64. */
  photo?: string
  notes?: string
  /** The emergency sheet, which goes before the sections. */
  opening?: Pick<Sheet, 'title' | 'subtitles' | 'blocks'>
  sections: ReportSection[]
  disclaimer: string
}

export interface ReportSection {
  title: string
  remarks: string[]
  /** Warnings that some of the section is missing from the export. */
  gaps: string[]
  groups: ReportGroup[]
  /** Tables that follow the groups, such as those of readings. */
  blocks?: SheetBlock[]
}

export interface ReportGroup {
  heading?: string
  entries: ReportEntry[]
}

export interface ReportEntry {
  title: string
  /** What a reader must not miss, such as "Stopped". */
  status?: string
  lines: ReportLine[]
  files: Item<'attachment'>[]
}

/** One with no value is not printed. */
export interface ReportLine {
  label: string
  value: string | undefined
  /** Printed in a fixed-width font, because someone will copy it letter by letter, as with an account number. */
  secret?: boolean
}

export type Omission = 'locked' | 'damaged' | 'undrawn' | 'otherType' | 'notHere' | 'notChosen'

/** An attachment's number in the PDF (1 for the first after the text), or the reason why it was left out. */
export type FileFate = number | Omission

export interface ReportFile {
  attachment: Item<'attachment'>
  /** The title of what it is attached to. */
  owner: string
  fate: FileFate
}

export interface ReportWords {
  maker: string
  omittedFile: string
  omittedFiles: string
  fate(fate: FileFate): string
  page(page: number, pages: number): string
}
