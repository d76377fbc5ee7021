import type { ReactElement } from 'react'
import { Page, Screen } from '../../components/layout'
import { useEntitlement } from '../../components/plan'
import { Restore } from '../../components/plan/Restore'
import { useCheckout } from '../../components/plan/useCheckout'
import { usePlanWords } from '../../components/plan/usePlanWords'
import { Badge, Button, Group, Row } from '../../components/ui'
import { t } from '../../i18n'
import type { ScreenProps } from '../../navigation/routes'

const LOOKS = {
  none: { icon: 'users', tone: 'neutral' },
  active: { icon: 'check-circle', tone: 'primary' },
  lapsed: { icon: 'clock', tone: 'attention' },
} as const

export function ManagePlanScreen({ navigation }: ScreenProps<'ManagePlan'>): ReactElement {
  const { entitlement, status } = useEntitlement()
  const { name, standing } = usePlanWords()
  const checkout = useCheckout()
  const held = status === 'active' ? entitlement : null
  return (
    <Screen title={t('plan.manage')}>
      <Page>
        <Group footnote={held?.renews && !held.familyShared ? t('plan.howToCancel') : undefined}>
          <Row {...LOOKS[status]} title={name} subtitle={standing}>
            {held?.familyShared && <Badge icon="users" label={t('plan.throughFamily')} />}
          </Row>
        </Group>
        {!held && <Button label={t('plan.seePlans')} onPress={() => navigation.navigate('Paywall')} />}
        <Restore checkout={checkout} />
      </Page>
    </Screen>
  )
}
