import type { Occurrence } from '@tendfold/core/calendar'
import type { ReactElement } from 'react'
import { useVault } from '../../../hooks/useVault'
import { t } from '../../../i18n'
import { useAppNavigation } from '../../../navigation/routes'
import { attempt, confirm, toast } from '../../overlays'
import { Button } from '../../ui'

export function DeleteAppointment({ occurrence }: { occurrence: Occurrence }): ReactElement {
  const vault = useVault()
  const navigation = useAppNavigation()
  const { appointment } = occurrence
  const { title } = occurrence.details

  async function remove(): Promise<void> {
    const isSure = await confirm({
      title: t('appointment.deleteTitle', { title }),
      message: t('appointment.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    })
    if (!isSure) return
    navigation.goBack()
    const isDeleted = await attempt(vault.save(appointment.sectionId, [{ op: 'delete', item: appointment }]))
    if (isDeleted) toast(t('appointment.deleted', { title }))
  }

  return <Button look="danger" icon="trash-2" label={t('appointment.delete')} onPress={remove} />
}
