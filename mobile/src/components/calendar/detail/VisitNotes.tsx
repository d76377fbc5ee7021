import { recordOf } from '@tendfold/core/calendar'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { space } from '../../../constants/theme'
import { t } from '../../../i18n'
import { joinParts } from '../../../i18n/format'
import { useAppNavigation } from '../../../navigation/routes'
import { wordInstant } from '../../items/describe'
import { LinkedText } from '../../links/LinkedText'
import { Group, Row, Text } from '../../ui'
import { routeTo } from '../occurrenceRoute'
import type { Visit } from './visit'

export function VisitNotes({ open, occurrence, viewpoint }: Visit): ReactElement {
  const navigation = useAppNavigation()
  const record = recordOf(occurrence, 'visitNotes')
  const notes = record?.data.text ? record : undefined
  return (
    <Group heading={t('visitNotes.heading')}>
      {notes && (
        <View style={styles.notes}>
          <LinkedText>{notes.data.text}</LinkedText>
          <Text variant="caption">
            {joinParts(notes.editedBy.name, wordInstant(notes.editedAt, viewpoint.phoneZone))}
          </Text>
        </View>
      )}
      {open.canEdit && (
        <Row
          icon="edit-3"
          title={t(notes ? 'visitNotes.edit' : 'visitNotes.write')}
          titleInk="primary"
          subtitle={!notes && t('visitNotes.writeHint')}
          onPress={() => navigation.navigate('VisitNotesEdit', routeTo(occurrence))}
        />
      )}
    </Group>
  )
}

const styles = StyleSheet.create({ notes: { gap: space.sm, padding: space.lg } })
