import { earlierAssignees } from '@tendfold/core/items'
import { useMemo, type ReactElement } from 'react'
import { useOwnName } from '../../../hooks/useOwnName'
import { useVaultState, type OpenSection } from '../../../hooks/useVault'
import { t } from '../../../i18n'
import { useFormField } from '../../form'
import { Chip, Wrap } from '../../ui'

const NAMES_OFFERED = 5

export function AssigneeChips({ name, open: { content } }: { name: string; open: OpenSection }): ReactElement {
  const { setValue } = useFormField<string>(name)
  const askOwnName = useOwnName()
  const ownName = useVaultState((state) => state.settings.ownName)
  const others = useMemo(() => earlierAssignees(content).filter((each) => each !== ownName), [content, ownName])
  return (
    <Wrap>
      <Chip icon="user" label={t('tasks.me')} onPress={() => askOwnName().then((mine) => mine && setValue(mine))} />
      {others.slice(0, NAMES_OFFERED).map((other) => (
        <Chip key={other} label={other} onPress={() => setValue(other)} />
      ))}
    </Wrap>
  )
}
