import escapeHtml from 'escape-html'
import type { Paper } from '../pdf'
import { styleFor } from './style'

export interface Markup {
  readonly source: string
}

type Content = Markup | string | false | undefined | Content[]

function sourceOf(content: Content): string {
  if (Array.isArray(content)) return content.map(sourceOf).join('')
  if (!content) return ''
  return typeof content === 'string' ? escapeHtml(content) : content.source
}

/** An HTML template that escapes every string put into it. Only other `Markup` goes in as it is. */
export function markup(tags: TemplateStringsArray, ...contents: Content[]): Markup {
  return { source: tags.map((tag, index) => tag + sourceOf(contents[index])).join('') }
}

/** A whole page, whose policy lets it run nothing and load nothing. */
export function htmlPage(paper: Paper, body: Content): string {
  return markup`<!DOCTYPE html><html><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>${{ source: styleFor(paper) }}</style></head><body>${body}</body></html>`.source
}
