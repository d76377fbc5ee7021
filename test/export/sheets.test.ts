import { createCanvas } from '@napi-rs/canvas'
import { layOutSheet } from '@tendfold/core/export'
import { readingTables } from '@tendfold/core/items'
import { paperFor } from '@tendfold/core/pdf'
import { describe, expect, it } from 'vitest'
import { chromiumPrinter } from '../../dev/printing/service'
import { NOW, usualFamily, usualWeek } from '../../mobile/src/components/sheets/__tests__/family'
import { emergencySheet } from '../../mobile/src/components/sheets/emergencySheet'
import { medicationSheet } from '../../mobile/src/components/sheets/medicationSheet'
import { insuranceBlock } from '../../mobile/src/components/sheets/parts'
import { READINGS_ON_A_PAGE, readingsSheet } from '../../mobile/src/components/sheets/readingsSheet'
import { weekSheet } from '../../mobile/src/components/sheets/weekSheet'
import { textPages } from '../support/pdfPages'

const [few, many] = [usualFamily(3), usualFamily(15)]
const card = { uri: createCanvas(1100, 825).toDataURL('image/jpeg'), caption: 'Medicare Part B' }
const cards = { ...insuranceBlock(many.medical), pictures: [card, card] }

describe.each([
  ['Letter', 'US'],
  ['A4', 'GB'],
])('on %s', (_size, country) => {
  it.each([
    ['emergency sheet with 3 medications', emergencySheet(few), /Penicillin.*Warfarin.*Anna Weiss.*1EG4-TE5-MK72/],
    ['emergency sheet with 15 medications', emergencySheet(many), /Penicillin.*Vitamin D3.*Anna Weiss.*1EG4-TE5-MK72/],
    ['list of 3 medications', medicationSheet(few), /Penicillin.*Warfarin.*Dr\. Priya Mehta/],
    ['list of 15 medications with a card', medicationSheet(many, cards), /Penicillin.*Vitamin D3.*Medicare/],
    ['table of readings', readingsSheet(few, readingTables(few.medical)[0], READINGS_ON_A_PAGE), /110\/80.*140\/80/],
    ['week', weekSheet(usualWeek(), '2027-02-01', NOW), /Monday.*Anna is driving.*Sunday/],
  ])('the %s fits one page', async (_name, sheet, words) => {
    const { html, paper } = layOutSheet(sheet, paperFor(country))
    const pdf = await chromiumPrinter.toPdf(html, paper)
    const pages = await textPages(pdf)
    expect(pages.map(({ text }) => text)).toEqual([expect.stringMatching(words)])
  })
})
