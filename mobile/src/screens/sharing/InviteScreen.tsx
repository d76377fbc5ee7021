import type { Participant } from '@tendfold/core/vault'
import type { ReactElement } from 'react'
import { ChoiceField, FormScreen, TextField, useFormField } from '../../components/form'
import { sendInvitation } from '../../components/sharing/sending'
import { SharedSectionCard } from '../../components/sharing/SharedSectionCard'
import { useMayInvite } from '../../components/sharing/useMayInvite'
import { sectionTitle } from '../../components/sharing/words'
import { Callout } from '../../components/ui'
import { useOwnName } from '../../hooks/useOwnName'
import { useServices } from '../../hooks/useServices'
import { useSection, useVault } from '../../hooks/useVault'
import { t } from '../../i18n'
import type { ScreenProps } from '../../navigation/routes'

type Invitee = Pick<Participant, 'name' | 'role'>

const NOBODY_YET: Invitee = { name: '', role: 'viewer' }
const MAX_NAME_CHARACTERS = 100

function RoleField(): ReactElement {
  const { value } = useFormField<Invitee['role']>('role')
  const options = (['viewer', 'editor'] as const).map((role) => ({ value: role, label: t(`roles.${role}`) }))
  return <ChoiceField name="role" label={t('invite.role')} hint={t(`sharing.roleHint.${value}`)} options={options} />
}

export function InviteScreen({ route, navigation }: ScreenProps<'Invite'>): ReactElement | null {
  const { sectionId } = route.params
  const open = useSection(sectionId)
  const vault = useVault()
  const { outside } = useServices()
  const ownName = useOwnName()
  const mayInvite = useMayInvite()
  if (!open) return null
  const { kind } = open.section
  const section = sectionTitle(open.relative.displayName, kind)

  async function invite(values: Invitee): Promise<(() => void) | undefined> {
    // The invitation names its sender, so the user must have given their name.
    if (!(await ownName())) return undefined
    if (!(await mayInvite(kind))) return undefined
    const name = values.name.trim()
    const made = await vault.sharing.invite(sectionId, { name, role: values.role })
    return () => {
      if (navigation.isFocused()) navigation.goBack()
      void sendInvitation(vault, outside, { ...made, name, section })
    }
  }

  return (
    <FormScreen
      title={t('invite.title')}
      saveLabel={t('invite.send')}
      offlineWords={t('sharing.offline')}
      initialValues={NOBODY_YET}
      validate={({ name }) => ({ name: name.trim() === '' ? t('invite.nameMissing') : undefined })}
      onSave={invite}
    >
      <SharedSectionCard open={open} />
      <TextField
        name="name"
        label={t('invite.name')}
        hint={t('invite.nameHint')}
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={MAX_NAME_CHARACTERS}
      />
      <RoleField />
      <Callout tone="primary" icon="info" message={t('invite.how')} />
    </FormScreen>
  )
}
