import {
  summarizeContacts,
  summarizeFacts,
  summarizeFrontDesk,
  summarizeMedications,
  summarizePapers,
} from '@tendfold/core/emergency'
import type { Relative } from '@tendfold/core/vault'
import { useMemo, type ReactElement } from 'react'
import { FactsBlock } from '../../components/emergency/FactsBlock'
import { FrontDeskSummary } from '../../components/emergency/FrontDeskSummary'
import { MedicationSummary } from '../../components/emergency/MedicationSummary'
import { SummaryGroup } from '../../components/emergency/SummaryGroup'
import { ContactSummary, PaperSummary } from '../../components/emergency/summaryRows'
import { UnknownAge } from '../../components/emergency/UnknownAge'
import { Columns, Page, Screen } from '../../components/layout'
import { RelativeHeading } from '../../components/profile/RelativeHeading'
import { PrintButton } from '../../components/sheets/PrintButton'
import { Text } from '../../components/ui'
import { useNow } from '../../hooks/useNow'
import { useHeldContent, useRelative } from '../../hooks/useVault'
import { t } from '../../i18n'
import { formatDay } from '../../i18n/format'
import type { ScreenProps } from '../../navigation/routes'

function Summary({ relative }: { relative: Relative }): ReactElement {
  const { sections, timeZone } = relative
  const now = useNow()
  const medical = useHeldContent(sections.medical)
  const directory = useHeldContent(sections.directory)
  const documents = useHeldContent(sections.documents)
  const facts = useMemo(() => summarizeFacts(medical), [medical])
  const medications = useMemo(() => summarizeMedications(medical, now, timeZone), [medical, now, timeZone])
  const contacts = useMemo(() => summarizeContacts(directory), [directory])
  const frontDesk = useMemo(() => summarizeFrontDesk(medical), [medical])
  const papers = useMemo(() => summarizePapers(documents), [documents])
  const day = medications.lastChanged && formatDay(medications.lastChanged, 'medium')
  return (
    <Page wide pullToSync>
      <RelativeHeading relative={relative} />
      <Columns>
        <>
          <FactsBlock block={facts} relative={relative} />
          {!relative.birthDate && <UnknownAge relative={relative} />}
          <SummaryGroup
            name="medications"
            heading={day && t('emergency.medicationsChanged', { day })}
            block={medications}
            section={sections.medical}
            renderLine={(line) => <MedicationSummary {...line} />}
          />
        </>
        <>
          <SummaryGroup
            name="contacts"
            block={contacts}
            section={sections.directory}
            renderLine={(line) => <ContactSummary {...line} />}
          />
          <SummaryGroup
            name="papers"
            block={papers}
            section={sections.documents}
            renderLine={(line) => <PaperSummary {...line} />}
          />
          <SummaryGroup
            name="frontDesk"
            block={frontDesk}
            section={sections.medical}
            renderLine={(line) => <FrontDeskSummary {...line} />}
          />
        </>
      </Columns>
      <Text variant="caption" center>
        {t('emergency.source')}
      </Text>
    </Page>
  )
}

export function EmergencySummaryScreen({ route }: ScreenProps<'EmergencySummary'>): ReactElement {
  const relative = useRelative(route.params.profileId)
  return (
    <Screen title={t('emergency.title')} right={<PrintButton relative={relative} />}>
      {relative && <Summary relative={relative} />}
    </Screen>
  )
}
