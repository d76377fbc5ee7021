import type { Paper } from '../pdf'

const SHEET_STYLE = `
.sheet header { display: flex; justify-content: space-between; padding-bottom: 5pt; border-bottom: 1.5pt solid }
.sheet header div { min-width: 0 }
.sheet header p { margin-top: 1pt }
.sheet h1 { font-size: 20pt }
.sheet .disclaimer { margin-top: 6pt; page-break-before: avoid }
.about { flex: none; padding-left: 16pt; text-align: right }
.about strong { font-size: 14pt; line-height: 24pt; color: #14695f }
.block { margin-top: 7pt; font-size: 10pt; line-height: 1.2 }
.block h3 { padding-bottom: 2pt; font-size: 11pt; color: #14695f; page-break-after: avoid }
.block td { padding: 1pt 6pt 1.5pt 0 }
.block td:first-child { font-weight: bold }
.block thead th { padding: 1pt 6pt 1pt 0; font-size: 8pt; color: #425956 }
.block .gap { margin: 2pt 0 }
.block .status { font-weight: bold }
.continued td { border-top-style: hidden }
.detail { font-size: 9pt; font-weight: normal }
.boxed { padding: 5pt 8pt; border: 2pt solid #b3372c; font-size: 12pt }
.boxed h3 { color: #b3372c }
.boxed td { border: 0 }
.abreast { display: flex; justify-content: space-between }
.abreast > div { width: 49% }
figure { display: inline-block; width: 50%; padding: 6pt 6pt 0 0; vertical-align: top; page-break-inside: avoid }
figure img { display: block; max-width: 210pt; max-height: 240pt }
.large h1 { font-size: 30pt }
.large header p.text, .large .block { font-size: 18pt }
.large .block { margin-top: 0 }
.large .block td { padding: 5pt 8pt 5pt 0 }
.large .detail, .large .status { font-size: 16pt }
`

/** Rules and weight carry the layout, so it survives a fax or a printer with no colour. */
export const styleFor = ({ margin }: Paper): string => `
@page { margin: ${margin}pt }
* { box-sizing: border-box; margin: 0; padding: 0 }
body { font: 10.5pt/1.35 'Helvetica Neue', Roboto, Arial, sans-serif; color: #10221f; overflow-wrap: break-word;
  font-variant-ligatures: no-common-ligatures; -webkit-text-size-adjust: none }
header { overflow: hidden }
header img { float: left; width: 64pt; height: 64pt; margin-right: 14pt; border-radius: 50%; object-fit: cover }
h1 { font-size: 24pt; line-height: 1.2 }
h2 { margin-top: 22pt; padding-bottom: 3pt; border-bottom: 1.5pt solid; font-size: 16pt; color: #14695f }
h2, .remark, .gap, thead { page-break-after: avoid; page-break-inside: avoid }
p { margin-top: 4pt }
table { width: 100%; border-collapse: collapse; table-layout: fixed }
col:first-child { width: 28% }
tr { page-break-inside: avoid }
tr.long { page-break-inside: auto }
th, td { padding: 5pt 0; border-bottom: 0.5pt solid #b9c7c4; text-align: left; vertical-align: top }
tbody th { padding-right: 12pt }
thead th { padding: 12pt 0 3pt; font-size: 9pt; text-transform: uppercase; color: #14695f }
.line { padding-left: 108pt }
.line + .line { margin-top: 2pt }
.line::after { content: ''; display: block; clear: both }
.line.long .text { clear: both; margin-left: -108pt }
.label { float: left; width: 96pt; margin-left: -108pt }
.label, .remark, .disclaimer, .heading { color: #425956 }
.text { white-space: pre-wrap; unicode-bidi: plaintext; text-align: left }
.secret { font-family: Menlo, 'DejaVu Sans Mono', monospace; font-size: 10pt }
.status { display: inline-block; margin-top: 2pt; padding: 0 4pt; border: 0.75pt solid; font-size: 9pt }
.gap { margin-top: 6pt; padding-left: 8pt; border-left: 3pt solid; font-weight: bold; color: #7a4e08 }
.notes { margin-top: 10pt }
.disclaimer { margin-top: 10pt; font-size: 9pt }
.heading { display: flex; font-size: 9pt; line-height: 14pt; white-space: nowrap }
.heading + .heading { page-break-before: always }
.heading bdi { flex: 1; max-width: max-content; overflow: hidden; text-overflow: ellipsis }
${SHEET_STYLE}`
