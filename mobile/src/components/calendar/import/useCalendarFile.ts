import { IcsError, checkIcsSize, previewImport, type ImportPreview } from '@tendfold/core/ics'
import { VaultError } from '@tendfold/core/vault'
import { useEffect, useEffectEvent, useState } from 'react'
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

function failureOf(error: unknown): FileState {
  const message = error instanceof IcsError ? t(`calendarImport.failures.${error.problem}`) : describeError(error)
  return { step: 'failed', message }
}

/** Lets the user pick a calendar file, or starts with the one `opened`, and works out what it would do to a section. */
export function useCalendarFile(
  sectionId: string,
  timeZone: string,
  opened?: PickedFile
): { state: FileState; pick(): Promise<void> } {
  const vault = useVault()
  const { pickers, clock } = useServices()
  const [state, setState] = useState<FileState>({ step: opened ? 'reading' : 'choosing' })

  async function read([file, ...others]: PickedFile[]): Promise<FileState> {
    if (!file || others.length > 0) throw new ExplainedError(t('calendarImport.failures.several'))
    checkIcsSize(file.sizeBytes)
    const [bytes] = await Promise.all([file.read(), vault.load(sectionId)])
    const { contents, settings } = vault.store.getState()
    const content = contents[sectionId]
    if (!content) throw new VaultError('gone')
    const { defaultReminderMin } = settings
    const options = { timeZone, now: clock.now(), defaultReminderMin, untitled: t('calendarImport.untitled') }
    return { step: 'read', fileName: file.name, preview: await previewImport(bytes, content, options) }
  }

  const take = (files: PickedFile[]): Promise<FileState> => read(files).finally(() => discardAll(files))

  async function pick(): Promise<void> {
    try {
      const files = await pickers.files()
      if (files.length === 0) return
      setState({ step: 'reading' })
      setState(await take(files))
    } catch (error) {
      setState(failureOf(error))
    }
  }

  const takeOpened = useEffectEvent(take)
  useEffect(() => {
    if (opened) void takeOpened([opened]).catch(failureOf).then(setState)
  }, [opened])

  return { state, pick }
}
