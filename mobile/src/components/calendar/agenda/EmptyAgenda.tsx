import { countItems } from '@tendfold/core/items'
import type { ReactElement } from 'react'
import type { OpenSection } from '../../../hooks/useVault'
import { t } from '../../../i18n'
import { Blank, Button, Loading } from '../../ui'
import type { AgendaView } from './useAgenda'

interface EmptyAgendaProps {
  open: OpenSection
  view: AgendaView
  searching: boolean
  onAdd(): void
}

export function EmptyAgenda({ open, view, searching, onAdd }: EmptyAgendaProps): ReactElement {
  const { content, relative, canEdit } = open
  if (!content.loaded) return <Loading />
  if (searching) return <Blank icon="search" title={t('agenda.noMatch')} message={t(`agenda.${view}.noMatch`)} />
  return (
    <Blank
      icon="calendar"
      title={t(`agenda.${view}.emptyTitle`)}
      message={t(`agenda.${view}.emptyMessage`, { name: relative.displayName })}
    >
      {canEdit && countItems(content) === 0 && <Button label={t('agenda.addFirst')} onPress={onAdd} />}
    </Blank>
  )
}
