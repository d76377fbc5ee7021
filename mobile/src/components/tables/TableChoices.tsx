import { KINDS, revisedData } from '@tendfold/core/items'
import { saveTable, type TableAnswers, type TableRow } from '@tendfold/core/tables'
import { wallClockAt } from '@tendfold/core/time'
import { useMemo, type ReactElement } from 'react'
import { useNow } from '../../hooks/useNow'
import { showOutcome } from '../../hooks/useSaveEdits'
import { useVault, type OpenSection } from '../../hooks/useVault'
import { t } from '../../i18n'
import { PreviewList } from '../importing/PreviewList'
import { PreviewRow, type Tick } from '../importing/PreviewRow'
import { toast } from '../overlays'
import { Icon, Row } from '../ui'
import { correctRow } from './correctRow'
import { linesOfRow, titleOfRow } from './rowWords'
import { TableQuestions } from './TableQuestions'
import { describeRowProblem } from './tableWords'
import type { OpenTable } from './useTable'

interface TableChoicesProps {
  open: OpenSection
  table: OpenTable
  /** An answer is still being applied, so the rows are about to change. */
  isReading: boolean
  onAnswer(answers: TableAnswers): void
}

const GROUPS: TableRow['state'][] = ['refused', 'new', 'held', 'repeated']

export function TableChoices({
  open: { section, relative, isOwner },
  table,
  isReading,
  onAnswer,
}: TableChoicesProps): ReactElement {
  const vault = useVault()
  const today = wallClockAt(useNow(), relative.timeZone).day
  const { kind, rows } = table.preview
  const choosable = useMemo(() => rows.filter(({ state }) => state !== 'refused'), [rows])
  const groups = useMemo(
    () =>
      GROUPS.map((key) => {
        const own = rows.filter(({ state }) => state === key)
        return { key, rows: own, heading: t(`tableImport.groups.${key}`, { count: own.length }) }
      }),
    [rows]
  )

  async function correct(row: TableRow): Promise<void> {
    const texts = await correctRow(kind, row)
    const { corrections } = table.answers
    if (texts) onAnswer({ corrections: { ...corrections, [row.number]: { ...corrections?.[row.number], ...texts } } })
  }

  async function save(chosen: TableRow[]): Promise<void> {
    const { undo } = await saveTable(vault, section.id, { kind, rows: chosen, today })
    const takeBack = (): Promise<void> => vault.save(section.id, undo).then(() => toast(t('tableImport.undone')))
    showOutcome(t('tableImport.saved', { count: chosen.length }), isOwner ? takeBack : undefined)
  }

  function renderRow(row: TableRow, tickOf: (row: TableRow) => Tick): ReactElement {
    const title = titleOfRow(kind, row)
    if (row.state !== 'refused') {
      const caveats = row.state === 'held' ? [t('tableImport.heldCaveat')] : []
      return <PreviewRow title={title} lines={linesOfRow(kind, row)} caveats={caveats} tick={tickOf(row)} />
    }
    const place = t('tableImport.row', { number: row.number })
    return (
      <Row
        leading={<Icon name="alert-circle" size={24} tone="attention" />}
        overline={title && place}
        title={title || place}
        subtitle={row.problems.map((problem) => describeRowProblem(row, problem)).join('\n')}
        onPress={() => correct(row)}
      />
    )
  }

  return (
    <PreviewList
      sourceName={table.name}
      isOutdated={isReading}
      groups={groups}
      choosable={choosable}
      keyOf={({ number }) => `${kind}/${number}`}
      isSuggested={({ state }) => state === 'new'}
      canRing={({ draft }) => !!KINDS[kind].dates?.(revisedData(kind, undefined, draft, today))?.due}
      renderRow={renderRow}
      saveLabel={(count) => t('tableImport.save', { count })}
      onSave={save}
    >
      <TableQuestions table={table} onAnswer={onAnswer} />
    </PreviewList>
  )
}
