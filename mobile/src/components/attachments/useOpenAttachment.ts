import type { Item } from '@tendfold/core/items'
import { endOfPdf } from '@tendfold/core/pdf'
import type { NewFile } from '@tendfold/core/vault'
import { useRef } from 'react'
import type { Services } from '../../device/services'
import { useServices } from '../../hooks/useServices'
import { useVault } from '../../hooks/useVault'
import { t } from '../../i18n'
import { useAppNavigation } from '../../navigation/routes'
import { attempt, confirm, toast } from '../overlays'
import { wordUnsent } from './fileStatus'

export function opensInApp({ kind }: Pick<NewFile, 'kind'>): boolean {
  return kind === 'photo' || kind === 'scan'
}

/** Version 0.1.0 let a cut-off PDF be attached. A reader may still show some of it, so the user can go on. */
function askAboutIncomplete(name: string): Promise<boolean> {
  return confirm({
    title: t('attachments.cutOff.title', { name }),
    message: t('attachments.cutOff.message'),
    confirmLabel: t('attachments.cutOff.open'),
  })
}

export async function openOutside(
  { outside }: Services,
  { kind, fileName: name, mimeType, bytes }: NewFile
): Promise<void> {
  if (kind === 'pdf' && endOfPdf(bytes) === undefined && !(await askAboutIncomplete(name))) return
  await outside.viewFile({ name, mimeType, bytes }).catch(() => toast(t('attachments.cannotOpen', { name })))
}

/** Opens a photo or scan in the viewer, and any other file in another app. It shows any failure to the user itself. */
export function useOpenAttachment(onBusyChange?: (busy: boolean) => void): (attachment: Item<'attachment'>) => void {
  const vault = useVault()
  const services = useServices()
  const navigation = useAppNavigation()
  const opening = useRef(false)

  function setOpening(busy: boolean): void {
    opening.current = busy
    onBusyChange?.(busy)
  }

  return (attachment) => {
    const { id: attachmentId, sectionId, data } = attachment
    if (opensInApp(data)) return navigation.navigate('Viewer', { sectionId, attachmentId })
    const unsent = wordUnsent(vault.store.getState(), attachment, vault.accountId, 'message')
    if (unsent) return toast(unsent)
    if (opening.current) return
    setOpening(true)
    const opened = vault
      .readFile(attachment, 'file')
      .then((bytes) => openOutside(services, plainFile(attachment, bytes)))
    void attempt(opened).then(() => setOpening(false))
  }
}

export function plainFile({ data: { kind, fileName, mimeType } }: Item<'attachment'>, bytes: Uint8Array): NewFile {
  return { kind, fileName, mimeType, bytes }
}
