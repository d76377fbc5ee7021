import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import { outsideControls } from '../controls/outside'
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

function openInApp(file: File | undefined): void {
  if (!file) return
  const reader = new FileReader()
  reader.onload = () => outsideControls.openFile(file.name, String(reader.result))
  reader.readAsDataURL(file)
}

function chooseFile(): void {
  const input = Object.assign(document.createElement('input'), { type: 'file' })
  input.onchange = () => openInApp(input.files?.[0])
  input.click()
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
      <button onClick={chooseFile}>Open a small file in Tendfold</button>
      <Listing
        title="Opened"
        items={[...opened].reverse()}
        toRow={({ kind, target }) => ({ text: target || 'Tendfold', detail: OPENED_IN[kind] })}
      />
    </Group>
  )
}
