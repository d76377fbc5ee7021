import '@expo/metro-runtime'
import { ListContext } from '@tendfold/mobile/src/components/layout/slots'
import { createApp } from '@tendfold/mobile/src/createApp'
import { registerRootComponent } from 'expo'
import { exposeControls } from './controls'
import { Desk } from './frame/Desk'
import { createBrowserServices } from './standIns'
import { pageSetup } from './standIns/pageSetup'
import { PausingList } from './standIns/PausingList'
import { claimPhone, phoneName } from './standIns/phoneStorage'

const BROWSER_LIST = { List: PausingList }

async function waitForOtherTabs(): Promise<void> {
  const notice = Object.assign(document.createElement('p'), {
    className: 'desk-notice',
    textContent: `The phone “${phoneName}” is open in another tab. Close that tab, or add ?device=NAME to the address for another phone.`,
  })
  await claimPhone(() => document.body.append(notice))
  notice.remove()
}

export async function start(serverUrl: string): Promise<void> {
  await waitForOtherTabs()
  const services = await createBrowserServices(pageSetup.serverUrl ?? serverUrl)
  const App = createApp(services)
  exposeControls(services)
  registerRootComponent(() => (
    <Desk>
      <ListContext value={BROWSER_LIST}>
        <App />
      </ListContext>
    </Desk>
  ))
}
