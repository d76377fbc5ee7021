import type { ReactElement } from 'react'
import { Group, Row } from '../../components/ui'
import { askOwnName } from '../../hooks/useOwnName'
import { useVault, useVaultState } from '../../hooks/useVault'
import { t } from '../../i18n'

export function NameSettings(): ReactElement {
  const vault = useVault()
  const name = useVaultState((state) => state.settings.ownName)
  return (
    <Group heading={t('ownName.heading')} footnote={t('ownName.why')}>
      <Row
        icon="user"
        title={t('ownName.label')}
        subtitle={name || t('ownName.notGiven')}
        onPress={() => askOwnName(vault)}
      />
    </Group>
  )
}
