import type { CopyChoice } from '@tendfold/core/deviceCopy'
import type { Relative } from '@tendfold/core/vault'
import type { ReactElement } from 'react'
import { t } from '../../i18n'
import { attempt, choose } from '../overlays'
import { SwitchRow } from '../ui'
import { useChooseCalendar } from './useChooseCalendar'
import { useChosenCalendar, useCopyStatus } from './useCopyState'

interface CopySwitchProps {
  relative: Relative
  copied: boolean
  /** In a form, where nothing is copied until Save. */
  unsaved?: boolean
  onChoice(choice: CopyChoice): Promise<void> | void
}

function askHowMuch(name: string): Promise<CopyChoice | undefined> {
  return choose<CopyChoice>(
    t('deviceCopy.askTitle'),
    [
      { value: 'appointment', icon: 'calendar', title: t('deviceCopy.onlyThis') },
      {
        value: 'relative',
        icon: 'layers',
        title: t('deviceCopy.allOf', { name }),
        subtitle: t('deviceCopy.allOfHint'),
      },
    ],
    t('deviceCopy.warning')
  )
}

/**
 * Whether one appointment is copied to the phone's calendar. It turns on even if calendar permission is refused, so
 * copying starts as soon as the user allows it.
 */
export function CopySwitch({ relative, copied, unsaved, onChoice }: CopySwitchProps): ReactElement {
  const chooseCalendar = useChooseCalendar()
  const calendar = useChosenCalendar()?.title
  const status = useCopyStatus()
  const isWorking = status === 'fine' && calendar !== undefined
  const outcome = isWorking
    ? t(unsaved ? 'deviceCopy.willCopyTo' : 'deviceCopy.copiedTo', { calendar })
    : t('deviceCopy.notCopied')

  async function turn(on: boolean): Promise<void> {
    if (!on) return onChoice('off')
    const choice = await askHowMuch(relative.displayName)
    if (choice && (await chooseCalendar('ifMissing')) !== 'backedOut') await onChoice(choice)
  }

  return (
    <SwitchRow
      icon="calendar"
      title={t('deviceCopy.switch')}
      subtitle={status === 'stranded' ? t('deviceCopy.oldCopiesRemain') : copied && outcome}
      value={copied}
      onChange={(on) => attempt(turn(on))}
    />
  )
}
