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
    dose: '10 mg',
    schedule: 'Daily, morning',
    prescriberContactId: contacts.familyDoctor,
    purpose: 'Blood pressure',
    startDate: home.day(-700),
    earlierDoses: [{ dose: '5 mg', schedule: 'Daily, morning', from: home.day(-700), until: home.day(-45) }],
  }
  await add(home, 'medical', 'medication', lisinopril, {
    kind: 'photo',
    fileName: 'Label.jpg',
    mimeType: 'image/jpeg',
    ...label,
  })
  await add(home, 'medical', 'medication', {
    name: 'Apixaban',
    dose: '2.5 mg',
    schedule: 'Twice daily',
    prescriberContactId: contacts.cardiologist,
    purpose: 'Blood thinner',
    notes: 'In the blue pill box. The dentist knows.',
    startDate: home.day(-240),
  })
  await add(home, 'medical', 'medication', { name: 'Vitamin D3', dose: '1,000 IU', schedule: 'Daily, with lunch' })
  await add(home, 'medical', 'medication', {
    name: 'Warfarin',
    dose: '2 mg',
    schedule: 'Daily, evening',
    prescriberContactId: contacts.cardiologist,
    purpose: 'Blood thinner',
    startDate: home.day(-1100),
    stopDate: home.day(-243),
    active: false,
  })
}
