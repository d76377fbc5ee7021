import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import { clipboardState } from '../standIns/clipboard'
import { outsideState, type Opened } from '../standIns/outside'
import { Group } from './Group'
import { Listing } from './Listing'

const OPENED_IN: Record<Opened['kind'], string> = {
  file: 'File viewer',
  printer: 'Printer',
  url: 'Another app',
  maps: 'Maps',
  settings: 'System settings',
}

export function OutsideGroup(): ReactElement {
  const { text } = useStore(clipboardState)
  const { opened } = useStore(outsideState)

  return (
    <Group title="Outside the app">
      <div>
        <h3>Clipboard{text === '' && ': empty'}</h3>
        {text}
      </div>
      <Listing
        title="Opened"
        items={[...opened].reverse()}
        toRow={({ kind, target }) => ({ text: target || 'Tendfold', detail: OPENED_IN[kind] })}
      />
    </Group>
  )
}
