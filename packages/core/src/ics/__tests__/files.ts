export const block = (name: string, ...lines: string[]) => [`BEGIN:${name}`, ...lines, `END:${name}`].join('\r\n')
export const calendar = (...lines: string[]) => `${block('VCALENDAR', 'VERSION:2.0', ...lines)}\r\n`
export const bytesOf = (text: string) => new TextEncoder().encode(text)

/** A property with a time in New York, from "20270301T0900". */
export const local = (name: string, ...times: string[]) =>
  `${name};TZID=America/New_York:${times.map((time) => `${time}00`).join(',')}`

/** It has the UID "visit" and the title "Cardiology" unless its lines give others. */
export function event(...lines: string[]) {
  const defaults = ['UID:visit', 'SUMMARY:Cardiology'].filter(
    (line) => !lines.some((given) => given.startsWith(line.split(':')[0]!))
  )
  return block('VEVENT', ...defaults, ...lines)
}

/** A VTIMEZONE as Exchange writes one, from the days on which summer time starts and ends. */
export function zoneBlock(name: string, winter: string, summer: string, starts: string, ends: string) {
  const observance = (kind: string, from: string, to: string, days: string) =>
    block(kind, 'DTSTART:16010101T020000', `TZOFFSETFROM:${from}`, `TZOFFSETTO:${to}`, `RRULE:FREQ=YEARLY;${days}`)
  const observances = [observance('STANDARD', summer, winter, ends), observance('DAYLIGHT', winter, summer, starts)]
  return block('VTIMEZONE', `TZID:${name}`, ...observances)
}

/** Years of someone's calendar, in which one event in twenty repeats. */
export function largeCalendar(size: number) {
  const events = Array.from({ length: size }, (_, index) => {
    const day = new Date(Date.UTC(2020, 0, 1 + ((index * 37) % 3000))).toISOString().slice(0, 10).replaceAll('-', '')
    return event(
      `UID:${index}-7f3a9c1e5b2d48e6@clinic.example`,
      `SUMMARY:Visit ${index}`,
      'DTSTAMP:20270101T000000Z',
      'CREATED:20200101T000000Z',
      local('DTSTART', `${day}T0900`),
      local('DTEND', `${day}T0945`),
      'LOCATION:Lakeside Clinic\\, second floor',
      'DESCRIPTION:Please bring your insurance card and a list of all current medi\r\n cines.',
      ...(index % 20 === 0 ? ['RRULE:FREQ=WEEKLY;COUNT=30', local('EXDATE', `${day}T0900`)] : []),
      block('VALARM', 'ACTION:DISPLAY', 'TRIGGER:-PT30M')
    )
  })
  return calendar(events.join('\r\n'))
}
