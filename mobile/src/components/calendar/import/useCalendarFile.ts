import { IcsError, checkIcsSize, previewImport, type ImportPreview } from '@tendfold/core/ics'
import { VaultError } from '@tendfold/core/vault'
import { useState } from 'react'
import type { PickedFile } from '../../../device/services'
import { useServices } from '../../../hooks/useServices'
import { useVault } from '../../../hooks/useVault'
import { t } from '../../../i18n'
import { ExplainedError, describeError } from '../../../i18n/describeError'
import { discardAll } from '../../attachments/picking/preparing'

type FileState =
  | { step: 'choosing' | 'reading' }
  | { step: 'failed'; message: string }
  | { step: 'read'; fileName: string; preview: ImportPreview }

/** Lets the user pick a calendar file, and works out what it would do to a section. */
export function useCalendarFile(sectionId: string, timeZone: string): { state: FileState; pick(): Promise<void> } {
  const vault = useVault()
  const { pickers, clock } = useServices()
  const [state, setState] = useState<FileState>({ step: 'choosing' })

  async function read(file: PickedFile): Promise<void> {
    checkIcsSize(file.sizeBytes)
    setState({ step: 'reading' })
    const [bytes] = await Promise.all([file.read(), vault.load(sectionId)])
    const { contents, settings } = vault.store.getState()
    const content = contents[sectionId]
    if (!content) throw new VaultError('gone')
    const { defaultReminderMin } = settings
    const options = { timeZone, now: clock.now(), defaultReminderMin, untitled: t('calendarImport.untitled') }
    setState({ step: 'read', fileName: file.name, preview: await previewImport(bytes, content, options) })
  }

  async function pick(): Promise<void> {
    let files: PickedFile[] = []
    try {
      files = await pickers.files()
      if (files.length > 1) throw new ExplainedError(t('calendarImport.failures.several'))
      if (files[0]) await read(files[0])
    } catch (error) {
      const message = error instanceof IcsError ? t(`calendarImport.failures.${error.problem}`) : describeError(error)
      setState({ step: 'failed', message })
    }
    await discardAll(files)
  }

  return { state, pick }
}
