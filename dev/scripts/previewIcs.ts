import { readFile, stat } from 'node:fs/promises'
import { resolve } from 'node:path'
import { isGoingAhead, occurrencesIn, type Occurrence } from '@tendfold/core/calendar'
import { IcsError, checkIcsSize, previewImport } from '@tendfold/core/ics'
import { instantOf, isDay, isTimeZone, wallClockAt } from '@tendfold/core/time'
import { calendarImport as words } from '@tendfold/mobile/src/i18n/en/calendarImport'

const USAGE = `Usage: npm run -s preview:ics -- FILE FROM TO ZONE
FROM and TO are dates or instants, such as 2027-01-01 or 2027-01-01T05:00:00Z. ZONE is like America/New_York.`

const instantText = (instant: number): string => new Date(instant).toISOString().replace('.000', '')
const fieldsText = (fields: Record<string, string>): string =>
  Object.entries(fields)
    .map(([name, value]) => `"${name}": ${JSON.stringify(value)}`)
    .join(', ')

function lineOf({ details, allDay, timing, startAt }: Occurrence): string {
  return `\n {${fieldsText({ title: details.title, start: allDay ? timing.day : instantText(startAt) })}}`
}

/** Prints what a relative in ZONE would have on the calendar. What the preview would remark on goes to stderr. */
async function main([file, from = '', to = '', timeZone = '']: string[]): Promise<void> {
  if (!file || !isTimeZone(timeZone)) throw new Error(USAGE)
  const instantFrom = (text: string): number => (isDay(text) ? instantOf(text, '00:00', timeZone) : Date.parse(text))
  const [start, end] = [instantFrom(from), instantFrom(to)]
  if (!(start <= end)) throw new Error(USAGE)

  const path = resolve(process.env.INIT_CWD ?? '.', file)
  checkIcsSize((await stat(path)).size)
  const options = { timeZone, now: start, defaultReminderMin: 60, untitled: words.untitled }
  const { candidates, refused } = await previewImport(
    await readFile(path),
    { loaded: true, entries: new Map() },
    options
  )
  for (const { title, reason } of refused) console.error(`Not imported: ${title}: ${words.reasons[reason]}`)
  for (const { occurrence, caveats } of candidates) {
    for (const caveat of caveats) console.error(`Note: ${occurrence.details.title}: ${words.caveats[caveat]}`)
  }

  const period = { firstDay: wallClockAt(start, timeZone).day, lastDay: wallClockAt(end, timeZone).day, timeZone }
  const lines = candidates
    .flatMap(({ result }) => occurrencesIn(result, period, isGoingAhead))
    .filter(({ startAt }) => startAt >= start && startAt < end)
    .sort((first, second) => first.startAt - second.startAt || (first.details.title < second.details.title ? -1 : 1))
    .map(lineOf)
  console.log(`{${fieldsText({ from, to, timeZone })}, "occurrences": [${lines.join(',')}\n]}`)
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error instanceof IcsError ? `${words.failedTitle}. ${words.failures[error.problem]}` : error.message)
  process.exitCode = 1
})
