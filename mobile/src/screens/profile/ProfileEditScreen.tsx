import { wallClockAt } from '@tendfold/core/time'
import {
  checkProfile,
  editProfile,
  profileDraftOf,
  profileOf,
  type ProfileDraft,
  type Relative,
} from '@tendfold/core/vault'
import { useState, type ReactElement } from 'react'
import { DayTimeField, FormScreen, TextField, type FormProblems } from '../../components/form'
import { askText, attempt, toast } from '../../components/overlays'
import { PhotoField } from '../../components/profile/PhotoField'
import { TimeZoneField } from '../../components/profile/TimeZoneField'
import { Button } from '../../components/ui'
import { showOutcome } from '../../hooks/useSaveEdits'
import { usePhoneZone } from '../../hooks/usePhoneSettings'
import { useServices } from '../../hooks/useServices'
import { useRelative, useVault } from '../../hooks/useVault'
import { t } from '../../i18n'
import type { ScreenProps } from '../../navigation/routes'

export function ProfileEditScreen({ route, navigation }: ScreenProps<'ProfileEdit'>): ReactElement {
  const { profileId } = route.params
  const vault = useVault()
  const { clock } = useServices()
  const phoneZone = usePhoneZone()
  const relative = useRelative(profileId)
  const [seen] = useState(relative ?? { displayName: '', timeZone: phoneZone })

  function validate(draft: ProfileDraft): FormProblems<ProfileDraft> {
    const { displayName, birthDate } = checkProfile(draft, wallClockAt(clock.now(), phoneZone).day)
    return {
      displayName: displayName && t(`profile.${displayName}`),
      birthDate: birthDate && t(`profile.${birthDate}`),
    }
  }

  async function save(draft: ProfileDraft): Promise<() => void> {
    const profile = profileOf(draft)
    if (profileId) {
      const undo = await editProfile(vault, profileId, seen, profile)
      if (undo) showOutcome(t('form.saved'), undo)
      return navigation.goBack
    }
    const created = await vault.createProfile(profile)
    return () => navigation.replace('ProfileHub', { profileId: created })
  }

  async function deleteProfile({ id, displayName: name }: Relative): Promise<void> {
    const typed = await askText({
      title: t('profile.deleteTitle', { name }),
      message: t('profile.deleteMessage'),
      label: t('profile.deleteLabel', { name }),
      confirmLabel: t('profile.delete'),
      destructive: true,
      input: { autoCorrect: false },
      validate: (text) =>
        text.localeCompare(name, undefined, { sensitivity: 'base' }) === 0 ? undefined : t('profile.deleteMismatch'),
    })
    if (typed !== undefined && (await attempt(vault.deleteProfile(id)))) toast(t('profile.deleted', { name }))
  }

  return (
    <FormScreen
      title={t(profileId ? 'profile.editTitle' : 'profile.newTitle')}
      initialValues={profileDraftOf(seen)}
      validate={validate}
      onSave={save}
    >
      <PhotoField profileId={profileId} />
      <TextField name="displayName" label={t('profile.name')} autoCapitalize="words" autoFocus={!profileId} />
      <DayTimeField name="birthDate" mode="date" label={t('profile.birthDate')} />
      <TimeZoneField name="timeZone" savedZone={relative?.timeZone} />
      <TextField name="notes" label={t('profile.notes')} hint={t('profile.notesHint')} multiline />
      {relative && (
        <Button look="danger" icon="trash-2" label={t('profile.delete')} onPress={() => deleteProfile(relative)} />
      )}
    </FormScreen>
  )
}
