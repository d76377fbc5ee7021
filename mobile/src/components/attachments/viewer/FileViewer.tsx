import { pagesOfScan } from '@tendfold/core/pdf'
import type { NewFile } from '@tendfold/core/vault'
import { useCallback, useState, type ReactElement } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { viewerColors } from '../../../constants/theme'
import { useServices } from '../../../hooks/useServices'
import { t } from '../../../i18n'
import { Blank, Button } from '../../ui'
import { stemOf } from '../picking/fileTypes'
import { jpegUri } from '../pictureUris'
import { openOutside } from '../useOpenAttachment'
import { useResult } from '../useResult'
import { describePosition, ViewerFrame, ViewerNotice, type Paging } from './ViewerFrame'
import { ZoomablePicture } from './ZoomablePicture'

export function Opening(): ReactElement {
  return <ActivityIndicator aria-label={t('common.opening')} color={viewerColors.ink} style={styles.opening} />
}

/** Shows a scan page by page, or a photo. With `photos`, the user can step to the previous and next photo. */
export function FileViewer({ file, photos }: { file: NewFile; photos?: Paging }): ReactElement {
  const services = useServices()
  const [index, setIndex] = useState(0)
  const { bytes, fileName } = file
  const isScan = file.kind === 'scan'
  const { value: pages = [], failed } = useResult(
    useCallback(async () => (isScan ? pagesOfScan(bytes) : [bytes]), [isScan, bytes])
  )
  const page = pages[index]
  const scanPaging: Paging = { unit: 'page', index, total: pages.length, onChange: setIndex }
  const paging = isScan ? scanPaging : photos
  const handOver = (): Promise<void> => openOutside(services, file)

  return (
    <ViewerFrame title={stemOf(fileName)} paging={paging} onOpenOutside={failed ? undefined : handOver}>
      {page ? (
        <ZoomablePicture
          key={index}
          paging={paging}
          uri={jpegUri(page)}
          label={isScan ? describePosition(scanPaging) : fileName}
        />
      ) : failed ? (
        <ViewerNotice>
          <Blank
            icon="file-text"
            title={t('attachments.viewer.noPagesTitle')}
            message={t('attachments.viewer.noPages')}
          >
            <Button label={t('attachments.viewer.openOutside')} onPress={handOver} />
          </Blank>
        </ViewerNotice>
      ) : (
        <Opening />
      )}
    </ViewerFrame>
  )
}

const styles = StyleSheet.create({ opening: { flex: 1 } })
