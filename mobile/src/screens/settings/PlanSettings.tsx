import type { ReactElement } from 'react'
import { usePlanWords } from '../../components/plan/usePlanWords'
import { Group, Row } from '../../components/ui'
import { t } from '../../i18n'
import { useAppNavigation } from '../../navigation/routes'

export function PlanSettings(): ReactElement {
  const navigation = useAppNavigation()
  const { name } = usePlanWords()
  return (
    <Group heading={t('plan.title')}>
      <Row icon="users" title={t('plan.manage')} subtitle={name} onPress={() => navigation.navigate('ManagePlan')} />
    </Group>
  )
}
