import { randomBytes } from 'node:crypto'
import { type BlobAddress, MAX_BLOB_BYTES } from '@tendfold/api'
import { expect, it } from 'vitest'
import { family, item, newId, type Person, refusalOf, tombstone } from './family'
import { describeBoth } from './targets'

async function download({ api, files }: Person, blob: BlobAddress) {
  const size = await api.downloadBlob(blob, () => {})
  const bytes = Buffer.from(await files.read(blob.id))
  expect(size).toBe(bytes.length)
  return bytes
}

describeBoth((connect) => {
  const record = item()
  async function familyWithRecord() {
    const f = await family(connect)
    await f.write([record])
    return f
  }

  it('carries the largest blob to a viewer, and refuses one byte more', async () => {
    const f = await familyWithRecord()
    const bytes = randomBytes(MAX_BLOB_BYTES)
    const blob = await f.attach(record.id, bytes)
    expect(bytes.equals(await download(await f.join('viewer'), blob))).toBe(true)
    expect(await refusalOf(f.attach(record.id, Buffer.alloc(MAX_BLOB_BYTES + 1)))).toBe('too_large')
    expect(await f.owner.api.listBlobs(f.sectionId)).toEqual([blob.id])
  })

  it('never changes a blob, and renews the mark for a new one only', async () => {
    const f = await familyWithRecord()
    const bytes = randomBytes(10)
    const blob = await f.attach(record.id, bytes)
    const { blobMark } = await f.listed()
    await f.attach(record.id, randomBytes(5_000_000), f.owner, blob.id)
    expect(await download(f.owner, blob)).toEqual(bytes)
    expect((await f.listed()).blobMark).toBe(blobMark)
    await f.attach(record.id)
    expect((await f.listed()).blobMark).not.toBe(blobMark)
  })

  it('needs a live record, and goes with it', async () => {
    const f = await familyWithRecord()
    const child = item({ parentId: record.id })
    await f.write([child])
    const blob = await f.attach(child.id)
    await f.write([tombstone(record)])
    expect(await f.owner.api.listBlobs(f.sectionId)).toEqual([])
    expect(await refusalOf(download(f.owner, blob))).toBe('unreachable')
    expect(await refusalOf(f.attach(child.id))).toBe('not_found')
    expect(await refusalOf(f.attach(newId()))).toBe('not_found')
  })

  it('lets a stranger neither read nor replace a blob whose id they know', async () => {
    const [mine, theirs] = [await familyWithRecord(), await familyWithRecord()]
    const bytes = randomBytes(10)
    const blob = await mine.attach(record.id, bytes)
    expect(await refusalOf(download(theirs.owner, blob))).toBe('unreachable')
    expect(await refusalOf(download(theirs.owner, { ...blob, sectionId: theirs.sectionId }))).toBe('unreachable')
    await theirs.attach(record.id, randomBytes(10), theirs.owner, blob.id)
    await theirs.write([tombstone(record)])
    expect(await download(mine.owner, blob)).toEqual(bytes)
  })
})
