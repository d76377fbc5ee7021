import { describe, expect, test } from 'vitest'
import { merge, stampOf } from '..'
import { added, edited, merged } from './versions'

test('a paper is kept whole if the merge would make it expire before it was issued', () => {
  const base = added({ title: 'Passport', docType: 'identity' })
  const ann = edited('document', base, 'Ann', 10, { issuedDate: '2027-03-01' })
  const ben = edited('document', base, 'Ben', 20, { expiryDate: '2027-02-01' })
  expect(merged('document', base, ann, ben)).toEqual({ version: ben, lost: [ann] })
})

describe('an account', () => {
  const base = added({ institution: 'Harbor Bank', accountNumber: '4471', password: 'first' })
  const edit = (version, name, at, patch) => edited('account', version, name, at, patch)

  test('gets a conflict copy for each disputed field, with nothing else in it', () => {
    const { lost } = merged(
      'account',
      base,
      edit(base, 'Ann', 10, { notes: 'Ann’s', username: 'ann' }),
      edit(base, 'Ben', 20, { notes: 'Ben’s', username: 'ben' })
    )
    expect(lost.map(({ data }) => data)).toEqual([
      { institution: '', accountNumber: '', notes: 'Ann’s' },
      { institution: '', accountNumber: '', username: 'ann' },
    ])
  })

  test('is kept whole if the merge would be too large', () => {
    const long = 'é'.repeat(20_000)
    const [ann, ben] = [edit(base, 'Ann', 10, { notes: long }), edit(base, 'Ben', 20, { accountType: long })]
    expect(merged('account', base, ann, ben)).toEqual({ version: ben, lost: [ann] })
  })

  test('dates a change after the one that it replaces, whatever the clock says', () => {
    const version = edit(edit(base, 'Ann', 500, { password: 'second' }), 'Ben', 20, { password: 'third' })
    expect(stampOf(version, 'password').at).toBeGreaterThan(500)
  })

  test('keeps a change that was taken back after its reply was lost', () => {
    const sent = edit(base, 'Ann', 10, { password: 'typo' })
    const { version, lost } = merged(
      'account',
      base,
      edit(sent, 'Ann', 20, { password: 'first' }),
      edit(sent, 'Ben', 30, { notes: 'Joint' })
    )
    expect(version.data).toMatchObject({ password: 'first', notes: 'Joint' })
    expect(lost).toEqual([])
  })

  test.each([1, 16, 17, 40])('with no base, knows a version that is %i edits behind', (edits) => {
    const behind = edit(base, 'Ben', 9000, { password: 'old' })
    let latest = behind
    for (let count = 1; count <= edits; count++) latest = edit(latest, 'Ann', count, { password: `new ${count}` })
    expect(merged('account', undefined, behind, latest)).toMatchObject({ version: { data: latest.data }, lost: [] })
  })

  test('credits a version from 0.1.0, which has no stamps, only with what it changed', () => {
    const { version } = merge(
      'account',
      base,
      added({ ...base.data, notes: 'Joint' }, 'Ben', 30),
      edit(base, 'Ann', 10, { password: 'second' })
    )
    expect(['notes', 'password', 'institution'].map((key) => stampOf(version, key).by.name)).toEqual([
      'Ben',
      'Ann',
      'Olga',
    ])
  })
})
