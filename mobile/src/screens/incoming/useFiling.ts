import { isInSeries } from '@tendfold/core/calendar'
import { itemDataOf, itemDraftOf } from '@tendfold/core/items'
import type { Found } from '@tendfold/core/search'
import type { Edit, NewFile } from '@tendfold/core/vault'
import { useRef, useState } from 'react'
import { stemOf } from '../../components/attachments/picking/fileTypes'
import { askText, attempt } from '../../components/overlays'
import { showOutcome } from '../../hooks/useSaveEdits'
import { useVault } from '../../hooks/useVault'
import { t } from '../../i18n'
import { useAppNavigation } from '../../navigation/routes'

interface Filing {
  isSaving: boolean
  addDocument(sectionId: string): Promise<void>
  attachTo(target: Found): Promise<void>
}

/** Stores a file from another app, once however often it is tapped, and then shows where it went. */
export function useFiling(file: NewFile): Filing {
  const vault = useVault()
  const navigation = useAppNavigation()
  const [isSaving, setSaving] = useState(false)
  const hasStarted = useRef(false)

  async function store(save: () => Promise<unknown>, show: () => void): Promise<void> {
    if (hasStarted.current) return
    hasStarted.current = true
    setSaving(true)
    hasStarted.current = await attempt(save())
    if (!hasStarted.current) setSaving(false)
    else show()
  }

  async function addDocument(sectionId: string): Promise<void> {
    const title = await askText({
      title: t('incoming.newDocument'),
      label: t('kinds.document.fields.title.label'),
      confirmLabel: t('common.save'),
      initialValue: stemOf(file.fileName),
      input: { selectTextOnFocus: true },
      validate: (text) => (text === '' ? t('attachments.nameMissing') : undefined),
    })
    if (!title) return
    const itemId = vault.newId()
    const edits: Edit[] = [
      { op: 'put', id: itemId, type: 'document', data: itemDataOf('document', itemDraftOf('document', { title })) },
      { op: 'attach', parentId: itemId, file },
    ]
    await store(
      () => vault.save(sectionId, edits),
      () => navigation.replace('ItemDetail', { sectionId, itemId })
    )
  }

  function attachTo(target: Found): Promise<void> {
    const visit = 'occurrence' in target ? target.occurrence : undefined
    const { id, sectionId } = 'item' in target ? target.item : target.occurrence.appointment
    const occurrenceDate = visit && isInSeries(visit) ? visit.originalDate : undefined
    async function attach(): Promise<void> {
      const { undo } = await vault.save(sectionId, [{ op: 'attach', parentId: id, occurrenceDate, file }])
      showOutcome(t('incoming.attached', { name: file.fileName }), () => vault.save(sectionId, undo))
    }
    return store(attach, () =>
      visit
        ? navigation.replace('Appointment', { sectionId, appointmentId: id, originalDate: visit.originalDate })
        : navigation.replace('ItemDetail', { sectionId, itemId: id })
    )
  }

  return { isSaving, addDocument, attachTo }
}
