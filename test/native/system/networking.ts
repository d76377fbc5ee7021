import { platform } from '../platform'
import { reachServer } from '../wire'
import { type Emit, sendsEvents } from './events'

/** What lies under React Native's `XMLHttpRequest`. The calls are those of `RCTNetworking.ios.js` and `.android.js`. */
export function createNetworking(emit: Emit) {
  const network = { isOnline: true }
  let lastId = 0

  async function send(id: number, { method, url, headers, data }) {
    try {
      const response = await (network.isOnline
        ? reachServer(url, { method, headers, body: data.string })
        : Promise.reject(new Error('The Internet connection appears to be offline.')))
      const text = await response.text()
      emit('didReceiveNetworkResponse', [id, response.status, Object.fromEntries(response.headers), url])
      emit('didReceiveNetworkData', [id, text])
      emit('didCompleteNetworkResponse', [id, null, false])
    } catch (error) {
      emit('didCompleteNetworkResponse', [id, error.message, false])
    }
  }

  const sendRequest = {
    ios(request, onStarted) {
      onStarted(++lastId)
      void send(lastId, request)
    },
    android: (method, url, id, headers, data) => void send(id, { method, url, headers, data }),
  }[platform]

  return { network, modules: { Networking: { ...sendsEvents, sendRequest, abortRequest() {} } } }
}
