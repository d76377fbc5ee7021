import { firstCourse, TIMES_OF_DAY } from '@tendfold/core/items'
import { addDays, instantOf } from '@tendfold/core/time'
import { openDevice } from './device'

export const TODAY = '2027-03-01'
export const ZONE = 'America/New_York'

/** Eight medications, with four records of giving and a note on each of so many past days. */
export async function longMedicalLog(days: number) {
  const phone = await openDevice({ now: instantOf(TODAY, '09:00', ZONE) })
  await phone.vault.createProfile({ displayName: 'Ruth', timeZone: ZONE })
  const sectionId = phone.vault.store.getState().relatives[0]!.sections.medical!.id
  const put = (type, data) => ({ op: 'put', id: phone.vault.newId(), type, data }) as const
  const medications = Array.from({ length: 8 }, (_, index) => {
    const course = firstCourse({ dose: '10 mg', active: true, times: { at: { [TIMES_OF_DAY[index % 4]!]: {} } } })
    return put('medication', { name: `Medicine ${index}`, ...course })
  })
  const giving = (day: string, time, given = medications.filter((_, index) => TIMES_OF_DAY[index % 4] === time)) => {
    const medicines = given.map(({ id, data }) => ({ medicationId: id, name: data.name, dose: '10 mg' }))
    return put('giving', { day, time, givenAt: Date.parse(day), givenBy: { name: 'Maria' }, medicines })
  }
  const past = Array.from({ length: days }, (_, age) => addDays(TODAY, -1 - age)).flatMap((day) => [
    ...TIMES_OF_DAY.map((time) => giving(day, time)),
    put('note', { text: 'Ate well, and walked to the corner.', at: { day, time: '15:00' } }),
  ])
  const allergy = put('emergencyFact', { label: 'Allergy', value: 'Penicillin' })
  await phone.vault.save(sectionId, [allergy, ...medications, ...past])
  return { phone, sectionId, put, giving, content: () => phone.vault.store.getState().contents[sectionId]! }
}
