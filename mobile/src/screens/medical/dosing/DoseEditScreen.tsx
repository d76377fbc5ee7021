import { findItem } from '@tendfold/core/items'
import { useState, type ReactElement } from 'react'
import { useDoseDay } from '../../../components/items/useDoseDay'
import { useSection } from '../../../hooks/useVault'
import type { ScreenProps } from '../../../navigation/routes'
import { MissingItemScreen } from '../../items/MissingItemScreen'
import { ChangeDoseForm } from './ChangeDoseForm'
import { CorrectDoseForm } from './CorrectDoseForm'
import { RefillForm } from './RefillForm'
import { ResumeForm } from './ResumeForm'
import { CorrectStopForm, StopForm } from './StopForms'

const FORMS = {
  change: ChangeDoseForm,
  stop: StopForm,
  resume: ResumeForm,
  correctDose: CorrectDoseForm,
  correctStop: CorrectStopForm,
  refill: RefillForm,
}

export function DoseEditScreen({ route }: ScreenProps<'DoseEdit'>): ReactElement | null {
  const { sectionId, itemId, action, entryId } = route.params
  const open = useSection(sectionId)
  const today = useDoseDay(open?.relative.timeZone ?? 'UTC')
  const [seen] = useState(open && findItem(open.content, 'medication', itemId))
  if (!open) return null
  if (!seen) return <MissingItemScreen content={open.content} itemId={itemId} />
  const Form = FORMS[action]
  return <Form seen={seen} today={today} entryId={entryId} />
}
