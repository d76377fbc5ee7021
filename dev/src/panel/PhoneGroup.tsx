import type { ReactElement } from 'react'
import { storageControls } from '../controls/storage'
import { phoneName } from '../standIns/phoneStorage'
import { Group } from './Group'

const afterAsking = (question: string, action: () => void) => (): void => {
  if (confirm(question)) action()
}

export function PhoneGroup(): ReactElement {
  return (
    <Group title={`This phone: ${phoneName}`}>
      <form className="panel-row" target="_blank">
        <input
          name="device"
          aria-label="Name of another phone"
          defaultValue={phoneName === 'main' ? 'sibling' : 'main'}
          required
        />
        <button>Open another phone</button>
      </form>
      <div className="panel-row panel-danger">
        <button onClick={afterAsking('Drop this phone’s key, and keep its data?', storageControls.loseSecureStore)}>
          Lose the secure store
        </button>
        <button onClick={afterAsking('Erase everything on this phone?', storageControls.reset)}>
          Reset this phone
        </button>
      </div>
    </Group>
  )
}
