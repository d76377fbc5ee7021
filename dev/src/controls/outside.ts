import { clipboardState } from '../standIns/clipboard'
import { outsideState, type Opened } from '../standIns/outside'
import { inboxState } from '../standIns/pickers'
import { sharingControls } from './sharing'

/** Puts a file in the app's inbox, as Mail would, and gives the link that opens it. */
function handOver(name: string, dataUrl: string): string {
  inboxState.setState({ file: { name, dataUrl } })
  return `file:///Inbox/${encodeURIComponent(name)}`
}

export const outsideControls = {
  clipboard: (): string => clipboardState.getState().text,
  copyInAnotherApp: (text: string): void => clipboardState.setState({ text, expiresAt: null }),
  opened: (): Opened[] => outsideState.getState().opened,
  handOver,
  openFile: (name: string, dataUrl: string): void => sharingControls.openLink(handOver(name, dataUrl)),
}
