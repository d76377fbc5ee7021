import { textsOf } from './fields'
import type { Host } from './host'
import { judge } from './oracle'
import * as people from './people'
import type { Phone } from './phone'
import { createWorld, DAY, START, type World } from './world'

const STEPS = 70
/** A long queue is slow to play, so only one story in this many has one. */
const LONG_QUEUE_EVERY = 5
const MAX_CALM_ROUNDS = 10
const CLOCKS = [0, START - 400 * DAY, START - DAY, START, START + DAY, Date.parse('2999-01-01')]

type Event = [
  weight: number,
  who: 'phones' | 'owners' | 'members',
  (world: World, phone: Phone) => Promise<void> | void,
]

const EVENTS = {
  sync: [26, 'phones', (_, phone) => phone.vault.sync()],
  add: [4, 'phones', people.add],
  edit: [26, 'phones', people.edit],
  openForm: [4, 'phones', people.openForm],
  attach: [5, 'phones', people.attach],
  detach: [1.5, 'phones', people.detach],
  dismissCopy: [4, 'phones', people.dismissCopy],
  deleteItem: [1.2, 'owners', people.deleteItem],
  deleteProfile: [0.12, 'owners', people.deleteProfile],
  changeRole: [4, 'owners', people.changeRole],
  remove: [1, 'owners', people.remove],
  leave: [0.6, 'members', people.leave],
  join: [4, 'members', people.join],
  wrongClock: [2, 'phones', ({ dice }, phone) => void (phone.now = dice.pick(CLOCKS)!)],
  dieSoon: [2, 'phones', ({ dice }, phone) => void (phone.transactionsLeft = 1 + dice.below(6))],
} satisfies Record<string, Event>
const WEIGHTS = Object.fromEntries(Object.entries(EVENTS).map(([name, [weight]]) => [name, weight]))

/** The database and the folder may each come from any backup, stay as they are, or be lost. */
async function restoreServer({ backups, dice, host, ledger, log }: World) {
  const kind = dice.weighted({ whole: 5, emptied: 1.5, mismatched: 2, folderOnly: 1 })
  log(`the server is restored: ${kind}`)
  const backup = kind === 'emptied' ? host.empty : dice.pick(backups)!
  const present = await host.backUp()
  await host.restore({
    rows: (kind === 'folderOnly' ? present : backup).rows,
    files: (kind === 'mismatched' ? dice.pick([...backups, present])! : backup).files,
  })
  for (const saved of ledger.saved) saved.beforeRestore = true
}

async function opening(world: World) {
  const { backups, begin, dice, host, members, owners, wire } = world
  for (const scene of [
    () => people.add(world, owners[0]).then(() => owners[0].vault.sync()),
    () => people.join(world, members[0], 'editor'),
    () => people.add(world, owners[0]).then(() => people.join(world, members[1], 'viewer')),
  ]) {
    begin(scene())
    await wire.drain()
    backups.push(await host.backUp())
  }
  for (const owner of owners) if (dice.chance(0.7)) begin(owner.vault.sync())
  await wire.drain()
}

async function trouble(world: World) {
  const { backups, begin, dice, host, log, phones, wire } = world
  wire.faultRate = dice.pick([0.03, 0.1, 0.25])!
  const restoreRate = dice.pick([0, 0.03, 0.06, 0.06])!
  const longQueueStep = world.seed % LONG_QUEUE_EVERY === 0 ? dice.below(STEPS / 2) : undefined
  for (let step = 0; step < STEPS; step++) {
    if (step === longQueueStep) begin(people.fillQueue(world))
    const name = dice.weighted(WEIGHTS) as keyof typeof EVENTS
    const [, who, act]: Event = EVENTS[name]
    const actor = dice.pick(world[who])!
    log(`${actor.name}: ${name}`)
    begin(act(world, actor))
    await wire.move(dice.pick([0, 2, 6, 30])!)

    wire.serverTime += 1000
    for (const phone of phones) {
      phone.now += 1000
      if (!phone.alive || dice.chance(0.005)) await world.restart(phone)
    }
    if (dice.chance(0.1)) wire.releaseStragglers()
    if (dice.chance(0.02)) await host.sweep()
    if (dice.chance(restoreRate)) backups.push(await host.backUp())
    if (dice.chance(restoreRate)) await restoreServer(world)
  }
}

/** Everyone syncs over a sound line until each sync is a single request. */
async function calm({ begin, log, phones, wire }: World) {
  for (let round = 0; round < MAX_CALM_ROUNDS; round++) {
    log('everyone syncs')
    const before = wire.served
    for (const phone of phones) begin(phone.vault.sync())
    await wire.drain()
    if (wire.served - before === phones.length) return
  }
  throw new Error('Sync never comes to rest')
}

async function ending(world: World) {
  world.wire.faultRate = 0
  for (const phone of world.phones) phone.transactionsLeft = Infinity
  world.wire.releaseStragglers()
  await world.wire.drain()
  await calm(world)
  world.log('eight days pass')
  world.wire.serverTime += 8 * DAY
  for (const phone of world.phones) phone.now += 8 * DAY
  await calm(world)
  for (const phone of world.phones) world.log(`${phone.name} shows ${world.entriesOn(phone).map(textsOf).join(' | ')}`)
}

/** Plays one seed's story. It passed if `faults` is empty. */
export async function playStory(host: Host, seed: number) {
  const lines: string[] = []
  const world = await createWorld(host, seed, (line) => void lines.push(line))
  try {
    for (const part of [opening, trouble, ending]) await part(world)
    return { lines, faults: [...world.surprises.map(String), ...(await judge(world))] }
  } catch (error) {
    return { lines, faults: [String(error)] }
  } finally {
    for (const phone of world.phones) phone.sqlite.close()
  }
}
