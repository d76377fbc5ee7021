import type { ReactElement } from 'react'
import { ImportChoices } from '../../components/calendar/import/ImportChoices'
import { useCalendarFile } from '../../components/calendar/import/useCalendarFile'
import { useViewpoint } from '../../components/calendar/useViewpoint'
import { Page, Screen } from '../../components/layout'
import { Blank, Button, IconButton, Loading } from '../../components/ui'
import type { PickedFile } from '../../device/services'
import { useSection, type OpenSection } from '../../hooks/useVault'
import { t } from '../../i18n'
import type { ScreenProps } from '../../navigation/routes'

function OpenImport({ open: { section, relative }, opened }: { open: OpenSection; opened?: PickedFile }): ReactElement {
  const viewpoint = useViewpoint(relative)
  const { state, pick } = useCalendarFile(section.id, viewpoint.relativeZone, opened)
  const another = t('calendarImport.chooseAnother')
  return (
    <Screen
      title={opened ? t('incoming.importFor', { name: relative.displayName }) : t('calendarImport.title')}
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

/** With `opened`, a file from another app, it starts at that file's preview. */
export function CalendarImport({ sectionId, opened }: { sectionId: string; opened?: PickedFile }): ReactElement | null {
  const open = useSection(sectionId)
  return open ? <OpenImport open={open} opened={opened} /> : null
}

export function ImportScreen({ route }: ScreenProps<'CalendarImport'>): ReactElement {
  return <CalendarImport sectionId={route.params.sectionId} />
}
