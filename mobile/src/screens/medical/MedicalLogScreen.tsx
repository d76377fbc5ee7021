import { useState, type ReactElement } from 'react'
import { ChipChoice } from '../../components/ui'
import { useSection } from '../../hooks/useVault'
import { t } from '../../i18n'
import type { MedicalLogPlace } from '../../navigation/routes'
import { ItemList } from '../items/ItemListScreen'
import { TodayView } from './TodayView'

const VIEWS = ['medications', 'today', 'notes'] as const

interface MedicalLogProps {
  sectionId: string
  opensAt?: MedicalLogPlace
}

export function MedicalLogScreen({ sectionId, opensAt }: MedicalLogProps): ReactElement | null {
  const open = useSection(sectionId)
  const [view, setView] = useState(opensAt?.view ?? 'medications')
  if (!open) return null

  const options = VIEWS.map((value) => ({ value, label: t(`medicalLog.views.${value}`) }))
  const top = <ChipChoice label={t('medicalLog.show')} options={options} value={view} onChange={setView} />
  if (view === 'today') return <TodayView open={open} top={top} opensOn={opensAt?.day} />
  return <ItemList open={open} section="medical" top={top} />
}
