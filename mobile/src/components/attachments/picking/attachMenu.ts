import type { PickedFile, Services } from '../../../device/services'
import { t } from '../../../i18n'
import { choose, confirm, type Choice } from '../../overlays'
import { scanEditor } from '../handoff'
import { pageFrom } from '../scan/pages'
import { mayKeepLocation, storedName } from './fileTypes'
import { attachPicked, deliver, discardAll, type Destination, type Problem } from './preparing'
import { namedPhoto, offerFilePicker, pickFrom, sourceChoice, type Source } from './sources'

type MenuAnswer = Source | 'useInterrupted' | 'discardInterrupted'

const SOURCES: Source[] = ['camera', 'photoLibrary', 'scan', 'files']

/**
 * Photos that were picked while Android had closed the app. Android delivers them only once, so they wait here until
 * the user attaches or discards them.
 */
const interrupted: PickedFile[] = []

function interruptedChoices(): Choice<MenuAnswer>[] {
  if (interrupted.length === 0) return []
  const subtitle = t('attachments.interrupted.hint')
  return [
    {
      value: 'useInterrupted',
      icon: 'rotate-ccw',
      tone: 'attention',
      title: t('attachments.interrupted.use'),
      subtitle,
    },
    { value: 'discardInterrupted', icon: 'trash-2', tone: 'attention', title: t('attachments.interrupted.discard') },
  ]
}

export async function showAttachMenu(services: Services): Promise<MenuAnswer | undefined> {
  const photos = await services.pickers.interruptedPhotos()
  interrupted.push(...photos.map((photo) => namedPhoto(services, photo)))
  return choose<MenuAnswer>(t('attachments.attach'), [...interruptedChoices(), ...SOURCES.map(sourceChoice)])
}

/** Leaves out files whose location tags cannot be removed, unless the user says to attach them anyway. */
async function askAboutLocation(files: PickedFile[]): Promise<PickedFile[]> {
  const tagged = files.filter(mayKeepLocation)
  if (!tagged[0]) return files
  const wanted = await confirm({
    title: t('attachments.location.title', { count: tagged.length, name: storedName(tagged[0].name) }),
    message: t('attachments.location.message'),
    confirmLabel: t('attachments.location.attach'),
    cancelLabel: t('attachments.location.leaveOut'),
  })
  if (wanted) return files
  await discardAll(tagged)
  return files.filter((file) => !tagged.includes(file))
}

export async function attachFrom(services: Services, answer: MenuAnswer, destination: Destination): Promise<Problem[]> {
  const attach = async (files: PickedFile[]): Promise<Problem[]> =>
    attachPicked(services.images, await askAboutLocation(files), destination)
  switch (answer) {
    case 'useInterrupted':
      return attach(interrupted.splice(0))
    case 'discardInterrupted':
      await discardAll(interrupted.splice(0))
      return []
    case 'scan': {
      const firstShot = await services.pickers.camera()
      if (firstShot === 'denied') return attach(await offerFilePicker(services, 'camera'))
      const firstPage = await pageFrom(services.images, firstShot)
      const scan = firstPage && (await scanEditor.open(firstPage))
      return scan ? deliver(scan, destination) : []
    }
    default:
      return attach(await pickFrom(services, answer))
  }
}
