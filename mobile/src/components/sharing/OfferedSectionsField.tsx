import { SECTION_KINDS, type SectionKind } from '@tendfold/core/items'
import type { Participant } from '@tendfold/core/vault'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { size, space } from '../../constants/theme'
import { t } from '../../i18n'
import { ChoiceField, Labelled, useFormField } from '../form'
import { CheckboxIcon, Group, Row, Touchable } from '../ui'
import { sectionRow } from './words'

/** The values that this field keeps in its form. */
export interface OfferedSections {
  ticked: SectionKind[]
  roles: Record<SectionKind, Participant['role']>
}

function RoleField({ kind }: { kind: SectionKind }): ReactElement {
  return (
    <View style={styles.role}>
      <ChoiceField
        name={`roles.${kind}`}
        label={t('invite.role', { section: t(`sections.${kind}.name`) })}
        hideLabel
        options={(['viewer', 'editor'] as const).map((role) => ({ value: role, label: t(`roles.${role}`) }))}
      />
    </View>
  )
}

/** The six sections to tick. A ticked one unfolds its role. */
export function OfferedSectionsField({ relativeName }: { relativeName: string }): ReactElement {
  const { value: ticked, setValue, error, anchor } = useFormField<SectionKind[]>('ticked')
  const sees = t(ticked.includes('medical') ? 'invite.goesAlongMedical' : 'invite.goesAlong', { name: relativeName })
  const hint = `${sees} ${t('invite.editing')}`
  const toggle = (kind: SectionKind): void =>
    setValue(SECTION_KINDS.filter((each) => (each === kind ? !ticked.includes(each) : ticked.includes(each))))
  return (
    <Labelled ref={anchor} label={t('invite.sections', { name: relativeName })} hint={hint} error={error}>
      <Group>
        {SECTION_KINDS.map((kind) => {
          const row = sectionRow({ kind })
          const isTicked = ticked.includes(kind)
          return (
            <View key={kind}>
              <Touchable role="checkbox" aria-label={row.title} aria-checked={isTicked} onPress={() => toggle(kind)}>
                <Row {...row} after={<CheckboxIcon checked={isTicked} />} />
              </Touchable>
              {isTicked && <RoleField kind={kind} />}
            </View>
          )
        })}
      </Group>
    </Labelled>
  )
}

const styles = StyleSheet.create({
  // It lines up with the section's name.
  role: { paddingStart: space.lg + size.disc + space.md, paddingEnd: space.md, paddingBottom: space.sm },
})
