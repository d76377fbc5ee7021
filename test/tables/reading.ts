import { itemDataOf, type KindName, type SectionContent } from '@tendfold/core/items'
import { previewTable, type TableAnswers, type TablePreview } from '@tendfold/core/tables'
import { tableWords } from '../../mobile/src/components/tables/tableWords'

export const TODAY = '2027-03-01'

export const MEDICINES = `Ruth's pills,,,,
,,,,
Medicine,Dosage,Since,Color,Portal password
Digoxin,0.125 mg,5/23/2024,Yellow,harbor42x
Calcium,"1,200 mg",6/7/2022,,
Ear drops,,,,
`

export function preview(text: string, kinds: KindName | KindName[], answers?: TableAnswers, content?: SectionContent) {
  const section = content ?? { loaded: true, entries: new Map() }
  return previewTable(text, { kinds: [kinds].flat(), content: section, words: tableWords, today: TODAY }, answers)
}

export const itemsIn = ({ kind, rows }: TablePreview) =>
  rows.filter(({ state }) => state === 'new').map(({ draft }) => itemDataOf(kind, draft))

export const problemsIn = ({ rows }: TablePreview) =>
  rows.map(({ problems }) => problems.map(({ problem }) => problem).join())

export function longTable(size: number) {
  const rows = Array.from(
    { length: size },
    (_, index) => `Medicine ${index},"1,000 mg",Daily,3/${(index % 28) + 1}/2026,White`
  )
  return ['Drug,Strength,How often,Started,Color', ...rows].join('\r\n')
}
