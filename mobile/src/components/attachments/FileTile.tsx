import type { ItemData } from '@tendfold/core/items'
import { Image } from 'expo-image'
import { Children, type ReactElement, type ReactNode } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { radius, space, themedStyles, viewerColors } from '../../constants/theme'
import { useIsWide } from '../../hooks/useWidth'
import { t } from '../../i18n'
import { joinParts } from '../../i18n/format'
import { Grid } from '../layout'
import { Card, Icon, IconDisc, Text, Touchable } from '../ui'
import { useTapRest } from '../ui/useTapRest'
import { describeFile } from './fileStatus'
import { stemOf } from './picking/fileTypes'

const ICONS = { photo: 'image', scan: 'file-text', pdf: 'file-text', file: 'file' } as const

interface FileTileProps extends Pick<ItemData<'attachment'>, 'kind' | 'fileName'> {
  sizeBytes: number
  thumbnailUri: string | undefined
  status: string | undefined
  opening?: boolean
  onOpen(): void
  onRename?: () => void
  onRemove?: () => void
}

export function FileTile(props: FileTileProps): ReactElement {
  const { kind, fileName: name, sizeBytes, thumbnailUri, status, opening, onOpen, onRename, onRemove } = props
  const styles = useStyles()
  const details = describeFile(kind, sizeBytes)
  const { isResting, rest } = useTapRest(!!onRemove)
  function remove(): void {
    rest()
    onRemove?.()
  }
  const face = (
    <>
      <View style={styles.preview}>
        {thumbnailUri ? (
          <Image
            accessible
            accessibilityLabel={t('attachments.thumbnail', { name })}
            source={{ uri: thumbnailUri }}
            cachePolicy="none"
            contentPosition={kind === 'scan' ? 'top' : 'center'}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <Icon name={ICONS[kind]} size={36} tone="primary" />
        )}
        {opening && (
          <ActivityIndicator aria-hidden color={viewerColors.ink} style={[StyleSheet.absoluteFill, styles.veil]} />
        )}
      </View>
      <View style={styles.words}>
        <Text variant="label" numberOfLines={3}>
          {kind === 'file' ? name : stemOf(name)}
        </Text>
        <Text variant="caption">{details}</Text>
        {status !== undefined && (
          <Text variant="caption" ink="attention">
            {status}
          </Text>
        )}
      </View>
    </>
  )
  return (
    <Card flush style={styles.tile}>
      <Touchable
        aria-label={joinParts(t('attachments.open', { name }), details, status)}
        aria-busy={opening}
        onPress={onOpen}
        style={styles.tile}
      >
        {face}
      </Touchable>
      {onRename && (
        <Touchable aria-label={t('attachments.rename', { name })} onPress={onRename} style={styles.rename}>
          <IconDisc name="edit-2" tone="neutral" size={32} />
        </Touchable>
      )}
      {onRemove && (
        <Touchable
          aria-label={t('attachments.remove', { name })}
          disabled={isResting}
          onPress={remove}
          style={styles.remove}
        >
          <IconDisc name="x" tone="neutral" size={32} />
        </Touchable>
      )}
    </Card>
  )
}

export function FileTiles({ children, footer }: { children: ReactNode; footer: ReactNode }): ReactElement {
  const columns = useIsWide() ? 4 : 2
  return (
    <View style={useStyles().tiles}>
      {Children.toArray(children).length > 0 && <Grid columns={columns}>{children}</Grid>}
      {footer}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  tiles: { gap: space.md },
  tile: { flexGrow: 1, justifyContent: 'flex-start' },
  preview: {
    alignItems: 'center',
    justifyContent: 'center',
    width: '100%',
    aspectRatio: 4 / 3,
    overflow: 'hidden',
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: colors.tones.primary.tint,
  },
  veil: { backgroundColor: colors.scrim },
  words: { gap: 2, padding: space.md },
  rename: { position: 'absolute', top: 0, start: 0, alignItems: 'center' },
  remove: { position: 'absolute', top: 0, end: 0, alignItems: 'center' },
}))
