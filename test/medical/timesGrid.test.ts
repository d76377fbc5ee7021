import { changeDose, firstCourse, takenOn } from '@tendfold/core/items'
import { gridEdits, gridLines } from '@tendfold/core/pillBox'
import { expect, test } from 'vitest'
import { family } from '../journal/family'

test.each([undefined, { at: { morning: {} } }])(
  'the grid also sets the times of a planned dose, which had %j',
  async (times) => {
    const { ann, known, sectionId } = await family('medical')
    const course = changeDose(firstCourse({ dose: '2.5 mg', times }), { from: '2027-03-08', dose: '4 mg', times })
    const id = await known('medication', { name: 'Warfarin', ...course })
    const lines = gridLines(ann.device.vault.store.getState().contents[sectionId]!, '2027-03-01')
    await ann.save(...gridEdits(lines, [['evening'], ['evening']]))
    expect(['2027-03-07', '2027-03-08'].map((day) => takenOn(ann.item(id).data, day).doses)).toMatchObject([
      [{ time: 'evening', dose: '2.5 mg' }],
      [{ time: 'evening', dose: '4 mg' }],
    ])
  }
)
