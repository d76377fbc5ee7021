import { saveCopyChoice, type CopyChoice } from '@tendfold/core/deviceCopy'
import type { Relative } from '@tendfold/core/vault'
import type { ReactElement } from 'react'
import { useVault } from '../../hooks/useVault'
import { useFormField } from '../form'
import { Card } from '../ui'
import { CopySwitch } from './CopySwitch'
import { useIsCopied } from './useCopyState'

interface CopyRowProps {
  relative: Relative
  appointmentId: string
}

/** The switch that copies one appointment to the phone's calendar. It saves as soon as it is flipped. */
export function CopyRow({ relative, appointmentId }: CopyRowProps): ReactElement {
  const vault = useVault()
  const copied = useIsCopied(relative.id, appointmentId)
  return (
    <CopySwitch
      relative={relative}
      copied={copied}
      onChoice={(choice) => saveCopyChoice(vault, relative.id, appointmentId, choice)}
    />
  )
}

/** Holds a `CopyChoice` for the form to save, or null while the user has made none. */
export function CopyField({ name, relative, appointmentId }: CopyRowProps & { name: string }): ReactElement {
  const { value, setValue } = useFormField<CopyChoice | null>(name)
  const copied = useIsCopied(relative.id, appointmentId)
  return (
    <Card flush>
      <CopySwitch relative={relative} copied={value ? value !== 'off' : copied} unsaved onChoice={setValue} />
    </Card>
  )
}
