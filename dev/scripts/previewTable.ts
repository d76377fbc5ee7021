import { readFile, stat } from 'node:fs/promises'
import { resolve } from 'node:path'
import { itemDataOf, KIND_NAMES, KINDS } from '@tendfold/core/items'
import { checkTableFile, previewTable, TableError, tableKindsIn, tableTextOf } from '@tendfold/core/tables'
import { fromWallMs } from '@tendfold/core/time'
import {
  describeLeftOut,
  describeRowProblem,
  describeTableError,
  nameOfColumn,
  tableWords,
} from '@tendfold/mobile/src/components/tables/tableWords'
import { tableImport as words } from '@tendfold/mobile/src/i18n/en/tableImport'

const TABLE_KINDS = KIND_NAMES.filter((kind) => tableKindsIn(KINDS[kind].section).includes(kind))
const USAGE = `Usage: npm run -s preview:table -- FILE KIND
KIND is one of ${TABLE_KINDS.join(', ')}.`

/** Prints the items that would start out ticked. What the preview would remark on goes to stderr. */
async function main([file, kindName]: string[]): Promise<void> {
  const kind = TABLE_KINDS.find((name) => name === kindName)
  if (!file || !kind) throw new Error(USAGE)
  const path = resolve(process.env.INIT_CWD ?? '.', file)
  checkTableFile({ name: file, sizeBytes: (await stat(path)).size })
  const preview = await previewTable(tableTextOf(await readFile(path)), {
    kinds: [kind],
    content: { loaded: true, entries: new Map() },
    words: tableWords,
    today: fromWallMs(Date.now()).day,
  })

  for (const remark of describeLeftOut(preview)) console.error(remark)
  for (const column of preview.columns) {
    if (column.use === 'notes' && column.example) console.error(`${words.uses.notes}: ${nameOfColumn(column)}`)
  }
  for (const row of preview.rows.filter(({ state }) => state !== 'new')) {
    const reasons = row.problems.map((problem) => describeRowProblem(row, problem)).join(' ')
    const [name] = KINDS[kind].title.map((field) => row.texts[field])
    console.error(`Not imported: row ${row.number}${name && `, ${name}`}: ${reasons || 'It repeats a row above it.'}`)
  }
  const items = preview.rows.filter(({ state }) => state === 'new').map(({ draft }) => itemDataOf(kind, draft))
  console.log(JSON.stringify(items, null, 2))
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error instanceof TableError ? `${words.failedTitle}. ${describeTableError(error)}` : error.message)
  process.exitCode = 1
})
