import { clipboardState } from '../standIns/clipboard'
import { outsideState, type Opened } from '../standIns/outside'

export const outsideControls = {
  clipboard: (): string => clipboardState.getState().text,
  opened: (): Opened[] => outsideState.getState().opened,
}
