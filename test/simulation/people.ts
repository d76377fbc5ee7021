import { MAX_BATCH_CHARS, type MemberRole } from '@tendfold/api'
import type { Item, ItemType } from '@tendfold/core/items'
import { inviteToSection } from '../sharing/share'
import { changeOf, dataWith, EDITED_TYPES, FIELDS, textIn, textsOf } from './fields'
import type { Invited } from './ledger'
import type { Phone } from './phone'
import type { World } from './world'

function pickItem<Type extends ItemType>(world: World, phone: Phone, types: Type[], copy = false) {
  const items = world.entriesOn(phone).filter((entry) => types.includes(entry.type) && entry.isConflictCopy === copy)
  return world.dice.pick(items) as Item<Type> | undefined
}

export async function add({ dice, ledger, log, newText, sectionId }: World, author: Phone) {
  const [id, type, text] = [author.vault.newId(), dice.pick(EDITED_TYPES)!, newText(author)]
  await author.vault.save(sectionId, [{ op: 'put', id, type, data: dataWith(type, text) }])
  log(`  saved ${text} as ${id}`)
  ledger.saved.push({ text, author, itemId: id, field: FIELDS[type][0] })
}

/** Makes the queue three batches long. Ids are random, so the story's other edits fall in any of the three. */
export async function fillQueue({ dice, ledger, log, phones, sectionId }: World) {
  const author = dice.pick(phones.filter(({ state }) => (state.sections[sectionId]?.role ?? 'viewer') !== 'viewer'))
  if (!author) return
  log(`${author.name}: fillQueue`)
  const data = { docType: 'other', notes: 'x'.repeat(60_000) }
  const ids = Array.from({ length: Math.ceil((2 * MAX_BATCH_CHARS) / data.notes.length) }, author.vault.newId)
  await author.vault.save(
    sectionId,
    ids.map((id) => ({ op: 'put', id, type: 'document', data: { ...data, title: id } }))
  )
  for (const id of ids) ledger.saved.push({ text: id, author, itemId: id })
}

export function openForm(world: World, phone: Phone) {
  const item = pickItem(world, phone, EDITED_TYPES)
  if (item) world.forms.set(phone, item)
}

export async function edit(world: World, author: Phone) {
  const seen = world.forms.get(author) ?? pickItem(world, author, EDITED_TYPES)
  world.forms.delete(author)
  if (!seen) return
  const field = world.dice.pick(FIELDS[seen.type])!
  const [text, over] = [field === 'time' ? world.newTime() : world.newText(author), textIn(seen, field)]
  await author.vault.save(world.sectionId, [changeOf(seen, field, text)])
  world.log(`  saved ${text} over ${over} as the ${field} of ${seen.id}`)
  world.ledger.saved.push({ text, author, itemId: seen.id, field, over })
}

export async function attach(world: World, author: Phone) {
  const { dice, ledger, sectionId } = world
  const item = pickItem(world, author, EDITED_TYPES)
  if (!item) return
  const text = world.newText(author)
  const [bytes, thumbnail] = [dice.bytes(1 + dice.below(3000)), dice.chance(0.3) ? dice.bytes(100) : undefined]
  const file = { kind: 'photo' as const, fileName: text, mimeType: 'image/jpeg', bytes, thumbnail }
  await author.vault.save(sectionId, [{ op: 'attach', parentId: item.id, file }])
  world.log(`  attached ${text} to ${item.id}`)
  ledger.saved.push({ text, author, itemId: item.id, bytes: { file: bytes, thumbnail } })
}

function noteDiscarded({ ledger, owners, log }: World, phone: Phone, item: Item) {
  log(`  discarded ${item.id}`)
  for (const text of textsOf(item)) ledger.discarded.add(text)
  if (owners.includes(phone)) ledger.deletedIds.add(item.id)
}

export async function detach(world: World, phone: Phone) {
  const attachment = pickItem(world, phone, ['attachment'])
  if (!attachment) return
  await phone.vault.save(world.sectionId, [{ op: 'detach', attachment }])
  noteDiscarded(world, phone, attachment)
}

export async function dismissCopy(world: World, phone: Phone) {
  const conflictCopy = pickItem(world, phone, EDITED_TYPES, true)
  if (!conflictCopy) return
  await phone.vault.save(world.sectionId, [{ op: 'dismiss', conflictCopy }])
  noteDiscarded(world, phone, conflictCopy)
}

export async function deleteItem(world: World, owner: Phone) {
  const item = pickItem(world, owner, EDITED_TYPES)
  if (!item) return
  await owner.vault.save(world.sectionId, [{ op: 'delete', item }])
  noteDiscarded(world, owner, item)
}

export async function deleteProfile({ ledger, profileId }: World, owner: Phone) {
  await owner.vault.deleteProfile(profileId)
  ledger.profileDeleted = true
}

/** Invites someone who has no share, and has them accept. Either half may fail, and is taken up the next time. */
export async function join({ dice, ledger, owners, sectionId }: World, member: Phone, first?: MemberRole) {
  let invited = ledger.invited.find((each) => each.member === member && !each.ended)
  if (!invited) {
    const [owner, role] = first ? [owners[0], first] : [dice.pick(owners)!, dice.pick(['editor', 'viewer'] as const)!]
    invited = { member, roles: [role], ...(await inviteToSection(owner.vault, sectionId, { name: member.name, role })) }
    ledger.invited.push(invited)
  }
  if (invited.accepted) return
  await member.vault.sharing.accept(invited.link)
  invited.accepted = true
}

function pickParticipant({ dice, sectionId }: World, owner: Phone) {
  const participants = [...(owner.state.sections[sectionId]?.participants ?? [])]
  return dice.pick(participants.sort((a, b) => (a.shareId < b.shareId ? -1 : 1)))
}

export async function changeRole(world: World, owner: Phone) {
  const { shareId, role } = pickParticipant(world, owner) ?? {}
  if (!shareId) return
  const chosen = role === 'editor' ? 'viewer' : 'editor'
  await owner.vault.sharing.setRole(world.sectionId, shareId, chosen)
  const roles = world.ledger.invited.find((each) => each.shareId === shareId)?.roles
  roles?.splice(0, roles.lastIndexOf(chosen))
}

async function end(shares: Invited[], ending: Promise<unknown>) {
  for (const share of shares) share.ended ??= 'tried'
  await ending
  for (const share of shares) share.ended = 'done'
}

export async function remove(world: World, owner: Phone) {
  const { shareId } = pickParticipant(world, owner) ?? {}
  const shares = world.ledger.invited.filter((each) => each.shareId === shareId)
  if (shareId) await end(shares, owner.vault.sharing.remove(world.sectionId, [shareId]))
}

export async function leave({ ledger, sectionId }: World, member: Phone) {
  const shares = ledger.invited.filter((each) => each.member === member && each.ended !== 'done')
  // With two invitations in play, only the app would know which of them the person is giving up.
  if (shares.length === 1 && shares[0]!.accepted) await end(shares, member.vault.sharing.leave(sectionId))
}
