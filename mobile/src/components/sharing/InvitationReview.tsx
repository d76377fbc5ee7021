import { VaultError, type InvitationPreview, type Participant } from '@tendfold/core/vault'
import { useEffect, useState, type ReactElement } from 'react'
import { useOwnName } from '../../hooks/useOwnName'
import { useVault } from '../../hooks/useVault'
import { t } from '../../i18n'
import { describeError } from '../../i18n/describeError'
import { useAppNavigation } from '../../navigation/routes'
import { dropInvitation, holdInvitation, useInvitationStore } from '../../stores/invitationStore'
import { toast } from '../overlays'
import { Blank, Button, Group, Loading, Row } from '../ui'
import { ROLE_ICONS, sectionNames, sectionTitle } from './words'

type Step =
  | { name: 'checking' }
  | { name: 'previewed' | 'joining'; preview: InvitationPreview }
  | { name: 'failed'; error: unknown; retry(): void }

function isWorthRetrying(error: unknown): boolean {
  return !(error instanceof VaultError) || error.code === 'offline' || error.code === 'storageFailed'
}

function titleOf({ relativeName, sections }: InvitationPreview): string {
  return sectionTitle(relativeName, ...sections.map(({ kind }) => kind))
}

function namesWithRole({ sections }: InvitationPreview, role: Participant['role']): string {
  return sectionNames(sections.filter((section) => section.role === role).map(({ kind }) => kind))
}

/** Shows what an invitation is for, and claims it only once the user accepts. */
export function InvitationReview({ text }: { text: string }): ReactElement {
  const { sharing } = useVault()
  const navigation = useAppNavigation()
  const ownName = useOwnName()
  const [step, setStep] = useState<Step>({ name: 'checking' })

  useEffect(() => {
    sharing.preview(text).then(
      (preview) => setStep({ name: 'previewed', preview }),
      (error: unknown) => setStep({ name: 'failed', error, retry: () => holdInvitation(text) })
    )
  }, [sharing, text])

  /** The user may have gone back, or opened another invitation, while this one was being claimed. */
  const isShowing = (): boolean => navigation.isFocused() && useInvitationStore.getState().waiting?.text === text

  /** Opens the relative's hub without stacking it on another, since invitations often come several in a row. */
  function showHub(profileId: string): void {
    const below = navigation.getState().routes.at(-2)
    if (below?.name === 'ProfileHub') navigation.popTo('ProfileHub', { profileId })
    else navigation.replace('ProfileHub', { profileId })
  }

  async function accept(preview: InvitationPreview): Promise<void> {
    if (preview.sections.some(({ role }) => role === 'editor') && !(await ownName())) return
    setStep({ name: 'joining', preview })
    try {
      const { profileId } = await sharing.accept(text)
      if (isShowing()) showHub(profileId)
      else toast(t('invitation.joined', { section: titleOf(preview), count: preview.sections.length }))
    } catch (error) {
      if (!isShowing()) toast(describeError(error))
      setStep({ name: 'failed', error, retry: () => accept(preview) })
    }
  }

  if (step.name === 'checking') return <Loading label={t('invitation.checking')} />
  if (step.name === 'failed') {
    return (
      <Blank icon="mail" tone="attention" title={t('invitation.failed')} message={describeError(step.error)}>
        {isWorthRetrying(step.error) && <Button label={t('common.tryAgain')} onPress={step.retry} />}
        <Button look="outlined" label={t('invitation.another')} onPress={dropInvitation} />
      </Blank>
    )
  }

  const { sections, alreadyHeld, from } = step.preview
  const section = titleOf(step.preview)
  const roles = [...new Set(sections.map(({ role }) => role))]
  if (step.name === 'joining') return <Loading label={t('invitation.joining', { section })} />
  return (
    <Blank
      icon="mail"
      title={section}
      message={from ? t('invitation.from', { name: from }) : t('invitation.fromSomeone')}
    >
      <Group footnote={alreadyHeld > 0 ? t('invitation.alreadyHeld', { count: alreadyHeld }) : undefined}>
        {roles.map((role) => (
          <Row
            key={role}
            icon={ROLE_ICONS[role]}
            overline={roles.length > 1 ? namesWithRole(step.preview, role) : undefined}
            title={t(`roles.${role}`)}
            subtitle={t(`invitation.roleHint.${role}`)}
          />
        ))}
      </Group>
      <Button label={t('invitation.accept')} onPress={() => accept(step.preview)} />
      <Button look="outlined" label={t('common.notNow')} onPress={navigation.goBack} />
    </Blank>
  )
}
