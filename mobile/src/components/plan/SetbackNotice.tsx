import type { ReactElement } from 'react'
import type { ToneName } from '../../constants/theme'
import { t } from '../../i18n'
import { Callout, type IconName } from '../ui'
import type { Setback } from './useCheckout'

const LOOKS: Record<Setback, { tone: ToneName; icon?: IconName }> = {
  cancelled: { tone: 'neutral', icon: 'info' },
  pending: { tone: 'attention', icon: 'clock' },
  nothingToRestore: { tone: 'attention' },
  buyFailed: { tone: 'danger' },
  restoreFailed: { tone: 'danger' },
}

export function SetbackNotice({ setback }: { setback?: Setback }): ReactElement | null {
  return setback ? <Callout {...LOOKS[setback]} message={t(`plan.outcome.${setback}`)} /> : null
}
