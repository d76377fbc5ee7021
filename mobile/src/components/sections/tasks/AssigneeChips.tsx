import { earlierAssignees } from '@tendfold/core/items'
import { useEffect, useEffectEvent, useMemo, useState, type ReactElement } from 'react'
import { useOwnName } from '../../../hooks/useOwnName'
import { useVault, useVaultState, type OpenSection } from '../../../hooks/useVault'
import { t } from '../../../i18n'
import { useFormField } from '../../form'
import { Chip, Wrap } from '../../ui'

const NAMES_OFFERED = 5

export function AssigneeChips({ name, open: { content } }: { name: string; open: OpenSection }): ReactElement {
  const { value, setValue } = useFormField<string>(name)
  const assigneeId = useFormField<string>('assigneeId')
  const { accountId } = useVault()
  const askOwnName = useOwnName()
  const ownName = useVaultState((state) => state.settings.ownName)
  const others = useMemo(() => earlierAssignees(content).filter((each) => each !== ownName), [content, ownName])

  // Me ties the task to the user's account, so that it stays theirs if they change their name. The tie holds only while
  // the field shows the name that it was made with.
  const [tie, setTie] = useState({ name: value, accountId: assigneeId.value })
  const tiedId = value.trim() === tie.name ? tie.accountId : ''
  const keepInForm = useEffectEvent((id: string) => id !== assigneeId.value && assigneeId.setValue(id))
  useEffect(() => void keepInForm(tiedId), [tiedId])

  async function assignToMe(): Promise<void> {
    const mine = await askOwnName()
    if (!mine) return
    setValue(mine)
    setTie({ name: mine, accountId })
  }

  return (
    <Wrap>
      <Chip icon="user" label={t('tasks.me')} onPress={assignToMe} />
      {others.slice(0, NAMES_OFFERED).map((other) => (
        <Chip key={other} label={other} onPress={() => setValue(other)} />
      ))}
    </Wrap>
  )
}
