import { platform } from '../platform'
import { reachServer } from '../wire'
import { type Emit, sendsEvents } from './events'

// Kept now, because a launch replaces the global with React Native's, whose signal is not made for Node's `fetch`.
const { AbortController } = globalThis

/** What lies under React Native's `XMLHttpRequest`. The calls are those of `RCTNetworking.ios.js` and `.android.js`. */
export function createNetworking(emit: Emit) {
  const network = { isOnline: true }
  const openRequests = new Map<number, AbortController>()
  let lastId = 0

  async function send(id: number, { method, url, headers, data }) {
    const request = new AbortController()
    openRequests.set(id, request)
    try {
      const response = await (network.isOnline
        ? reachServer(url, { method, headers, body: data.string, signal: request.signal })
        : Promise.reject(new Error('The Internet connection appears to be offline.')))
      const text = await response.text()
      emit('didReceiveNetworkResponse', [id, response.status, Object.fromEntries(response.headers), url])
      emit('didReceiveNetworkData', [id, text])
      emit('didCompleteNetworkResponse', [id, null, false])
    } catch (error) {
      if (!request.signal.aborted) emit('didCompleteNetworkResponse', [id, error.message, false])
    }
    openRequests.delete(id)
  }

  const sendRequest = {
    ios(request, onStarted) {
      onStarted(++lastId)
      void send(lastId, request)
    },
    android: (method, url, id, headers, data) => void send(id, { method, url, headers, data }),
  }[platform]

  return {
    network,
    modules: { Networking: { ...sendsEvents, sendRequest, abortRequest: (id) => openRequests.get(id)?.abort() } },
    closeConnections: () => openRequests.forEach((request) => request.abort()),
  }
}
