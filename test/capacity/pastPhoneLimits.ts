// Goes past each of the phone's limits, and prints the refusals. It is a program so that it can have a heap cap.
import { MAX_FILE_BYTES, MAX_RECORD_BYTES } from '@tendfold/api'
import { MAX_ICS_BYTES } from '@tendfold/core/ics'
import { MAX_ATTACHMENTS } from '@tendfold/core/items'
import type { Edit } from '@tendfold/core/vault'
import { event, local } from '../../packages/core/src/ics/__tests__/files'
import { read, readBytes } from '../../packages/core/src/ics/__tests__/reading'
import { openDevice } from '../support/device'
import { photo } from '../sync/household'

const { vault } = await openDevice()
await vault.createProfile({ displayName: 'Ruth', timeZone: 'America/New_York' })
const sectionId = vault.store.getState().relatives[0]!.sections.directory!.id
const id = vault.newId()

const outcomeOf = (work: Promise<unknown>) =>
  work.then(
    () => 'accepted',
    (error) => error.code ?? error.problem
  )
const save = (...edits: Edit[]) => outcomeOf(vault.save(sectionId, edits))
const contact = (notes: string): Edit => ({
  op: 'put',
  id,
  type: 'contact',
  data: { name: 'Anna', category: 'other', notes },
})
const file = (size: number): Edit => ({ op: 'attach', parentId: id, file: { ...photo(), bytes: new Uint8Array(size) } })
const START = local('DTSTART', '20270301T0900')
const visit = `${event(START)}\r\n`

const outcomes = {
  record: await save(contact('n'.repeat(100 * MAX_RECORD_BYTES))),
  file: await save(contact(''), file(10 * MAX_FILE_BYTES)),
  files: await save(contact(''), ...Array(MAX_ATTACHMENTS + 1).fill(file(MAX_FILE_BYTES))),
  calendar: await outcomeOf(readBytes(new Uint8Array(20 * MAX_ICS_BYTES))),
  events: await outcomeOf(read(visit.repeat((MAX_ICS_BYTES - 100) / visit.length))),
  repeat: (await read(event(START, 'RRULE:FREQ=SECONDLY'))).refused,
  afterwards: await save(contact(''), file(MAX_FILE_BYTES)),
}
await vault.pause()
console.log(JSON.stringify(outcomes))
