import { attachmentsOf, UNLOADED_CONTENT, type Item, type SectionContent } from '../items'
import { completenessOf, linesOf, type Block, type SummaryLine } from './summary'

const FRONT_DESK_KINDS = ['identity', 'insurance'] as const

/** For insurance, `files` are the photos of its card. */
export type FrontDeskLine = SummaryLine<(typeof FRONT_DESK_KINDS)[number]> & { files: Item<'attachment'>[] }

/** What a front desk asks for: the legal name and home address, and then each health insurance. */
export function summarizeFrontDesk(medical: SectionContent | undefined): Block<FrontDeskLine> {
  const lines = FRONT_DESK_KINDS.flatMap((kind) => linesOf(kind, () => true, medical)).map((line) => ({
    ...line,
    files: attachmentsOf(medical ?? UNLOADED_CONTENT, line.item.id),
  }))
  const completeness = completenessOf(
    medical,
    FRONT_DESK_KINDS.map((kind) => [kind, lines.some(({ item }) => item.type === kind)])
  )
  return { ...completeness, lines }
}
