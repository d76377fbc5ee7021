import type { Paper } from '../pdf'
import { htmlPage, markup, type Markup } from './markup'
import type { Sheet, SheetBlock, SheetCell } from './sheet'

/** In points. A sheet has no running heading or page number, so it needs less margin than an export. */
const SHEET_MARGIN = 36

function cellMarkup({ text, detail, warning }: SheetCell): Markup {
  return markup`<td><div class="text">${text}</div>${detail && markup`<div class="text detail">${detail}</div>`}
${warning && markup`<div class="status">${warning}</div>`}</td>`
}

function tableMarkup(columns: SheetBlock['columns'], rows: SheetBlock['rows']): Markup | undefined {
  if (rows.length === 0) return undefined
  const labels = columns.some(({ label }) => label) && columns.map(({ label }) => markup`<th>${label}</th>`)
  return markup`<table><colgroup>${columns.map(({ percent }) => markup`<col style="width: ${String(percent)}%">`)}</colgroup>
${labels && markup`<thead><tr>${labels}</tr></thead>`}
<tbody>${rows.map((cells) => markup`<tr class="${!cells[0]?.text && 'continued'}">${cells.map(cellMarkup)}</tr>`)}</tbody></table>`
}

function rowsMarkup({ columns, rows, look }: SheetBlock): Markup | undefined {
  if (look !== 'twoAbreast') return tableMarkup(columns, rows)
  const middle = Math.ceil(rows.length / 2)
  const halves = [rows.slice(0, middle), rows.slice(middle)]
  return markup`<div class="abreast">${halves.map((half) => markup`<div>${tableMarkup(columns, half)}</div>`)}</div>`
}

/** A block with nothing to say is left out, heading and all. */
export function blockMarkup(block: SheetBlock): Markup | undefined {
  const { heading, gaps = [], rows, look, pictures = [] } = block
  if (gaps.length + rows.length + pictures.length === 0) return undefined
  return markup`<section class="block ${look === 'boxed' && look}">${heading && markup`<h3>${heading}</h3>`}
${gaps.map((gap) => markup`<p class="gap">${gap}</p>`)}${rowsMarkup(block)}
${pictures.map(({ uri, caption }) => markup`<figure><img alt="" src="${uri}"><figcaption class="text detail">${caption}</figcaption></figure>`)}
</section>`
}

/** A sheet as the system's printer takes it. The footer repeats the name and date, in case it runs to a second page. */
export function layOutSheet(sheet: Sheet, size: Paper): { html: string; paper: Paper } {
  const { name, title, subtitles, dateline, blocks, footnote, largeType } = sheet
  const paper = { ...size, margin: SHEET_MARGIN }
  const body = markup`<main class="sheet ${largeType && 'large'}">
<header><div><h1 class="text">${name}</h1>${subtitles.map((line) => markup`<p class="text">${line}</p>`)}</div>
<div class="about"><strong>${title}</strong><p>${dateline}</p></div></header>
${blocks.map(blockMarkup)}
<p class="disclaimer"><bdi>${name}</bdi> · ${dateline}${footnote && ` · ${footnote}`}</p></main>`
  return { html: htmlPage(paper, body), paper }
}
