import { withPickedContact, type ItemDraft, type PickedContact } from '@tendfold/core/items'
import { useFormikContext } from 'formik'
import { useRef, useState, type ReactElement } from 'react'
import { Keyboard } from 'react-native'
import { useServices } from '../../hooks/useServices'
import { t } from '../../i18n'
import { attempt } from '../overlays'
import { Button, Callout } from '../ui'

/** Fills the contact form around it from the phone's address book. */
export function ChooseFromContacts(): ReactElement {
  const { addressBook, outside } = useServices()
  const { setValues } = useFormikContext<ItemDraft>()
  const [setback, setSetback] = useState<'denied' | 'failed'>()
  const isPicking = useRef(false)
  const lastPicked = useRef<PickedContact>(undefined)

  async function pick(): Promise<void> {
    if (isPicking.current) return
    isPicking.current = true
    Keyboard.dismiss()
    const picked = await addressBook.pick().catch(() => 'failed' as const)
    isPicking.current = false
    setSetback(typeof picked === 'string' ? picked : undefined)
    if (typeof picked !== 'object') return
    const pickedBefore = lastPicked.current
    lastPicked.current = picked
    await setValues((typed) => withPickedContact(typed, picked, pickedBefore))
  }

  return (
    <>
      <Button look="outlined" icon="book-open" label={t('contactForm.choose')} onPress={pick} />
      {setback && (
        <Callout message={t(`contactForm.${setback}`)}>
          {setback === 'denied' && (
            <Button look="outlined" label={t('common.openSettings')} onPress={() => attempt(outside.openSettings())} />
          )}
        </Callout>
      )}
    </>
  )
}
