import { linkRuns } from '@tendfold/core/items'
import { useMemo, type ComponentProps, type ReactElement } from 'react'
import { Text as Span } from 'react-native'
import { themedStyles } from '../../constants/theme'
import { useServices } from '../../hooks/useServices'
import { t } from '../../i18n'
import { toast } from '../overlays'
import { Text } from '../ui'

/** Someone's notes, in which web addresses, emails and phone numbers can be tapped. */
export function LinkedText({ children, ...props }: ComponentProps<typeof Text> & { children: string }): ReactElement {
  const styles = useStyles()
  const { outside } = useServices()
  const runs = useMemo(() => linkRuns(children), [children])
  const open = (address: string, value: string): Promise<void> =>
    outside.openUrl(address).catch(() => toast(t('reach.cannot', { value })))
  const linked = runs.map(({ text, address }, index) =>
    address ? (
      <Span key={index} role="link" onPress={() => open(address, text)} style={styles.link}>
        {text}
      </Span>
    ) : (
      text
    )
  )
  return (
    <Text selectable {...props}>
      {runs.some(({ address }) => address) ? linked : children}
    </Text>
  )
}

const useStyles = themedStyles((colors) => ({ link: { color: colors.primary, textDecorationLine: 'underline' } }))
