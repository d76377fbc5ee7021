import type { Phone } from './phone'
import { button } from './screen'

export const codeGroups = ({ page }: Phone) => page.getByRole('img', { name: /^Group \d/ })

/** On the recovery code's screen: passes the device check, and reads the code as someone would write it down. */
export async function showRecoveryCode(phone: Phone) {
  await button(phone.page, 'Show my code').click()
  await codeGroups(phone).first().waitFor()
  return (await codeGroups(phone).allInnerTexts()).join(' ')
}
