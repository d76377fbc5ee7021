import { wallClockAt } from '@tendfold/core/time'
import type { PickedFile, Services } from '../../../device/services'
import { t } from '../../../i18n'
import { formatDay, formatTime } from '../../../i18n/format'
import { choose, type Choice } from '../../overlays'

const ICONS = { camera: 'camera', photoLibrary: 'image', scan: 'maximize', files: 'file-text' } as const

export type Source = keyof typeof ICONS

export function sourceChoice<Value extends Source>(value: Value): Choice<Value> {
  const source: Source = value
  const subtitle = source === 'scan' ? t('attachments.scanHint') : undefined
  return { value, icon: ICONS[source], title: t(`attachments.source.${source}`), subtitle }
}

/** Names a photo or scan after the current date and time, since the camera gives it only a random id. */
export function timedName({ clock }: Services, kind: 'photo' | 'scan', extension: string): string {
  const { day, time } = wallClockAt(clock.now(), clock.timeZone())
  // A formatted time can contain non-breaking spaces, which nobody could type when searching for the file.
  const when = `${formatDay(day, 'medium')} ${formatTime(time).replace(':', '.')}`.replace(/\s/g, ' ')
  return `${t(`attachments.kind.${kind}`)} ${when}.${extension}`
}

/** Opens a picker. If the phone refuses, says so and offers the file picker in its place. */
export async function pickFrom(services: Services, source: Exclude<Source, 'scan'>): Promise<PickedFile[]> {
  if (source === 'files') return services.pickers.files()
  const picked = await services.pickers[source]()
  if (picked === 'denied') return offerFilePicker(services, source)
  return source === 'camera' ? picked.map((photo) => namedPhoto(services, photo)) : picked
}

export function namedPhoto(services: Services, photo: PickedFile): PickedFile {
  return { ...photo, name: timedName(services, 'photo', 'jpg') }
}

export async function offerFilePicker(
  { pickers, outside }: Services,
  denied: 'camera' | 'photoLibrary'
): Promise<PickedFile[]> {
  const choices: Choice<'files' | 'settings'>[] = [
    { value: 'files', icon: ICONS.files, title: t('attachments.denied.chooseFile') },
    { value: 'settings', icon: 'settings', title: t('common.openSettings') },
  ]
  const choice = await choose(t(`attachments.denied.${denied}`), choices, t('attachments.denied.message'))
  if (choice === 'settings') await outside.openSettings()
  return choice === 'files' ? pickers.files() : []
}
