import type { Locator } from '@playwright/test'
import { expect, samplePdf, test } from './support'
import { saveItem } from './support/items'
import { button, field, goBack, heading, mentioning, row, shown, startInSection } from './support/screen'
import { share } from './support/sharing'

test('offline after a restart: allergies and medications in two taps, the directive in three', async ({ phone }) => {
  const { page } = phone
  await phone.loadSampleFamily()
  await phone.setOffline(true)
  await phone.reload()
  let taps = 0
  const tap = (target: Locator) => target.click().then(() => taps++)

  await tap(button(page, /^Ruth/))
  await tap(row(page, 'Emergency summary'))
  await expect(shown(page, 'Penicillin')).toBeInViewport()
  await expect(shown(page, 'Apixaban 2.5 mg')).toBeInViewport()
  await expect(shown(page, 'Lisinopril 10 mg')).toBeVisible()
  await expect(mentioning(page, /^88 · born/)).toBeVisible()
  await expect(heading(page, 'Medications · last changed Jan 8, 2027')).toBeVisible()
  await expect(mentioning(page, /Warfarin|recorded|not shared/)).toHaveCount(0)
  expect(taps).toBe(2)

  await tap(row(page, 'Advance directive'))
  await expect(page.getByRole('img', { name: 'Page 1 of 2' })).toBeVisible()
  expect(taps).toBe(3)

  await button(page, /^(Close|Back)$/).click()
  await button(page, 'Call Anna Weiss').click()
  await expect.poll(phone.opened).toEqual([{ kind: 'url', target: 'tel:5550100142' }])
})

test('says what is not recorded, and adds it', async ({ phone: { page } }) => {
  await startInSection(page, 'Emergency summary')
  await expect(heading(page, 'No allergy recorded')).toBeVisible()
  await expect(shown(page, 'That does not mean Ruth has none.')).toBeVisible()

  await button(page, 'Add an allergy').click()
  await saveItem(page, { Label: 'Never give', Details: 'Codeine' })
  await goBack(page)
  await expect(heading(page, 'No allergy recorded by that name')).toBeVisible()
  await expect(shown(page, 'Codeine')).toBeInViewport()

  await button(page, 'Add an allergy').click()
  await expect(field(page, 'Label')).toHaveValue('Allergy')
  await saveItem(page, { Details: 'Latex' })
  await goBack(page)
  await button(page, 'Add an emergency contact').click()
  await saveItem(page, { Name: 'Sam', Phone: '555 010 0155' })
  await goBack(page)
  await expect(button(page, 'Call Sam')).toBeVisible()
  await expect(mentioning(page, /No allergy|No emergency contact/)).toHaveCount(0)
  await expect(shown(page, 'No doctor recorded')).toBeVisible()
})

test('a section that is not shared, not all here or partly unreadable never reads as empty', async ({
  phone,
  openPhone,
}) => {
  const { page } = phone
  const owner = await openPhone('owner')
  await owner.withVault((vault) => vault.createProfile({ displayName: 'Ruth', timeZone: 'America/New_York' }))
  for (const kind of ['directory', 'documents'] as const) await share(owner, phone, kind)
  await phone.setOffline(true)
  for (const name of [/^Ruth/, /^Emergency summary/]) await button(page, name).click()
  await expect(shown(page, 'No doctor recorded')).toBeVisible()
  await phone.withVault(({ store }) => {
    const { relatives, contents } = store.getState()
    const { directory, documents } = relatives[0]!.sections
    const damaged = { id: 'damaged', type: 'unreadable', parentId: null }
    Reflect.get(
      store,
      'setState'
    )({
      contents: {
        ...contents,
        [directory!.id]: { loaded: false, entries: new Map() },
        [documents!.id]: { loaded: true, entries: new Map([[damaged.id, damaged]]) },
      },
    })
  })
  await expect(shown(page, 'Allergies are not shared with you')).toBeVisible()
  await expect(shown(page, 'Medications are not shared with you')).toBeVisible()
  await expect(shown(page, 'Still opening, or not fully downloaded')).toBeVisible()
  await expect(shown(page, '1 item cannot be read')).toBeVisible()
  await expect(mentioning(page, /recorded/)).toHaveCount(0)
  await expect(button(page, /^Add/)).toHaveCount(0)
})

test('deleting a medication changes the list on that day, for a viewer too', async ({ phone, openPhone }) => {
  const { page } = phone
  await startInSection(page, 'Emergency summary')
  await button(page, 'Add a medication').click()
  await saveItem(page, { Name: 'Aspirin', Dose: '81 mg' })
  const viewer = await openPhone('viewer')
  await share(phone, viewer, 'medical')
  for (const each of [phone, viewer]) await each.advanceClock(3 * 86_400_000)
  for (const name of ['Delete medication', 'Delete']) await button(page, name).click()
  await expect(heading(page, 'Medications · last changed Jan 11, 2027')).toBeVisible()

  for (const each of [phone, viewer]) await each.sync()
  await button(viewer.page, /^Ruth/).click()
  await expect(row(viewer.page, 'Medical Log')).toContainText('0 items')
  await row(viewer.page, 'Emergency summary').click()
  await expect(heading(viewer.page, 'Medications · last changed Jan 11, 2027')).toBeVisible()
})

test('a paper whose PDF is cut off says so before it is tapped', async ({ phone }) => {
  const { page } = phone
  await startInSection(page, 'Emergency summary')
  // The app no longer lets such a file be attached, so it goes straight into the vault.
  await phone.withVault(
    (vault, whole) => {
      const parentId = vault.newId()
      const attach = (fileName, bytes) => ({
        op: 'attach',
        parentId,
        file: { kind: 'pdf', fileName, mimeType: 'application/pdf', bytes: Uint8Array.from(bytes) },
      })
      return vault.save(vault.store.getState().relatives[0].sections.documents.id, [
        { op: 'put', id: parentId, type: 'document', data: { title: 'Directive', docType: 'medical_directive' } },
        attach('Whole.pdf', whole),
        attach('Cut.pdf', whole.slice(0, -100)),
      ])
    },
    [...(await samplePdf()).buffer]
  )
  await expect(row(page, 'Incomplete file')).toHaveCount(1)
  await expect(row(page, 'Tap to read')).toHaveCount(1)
  await row(page, 'Incomplete file').click()
  await expect(mentioning(page, /Cut.pdf.* is incomplete/)).toBeVisible()
})
