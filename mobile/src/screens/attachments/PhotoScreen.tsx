import { findItem, type Item } from '@tendfold/core/items'
import { Image } from 'expo-image'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { describeStatus } from '../../components/attachments/fileStatus'
import { usePicture } from '../../components/attachments/usePicture'
import { Page } from '../../components/layout'
import { Header } from '../../components/layout/Header'
import { Blank, Loading } from '../../components/ui'
import { viewerColors } from '../../constants/theme'
import { useContent, useVaultState } from '../../hooks/useVault'
import { t } from '../../i18n'
import type { ScreenProps } from '../../navigation/routes'

function Photo({ attachment }: { attachment: Item<'attachment'> }): ReactElement {
  const { uri, missing } = usePicture(attachment, 'file')
  const thumbnail = usePicture(attachment, 'thumbnail')
  const status = useVaultState((state) => state.blobs[attachment.data.file.id])
  if (status?.state === 'downloading') return <Loading label={describeStatus(status)} />
  if (missing) {
    return (
      <Page>
        <Blank icon="download-cloud" title={t('attachments.photo.missingTitle')} message={t('errors.fileNotHere')} />
      </Page>
    )
  }
  const name = attachment.data.fileName
  return (
    <Image
      accessible
      accessibilityLabel={uri ? name : t('common.opening')}
      // Never as `placeholder`, which iOS writes to its disk cache whatever the policy.
      source={uri ?? thumbnail.uri}
      contentFit="contain"
      cachePolicy="none"
      style={styles.photo}
    />
  )
}

/** A route and not a system modal, so that whatever covers the app covers the photo too. */
export function PhotoScreen({ route }: ScreenProps<'Photo'>): ReactElement {
  const content = useContent(route.params.sectionId)
  const attachment = findItem(content, 'attachment', route.params.attachmentId)
  return (
    <View style={styles.screen}>
      <Header title={t('attachments.kind.photo')} />
      {attachment && !attachment.data.removed ? (
        <Photo attachment={attachment} />
      ) : content.loaded ? (
        <Blank icon="image" title={t('attachments.photo.removedTitle')} message={t('attachments.photo.removed')} />
      ) : (
        <Loading />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  photo: { flex: 1, backgroundColor: viewerColors.ground },
})
