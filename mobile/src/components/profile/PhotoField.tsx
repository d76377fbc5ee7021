import { useFormikContext } from 'formik'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { space } from '../../constants/theme'
import { useServices } from '../../hooks/useServices'
import { t } from '../../i18n'
import { encodePortrait } from '../attachments/picking/pictures'
import { checkSize, discardAll, refuse } from '../attachments/picking/preparing'
import { pickFrom, sourceChoice } from '../attachments/picking/sources'
import { useFormField } from '../form'
import { attempt, choose, type Choice } from '../overlays'
import { Button, IconDisc } from '../ui'
import { RelativeAvatar } from './RelativeAvatar'

const AVATAR_SIZE = 96

type PhotoSource = 'camera' | 'photoLibrary'

/** The profile form's `photo`. Without one, it shows the initial of the form's `displayName`. */
export function PhotoField({ profileId }: { profileId?: string }): ReactElement {
  const services = useServices()
  const { value: photo, setValue } = useFormField<string>('photo')
  const displayName = useFormField<string>('displayName').value.trim()
  const { isSubmitting, setSubmitting } = useFormikContext()
  const label = t(photo ? 'profile.changePhoto' : 'profile.addPhoto')

  async function takeFrom(source: PhotoSource): Promise<void> {
    const files = await pickFrom(services, source)
    const [picked] = files
    if (!picked) return
    try {
      checkSize(picked)
      setValue(await encodePortrait(services.images, picked.uri).catch(() => refuse('notAPicture', picked)))
    } finally {
      await discardAll(files)
    }
  }

  async function showMenu(): Promise<void> {
    const choices: Choice<PhotoSource | 'remove'>[] = [sourceChoice('camera'), sourceChoice('photoLibrary')]
    if (photo) choices.push({ value: 'remove', icon: 'trash-2', tone: 'danger', title: t('profile.removePhoto') })
    const choice = await choose(label, choices)
    if (!choice) return
    if (choice === 'remove') return setValue('')
    // Disables Save while the photo is being prepared, or the profile would be saved without it.
    setSubmitting(true)
    await attempt(takeFrom(choice))
    setSubmitting(false)
  }

  return (
    <View style={styles.field}>
      {photo || displayName ? (
        <RelativeAvatar profileId={profileId} name={displayName} photo={photo} size={AVATAR_SIZE} />
      ) : (
        <IconDisc name="user" size={AVATAR_SIZE} />
      )}
      <Button look="plain" icon="camera" label={label} disabled={isSubmitting} onPress={showMenu} />
    </View>
  )
}

const styles = StyleSheet.create({ field: { alignItems: 'center', gap: space.xs } })
