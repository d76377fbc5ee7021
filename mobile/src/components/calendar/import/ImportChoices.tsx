import { saveImport, type ImportPreview, type ImportCandidate, type Refused } from '@tendfold/core/ics'
import { useMemo, type ReactElement } from 'react'
import { useVault } from '../../../hooks/useVault'
import { t } from '../../../i18n'
import { PreviewList } from '../../importing/PreviewList'
import type { ListGroup } from '../../layout'
import { attempt, toast } from '../../overlays'
import { Callout, Icon, Row } from '../../ui'
import type { Viewpoint } from '../when'
import { CandidateRow } from './CandidateRow'

interface ImportChoicesProps {
  sectionId: string
  fileName: string
  preview: ImportPreview
  viewpoint: Viewpoint
}

function groupsOf({ candidates, refused }: ImportPreview): ListGroup<ImportCandidate | Refused>[] {
  const rowsByKey = {
    changed: candidates.filter(({ state }) => state === 'changed'),
    new: candidates.filter(({ state, isOver }) => state === 'new' && !isOver),
    refused,
    past: candidates.filter(({ state, isOver }) => state === 'new' && isOver).reverse(),
    same: candidates.filter(({ state }) => state === 'same'),
  }
  return (Object.keys(rowsByKey) as (keyof typeof rowsByKey)[]).map((key) => {
    const rows = rowsByKey[key]
    return { key, rows, heading: t(`calendarImport.groups.${key}`, { count: rows.length }) }
  })
}

export function ImportChoices({ sectionId, fileName, preview, viewpoint }: ImportChoicesProps): ReactElement {
  const vault = useVault()
  const groups = useMemo(() => groupsOf(preview), [preview])
  const choosable = useMemo(() => preview.candidates.filter(({ state }) => state !== 'same'), [preview])
  const refusedCount = preview.refused.length

  async function save(chosen: ImportCandidate[]): Promise<void> {
    const { undo } = await saveImport(vault, sectionId, chosen)
    const addsAny = chosen.some(({ state }) => state === 'new')
    async function takeBack(): Promise<void> {
      if ((await attempt(vault.save(sectionId, undo))) && addsAny) toast(t('calendarImport.partlyUndone'))
    }
    const action = undo.length > 0 ? { label: t('common.undo'), onPress: takeBack } : undefined
    toast(t('calendarImport.saved', { count: chosen.length }), action)
  }

  return (
    <PreviewList
      sourceName={fileName}
      hasNothingNew={choosable.length === 0}
      groups={groups}
      choosable={choosable}
      keyOf={({ key }) => key}
      isSuggested={({ isSuggested }) => isSuggested}
      canRing={({ state, isOver }) => state === 'new' && !isOver}
      renderRow={(row, tickOf) =>
        row.state === 'refused' ? (
          <Row
            leading={<Icon name="slash" size={24} tone="attention" />}
            title={row.title}
            subtitle={t(`calendarImport.reasons.${row.reason}`)}
          />
        ) : (
          <CandidateRow candidate={row} viewpoint={viewpoint} tick={tickOf(row)} />
        )
      }
      saveLabel={(count) => t('calendarImport.save', { count })}
      onSave={save}
    >
      {refusedCount > 0 && choosable.length > 0 && (
        <Callout message={t('calendarImport.someRefused', { count: refusedCount })} />
      )}
    </PreviewList>
  )
}
