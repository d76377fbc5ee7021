import { dialableNumbers, dialAddress, mailAddress, siteAddress, textableNumbers } from '@tendfold/core/items'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { space } from '../../constants/theme'
import { useServices } from '../../hooks/useServices'
import { t } from '../../i18n'
import { choose, toast } from '../overlays'
import { IconButton, IconDisc, Text, Touchable, type IconName } from '../ui'

interface Target {
  address: string
  written: string
}

const atMostOne =
  (addressOf: (typed: string) => string | undefined) =>
  (written: string): Target[] => {
    const address = addressOf(written)
    return address ? [{ address, written }] : []
  }

const WAYS = {
  call: { icon: 'phone', targetsIn: dialableNumbers },
  text: { icon: 'message-circle', targetsIn: textableNumbers },
  mail: { icon: 'mail', targetsIn: atMostOne(mailAddress) },
  directions: { icon: 'navigation', targetsIn: atMostOne((place) => place) },
  site: { icon: 'globe', targetsIn: atMostOne(siteAddress) },
} satisfies Record<string, { icon: IconName; targetsIn(typed: string): Target[] }>

type Way = keyof typeof WAYS

/** Opens what was typed for `name` in another app. If it holds several numbers, it asks which. */
function useReach(name: string): (way: Way, typed: string) => Promise<void> {
  const { outside } = useServices()
  return async (way, typed) => {
    const { icon, targetsIn } = WAYS[way]
    const targets = targetsIn(typed)
    const choices = targets.map((value) => ({ value, icon, title: value.written }))
    const target =
      targets.length > 1
        ? await choose(t(`reach.${way}.spoken`, { name }), choices, t('contactForm.whichNumber'))
        : targets[0]
    if (!target) return
    const { address, written } = target
    await (way === 'directions' ? outside.openMaps(address) : outside.openUrl(address)).catch(() =>
      toast(way === 'call' ? t('reach.cannotCall', { phone: written }) : t('reach.cannot', { value: written }))
    )
  }
}

function CallButton({ name, phone }: { name: string; phone: string }): ReactElement {
  const reach = useReach(name)
  return (
    <IconButton
      look="tinted"
      icon="phone"
      label={t('reach.call.spoken', { name })}
      onPress={() => reach('call', phone)}
    />
  )
}

/** A call button for a row's `after` prop. Undefined if there is no number to dial, so the row keeps its chevron. */
export function callButtonFor(name: string, phone = ''): ReactElement | undefined {
  return dialAddress(phone) ? <CallButton name={name} phone={phone} /> : undefined
}

/** Buttons to call, text, email and so on. Each shows only if what was typed for it is a usable number or address. */
export function ReachButtons({ name, ...typed }: { name: string } & Partial<Record<Way, string>>): ReactElement | null {
  const reach = useReach(name)
  const ways = (Object.keys(WAYS) as Way[]).filter((way) => WAYS[way].targetsIn(typed[way] ?? '').length > 0)
  if (ways.length === 0) return null
  return (
    <View style={styles.ways}>
      {ways.map((way) => (
        <Touchable
          key={way}
          aria-label={t(`reach.${way}.spoken`, { name })}
          onPress={() => reach(way, typed[way] ?? '')}
          style={styles.way}
        >
          <IconDisc name={WAYS[way].icon} size={48} />
          <Text variant="caption" ink="primary">
            {t(`reach.${way}.label`)}
          </Text>
        </Touchable>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  ways: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  way: { flexGrow: 1, alignItems: 'center', gap: space.xs },
})
