import { useState, type ReactElement } from 'react'
import { Labelled, useAskBeforeLeaving } from '../../components/form'
import { Page, Screen } from '../../components/layout'
import { TableChoices } from '../../components/tables/TableChoices'
import { useTable } from '../../components/tables/useTable'
import { Button, Callout, IconButton, Input, Loading, Text } from '../../components/ui'
import { useSection, type OpenSection } from '../../hooks/useVault'
import { t } from '../../i18n'
import type { ScreenProps } from '../../navigation/routes'

function OpenTableImport({ open }: { open: OpenSection }): ReactElement {
  const { table, isReading, failure, pick, paste, answer, close } = useTable(open)
  const [pasted, setPasted] = useState('')
  useAskBeforeLeaving(pasted.trim() !== '' || Object.keys(table?.answers ?? {}).length > 0)

  const sources = (
    <>
      {failure ? (
        <Callout title={t('tableImport.failedTitle')} message={failure} />
      ) : (
        <Text>{t('tableImport.intro')}</Text>
      )}
      <Button icon="folder" look={pasted ? 'outlined' : 'filled'} label={t('calendarImport.choose')} onPress={pick} />
      <Labelled label={t('tableImport.paste')} hint={t('tableImport.pasteHint')}>
        <Input
          aria-label={t('tableImport.paste')}
          multiline
          autoCapitalize="none"
          autoCorrect={false}
          value={pasted}
          onChangeText={setPasted}
        />
      </Labelled>
    </>
  )
  // The box grows with what is pasted, so its button is in the header, where it stays in view.
  const next = pasted !== '' && (
    <Button look="plain" label={t('tableImport.previewPasted')} onPress={() => paste(pasted)} />
  )
  return (
    <Screen
      title={t('tableImport.open')}
      right={table ? <IconButton icon="folder" label={t('tableImport.startOver')} onPress={close} /> : next}
    >
      {table ? (
        <TableChoices open={open} table={table} isReading={isReading} onAnswer={answer} />
      ) : (
        <Page>{isReading ? <Loading /> : sources}</Page>
      )}
    </Screen>
  )
}

export function TableImportScreen({ route }: ScreenProps<'TableImport'>): ReactElement | null {
  const open = useSection(route.params.sectionId)
  return open ? <OpenTableImport open={open} /> : null
}
