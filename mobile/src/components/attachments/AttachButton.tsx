import { useRef, useState, type ReactElement } from 'react'
import { useServices } from '../../hooks/useServices'
import { t } from '../../i18n'
import { attempt, showSheet } from '../overlays'
import { Button, Callout } from '../ui'
import { attachFrom, showAttachMenu } from './picking/attachMenu'
import { deliver, type Destination, type Problem } from './picking/preparing'

/**
 * Lists the files that could not be attached. It uses a sheet, since the files that were attached may have pushed the
 * button off the screen.
 */
async function report(problems: Problem[], destination: Destination): Promise<void> {
  if (problems.length === 0) return
  const unsaved = problems.flatMap(({ file }) => file ?? [])
  const again = await showSheet<true>(t('attachments.notAttached'), (close) => (
    <>
      {problems.map(({ message }, index) => (
        <Callout key={index} tone="danger" message={message} />
      ))}
      {unsaved.length > 0 && <Button label={t('common.tryAgain')} onPress={() => close(true)} />}
      <Button look="outlined" label={t('common.dismiss')} onPress={close} />
    </>
  ))
  if (!again) return
  const results = await Promise.all(unsaved.map((file) => deliver(file, destination)))
  await report(results.flat(), destination)
}

interface AttachButtonProps extends Destination {
  onBusyChange?: (busy: boolean) => void
}

export function AttachButton({ onBusyChange, ...destination }: AttachButtonProps): ReactElement {
  const services = useServices()
  const [busy, setBusy] = useState(false)
  const started = useRef(false)

  function changeBusy(next: boolean): void {
    setBusy(next)
    onBusyChange?.(next)
  }

  async function attach(): Promise<Problem[]> {
    // Check the limit before opening a picker, so that nobody scans ten pages for nothing.
    if (destination.room <= 0) return [{ message: t('errors.tooManyAttachments') }]
    const answer = await showAttachMenu(services)
    if (!answer) return []
    changeBusy(true)
    return attachFrom(services, answer, destination).finally(() => changeBusy(false))
  }

  async function start(): Promise<void> {
    if (started.current) return
    started.current = true
    await attempt(attach().then((problems) => report(problems, destination)))
    started.current = false
  }

  return <Button look="outlined" icon="paperclip" label={t('attachments.attach')} busy={busy} onPress={start} />
}
