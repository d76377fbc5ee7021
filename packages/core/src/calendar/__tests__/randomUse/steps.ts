import fc from 'fast-check'

// Half the steps go to the first appointment, since faults hide in long runs of changes to one.
const which = fc.oneof(fc.constant(0), fc.nat(999))
const relative = fc.constantFrom('Ruth', 'Walter')
// The small hours are the ones that clock changes skip or repeat.
const time = fc.constantFrom('01:30', '02:30', '08:30', '10:00', '15:00', '23:30', null)
const title = fc.constantFrom('Dialysis', 'Dentist', 'Physio')
const offsets = fc.subarray([10_080, 1440, 60, 0], { maxLength: 3 })
const days = fc.integer({ min: -4, max: 4 })
const kind = fc.constantFrom('task', 'task', 'bill', 'bill', 'document')
const rule = fc.constantFrom(
  undefined,
  'FREQ=DAILY',
  'FREQ=DAILY;INTERVAL=2',
  'FREQ=WEEKLY',
  'FREQ=MONTHLY;BYMONTHDAY=-1'
)
const inDays = fc.constantFrom(-45, -3, -1, 0, 0, 1, 4, 9, 33)

function step(weight: number, type: string, fields = {}) {
  return { weight, arbitrary: fc.record({ type: fc.constant(type), on: fc.nat(1), ...fields }) }
}

const anyStep = fc.oneof(
  step(5, 'add', {
    relative,
    time,
    title,
    offsets,
    inDays: fc.constantFrom(-20, -1, 0, 0, 1, 2, 6, 200),
    everyDays: fc.constantFrom(1, 2, 7),
    count: fc.constantFrom(1, 1, 4, 10, 40, Infinity),
  }),
  step(8, 'edit', {
    which,
    near: fc.nat(3),
    scope: fc.constantFrom('one', 'following', 'all'),
    patch: fc.record({ time, title, offsets }, { requiredKeys: [] }),
  }),
  step(5, 'move', { which, near: fc.nat(2), days }),
  step(3, 'changeWeekday', { which, near: fc.nat(2), days: fc.integer({ min: 1, max: 3 }) }),
  step(3, 'callOff', { which, near: fc.nat(2), status: fc.constantFrom('skipped', 'cancelled') }),
  step(2, 'undo', { which }),
  step(1, 'remove', { which }),
  step(1, 'removeRelative', { relative }),
  step(6, 'addItem', { kind, relative, time, title, rule, inDays }),
  step(8, 'tick', { which, near: fc.constantFrom(0, 0, 1, 2), status: fc.constantFrom('done', 'done', 'skipped') }),
  step(3, 'reopen', { which, near: fc.nat(1) }),
  step(2, 'take', { which, near: fc.nat(2), taker: fc.constantFrom('Ben', 'Sam', undefined) }),
  step(3, 'reschedule', { which, inDays }),
  step(2, 'switchAutopay', { which }),
  step(1, 'ownItemOffsets', { which, offsets }),
  step(1, 'removeItem', { which }),
  step(8, 'sync'),
  step(2, 'relaunch'),
  step(1, 'renumber'),
  step(3, 'travel', { zone: fc.constantFrom('Asia/Kolkata', 'America/Los_Angeles') }),
  step(10, 'clock', { minutes: fc.constantFrom(-2000, -90, 1, 30, 60, 400, 1440, 4000, 15_000) }),
  step(2, 'clock', { minutes: fc.constantFrom(1440, 4000), byMistake: fc.constant(true) }),
  step(2, 'names', { value: fc.boolean() }),
  step(2, 'ownOffsets', { which, offsets }),
  step(3, 'copyRelative', { relative, value: fc.constantFrom(true, true, false) }),
  step(2, 'copyOne', { which, value: fc.boolean() }),
  step(1, 'chooseCalendar', { calendarId: fc.constantFrom('home', 'family') })
)

/** Its first visits are nearer than their reminder, which is where the rules are finest. */
const soonSeries = {
  relative: 'Ruth',
  time: '15:00',
  title: 'Scan',
  offsets: [10_080],
  inDays: 2,
  everyDays: 2,
  count: 20,
}
const opening = [
  { type: 'add', on: 0, ...soonSeries },
  { type: 'addItem', on: 0, kind: 'bill', relative: 'Walter', title: 'Aide', rule: 'FREQ=WEEKLY', inDays: -20 },
  { type: 'sync', on: 0 },
  { type: 'sync', on: 1 },
]

export const stories = fc
  .array(anyStep, { maxLength: 110, size: 'max' })
  .map((steps) => [
    ...opening,
    ...steps.flatMap((each) => (each.byMistake ? [each, { ...each, minutes: -each.minutes }] : each)),
  ])
