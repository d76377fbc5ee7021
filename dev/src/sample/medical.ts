import { changeDose, firstCourse } from '@tendfold/core/items'
import type { ContactIds } from './directory'
import { add, type Household } from './household'

export async function fillMedicalLog(home: Household, contacts: ContactIds): Promise<void> {
  await add(home, 'medical', 'emergencyFact', { label: 'Allergy', value: 'Penicillin' })
  await add(home, 'medical', 'emergencyFact', { label: 'Blood type', value: 'O positive' })
  await add(home, 'medical', 'emergencyFact', { label: 'Condition', value: 'Atrial fibrillation' })

  const label = await home.draw({
    look: 'label',
    heading: 'LISINOPRIL 10 MG',
    lines: ['RUTH WEISS', 'Take 1 tablet every morning', 'Qty 90 · 2 refills'],
  })
  const lisinopril = {
    name: 'Lisinopril',
    prescriberContactId: contacts.familyDoctor,
    purpose: 'Blood pressure',
    ...changeDose(firstCourse({ dose: '5 mg', schedule: 'Daily, morning', startDate: home.day(-700) }), {
      dose: '10 mg',
      schedule: 'Daily, morning',
      from: home.day(-45),
    }),
  }
  await add(home, 'medical', 'medication', lisinopril, {
    kind: 'photo',
    fileName: 'Label.jpg',
    mimeType: 'image/jpeg',
    ...label,
  })
  await add(home, 'medical', 'medication', {
    name: 'Apixaban',
    prescriberContactId: contacts.cardiologist,
    purpose: 'Blood thinner',
    notes: 'In the blue pill box. The dentist knows.',
    ...firstCourse({ dose: '2.5 mg', schedule: 'Twice daily', startDate: home.day(-240) }),
  })
  await add(home, 'medical', 'medication', {
    name: 'Vitamin D3',
    ...firstCourse({ dose: '1,000 IU', schedule: 'Daily, with lunch' }),
  })
  await add(home, 'medical', 'medication', {
    name: 'Warfarin',
    prescriberContactId: contacts.cardiologist,
    purpose: 'Blood thinner',
    ...firstCourse({ dose: '2 mg', schedule: 'Daily, evening', startDate: home.day(-1100), stopDate: home.day(-243) }),
  })
}
