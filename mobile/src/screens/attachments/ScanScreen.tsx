import { Image } from 'expo-image'
import type { ReactElement } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { preview, scanEditor } from '../../components/attachments/handoff'
import { JPEG_TYPE } from '../../components/attachments/picking/fileTypes'
import { jpegUri } from '../../components/attachments/pictureUris'
import { limitOf } from '../../components/attachments/scan/pages'
import { PageStrip } from '../../components/attachments/scan/PageStrip'
import { PageTools } from '../../components/attachments/scan/PageTools'
import { useScan } from '../../components/attachments/scan/useScan'
import { describePosition } from '../../components/attachments/viewer/ViewerFrame'
import { useAskBeforeLeaving } from '../../components/form'
import { Screen } from '../../components/layout'
import { Blank, Button, Callout, IconDisc, Touchable } from '../../components/ui'
import { radius, space, themedStyles } from '../../constants/theme'
import { t } from '../../i18n'
import { leaveWithoutAsking } from '../../components/form/leaving'
import type { ScreenProps } from '../../navigation/routes'

function ShownPage({ bytes, index, total }: { bytes: Uint8Array; index: number; total: number }): ReactElement {
  const styles = useStyles()
  const number = index + 1
  const fileName = `${t('attachments.scan.page', { number })}.jpg`
  return (
    <Touchable
      aria-label={t('attachments.scan.enlarge', { number })}
      onPress={() => preview.open({ kind: 'photo', fileName, mimeType: JPEG_TYPE, bytes })}
      style={styles.page}
    >
      <Image
        accessibilityLabel={describePosition({ unit: 'page', index, total })}
        source={jpegUri(bytes)}
        contentFit="contain"
        cachePolicy="none"
        style={[StyleSheet.absoluteFill, styles.picture]}
      />
      <IconDisc name="maximize-2" />
    </Touchable>
  )
}

export function ScanScreen({ navigation }: ScreenProps<'Scan'>): ReactElement {
  const styles = useStyles()
  const paddingBottom = useSafeAreaInsets().bottom + space.lg
  const request = scanEditor.useRequest()
  const scan = useScan(request.input, (file) => {
    // The user may have left, or enlarged a page, while the PDF was being made.
    if (!navigation.isFocused()) return
    request.answer(file)
    leaveWithoutAsking(navigation.goBack)
  })
  const { pages, index, busy, problem } = scan
  const page = pages[index]
  const limit = limitOf(pages)
  useAskBeforeLeaving(!!page, {
    title: t('attachments.scan.discardTitle'),
    message: t('attachments.scan.discardMessage', { count: pages.length }),
    confirmLabel: t('attachments.scan.discard'),
    cancelLabel: t('attachments.scan.keep'),
  })

  return (
    <Screen
      title={t('attachments.scan.pages', { count: pages.length })}
      left={<Button look="plain" label={t('common.cancel')} disabled={busy} onPress={navigation.goBack} />}
      right={
        <Button
          look="plain"
          label={t('attachments.attach')}
          spokenLabel={t('attachments.scan.finish')}
          disabled={busy || !page || limit === 'over'}
          onPress={scan.finish}
        />
      }
    >
      <ScrollView contentContainerStyle={[styles.body, { paddingBottom }]}>
        {problem !== undefined && <Callout tone="danger" message={problem} />}
        {limit && <Callout tone={limit === 'over' ? 'danger' : 'attention'} message={t(`attachments.scan.${limit}`)} />}
        {page ? (
          <>
            <ShownPage bytes={page.bytes} index={index} total={pages.length} />
            <PageStrip scan={scan} />
          </>
        ) : (
          <Blank icon="maximize" title={t('attachments.scan.emptyTitle')} message={t('attachments.scan.empty')} />
        )}
        <View style={styles.controls}>
          {page && <PageTools scan={scan} />}
          <Button
            icon="plus"
            label={t(page ? 'attachments.scan.addPage' : 'attachments.scan.firstPage')}
            busy={busy}
            disabled={!!limit}
            onPress={scan.add}
          />
        </View>
      </ScrollView>
    </Screen>
  )
}

const useStyles = themedStyles((colors) => ({
  body: { flexGrow: 1, gap: space.md, padding: space.lg },
  page: {
    flexGrow: 1,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    minHeight: 180,
    padding: space.sm,
    borderRadius: radius.lg,
    backgroundColor: colors.border,
  },
  picture: { margin: space.md },
  controls: { alignSelf: 'center', gap: space.md, width: '100%', maxWidth: 480 },
}))
