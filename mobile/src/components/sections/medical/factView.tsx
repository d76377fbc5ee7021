import { itemsOfType } from '@tendfold/core/items'
import type { ReactElement } from 'react'
import type { OpenSection } from '../../../hooks/useVault'
import { t } from '../../../i18n'
import { useFormField } from '../../form'
import { ItemRow } from '../../items'
import { Chip, Wrap } from '../../ui'
import type { KindView } from '../kindView'
import { SuggestedItems } from '../SuggestedItems'

const LABELS = ['allergy', 'condition', 'bloodType', 'implant', 'hospital'] as const
const usualLabels = (): string[] => LABELS.map((key) => t(`facts.labels.${key}`))

function LabelChips({ name }: { name: string }): ReactElement | null {
  const { value, setValue } = useFormField<string>(name)
  if (value !== '') return null
  return (
    <Wrap>
      {usualLabels().map((label) => (
        <Chip key={label} label={label} onPress={() => setValue(label)} />
      ))}
    </Wrap>
  )
}

function FirstFacts({ open: { content, section } }: { open: OpenSection }): ReactElement | null {
  if (itemsOfType(content, 'emergencyFact').length > 0) return null
  const suggestions = usualLabels().map((label) => ({ title: label, prefill: { label } }))
  return (
    <SuggestedItems
      heading={t('facts.suggested')}
      sectionId={section.id}
      type="emergencyFact"
      suggestions={suggestions}
    />
  )
}

export const factView: KindView<'emergencyFact'> = {
  Row: ItemRow,
  Suggestions: FirstFacts,
  quickAnswers: { field: 'label', Chips: LabelChips },
}
