import { isDeepStrictEqual } from 'node:util'
import { textIn, textsOf } from './fields'
import type { Ledger, Saved } from './ledger'
import type { Phone } from './phone'
import type { World } from './world'

const holdersOf = ({ phones, sectionId }: World) => phones.filter(({ state }) => state.sections[sectionId])

function* disagreements(world: World) {
  const viewOn = (phone: Phone) => new Map(world.entriesOn(phone).map((entry) => [entry.id, entry]))
  const expected = viewOn(world.owners[0])
  for (const phone of holdersOf(world)) {
    const view = viewOn(phone)
    for (const id of new Set([...expected.keys(), ...view.keys()])) {
      if (!isDeepStrictEqual(view.get(id), expected.get(id))) yield `${phone.name} disagrees about ${id}`
    }
    for (const { id, parentId, pending, type } of view.values()) {
      if (pending) yield `${phone.name} still waits to send ${id}`
      if (type === 'unreadable') yield `${phone.name} cannot read ${id}`
      const deleted = [id, parentId ?? id].some((each) => world.ledger.deletedIds.has(each))
      if (deleted && type !== 'dismissed') yield `${phone.name} shows the deleted ${id}`
    }
  }
  for (const { name, state } of world.phones) if (state.syncProblem) yield `${name} reports ${state.syncProblem}`
}

/** Two edits of this field were made over the same text, so one of them did not see the other. */
function isDisputed(ledger: Ledger, { itemId, field }: Saved) {
  const seen = ledger.saved.filter((each) => each.itemId === itemId && each.field === field).map(({ over }) => over)
  return new Set(seen).size < seen.length
}

function* lostEdits({ entriesOn, ledger, owners, phones, sectionId }: World) {
  const shown = new Set(entriesOn(owners[0]).flatMap(textsOf))
  const heldBy = (some: readonly Phone[], text: string) => some.some((phone) => ledger.held.get(phone)!.has(text))
  const successors = ({ text }: Saved) => ledger.saved.filter(({ over }) => over === text)

  /** Current, a conflict copy, deleted, dismissed, or replaced by someone who saw it with an edit that took effect. */
  const tookEffect = (saved: Saved): boolean =>
    shown.has(saved.text) ||
    ledger.deletedIds.has(saved.itemId) ||
    ledger.discarded.has(saved.text) ||
    successors(saved).some(tookEffect)
  /** The server lost it, and every phone that had it was made to give up the section. */
  const noCopyLeft = (saved: Saved) => saved.beforeRestore && !heldBy(phones, saved.text)
  const isExplained = (saved: Saved): boolean =>
    ledger.handedBack.has(saved.text) || saved.countedUnsent || noCopyLeft(saved) || successors(saved).some(isExplained)

  /** The field holds this text, or one that someone wrote over it knowingly. */
  const stands = (saved: Saved): boolean =>
    textIn(owners[0].state.contents[sectionId]!.entries.get(saved.itemId), saved.field!) === saved.text ||
    successors(saved).some(stands)

  for (const saved of ledger.saved) {
    // Nothing excuses the loss of what has reached an owner.
    if (!heldBy(owners, saved.text) && isExplained(saved)) continue
    if (!tookEffect(saved)) yield `${saved.text} is lost`
    const mustStand = saved.field && !ledger.deletedIds.has(saved.itemId) && !isDisputed(ledger, saved)
    if (mustStand && !stands(saved)) yield `${saved.text} is not current, though nobody else touched its field`
  }
}

function* needlessCopies({ entriesOn, ledger, owners }: World) {
  for (const copy of entriesOn(owners[0]).filter(
    ({ type, isConflictCopy }) => type !== 'attachment' && isConflictCopy
  )) {
    const edits = ledger.saved.filter(({ itemId, bytes }) => itemId === copy.parentId && !bytes)
    const alone = edits.every(({ author, text }) => author === edits[0]!.author && !ledger.handedBack.has(text))
    if (alone) yield `${copy.parentId} has a conflict copy, though one device made every edit`
    const isPlain = (saved: Saved) =>
      !saved.beforeRestore && !saved.countedUnsent && !ledger.handedBack.has(saved.text) && !isDisputed(ledger, saved)
    if (edits.every(isPlain)) yield `${copy.parentId} has a conflict copy, though no field was disputed`
  }
}

async function* lostFiles(world: World) {
  const { ledger, sectionId } = world
  const holders = holdersOf(world)
  const writers = holders.filter(({ state }) => state.sections[sectionId]!.role !== 'viewer')
  for (const phone of holders) {
    for (const entry of world.entriesOn(phone)) {
      if (entry.type !== 'attachment' || entry.isConflictCopy || entry.data.removed) continue
      const saved = ledger.saved.find(({ text }) => text === entry.data.fileName)!
      for (const part of saved.bytes!.thumbnail ? (['file', 'thumbnail'] as const) : (['file'] as const)) {
        const bytes = await phone.vault.readFile(entry, part).catch(() => undefined)
        const withinReach = [phone, ...writers].some((each) => ledger.held.get(each)!.has(entry.data[part]!.id))
        // A thumbnail is made from its file, so nobody is told of one that stayed behind.
        const explained =
          part === 'thumbnail' || saved.beforeRestore || saved.countedUnsent || ledger.handedBack.has(saved.text)
        if (bytes && Buffer.compare(bytes, saved.bytes![part]!)) yield `${phone.name} has wrong bytes for ${saved.text}`
        if (!bytes && (withinReach || !explained)) yield `${phone.name} lacks the ${part} of ${saved.text}`
      }
    }
  }
}

function* wrongShares({ ledger, members, owners, sectionId }: World) {
  const [list = [], tablets] = owners.map(({ state }) => state.sections[sectionId]?.participants)
  if (!isDeepStrictEqual(list, tablets)) yield 'the owner’s devices list different people'
  for (const { name, state } of owners) if (Object.keys(state.sections).length !== 6) yield `${name} lacks a section`
  for (const { shareId, member, roles, accepted, ended } of ledger.invited) {
    const listed = list.find((participant) => participant.shareId === shareId)
    if (ended === 'done' && listed) yield `${member.name}’s ended share is back as ${listed.status}`
    if (accepted && !ended && listed?.status !== 'accepted') yield `${member.name}’s share is lost`
    if (listed && !roles.includes(listed.role)) yield `${member.name}’s last change of role is lost`
  }
  for (const { name, state } of members) {
    const given = list.filter((each) => each.name === name && each.status === 'accepted').map(({ role }) => role)
    const held = Object.values(state.sections).map(({ role }) => role)
    if (!isDeepStrictEqual(held, given.sort().slice(0, 1))) yield `${name} is [${held}] but was made [${given}]`
  }
}

async function* leftovers({ ledger, phones, sectionId }: World) {
  for (const { name, state, sqlite, files } of phones) {
    if (state.sections[sectionId] && !ledger.profileDeleted) continue
    const rows = sqlite.exec('SELECT 1 FROM records UNION ALL SELECT 1 FROM blobs')
    const kept = [state.relatives, rows, await files.list(), state.notices.filter(({ type }) => type === 'refused')]
    if (kept.flat().length > 0) yield `${name} holds something of a section that is gone`
  }
}

/** Everything that is wrong at the end of a story, judged from the ledger and from what each phone shows. */
export async function judge(world: World) {
  const checks = world.ledger.profileDeleted ? [] : [lostEdits, needlessCopies, lostFiles, wrongShares]
  const faults: string[] = []
  for (const check of [disagreements, leftovers, ...checks]) for await (const fault of check(world)) faults.push(fault)
  return faults
}
