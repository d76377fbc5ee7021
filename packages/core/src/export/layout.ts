import type { Paper } from '../pdf'
import { htmlPage, markup, type Markup } from './markup'
import type { Report, ReportEntry, ReportFile, ReportGroup, ReportLine, ReportSection, ReportWords } from './report'
import { blockMarkup } from './sheetLayout'

/** A longer entry may run over a page's end. Keeping it whole would leave most of a page empty. */
const MOST_LINES_KEPT_WHOLE = 14
const CHARACTERS_IN_A_LINE = 50
/** A longer value goes under its label, where it has more width. */
const MOST_CHARACTERS_BESIDE_A_LABEL = 300

type LinesOf = (entry: ReportEntry) => ReportLine[]

function heightOf(lines: ReportLine[]): number {
  const paragraphs = lines.flatMap(({ value = '' }) => value.split('\n'))
  return paragraphs.reduce((sum, { length }) => sum + 1 + Math.floor(length / CHARACTERS_IN_A_LINE), 0)
}

function lineMarkup({ label, value = '', secret }: ReportLine): Markup {
  const text = markup`<div class="text ${secret && 'secret'}">${value}</div>`
  const isLong = value.length > MOST_CHARACTERS_BESIDE_A_LABEL
  return label ? markup`<div class="line ${isLong && 'long'}"><div class="label">${label}</div>${text}</div>` : text
}

function rowMarkup({ title, status }: ReportEntry, lines: ReportLine[]): Markup {
  return markup`<tr class="${heightOf(lines) > MOST_LINES_KEPT_WHOLE && 'long'}">
<th><div class="text">${title}</div>${status && markup`<div class="status">${status}</div>`}</th>
<td>${lines.map(lineMarkup)}</td></tr>`
}

function groupMarkup({ heading, entries }: ReportGroup, linesOf: LinesOf): Markup | undefined {
  if (entries.length === 0) return undefined
  return markup`<table><colgroup><col><col></colgroup>
${heading && markup`<thead><tr><th colspan="2">${heading}</th></tr></thead>`}
<tbody>${entries.map((entry) => rowMarkup(entry, linesOf(entry)))}</tbody></table>`
}

function sectionMarkup({ title, gaps, remarks, groups, blocks }: ReportSection, linesOf: LinesOf): Markup {
  return markup`<h2>${title}</h2>
${gaps.map((gap) => markup`<p class="gap">${gap}</p>`)}
${remarks.map((remark) => markup`<p class="remark">${remark}</p>`)}
${groups.map((group) => groupMarkup(group, linesOf))}
${blocks?.map(blockMarkup)}`
}

function omissionsOf(files: ReportFile[], words: ReportWords): ReportSection[] {
  const entries = files
    .filter(({ fate }) => typeof fate !== 'number')
    .map(({ attachment, owner }) => ({ title: owner, lines: [], files: [attachment] }))
  return entries.length > 0 ? [{ title: words.omittedFiles, gaps: [], remarks: [], groups: [{ entries }] }] : []
}

function fileLine({ attachment: { data }, fate }: ReportFile, words: ReportWords): ReportLine {
  return typeof fate === 'number'
    ? { label: words.fate(fate), value: data.fileName }
    : { label: words.omittedFile, value: `${data.fileName}\n${words.fate(fate)}` }
}

export function reportHtml(report: Report, files: ReportFile[], words: ReportWords, paper: Paper): string {
  const { title, subtitles, photo, notes, opening, sections, disclaimer } = report
  const fileLines = new Map(files.map((file) => [file.attachment, fileLine(file, words)]))
  const linesOf: LinesOf = (entry) => [
    ...entry.lines.filter(({ value }) => value),
    ...entry.files.flatMap((file) => fileLines.get(file) ?? []),
  ]
  return htmlPage(paper, [
    markup`<header>${photo && markup`<img alt="" src="data:image/jpeg;base64,${photo}">`}
<h1 class="text">${title}</h1>${subtitles.map((line) => markup`<p>${line}</p>`)}</header>`,
    notes && markup`<p class="notes text">${notes}</p>`,
    markup`<p class="disclaimer">${disclaimer}</p>`,
    opening && sectionMarkup({ ...opening, remarks: opening.subtitles, gaps: [], groups: [] }, linesOf),
    [...sections, ...omissionsOf(files, words)].map((section) => sectionMarkup(section, linesOf)),
  ])
}

/**
 * The running headings, each alone on a page: first the one for the report's text, then one for each attachment.
 * `Binder` stamps them onto the real pages.
 */
export function headingsHtml({ heading }: Report, files: ReportFile[], words: ReportWords, paper: Paper): string {
  const captions = files
    .filter(({ fate }) => typeof fate === 'number')
    .map(({ attachment, owner, fate }) => [words.fate(fate), owner, attachment.data.fileName])
  const lineOf = (caption: string[]): Markup =>
    markup`<div class="heading"><bdi>${heading}</bdi>${caption.map((part) => markup`&nbsp;·&nbsp;<bdi>${part}</bdi>`)}</div>`
  return htmlPage(paper, [[], ...captions].map(lineOf))
}
