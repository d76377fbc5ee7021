import { useIsFocused } from '@react-navigation/native'
import type { Notice } from '@tendfold/core/vault'
import { useEffect, type ReactElement } from 'react'
import { Page, Screen } from '../../components/layout'
import { attempt, confirm } from '../../components/overlays'
import { NoticeCard } from '../../components/sync/NoticeCard'
import { Button, Text } from '../../components/ui'
import { useVault, useVaultState } from '../../hooks/useVault'
import { t } from '../../i18n'
import type { ScreenProps } from '../../navigation/routes'

/** Limited, because an import that the server refuses can leave thousands of notices. */
const SHOWN_AT_ONCE = 20

function isOnlyCopy(notice: Notice): boolean {
  if (notice.type === 'damaged') return false
  return notice.type === 'refused' ? notice.reason !== 'deletedHere' : !!notice.unsent?.length
}

export function NoticesScreen({ navigation }: ScreenProps<'Notices'>): ReactElement {
  const vault = useVault()
  const notices = useVaultState((state) => state.notices)
  const isFinished = useIsFocused() && notices.length === 0

  useEffect(() => {
    if (isFinished) navigation.goBack()
  }, [isFinished, navigation])

  async function dismiss(chosen: Notice[]): Promise<void> {
    const question = {
      title: t('notices.dismissTitle'),
      message: t('notices.dismissMessage'),
      confirmLabel: t('common.dismiss'),
      destructive: true,
    }
    if (chosen.some(isOnlyCopy) && !(await confirm(question))) return
    await attempt(vault.dismissNotice(...chosen.map(({ id }) => id)))
  }

  return (
    <Screen title={t('notices.title')} hideNotices>
      <Page>
        {notices.slice(0, SHOWN_AT_ONCE).map((notice) => (
          <NoticeCard key={notice.id} notice={notice} onDismiss={() => dismiss([notice])} />
        ))}
        {notices.length > SHOWN_AT_ONCE && (
          <Text variant="caption" center>
            {t('notices.more', { count: notices.length - SHOWN_AT_ONCE })}
          </Text>
        )}
        {notices.length > 1 && (
          <Button look="outlined" label={t('notices.dismissAll')} onPress={() => dismiss(notices)} />
        )}
      </Page>
    </Screen>
  )
}
