import { t } from '../../i18n'
import { askText } from '../overlays'
import { renamed, stemOf } from './picking/fileTypes'

/** Asks what a file should be called. Undefined if the user backs out or leaves the name as it is. */
export async function askFileName(fileName: string): Promise<string | undefined> {
  const typed = await askText({
    title: t('attachments.renameTitle'),
    label: t('attachments.fileName'),
    confirmLabel: t('attachments.renameConfirm'),
    initialValue: stemOf(fileName),
    input: { selectTextOnFocus: true },
    validate: (text) => (text === '' ? t('attachments.nameMissing') : undefined),
  })
  const newName = typed && renamed(fileName, typed)
  return newName === fileName ? undefined : newName
}
