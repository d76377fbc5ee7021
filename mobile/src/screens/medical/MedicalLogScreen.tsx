import type { KindName } from '@tendfold/core/items'
import { useState, type ReactElement } from 'react'
import { EmergencyCard } from '../../components/emergency/EmergencyCard'
import { ChipChoice } from '../../components/ui'
import { useSection } from '../../hooks/useVault'
import { t } from '../../i18n'
import type { MedicalLogPlace } from '../../navigation/routes'
import { ItemList } from '../items/ItemListScreen'
import { NotesView } from './NotesView'
import { TodayView } from './TodayView'

const VIEWS = ['medications', 'today', 'notes'] as const
/** What the emergency card stands for. */
const FOLDED_KINDS: KindName[] = ['insurance', 'identity', 'emergencyFact']
const LISTED_KINDS: KindName[] = [...FOLDED_KINDS, 'medication']

interface MedicalLogProps {
  sectionId: string
  opensAt?: MedicalLogPlace
}

export function MedicalLogScreen({ sectionId, opensAt }: MedicalLogProps): ReactElement | null {
  const open = useSection(sectionId)
  const [view, setView] = useState(opensAt?.view ?? 'medications')
  if (!open) return null

  const options = VIEWS.map((value) => ({ value, label: t(`medicalLog.views.${value}`) }))
  const top = (
    <>
      <EmergencyCard open={open} />
      <ChipChoice label={t('medicalLog.show')} options={options} value={view} onChange={setView} />
    </>
  )
  if (view === 'today') return <TodayView open={open} top={top} opensOn={opensAt?.day} />
  if (view === 'notes') return <NotesView open={open} top={top} />
  return <ItemList open={open} section="medical" only={LISTED_KINDS} folded={FOLDED_KINDS} top={top} />
}
