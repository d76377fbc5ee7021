import type { ReactElement } from 'react'
import { ImportChoices } from '../../components/calendar/import/ImportChoices'
import { useCalendarFile } from '../../components/calendar/import/useCalendarFile'
import { useViewpoint } from '../../components/calendar/useViewpoint'
import { Page, Screen } from '../../components/layout'
import { Blank, Button, IconButton, Loading } from '../../components/ui'
import { useSection, type OpenSection } from '../../hooks/useVault'
import { t } from '../../i18n'
import type { ScreenProps } from '../../navigation/routes'

function OpenImport({ open: { section, relative } }: { open: OpenSection }): ReactElement {
  const viewpoint = useViewpoint(relative)
  const { state, pick } = useCalendarFile(section.id, viewpoint.relativeZone)
  const another = t('calendarImport.chooseAnother')
  return (
    <Screen
      title={t('calendarImport.title')}
      right={state.step === 'read' && <IconButton icon="folder" label={another} onPress={pick} />}
    >
      {state.step === 'read' ? (
        <ImportChoices sectionId={section.id} fileName={state.fileName} preview={state.preview} viewpoint={viewpoint} />
      ) : (
        <Page>
          {state.step === 'choosing' && (
            <Blank
              icon="download"
              title={t('calendarImport.introTitle')}
              message={t('calendarImport.intro', { name: relative.displayName })}
            >
              <Button icon="folder" label={t('calendarImport.choose')} onPress={pick} />
            </Blank>
          )}
          {state.step === 'reading' && <Loading label={t('calendarImport.reading')} />}
          {state.step === 'failed' && (
            <Blank icon="alert-circle" tone="attention" title={t('calendarImport.failedTitle')} message={state.message}>
              <Button icon="folder" label={another} onPress={pick} />
            </Blank>
          )}
        </Page>
      )}
    </Screen>
  )
}

export function ImportScreen({ route }: ScreenProps<'CalendarImport'>): ReactElement | null {
  const open = useSection(route.params.sectionId)
  return open ? <OpenImport open={open} /> : null
}
