import type { ReactElement } from 'react'
import { Page, Screen } from '../../components/layout'
import { Blank, Loading } from '../../components/ui'
import { t } from '../../i18n'

/** In place of an appointment that is still being decrypted, or that was deleted. */
export function MissingAppointment({ loaded }: { loaded: boolean }): ReactElement {
  return (
    <Screen title={t('appointment.title')}>
      <Page>
        {loaded ? (
          <Blank icon="calendar" title={t('appointment.goneTitle')} message={t('appointment.goneMessage')} />
        ) : (
          <Loading />
        )}
      </Page>
    </Screen>
  )
}
