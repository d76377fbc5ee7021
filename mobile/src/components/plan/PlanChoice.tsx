import type { Billing, Product } from '@tendfold/core/billing'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { t } from '../../i18n'
import { Badge, Button, Callout, Group, Loading, Row, Text } from '../ui'
import { SetbackNotice } from './SetbackNotice'
import type { Checkout } from './useCheckout'
import { usePriceList } from './usePriceList'

/** The store's plans and prices, the terms of the chosen one, and Buy. */
export function PlanChoice({ billing, checkout }: { billing: Billing; checkout: Checkout }): ReactElement {
  const [priceList, retry] = usePriceList(billing)
  const [chosenId, setChosenId] = useState<string>()

  if (priceList === 'loading') return <Loading label={t('plan.loadingPrices')} />
  if (priceList === 'failed') {
    return (
      <Callout message={t('plan.noPrices')}>
        <Button look="outlined" label={t('common.tryAgain')} onPress={retry} />
      </Callout>
    )
  }

  const hasTrial = ({ type }: Product): boolean => type === 'annual' && priceList.trialEligible
  const chosen = priceList.products.find(({ id }) => id === chosenId) ?? priceList.products[0]
  const deal = hasTrial(chosen) ? 'trial' : chosen.type
  return (
    <>
      <View role="radiogroup" aria-label={t('plan.choose')}>
        <Group heading={t('plan.choose')}>
          {priceList.products.map((product) => (
            <Row
              key={product.id}
              overline={t(`plan.name.${product.type}`)}
              title={t(`plan.price.${product.type}`, { price: product.price })}
              selected={product === chosen}
              onPress={() => !checkout.running && setChosenId(product.id)}
            >
              {hasTrial(product) && <Badge icon="gift" label={t('plan.trialBadge')} />}
            </Row>
          ))}
        </Group>
      </View>
      <Text variant="caption" center>
        {t(`plan.terms.${deal}`, { price: chosen.price })}
      </Text>
      <SetbackNotice setback={checkout.setbacks.buy} />
      <Button
        label={t(`plan.buy.${deal}`)}
        busy={checkout.running === 'buy'}
        disabled={!!checkout.running}
        onPress={() => checkout.buy(chosen.id)}
      />
    </>
  )
}
