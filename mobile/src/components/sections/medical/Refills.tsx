import { doseDayOf, foldText, sortedItems, takenOn, type Item } from '@tendfold/core/items'
import type { ReactElement } from 'react'
import type { OpenSection } from '../../../hooks/useVault'
import { t } from '../../../i18n'
import { joinParts } from '../../../i18n/format'
import { useFormField } from '../../form'
import { wordDoseDay } from '../../items/doseWords'
import { callButtonFor } from '../../items/Reach'
import { useDirectory } from '../../items/useDirectory'
import { Button, Chip, Group, Row, Wrap } from '../../ui'
import type { ItemViewProps } from '../kindView'
import { useOpenDoseForm } from './useOpenDoseForm'

const PHARMACIES_OFFERED = 5

/** Empty for someone who does not hold the Directory. */
function useContacts({ relative }: OpenSection): Item<'contact'>['data'][] {
  const directory = useDirectory(relative.id)
  return directory ? sortedItems(directory, 'contact').map(({ data }) => data) : []
}

export function PharmacyChips({ name, open }: { name: string; open: OpenSection }): ReactElement | null {
  const { value, setValue } = useFormField<string>(name)
  const pharmacies = useContacts(open).filter(({ category }) => category === 'pharmacy')
  if (value !== '' || pharmacies.length === 0) return null
  return (
    <Wrap>
      {pharmacies.slice(0, PHARMACIES_OFFERED).map((pharmacy, index) => (
        <Chip key={index} label={pharmacy.name} onPress={() => setValue(pharmacy.name)} />
      ))}
    </Wrap>
  )
}

/** Draws nothing for a family that does not keep track of refills. */
export function Refills({ item, open, now }: ItemViewProps<'medication'>): ReactElement | null {
  const { pharmacy, prescriptionNumber: number, runsOutOn, refilledOn } = item.data
  const openForm = useOpenDoseForm(item)
  const contacts = useContacts(open)
  if (!(pharmacy ?? number ?? runsOutOn ?? refilledOn)) return null

  const phone = pharmacy && contacts.find(({ name }) => foldText(name) === foldText(pharmacy))?.phone
  const canRefill = open.canEdit && takenOn(item.data, doseDayOf(now)).state !== 'stopped'
  const title = runsOutOn
    ? t(runsOutOn < now.day ? 'dosing.refills.ranOut' : 'dosing.refills.runsOut', {
        day: wordDoseDay(runsOutOn, now.day),
      })
    : t('dosing.refills.noDate')

  return (
    <Group heading={t('dosing.refills.heading')}>
      <Row
        title={title}
        subtitle={joinParts(
          number && t('dosing.refills.number', { number }),
          refilledOn && t('dosing.refills.last', { day: wordDoseDay(refilledOn, now.day) })
        )}
        after={
          canRefill && (
            <Button look="outlined" label={t('dosing.refills.refilled')} onPress={() => openForm('refill')} />
          )
        }
      />
      {!!pharmacy && <Row title={pharmacy} subtitle={phone} after={callButtonFor(pharmacy, phone)} />}
    </Group>
  )
}
