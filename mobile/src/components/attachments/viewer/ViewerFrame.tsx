import Feather from '@expo/vector-icons/Feather'
import { useIsFocused, useNavigation } from '@react-navigation/native'
import { StatusBar } from 'expo-status-bar'
import type { ReactElement, ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { radius, size, space, viewerColors } from '../../../constants/theme'
import { t } from '../../../i18n'
import { Card, Text, Touchable, useAnnounceChange, type IconName } from '../../ui'

interface ViewerButtonProps {
  icon: IconName
  label: string
  /** Without it, the button is disabled. */
  onPress: (() => void) | undefined
}

export function ViewerButton({ icon, label, onPress }: ViewerButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} disabled={!onPress} onPress={() => onPress?.()} style={styles.button}>
      <Feather aria-hidden name={icon} size={22} color={viewerColors.ink} />
    </Touchable>
  )
}

export interface Paging {
  unit: 'photo' | 'page'
  index: number
  total: number
  onChange(index: number): void
}

export function describePosition({ unit, index, total }: Omit<Paging, 'onChange'>): string {
  return t(`attachments.viewer.${unit}.position`, { number: index + 1, total })
}

/** The action that goes one page back or forward. Undefined when there is no page that way. */
export function stepTo({ index, total, onChange }: Paging, by: -1 | 1): (() => void) | undefined {
  const next = index + by
  return next >= 0 && next < total ? () => onChange(next) : undefined
}

function Pager(paging: Paging): ReactElement {
  const { unit } = paging
  useAnnounceChange(describePosition(paging))
  return (
    <View style={styles.bar}>
      <ViewerButton icon="chevron-left" label={t(`attachments.viewer.${unit}.previous`)} onPress={stepTo(paging, -1)} />
      <Text aria-live="polite" variant="label" center style={styles.position}>
        {describePosition(paging)}
      </Text>
      <ViewerButton icon="chevron-right" label={t(`attachments.viewer.${unit}.next`)} onPress={stepTo(paging, 1)} />
    </View>
  )
}

interface ViewerFrameProps {
  title: string
  paging?: Paging
  onOpenOutside?: () => void
  children: ReactNode
}

export function ViewerFrame({ title, paging, onOpenOutside, children }: ViewerFrameProps): ReactElement {
  const navigation = useNavigation()
  const inView = useIsFocused()
  return (
    <SafeAreaView style={styles.frame}>
      {inView && <StatusBar style="light" />}
      <View style={styles.bar}>
        <ViewerButton icon="x" label={t('common.back')} onPress={navigation.goBack} />
        <Text role="heading" variant="title" numberOfLines={2} maxFontSizeMultiplier={1.4} center style={styles.title}>
          {title}
        </Text>
        <View style={styles.corner}>
          {onOpenOutside && (
            <ViewerButton icon="external-link" label={t('attachments.viewer.openOutside')} onPress={onOpenOutside} />
          )}
        </View>
      </View>
      {children}
      {paging && paging.total > 1 && <Pager {...paging} />}
    </SafeAreaView>
  )
}

/** Shown inside the viewer when there is no picture to show. */
export function ViewerNotice({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.notice}>
      <Card>{children}</Card>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: viewerColors.ground },
  bar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.sm },
  title: { flex: 1, color: viewerColors.ink },
  corner: { width: size.target },
  position: { minWidth: 120, color: viewerColors.ink },
  button: { alignItems: 'center', borderRadius: radius.pill, backgroundColor: viewerColors.control },
  notice: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
})
