import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { space } from '../../../constants/theme'
import { t } from '../../../i18n'
import { confirm } from '../../overlays'
import { Icon, Text, Touchable } from '../../ui'
import type { Scan } from './useScan'

/** What can be done to the page that is shown. */
export function PageTools({ scan }: { scan: Scan }): ReactElement {
  const { index, pages, busy } = scan
  const number = index + 1

  async function askToRemove(): Promise<void> {
    const title = t('attachments.scan.removeTitle', { number })
    if (await confirm({ title, confirmLabel: t('common.remove'), destructive: true })) scan.remove()
  }

  const tools = [
    { name: 'retake', icon: 'camera', act: scan.retake, possible: true },
    { name: 'turn', icon: 'rotate-cw', act: scan.turn, possible: true },
    { name: 'earlier', icon: 'arrow-left', act: () => scan.move(-1), possible: index > 0 },
    { name: 'later', icon: 'arrow-right', act: () => scan.move(1), possible: number < pages.length },
    { name: 'remove', icon: 'trash-2', act: askToRemove, possible: true },
  ] as const
  return (
    <View style={styles.tools}>
      {tools.map(({ name, icon, act, possible }) => {
        const ink = name === 'remove' ? 'danger' : 'primary'
        return (
          <Touchable
            key={name}
            aria-label={t(`attachments.scan.tools.${name}.spoken`, { number })}
            disabled={busy || !possible}
            onPress={act}
            style={styles.tool}
          >
            <Icon name={icon} ink={ink} />
            <Text variant="caption" ink={ink} center>
              {t(`attachments.scan.tools.${name}.label`)}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  tool: { flexGrow: 1, alignItems: 'center', gap: 2 },
})
