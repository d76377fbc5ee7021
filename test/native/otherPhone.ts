import { type Connect, createApi } from '@tendfold/api'
import axios, { type AxiosAdapter } from 'axios'
import { type Device, openDevice } from '../support/device'
import type { App } from './launch'
import { reachServer, SERVER_URL } from './wire'

/** Not through React Native's networking, which belongs to the app and ends with it. */
const adapter: AxiosAdapter = async (config) => {
  const request = { method: config.method!.toUpperCase(), headers: config.headers.toJSON(), body: config.data }
  const response = await reachServer(axios.getUri(config), request)
  return { config, status: response.status, statusText: '', headers: {}, data: await response.text() }
}

/** A vault with no screens: of the app's own account if that is given, and otherwise a stranger's. */
export async function openOtherPhone(sameAccountAs?: App) {
  const transport = {
    upload: () => Promise.reject(new Error('This phone only downloads')),
    async download(id, { url, headers }) {
      const bytes = new Uint8Array(await (await reachServer(url, { headers })).arrayBuffer())
      await device.services.files.write(id, bytes)
      return bytes.length
    },
  }
  const connect: Connect = (loginToken) => createApi({ baseUrl: SERVER_URL, loginToken, adapter, transport })
  const device = await openDevice({
    now: Date.now(),
    connect,
    sameAccountAs: sameAccountAs && ({ secureStore: sameAccountAs.native.keychain } as Device),
  })
  const { vault } = device

  return {
    vault,
    /** Syncs, and gives the items of one type in a section of the first relative. */
    async itemsIn(section: string, type: string) {
      await vault.sync()
      await vault.filesSettled()
      const { id } = vault.store.getState().relatives[0].sections[section]
      await vault.load(id)
      return [...vault.store.getState().contents[id].entries.values()].filter((item) => item.type === type)
    },
  }
}
