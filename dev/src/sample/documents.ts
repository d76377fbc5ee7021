import { scanToPdf } from '@tendfold/core/pdf'
import type { NewFile } from '@tendfold/core/vault'
import { add, type Household } from './household'

async function scanOf(home: Household, heading: string, ...pages: string[][]): Promise<NewFile> {
  const drawn = await Promise.all(pages.map((lines) => home.draw({ look: 'page', heading, lines })))
  const bytes = await scanToPdf(drawn.map((page) => page.bytes))
  return {
    kind: 'scan',
    fileName: `${heading}.pdf`,
    mimeType: 'application/pdf',
    bytes,
    thumbnail: drawn[0]?.thumbnail,
  }
}

export async function fillDocumentVault(home: Household): Promise<void> {
  const directive = await scanOf(
    home,
    'Advance directive',
    ['I, Ruth Weiss, name my daughter Anna Weiss', 'to speak for me about my health care.'],
    ['Signed before two witnesses.', 'A sample, of no legal force.']
  )
  await add(
    home,
    'documents',
    'document',
    {
      title: 'Advance directive',
      docType: 'medical_directive',
      originalLocation: 'Red folder on the fridge',
      issuedDate: home.day(-900),
    },
    directive
  )
  const attorney = await scanOf(home, 'Power of attorney', [
    'I, Ruth Weiss, appoint my son Sam Weiss.',
    'A sample, of no legal force.',
  ])
  await add(
    home,
    'documents',
    'document',
    {
      title: 'Durable power of attorney',
      docType: 'power_of_attorney',
      originalLocation: 'Sam’s home safe',
      issuedDate: home.day(-900),
    },
    attorney
  )
  await add(home, 'documents', 'document', {
    title: 'Long-term care policy',
    docType: 'insurance',
    notes: 'Claims start after 90 days of care.',
  })
  await add(home, 'documents', 'document', {
    title: 'Parking permit',
    docType: 'identity',
    originalLocation: 'Glove box of Anna’s car',
    expiryDate: home.day(25),
  })
}
