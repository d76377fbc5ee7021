import { findClashes, type Occurrence } from '@tendfold/core/calendar'
import { useMemo, type ReactElement } from 'react'
import { useShallow } from 'zustand/react/shallow'
import { useVaultState, type OpenSection } from '../../../hooks/useVault'
import { t } from '../../../i18n'
import { Callout } from '../../ui'
import { whenOnOneLine, type Viewpoint } from '../when'
import { useSoundTiming } from './useSoundTiming'

interface ClashWarningProps {
  open: OpenSection
  viewpoint: Viewpoint
  edited?: Occurrence
  /** True when only this occurrence is being changed, so the rest of its series is not checked for clashes. */
  alone: boolean
}

export function ClashWarning({
  open: { relative, content },
  viewpoint,
  edited,
  alone,
}: ClashWarningProps): ReactElement | null {
  const when = useSoundTiming()
  const relatives = useVaultState((state) => state.relatives)
  const otherRelatives = relatives.filter(({ id }) => id !== relative.id)
  const others = useVaultState(
    useShallow(({ contents }) => otherRelatives.flatMap(({ sections }) => contents[sections.calendar?.id ?? ''] ?? []))
  )
  const { now } = viewpoint
  const [first, ...later] = useMemo(
    () => (when ? findClashes(alone ? { ...when, rule: '' } : when, { content, others, now, edited }) : []),
    [when, alone, content, others, now, edited]
  )
  if (!first) return null
  const name = otherRelatives.find(({ sections }) => sections.calendar?.id === first.appointment.sectionId)?.displayName
  const { title } = first.details
  const words = { when: whenOnOneLine(first, viewpoint), count: later.length }
  return (
    <Callout
      icon="alert-triangle"
      title={name ? t('appointmentForm.clash.ofAnother', { name, title }) : t('appointmentForm.clash.title', { title })}
      message={t(later.length > 0 ? 'appointmentForm.clash.several' : 'appointmentForm.clash.single', words)}
    />
  )
}
