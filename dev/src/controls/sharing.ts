import { recordLink, reportLink } from '../standIns/links'
import { shareSheetState, type ShareSheetAnswer } from '../standIns/outside'
import { appControls } from './app'

/** The part of a message that a messenger would make tappable. */
const linkIn = (message: string): string => /\S+:\/\/\S*/.exec(message)?.[0] ?? message

export const sharingControls = {
  setShareSheetAnswer: (answer: ShareSheetAnswer): void => void shareSheetState.setState({ answer }),
  /** Oldest first. */
  sentMessages: (): string[] => shareSheetState.getState().sent,
  openLink(message: string): void {
    recordLink(linkIn(message))
    appControls.bringToForeground()
    reportLink()
  },
  /** Simulates tapping the message's link while the app is closed. Reloads the page. */
  launchFromLink(message: string): void {
    recordLink(linkIn(message))
    location.reload()
  },
}
