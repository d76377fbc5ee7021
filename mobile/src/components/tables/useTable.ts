import {
  checkPastedTable,
  checkTableFile,
  previewTable,
  TableError,
  tableKindsIn,
  tableTextOf,
  type TableAnswers,
  type TablePreview,
} from '@tendfold/core/tables'
import { wallClockAt } from '@tendfold/core/time'
import { VaultError } from '@tendfold/core/vault'
import { useRef, useState } from 'react'
import { useServices } from '../../hooks/useServices'
import { useVault, type OpenSection } from '../../hooks/useVault'
import { t } from '../../i18n'
import { describeError, ExplainedError } from '../../i18n/describeError'
import { discardAll } from '../attachments/picking/preparing'
import { toast } from '../overlays'
import { describeTableError, tableWords } from './tableWords'

export interface OpenTable {
  name: string
  text: string
  answers: TableAnswers
  preview: TablePreview
}

type TableSource = Omit<OpenTable, 'preview'>

interface TableImport {
  table?: OpenTable
  isReading: boolean
  failure?: string
  pick(): Promise<void>
  paste(text: string): Promise<void>
  /** Reads the open table again with these answers added. */
  answer(answers: TableAnswers): Promise<void>
  close(): void
}

/** Takes a table from a file or from pasted text, and works out what it would add to a section. */
export function useTable({ section, relative }: OpenSection): TableImport {
  const vault = useVault()
  const { pickers, clock } = useServices()
  const [state, setState] = useState<Pick<TableImport, 'table' | 'isReading' | 'failure'>>({ isReading: false })
  const latest = useRef<TableSource>(undefined)
  const { table } = state

  async function read(source: TableSource): Promise<void> {
    latest.current = source
    setState({ table, isReading: true })
    await vault.load(section.id)
    const content = vault.store.getState().contents[section.id]
    if (!content) throw new VaultError('gone')
    const today = wallClockAt(clock.now(), relative.timeZone).day
    const options = { kinds: tableKindsIn(section.kind), content, words: tableWords, today }
    const preview = await previewTable(source.text, options, source.answers)
    if (latest.current === source) setState({ table: { ...source, preview }, isReading: false })
  }

  function fail(error: unknown): void {
    const failure = error instanceof TableError ? describeTableError(error) : describeError(error)
    latest.current = table
    setState({ table, isReading: false, failure })
    if (table) toast(failure)
  }

  async function readFile(): Promise<void> {
    const files = await pickers.files()
    try {
      const [file, another] = files
      if (another) throw new ExplainedError(t('calendarImport.failures.several'))
      if (!file) return
      checkTableFile(file)
      await read({ name: file.name, text: tableTextOf(await file.read()), answers: {} })
    } finally {
      await discardAll(files)
    }
  }

  async function readPasted(text: string): Promise<void> {
    checkPastedTable(text)
    await read({ name: t('tableImport.pasted'), text, answers: {} })
  }

  return {
    ...state,
    pick: () => readFile().catch(fail),
    paste: (text) => readPasted(text).catch(fail),
    async answer(answers) {
      const source = latest.current
      if (source) await read({ ...source, answers: { ...source.answers, ...answers } }).catch(fail)
    },
    close() {
      latest.current = undefined
      setState({ isReading: false })
    },
  }
}
