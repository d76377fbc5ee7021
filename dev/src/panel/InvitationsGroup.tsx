import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import { sharingControls } from '../controls/sharing'
import { shareSheetState, type ShareSheetAnswer } from '../standIns/outside'
import { Choice } from './Choice'
import { Group } from './Group'
import { Listing } from './Listing'

const ANSWERS: Record<ShareSheetAnswer, string> = {
  sent: 'Sends',
  cancelled: 'Is cancelled',
  unknown: 'Does not say (Android)',
  failed: 'Fails',
}

export function InvitationsGroup(): ReactElement {
  const { answer, sent } = useStore(shareSheetState)
  return (
    <Group title="Invitations">
      <Choice label="Share sheet" options={ANSWERS} value={answer} onChange={sharingControls.setShareSheetAnswer} />
      <Listing
        title="Sent"
        items={[...sent].reverse()}
        toRow={(message) => ({
          text: 'Message',
          detail: message.split('\n')[0] ?? '',
          action: { label: 'Copy', run: () => navigator.clipboard.writeText(message) },
        })}
      />
      <form className="panel-row" action={(form) => sharingControls.openLink(String(form.get('message')))}>
        <input name="message" aria-label="A message with a link" placeholder="Paste a message" required />
        <button>Tap its link</button>
      </form>
    </Group>
  )
}
