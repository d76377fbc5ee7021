import { useIsFocused } from '@react-navigation/native'
import { isLeavingAccount, type Replacement } from '@tendfold/core/vault'
import { useEffect, useState, type ReactElement } from 'react'
import { attempt, confirm } from '../../components/overlays'
import { sectionTitle } from '../../components/sharing/words'
import { Button, Callout, Card, Group, Row, Text } from '../../components/ui'
import { useVault, useVaultState } from '../../hooks/useVault'
import { t } from '../../i18n'
import { describeError } from '../../i18n/describeError'
import { useAppNavigation } from '../../navigation/routes'
import { InviteAgainRow } from './InviteAgainRow'

/** Moving to the new account closes every screen. So it waits until this is in view, when no form can be open. */
function MoveWhenInView(): ReactElement | null {
  const { codeReplacement } = useVault()
  const isFocused = useIsFocused()
  const [problem, setProblem] = useState('')

  useEffect(() => {
    if (isFocused && !problem)
      codeReplacement.moveToNewAccount().catch((error: unknown) => setProblem(describeError(error)))
  }, [codeReplacement, isFocused, problem])

  if (!problem) return null
  return (
    <Callout tone="danger" message={problem}>
      <Button look="outlined" label={t('common.tryAgain')} onPress={() => setProblem('')} />
    </Callout>
  )
}

function StalledNotice(): ReactElement {
  const { codeReplacement } = useVault()

  async function goOn(): Promise<void> {
    const isSure = await confirm({
      title: t('account.replace.stalled.title'),
      message: t('account.replace.stalled.cost'),
      confirmLabel: t('account.replace.stalled.goOn'),
      cancelLabel: t('account.replace.stalled.wait'),
      destructive: true,
    })
    if (isSure) await attempt(codeReplacement.stopWaiting())
  }

  return (
    <Callout message={t('account.replace.stalled.message')}>
      <Button look="outlined" label={t('account.replace.stalled.open')} onPress={goOn} />
    </Callout>
  )
}

function StepCard({ replacement: { step, wait, toInvite } }: { replacement: Replacement }): ReactElement {
  const { codeReplacement } = useVault()
  const navigation = useAppNavigation()
  const isCodeSaved = useVaultState((state) => state.settings.recoveryCodeSaved)
  const isPaused = useVaultState((state) => state.syncProblem !== null)
  const stage = step === 'sending' && !isCodeSaved ? 'saving' : step

  async function dismiss(): Promise<void> {
    const question = {
      title: t('account.replace.dismissTitle'),
      message: t('account.replace.dismissMessage'),
      confirmLabel: t('common.dismiss'),
    }
    if (toInvite.length === 0 || (await confirm(question))) await attempt(codeReplacement.dismiss())
  }

  return (
    <Card>
      <Text role="heading" variant="title">
        {t(`account.replace.stages.${stage}.title`)}
      </Text>
      <Text>{t(`account.replace.stages.${stage}.detail`)}</Text>
      {step !== 'done' && <Text variant="caption">{t('account.replace.oldStillWorks')}</Text>}
      {isPaused && (stage === 'reading' || stage === 'sending') && (
        <Text variant="caption">{t('account.replace.paused')}</Text>
      )}
      {wait === 'stalled' && <StalledNotice />}
      {stage === 'copying' && <MoveWhenInView />}
      {stage === 'saving' && (
        <Button icon="key" label={t('account.replace.saveCode')} onPress={() => navigation.navigate('RecoveryCode')} />
      )}
      {stage === 'done' && <Button look="outlined" label={t('common.dismiss')} onPress={dismiss} />}
    </Card>
  )
}

/** How far a replacement of the recovery code is, what could not be copied, and who needs a new invitation. */
export function ReplacementStatus(): ReactElement | null {
  const replacement = useVaultState((state) => state.settings.replacement)
  const relatives = useVaultState((state) => state.relatives)
  if (!replacement) return null
  const { missingFiles = [], unreadableCount = 0 } = replacement
  const toInvite = isLeavingAccount(replacement) ? [] : replacement.toInvite

  return (
    <>
      <StepCard replacement={replacement} />
      {unreadableCount > 0 && <Callout message={t('account.replace.unreadable', { count: unreadableCount })} />}
      <Group heading={t('account.replace.missingFiles')} footnote={t('account.replace.missingFilesNote')}>
        {missingFiles.map(({ fileName, relativeName, sectionKind }, index) => (
          <Row
            key={index}
            icon="file"
            tone="neutral"
            title={fileName}
            subtitle={sectionTitle(relativeName, sectionKind)}
          />
        ))}
      </Group>
      <Group heading={t('account.replace.toInvite')}>
        {toInvite.map((person) => {
          const relative = relatives.find(({ id }) => id === person.profileId)
          return relative && <InviteAgainRow key={person.shareId} person={person} relativeName={relative.displayName} />
        })}
      </Group>
    </>
  )
}
