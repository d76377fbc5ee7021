import type { RemovalOutcome } from '@tendfold/core/sharing'
import { useState } from 'react'
import { t } from '../../i18n'
import { attempt, confirm, toast } from '../overlays'

type Ending = 'remove' | 'removeFromAll' | 'withdraw' | 'stop' | 'leave'

interface SharingChange {
  busy: boolean
  run(change: Promise<RemovalOutcome | void>, outcome: string): Promise<void>
  /** Ends a share, after asking the user. `name` is the person or section that the question names. */
  end(ending: Ending, name: string, change: () => Promise<RemovalOutcome | void>): Promise<void>
}

/** A change to who has a section counts only once the server has it, so these wait, and then say how it went. */
export function useSharingChange(): SharingChange {
  const [busy, setBusy] = useState(false)

  const run: SharingChange['run'] = async (change, outcome) => {
    setBusy(true)
    await attempt(change.then((result) => toast(result === 'pending' ? t('sharing.removingHint') : outcome)))
    setBusy(false)
  }

  const end: SharingChange['end'] = async (ending, name, change) => {
    const isSure = await confirm({
      title: t(`sharing.${ending}.title`, { name }),
      message: t(`sharing.${ending}.message`),
      confirmLabel: t(`sharing.${ending}.label`),
      destructive: true,
    })
    if (isSure) await run(change(), t(`sharing.${ending}.done`, { name }))
  }
  return { busy, run, end }
}
