import type { ReactElement } from 'react'
import type { OpenSection } from '../../../hooks/useVault'
import { t } from '../../../i18n'
import { IconButton } from '../../ui'
import { useImportCalendar } from './useImportCalendar'

export function ImportButton({ open }: { open: OpenSection }): ReactElement | null {
  const start = useImportCalendar(open)
  return open.canEdit ? <IconButton icon="download" label={t('calendarImport.open')} onPress={start} /> : null
}
