import { SECTION_KINDS } from '@tendfold/core/items'
import { VaultError, type SectionOffer } from '@tendfold/core/vault'
import type { ReactElement } from 'react'
import { FormScreen, TextField, type FormProblems } from '../../components/form'
import { attempt } from '../../components/overlays'
import { OfferedSectionsField, type OfferedSections } from '../../components/sharing/OfferedSectionsField'
import { sendInvitation, withdrawIfOpen } from '../../components/sharing/sending'
import { useMayInvite } from '../../components/sharing/useMayInvite'
import { sectionTitle } from '../../components/sharing/words'
import { Callout } from '../../components/ui'
import { useOwnName } from '../../hooks/useOwnName'
import { useServices } from '../../hooks/useServices'
import { useRelative, useVault } from '../../hooks/useVault'
import { t } from '../../i18n'
import type { ScreenProps } from '../../navigation/routes'

interface InviteDraft extends OfferedSections {
  name: string
}

const MAX_NAME_CHARACTERS = 100
const VIEW_ONLY: InviteDraft['roles'] = {
  directory: 'viewer',
  medical: 'viewer',
  financial: 'viewer',
  calendar: 'viewer',
  tasks: 'viewer',
  documents: 'viewer',
}

function problemsOf({ name, ticked }: InviteDraft): FormProblems<InviteDraft> {
  return {
    name: name.trim() === '' ? t('invite.nameMissing') : undefined,
    ticked: ticked.length === 0 ? t('invite.sectionsMissing') : undefined,
  }
}

export function InviteScreen({ route, navigation }: ScreenProps<'Invite'>): ReactElement | null {
  const { profileId, section: cameFrom, replaces = [], ...filled } = route.params
  const relative = useRelative(profileId)
  const vault = useVault()
  const { outside } = useServices()
  const ownName = useOwnName()
  const mayInvite = useMayInvite()
  if (!relative) return null
  const { displayName, sections } = relative

  async function invite({ name: typedName, ticked, roles }: InviteDraft): Promise<(() => void) | undefined> {
    // The invitation names its sender, so the user must have given their name.
    if (!(await ownName())) return undefined
    if (!(await mayInvite(ticked))) return undefined
    const name = typedName.trim()
    const offers = ticked.map((kind): SectionOffer => {
      const section = sections[kind]
      if (!section) throw new VaultError('gone')
      return { sectionId: section.id, role: roles[kind] }
    })
    const made = await vault.sharing.invite(name, offers)
    await attempt(withdrawIfOpen(vault, replaces))
    return () => {
      if (navigation.isFocused()) navigation.goBack()
      void sendInvitation(vault, outside, { ...made, name, sections: sectionTitle(displayName, ...ticked) })
    }
  }

  return (
    <FormScreen<InviteDraft>
      title={t('invite.title')}
      saveLabel={t('invite.send')}
      offlineWords={t('sharing.offline')}
      initialValues={{
        name: filled.name ?? '',
        ticked: SECTION_KINDS.filter((kind) => kind === cameFrom || filled.roles?.[kind]),
        roles: { ...VIEW_ONLY, ...filled.roles },
      }}
      validate={problemsOf}
      onSave={invite}
    >
      <TextField
        name="name"
        label={t('invite.name')}
        hint={t('invite.nameHint')}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={MAX_NAME_CHARACTERS}
      />
      <OfferedSectionsField relativeName={displayName} />
      <Callout tone="primary" icon="info" message={t('invite.how')} />
    </FormScreen>
  )
}
