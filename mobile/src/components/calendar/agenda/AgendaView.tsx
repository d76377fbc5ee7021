import { countItems } from '@tendfold/core/items'
import type { ReactElement } from 'react'
import { t } from '../../../i18n'
import { Blank, Button } from '../../ui'
import { useImportCalendar } from '../import'
import { OccurrenceList, type CalendarViewProps } from './OccurrenceList'
import { useAgenda } from './useAgenda'

interface AgendaViewProps extends CalendarViewProps {
  view: 'upcoming' | 'past'
  onAdd(): void
}

export function AgendaView({ view, onAdd, ...shared }: AgendaViewProps): ReactElement {
  const { open, viewpoint } = shared
  const startImport = useImportCalendar(open)
  const empty = (
    <Blank
      icon="calendar"
      title={t(`agenda.${view}.emptyTitle`)}
      message={t(`agenda.${view}.emptyMessage`, { name: open.relative.displayName })}
    >
      {open.canEdit && countItems(open.content) === 0 && (
        <>
          <Button icon="plus" label={t('agenda.addFirst')} onPress={onAdd} />
          <Button look="outlined" icon="download" label={t('agenda.importFirst')} onPress={startImport} />
        </>
      )}
    </Blank>
  )
  return <OccurrenceList {...shared} {...useAgenda(open, view, viewpoint)} empty={empty} />
}
