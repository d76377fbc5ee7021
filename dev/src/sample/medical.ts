import { changeDose, firstCourse } from '@tendfold/core/items'
import type { ContactIds } from './directory'
import { add, type Household } from './household'

const oneTablet = { amount: '1 tablet' }
const everyMorning = { at: { morning: oneTablet } }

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
    ...changeDose(firstCourse({ dose: '5 mg', times: everyMorning, startDate: home.day(-700) }), {
      dose: '10 mg',
      times: everyMorning,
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
    ...firstCourse({
      dose: '2.5 mg',
      times: { at: { morning: oneTablet, evening: oneTablet } },
      startDate: home.day(-240),
    }),
  })
  await add(home, 'medical', 'medication', {
    name: 'Furosemide',
    purpose: 'Fluid',
    pharmacy: 'Corner Drug',
    prescriptionNumber: '0061234',
    runsOutOn: home.day(4),
    ...changeDose(firstCourse({ dose: '40 mg', times: { at: { morning: {} } }, startDate: home.day(-67) }), {
      dose: '60 mg',
      times: { at: { morning: {} } },
      from: home.day(1),
    }),
  })
  await add(home, 'medical', 'medication', {
    name: 'Acetaminophen',
    purpose: 'Knee pain',
    ...firstCourse({ dose: '500 mg', times: { asNeeded: oneTablet }, startDate: home.day(-3) }),
  })
  await add(home, 'medical', 'medication', {
    name: 'Vitamin D3',
    ...firstCourse({ dose: '1,000 IU', schedule: 'Daily, with lunch', startDate: home.day(-400) }),
  })
  await add(home, 'medical', 'medication', {
    name: 'Warfarin',
    prescriberContactId: contacts.cardiologist,
    purpose: 'Blood thinner',
    ...firstCourse({
      dose: '2 mg',
      times: { at: { evening: oneTablet } },
      startDate: home.day(-1100),
      stopDate: home.day(-243),
    }),
  })
}
