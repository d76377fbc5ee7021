import { StackActions, useIsFocused } from '@react-navigation/native'
import { useEffect, type ReactElement } from 'react'
import { Columns, Page, Screen } from '../../components/layout'
import { useEntitlement } from '../../components/plan'
import { PlanChoice } from '../../components/plan/PlanChoice'
import { Restore } from '../../components/plan/Restore'
import { useCheckout } from '../../components/plan/useCheckout'
import { Group, Row, Text } from '../../components/ui'
import { useServices } from '../../hooks/useServices'
import { t } from '../../i18n'
import type { ScreenProps } from '../../navigation/routes'

const FACTS = [
  ['free', 'heart'],
  ['family', 'users'],
  ['lapse', 'shield'],
] as const

export function PaywallScreen({ navigation, route: { params } }: ScreenProps<'Paywall'>): ReactElement {
  const { billing } = useServices()
  const checkout = useCheckout()
  const { status } = useEntitlement()
  const done = useIsFocused() && status === 'active'

  // A plan can also arrive with no tap here: an approval, a renewal, or a relative's purchase.
  useEffect(() => {
    if (!done) return
    if (!params) return navigation.goBack()
    const { next, ...nextParams } = params
    navigation.dispatch(StackActions.replace(next, nextParams))
  }, [done, navigation, params])

  return (
    <Screen title={t('plan.title')}>
      <Page wide>
        <Text role="heading" variant="heading">
          {t('plan.headline')}
        </Text>
        <Text>{t('plan.adds')}</Text>
        <Columns>
          <>
            {billing && <PlanChoice billing={billing} checkout={checkout} />}
            <Restore checkout={checkout} />
          </>
          <Group heading={t('plan.goodToKnow')}>
            {FACTS.map(([fact, icon]) => (
              <Row
                key={fact}
                icon={icon}
                title={t(`plan.facts.${fact}.title`)}
                subtitle={t(`plan.facts.${fact}.text`)}
              />
            ))}
          </Group>
        </Columns>
      </Page>
    </Screen>
  )
}
