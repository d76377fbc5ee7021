import { useState, type ReactElement } from 'react'
import { ExportForm } from '../../components/export/ExportForm'
import type { FinishedExport } from '../../components/export/makeExport'
import { Page, Screen } from '../../components/layout'
import { Blank, Button, Callout, Group, Row } from '../../components/ui'
import { useServices } from '../../hooks/useServices'
import { useRelative } from '../../hooks/useVault'
import { t } from '../../i18n'
import type { ScreenProps } from '../../navigation/routes'

export function ExportScreen({ route, navigation }: ScreenProps<'Export'>): ReactElement | null {
  const { profileId, section } = route.params
  const relative = useRelative(profileId)
  const { outside } = useServices()
  const [finished, setFinished] = useState<FinishedExport>()
  const [sheet, setSheet] = useState<'closed' | 'open' | 'failed'>('closed')
  if (!relative?.owned) return null

  function send({ file }: FinishedExport): void {
    setSheet('open')
    outside.shareFile(file).then(
      () => setSheet('closed'),
      () => setSheet('failed')
    )
  }

  function finish(made: FinishedExport): void {
    setFinished(made)
    // The user should know what a PDF lacks before sending it.
    if (made.missing.length === 0) send(made)
  }

  if (!finished) return <ExportForm relative={relative} section={section} onFinished={finish} />
  const done = <Button look="plain" label={t('common.done')} onPress={navigation.goBack} />
  return (
    <Screen title={t('exporting.title')} right={done}>
      <Page>
        <Blank
          icon="lock"
          title={t('exporting.ready')}
          message={t('exporting.readyMessage', { count: finished.pages })}
        >
          {finished.missing.length > 0 && <Callout message={t('exporting.incomplete')} />}
          {sheet === 'failed' && <Callout tone="danger" message={t('exporting.notSent')} />}
          <Button icon="share" label={t('exporting.send')} busy={sheet === 'open'} onPress={() => send(finished)} />
        </Blank>
        <Group heading={t('exporting.missing')}>
          {finished.missing.map(({ name, reason }, index) => (
            <Row key={index} icon="alert-circle" tone="attention" title={name} subtitle={reason} />
          ))}
        </Group>
      </Page>
    </Screen>
  )
}
