import type { Relative } from '@tendfold/core/vault'
import type { ReactElement } from 'react'
import { t } from '../../i18n'
import { useAppNavigation } from '../../navigation/routes'
import { Group, IconButton, Row } from '../ui'

/** The birth date comes with the Medical Log, and only the owner can set it. */
export function UnknownAge({ relative: { id, owned, sections } }: { relative: Relative }): ReactElement {
  const navigation = useAppNavigation()
  const edit = (): void => navigation.navigate('ProfileEdit', { profileId: id })
  return (
    <Group>
      <Row
        title={t(sections.medical ? 'emergency.birthDate.none' : 'emergency.birthDate.notShared')}
        titleInk="muted"
        after={owned && <IconButton look="tinted" icon="plus" label={t('emergency.birthDate.add')} onPress={edit} />}
      />
    </Group>
  )
}
