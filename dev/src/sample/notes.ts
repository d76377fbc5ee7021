import type { ItemData } from '@tendfold/core/items'
import { add, type Household } from './household'

type Written = Pick<ItemData<'note'>, 'at' | 'authorName'>

const PRESSURES = [
  [-1, '128/78', '72'],
  [-3, '134/82', '76'],
  [-6, '126/76', '70'],
  [-10, '138/84', '74'],
] as const
const WEIGHTS = [
  [-1, '141.5'],
  [-8, '142'],
  [-15, '140.5'],
] as const

export async function fillNotes(home: Household): Promise<void> {
  const byMaria = (offset: number, time: string): Written => ({
    at: { day: home.day(offset), time },
    authorName: 'Maria',
  })
  await add(home, 'medical', 'note', { text: 'Unsteady after her bath. Ate well.', ...byMaria(-1, '10:40') })
  await add(home, 'medical', 'note', {
    text: 'Slept badly and napped after lunch. We walked to the corner and back.',
    ...byMaria(-3, '15:10'),
  })
  for (const [offset, value, pulse] of PRESSURES) {
    const measured = { measure: 'bloodPressure', name: 'Blood pressure', unit: 'mmHg' }
    await add(home, 'medical', 'reading', { ...measured, value, pulse, ...byMaria(offset, '08:20') })
  }
  for (const [offset, value] of WEIGHTS) {
    const measured = { measure: 'weight', name: 'Weight', unit: 'lb' }
    await add(home, 'medical', 'reading', { ...measured, value, ...byMaria(offset, '08:10') })
  }
}

export async function fillFrontDesk(home: Household): Promise<void> {
  await add(home, 'medical', 'identity', { legalName: 'Ruth Miriam Weiss', homeAddress: '48 Linden Street, Apt 2' })
  const plan = { plan: 'Evergreen Senior Plan', memberNumber: 'EV 4471 0928', groupNumber: '20318' }
  const card = await home.draw({
    look: 'label',
    heading: plan.plan.toUpperCase(),
    lines: ['RUTH M WEISS', `Member ${plan.memberNumber}`, `Group ${plan.groupNumber}`],
  })
  const photo = { kind: 'photo', fileName: 'Front of the card.jpg', mimeType: 'image/jpeg', ...card } as const
  await add(home, 'medical', 'insurance', { ...plan, phone: '(555) 010-0190' }, photo)
}
