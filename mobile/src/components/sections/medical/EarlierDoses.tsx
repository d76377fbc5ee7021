import type { EarlierDose } from '@tendfold/core/items'
import { change } from '@tendfold/core/vault'
import type { ReactElement } from 'react'
import { useSaveEdits } from '../../../hooks/useSaveEdits'
import { t } from '../../../i18n'
import { joinParts } from '../../../i18n/format'
import { wordPeriod } from '../../items/describe'
import { Group, IconButton, Row } from '../../ui'
import type { ItemViewProps } from '../kindView'

/**
 * A medication's earlier doses, latest first. Each can be removed, since correcting a typo a day later also adds one.
 */
export function EarlierDoses({ item, open }: ItemViewProps<'medication'>): ReactElement {
  const { earlierDoses = [] } = item.data
  const save = useSaveEdits(item.sectionId)
  const remove = (wrong: EarlierDose): Promise<boolean> =>
    save([change(item, { earlierDoses: earlierDoses.filter((each) => each !== wrong) })], t('medications.doseRemoved'))
  const rows = earlierDoses.map((earlier, index) => (
    <Row
      key={index}
      title={joinParts(earlier.dose, earlier.schedule)}
      subtitle={wordPeriod(earlier)}
      after={
        open.canEdit && (
          <IconButton
            icon="x"
            label={t('medications.removeDose', { dose: earlier.dose })}
            onPress={() => remove(earlier)}
          />
        )
      }
    />
  ))
  return <Group heading={t('kinds.medication.fields.earlierDoses.label')}>{rows.reverse()}</Group>
}
