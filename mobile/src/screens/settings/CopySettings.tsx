import { saveRelativeCopy } from '@tendfold/core/deviceCopy'
import type { Section } from '@tendfold/core/vault'
import type { ReactElement } from 'react'
import { CopyNotice } from '../../components/deviceCopy/CopyNotice'
import { useChooseCalendar } from '../../components/deviceCopy/useChooseCalendar'
import { useChosenCalendar, useWithCopyWarning } from '../../components/deviceCopy/useCopyState'
import { attempt, confirm } from '../../components/overlays'
import { Group, Row, SwitchRow } from '../../components/ui'
import { useServices } from '../../hooks/useServices'
import { useVault, useVaultState } from '../../hooks/useVault'
import { t } from '../../i18n'
import { joinParts } from '../../i18n/format'

export function CopySettings(): ReactElement {
  const vault = useVault()
  const { outside } = useServices()
  const relatives = useVaultState((state) => state.relatives)
  const { copyRelatives, calendarId } = useVaultState((state) => state.settings)
  const chosen = useChosenCalendar()
  const chooseCalendar = useChooseCalendar()
  const footnote = useWithCopyWarning(t('settings.copy.footnote'))
  const unnamed = t(calendarId === null ? 'settings.copy.noneChosen' : 'settings.copy.unavailable')

  async function changeCalendar(): Promise<void> {
    if ((await chooseCalendar('always')) !== 'denied') return
    const question = {
      title: t('settings.copy.calendar'),
      message: t('deviceCopy.notice.denied'),
      confirmLabel: t('common.openSettings'),
    }
    if (await confirm(question)) await outside.openSettings()
  }

  async function turn(section: Section, on: boolean): Promise<void> {
    const warning = {
      title: t('deviceCopy.askTitle'),
      message: t('deviceCopy.warning'),
      confirmLabel: t('deviceCopy.confirm'),
    }
    if (on && (!(await confirm(warning)) || (await chooseCalendar('ifMissing')) === 'backedOut')) return
    await saveRelativeCopy(vault, section, on)
  }

  return (
    <>
      <Group heading={t('settings.copy.heading')} footnote={footnote}>
        <Row
          icon="calendar"
          title={t('settings.copy.calendar')}
          subtitle={chosen ? joinParts(chosen.title, chosen.source) : unnamed}
          onPress={() => attempt(changeCalendar())}
        />
        {relatives.map(
          ({ id, displayName, sections: { calendar } }) =>
            calendar && (
              <SwitchRow
                key={id}
                icon="user"
                title={t('settings.copy.relative', { name: displayName })}
                value={copyRelatives[id] ?? false}
                onChange={(on) => attempt(turn(calendar, on))}
              />
            )
        )}
      </Group>
      <CopyNotice />
    </>
  )
}
