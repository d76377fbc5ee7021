import type { ComponentProps, ReactElement } from 'react'
import { t } from '../../i18n'
import { useAppNavigation } from '../../navigation/routes'
import { Button } from '../ui'

export function HaveInvitationButton({ look = 'outlined' }: Pick<ComponentProps<typeof Button>, 'look'>): ReactElement {
  const navigation = useAppNavigation()
  const open = (): void => navigation.navigate('AcceptInvitation')
  return <Button look={look} icon="mail" label={t('invitation.have')} onPress={open} />
}
