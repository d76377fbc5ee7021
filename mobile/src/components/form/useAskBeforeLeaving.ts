import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { t } from '../../i18n'
import { mayLeaveWithoutAsking } from './leaving'
import { confirm } from '../overlays'

export function useAskBeforeLeaving(changed: boolean, words?: Parameters<typeof confirm>[0]): void {
  const navigation = useNavigation()
  usePreventRemove(changed, async ({ data }) => {
    const question = {
      title: t('form.discardTitle'),
      message: t('form.discardMessage'),
      confirmLabel: t('form.discard'),
      cancelLabel: t('form.keepEditing'),
      destructive: true,
      ...words,
    }
    if (mayLeaveWithoutAsking() || (await confirm(question))) navigation.dispatch(data.action)
  })
}
