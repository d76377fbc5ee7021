import { dialAddress, mailAddress, siteAddress, textAddress } from '@tendfold/core/items'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { space } from '../../constants/theme'
import { useServices } from '../../hooks/useServices'
import { t } from '../../i18n'
import { toast } from '../overlays'
import { IconButton, IconDisc, Text, Touchable, type IconName } from '../ui'

const WAYS = {
  call: { icon: 'phone', addressOf: dialAddress },
  text: { icon: 'message-circle', addressOf: textAddress },
  mail: { icon: 'mail', addressOf: mailAddress },
  directions: { icon: 'navigation', addressOf: (place) => place || undefined },
  site: { icon: 'globe', addressOf: siteAddress },
} satisfies Record<string, { icon: IconName; addressOf(typed: string): string | undefined }>

type Way = keyof typeof WAYS

function useReach(): (way: Way, typed: string) => Promise<void> {
  const { outside } = useServices()
  return (way, typed) => {
    const address = WAYS[way].addressOf(typed) ?? ''
    return (way === 'directions' ? outside.openMaps(address) : outside.openUrl(address)).catch(() =>
      toast(way === 'call' ? t('reach.cannotCall', { phone: typed }) : t('reach.cannot', { value: typed }))
    )
  }
}

function CallButton({ name, phone }: { name: string; phone: string }): ReactElement {
  const reach = useReach()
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
  const reach = useReach()
  const ways = (Object.keys(WAYS) as Way[]).filter((way) => WAYS[way].addressOf(typed[way] ?? ''))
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
