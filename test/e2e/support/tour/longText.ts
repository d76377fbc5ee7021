import type { Phone } from '../phone'

const ENDINGS = [
  ' Featherstonehaugh-Cholmondeley de la Santísima Trinidad',
  ' Donaudampfschifffahrtsgesellschaftskapitänswitwenrente',
  ' 北京协和医院心血管内科门诊复查及长期用药调整随访记录',
  ' श्रीमती लक्ष्मीबाई कृष्णमूर्ति वेंकटसुब्रमण्यम',
  ' فاطمة الزهراء بنت عبد الرحمن بن محمد الهاشمي',
]
const FIELDS =
  'name title label value dose schedule purpose organization institution payee accountType assigneeName location originalLocation address notes text'

/** Lengthens every name and note on the phone, in several scripts. Ruth's keep their start, by which the tour finds them. */
export function lengthenText(phone: Phone) {
  return phone.withVault(
    async (vault, { endings, fields }) => {
      let turn = 0
      const lengthen = (key: string, value: unknown) =>
        typeof value === 'string' && value && fields.includes(key) ? value + endings[turn++ % endings.length] : value
      const { relatives, contents } = vault.store.getState()
      for (const [sectionId, { entries }] of Object.entries(contents)) {
        const edits = [...entries.values()].flatMap((seen) => {
          const longer = JSON.stringify(seen.data, lengthen)
          return longer === JSON.stringify(seen.data) ? [] : { op: 'change', seen, patch: JSON.parse(longer) }
        })
        if (edits.length > 0) await vault.save(sectionId, edits)
      }
      for (const { id, displayName, birthDate, timeZone } of relatives) {
        const name = displayName === 'Ruth' ? displayName + endings[0] : endings.at(-1)!.trim()
        await vault.updateProfile(id, { displayName: name, birthDate, timeZone, notes: endings.join('').trim() })
      }
    },
    { endings: ENDINGS, fields: FIELDS.split(' ') }
  )
}
